import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LineElement } from '../../../domain/line/elements';
import { hasInvalidElement } from '../../../domain/line/elements';
import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { Line } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import { Touchable } from '../../../shared/components/buttons/Touchable';
import { Badge } from '../../../shared/components/display/Badge';
import { FigureGrid } from '../../../shared/components/display/FigureGrid';
import { TaktBadge } from '../../../shared/components/display/TaktBadge';
import {
  DetailText,
  ThemedText,
} from '../../../shared/components/display/ThemedText';
import { Card, Separator } from '../../../shared/components/layout/Card';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import {
  describeStationCount,
  listKeyFigures,
} from '../../../shared/i18n/lineTexts';
import { joinDetails } from '../../../shared/i18n/localizer';
import type { Tone } from '../../../shared/theme/colors';
import { layout } from '../../../shared/theme/layout';

interface LineCardProps {
  line: Line;
  elements: LineElement[];
  analysis: LineAnalysis | null;
  options: DisplayOptions;
  onPress(): void;
}

function getStripTone(
  analysis: LineAnalysis | null,
  hasInvalidStation: boolean,
): Tone {
  if (analysis?.takt) {
    return analysis.takt.overloads.length === 0 ? 'success' : 'danger';
  }
  return hasInvalidStation ? 'warning' : 'accent';
}

export function LineCard({
  line,
  elements,
  analysis,
  options,
  onPress,
}: LineCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const hasInvalidStation = hasInvalidElement(elements);
  const subtitle = joinDetails(
    describeStationCount(line, localizer),
    analysis && t(`study.methods.${options.method}`),
  );
  const figures = analysis
    ? listKeyFigures(analysis, options.unit, localizer).slice(0, 2)
    : [];
  return (
    <Touchable
      label={joinDetails(
        line.name,
        subtitle,
        hasInvalidStation && t('line.needsFixing'),
        ...figures.map(({ value, unit }) => `${value} ${unit}`),
      )}
      onPress={onPress}
    >
      <Card stripTone={getStripTone(analysis, hasInvalidStation)}>
        <View style={layout.compactStack}>
          <ThemedText weight="semiBold">{line.name}</ThemedText>
          <View style={layout.row}>
            <DetailText style={layout.fill}>{subtitle}</DetailText>
            {hasInvalidStation && (
              <Badge
                tone="warning"
                icon="alert-triangle"
                label={t('line.needsFixing')}
              />
            )}
            {analysis?.takt && <TaktBadge takt={analysis.takt} />}
          </View>
        </View>
        {analysis && <Separator />}
        {analysis && <FigureGrid size="heading" figures={figures} />}
      </Card>
    </Touchable>
  );
}
