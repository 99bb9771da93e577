import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Polyline, Rect, Svg } from 'react-native-svg';
import type { SimRun } from '../../../domain/simulation/types';
import { ChartGrid } from '../../../shared/charts/ChartGrid';
import {
  ChartLabel,
  estimateAxisWidth,
} from '../../../shared/charts/ChartLabel';
import { Legend } from '../../../shared/charts/Legend';
import { layoutOutputChart } from '../../../shared/charts/outputChartLayout';
import { SectionHeading } from '../../../shared/components/display/SectionHeading';
import { Card } from '../../../shared/components/layout/Card';
import { useCardContentWidth } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { STATE_COLORS } from '../../../shared/theme/chartColors';
import { useColors } from '../../../shared/theme/ThemeContext';

const HEIGHT = 190;
const PLOT_TOP = 8;
const PLOT_BOTTOM = HEIGHT - 24;
const RIGHT_MARGIN = 16;

export const OutputChart = memo(function OutputChartContent({
  run,
}: {
  run: SimRun;
}): ReactElement {
  const colors = useColors();
  const localizer = useLocalizer();
  const width = useCardContentWidth();
  const title = localizer.t('simulation.outputOverTime');
  const { series, failureBands, timeTicks, partTicks, legend } =
    layoutOutputChart(run, localizer);
  const axisWidth = estimateAxisWidth(partTicks);
  const toX = (position: number): number =>
    axisWidth + position * (width - axisWidth - RIGHT_MARGIN);
  const toY = (position: number): number =>
    PLOT_BOTTOM - position * (PLOT_BOTTOM - PLOT_TOP);

  return (
    <Card>
      <SectionHeading icon="trending-up" title={title} />
      <View accessible role="img" aria-label={title}>
        <Svg width={width} height={HEIGHT}>
          {failureBands.map(({ left, right }, index) => (
            <Rect
              key={index}
              x={toX(left)}
              y={PLOT_TOP}
              width={Math.max(1, toX(right) - toX(left))}
              height={PLOT_BOTTOM - PLOT_TOP}
              fill={STATE_COLORS.failed}
              fillOpacity={0.22}
            />
          ))}
          <ChartGrid
            ticks={partTicks}
            leftX={toX(0)}
            rightX={toX(1)}
            toY={toY}
          />
          {timeTicks.map(({ position, label }) => (
            <ChartLabel
              key={position}
              text={label}
              x={toX(position)}
              y={HEIGHT - 8}
              color={colors.textSecondary}
            />
          ))}
          {series.map(({ label, color, isDashed, points }) => (
            <Polyline
              key={label}
              points={points.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={isDashed ? 1.5 : 2.5}
              strokeDasharray={isDashed ? [5, 4] : undefined}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <Legend entries={legend} />
    </Card>
  );
});
