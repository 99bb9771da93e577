import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import type { Distribution } from '../../../../domain/statistics/methods';
import { useCardContentWidth } from '../../../../shared/hooks/useScreenMetrics';
import { SERIES_COLORS } from '../../../../shared/theme/chartColors';
import { useColors } from '../../../../shared/theme/ThemeContext';

const HEIGHT = 14;
const CENTER_Y = HEIGHT / 2;
const BAR_HEIGHT = 8;
const RING_RADIUS = 3.5;

interface SpreadBarProps {
  valueMs: number;
  distribution: Distribution;
  axisMaxMs: number;
}

/** A bar for the step's value, a whisker over its range, and a ring for each outlier. */
export function SpreadBar({
  valueMs,
  distribution: { inlierRange, outliers },
  axisMaxMs,
}: SpreadBarProps): ReactElement {
  const colors = useColors();
  const width = useCardContentWidth();
  const toX = (durationMs: number): number =>
    (durationMs / axisMaxMs) * (width - 2 * RING_RADIUS);
  const [minX, maxX] = [toX(inlierRange.min), toX(inlierRange.max)];
  const whiskerPath = `M${minX} 1V${HEIGHT - 1}M${minX} ${CENTER_Y}H${maxX}M${maxX} 1V${HEIGHT - 1}`;
  const outlierXs = new Set(
    outliers.map(outlierMs =>
      Math.round(Math.max(RING_RADIUS + 1, toX(outlierMs))),
    ),
  );
  return (
    <Svg width={width} height={HEIGHT}>
      <Rect
        y={CENTER_Y - BAR_HEIGHT / 2}
        width={toX(valueMs)}
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={SERIES_COLORS.actual}
      />
      <Path d={whiskerPath} stroke={colors.text} strokeWidth={1.5} />
      {[...outlierXs].map(x => (
        <Circle
          key={x}
          cx={x}
          cy={CENTER_Y}
          r={RING_RADIUS}
          fill={colors.surface}
          stroke={colors.warning}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
