import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { KeyFigure } from '../../i18n/lineTexts';
import type { TextColor } from '../../theme/colors';
import { spacing, type TextSize } from '../../theme/tokens';
import { Figure } from './Figure';
import { DetailText } from './ThemedText';

const MAX_SHORT_VALUE_LENGTH = 8;

export interface GridFigure extends KeyFigure {
  color?: TextColor;
  detail?: string;
}

interface FigureGridProps {
  figures: GridFigure[];
  size?: TextSize;
}

/** Up to three figures share a row; four form two rows. */
export function FigureGrid({ figures, size }: FigureGridProps): ReactElement {
  const { isCompact } = useScreenMetrics();
  const preferredSize = size ?? (isCompact ? 'heading' : 'display');
  const hasLongValue = figures.some(
    ({ value }) => value.length > MAX_SHORT_VALUE_LENGTH,
  );
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, unit, color, detail }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}:`, value, unit, detail]
            .filter(Boolean)
            .join(' ')}
          style={figures.length > 3 ? styles.halfCell : styles.cell}
        >
          <Figure
            value={value}
            unit={unit}
            color={color}
            size={hasLongValue ? 'title' : preferredSize}
          />
          <DetailText>{label}</DetailText>
          {!!detail && <DetailText isFigure>{detail}</DetailText>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
  halfCell: { flexGrow: 1, minWidth: '48%' },
});
