import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { useColors } from '../theme/ThemeContext';
import { ChartLabel } from './ChartLabel';
import type { AxisTick } from './stationChartLayout';

interface ChartGridProps {
  ticks: AxisTick[];
  leftX: number;
  rightX: number;
  toY(position: number): number;
}

/** A horizontal line for each tick, with its label to the left of `leftX`. */
export function ChartGrid({
  ticks,
  leftX,
  rightX,
  toY,
}: ChartGridProps): ReactElement[] {
  const colors = useColors();
  return ticks.map(({ position, label }) => (
    <G key={position}>
      <Line
        x1={leftX}
        x2={rightX}
        y1={toY(position)}
        y2={toY(position)}
        stroke={colors.border}
      />
      <ChartLabel
        text={label}
        x={leftX - 5}
        y={toY(position)}
        anchor="end"
        color={colors.textSecondary}
      />
    </G>
  ));
}
