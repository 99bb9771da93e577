import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { layout } from '../../../../shared/theme/layout';
import { useTableStyles } from './tableStyles';

interface PinnedRowProps {
  kind: 'header' | 'summary';
  label: string;
  total: string;
  columnIndexes: number[];
  fixedWidth: number;
  columnWidth: number;
  scrollX: SharedValue<number>;
  getCellText(columnIndex: number): string;
}

/** A row that stays above or below the cycles and follows their horizontal scroll. */
export function PinnedRow({
  kind,
  label,
  total,
  columnIndexes,
  fixedWidth,
  columnWidth,
  scrollX,
  getCellText,
}: PinnedRowProps): ReactElement {
  const styles = useTableStyles();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));
  const isSummary = kind === 'summary';
  const textProps = isSummary
    ? ({ isFigure: true, color: 'text' } as const)
    : ({ size: 'caption' } as const);
  return (
    <View style={[styles.columns, isSummary && styles.summaryRow]}>
      <View
        style={[styles.fixedColumn, styles.fixedCells, { width: fixedWidth }]}
      >
        <DetailText
          size="caption"
          weight="semiBold"
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </DetailText>
        <DetailText weight="semiBold" {...textProps}>
          {total}
        </DetailText>
      </View>
      <View style={styles.clipped}>
        <Animated.View style={scrollStyle}>
          {columnIndexes.map(index => (
            <View
              key={index}
              style={[
                styles.cell,
                { left: index * columnWidth, width: columnWidth },
              ]}
            >
              <DetailText
                weight="semiBold"
                align="right"
                numberOfLines={2}
                {...textProps}
              >
                {getCellText(index)}
              </DetailText>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}
