import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineAnalysis } from '../../../../domain/line/lineAnalysis';
import type { TimeUnit } from '../../../../domain/time/units';
import { Touchable } from '../../../../shared/components/buttons/Touchable';
import { Icon } from '../../../../shared/components/display/Icon';
import {
  DetailText,
  ThemedText,
} from '../../../../shared/components/display/ThemedText';
import { Card } from '../../../../shared/components/layout/Card';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { describeBottleneck } from '../../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { layout } from '../../../../shared/theme/layout';

interface BottleneckCardProps {
  analysis: LineAnalysis;
  unit: TimeUnit;
  onPress(): void;
}

export function BottleneckCard({
  analysis,
  unit,
  onPress,
}: BottleneckCardProps): ReactElement {
  const { title, detail } = describeBottleneck(analysis, unit, useLocalizer());
  return (
    <Touchable label={joinDetails(title, detail)} onPress={onPress}>
      <Card stripTone="danger" style={styles.card}>
        <Icon name="alert-triangle" size={22} color="danger" />
        <View style={layout.fill}>
          <ThemedText weight="semiBold">{title}</ThemedText>
          <DetailText>{detail}</DetailText>
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
