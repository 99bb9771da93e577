import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNIT_SYMBOLS, type TimeUnit } from '../../../domain/time/units';
import { useLocalizer } from '../../i18n/LanguageContext';
import { NO_VALUE } from '../../i18n/localizer';
import type { TextColor } from '../../theme/colors';
import type { TextSize } from '../../theme/tokens';
import { DetailText, ThemedText } from './ThemedText';

interface FigureStyleProps {
  size?: TextSize;
  color?: TextColor;
}

/** A number with its unit in smaller type. */
export function Figure({
  value,
  unit,
  size = 'heading',
  color,
}: FigureStyleProps & { value: string; unit?: string }): ReactElement {
  return (
    <View style={styles.figure}>
      <ThemedText
        size={size}
        weight={size === 'body' ? 'semiBold' : 'extraBold'}
        color={color}
        isFigure
      >
        {value}
      </ThemedText>
      {!!unit && value !== NO_VALUE && (
        <DetailText weight="semiBold">{unit}</DetailText>
      )}
    </View>
  );
}

interface TimeFigureProps extends FigureStyleProps {
  durationMs: number | null | undefined;
  unit: TimeUnit;
}

export function TimeFigure({
  durationMs,
  unit,
  ...styleProps
}: TimeFigureProps): ReactElement {
  const { formatTime } = useLocalizer();
  return (
    <Figure
      value={formatTime(durationMs, unit)}
      unit={UNIT_SYMBOLS[unit]}
      {...styleProps}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 3,
  },
});
