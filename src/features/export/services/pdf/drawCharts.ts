import { splitIntoEvenChunks } from '../../../../domain/collections';
import type { LineAnalysis } from '../../../../domain/line/lineAnalysis';
import type { SimRun } from '../../../../domain/simulation/types';
import type { Task } from '../../../../domain/task';
import { layoutOutputChart } from '../../../../shared/charts/outputChartLayout';
import {
  layoutStationChart,
  listTaktLegend,
  type AxisTick,
  type StationBar,
} from '../../../../shared/charts/stationChartLayout';
import { SEGMENT_COLORS } from '../../../../shared/theme/chartColors';
import { lightColors } from '../../../../shared/theme/colors';
import { drawLegend } from './drawBlocks';
import { addTimeHeading } from './drawTable';
import { PAGE, TEXT_STYLES, type PageFlow } from './PageFlow';

const PLOT_LEFT = PAGE.left + 36;
const PLOT_WIDTH = PAGE.right - PLOT_LEFT;
const PLOT_HEIGHT = 160;
const TOP_MARGIN = 16;
const CHART_HEIGHT = TOP_MARGIN + PLOT_HEIGHT + 30;
const MAX_BARS_PER_CHART = 12;
const LABEL_SIZE = 7;
const LABEL_LINE_HEIGHT = 9;

/** Draws the grid at the flow's position. Returns a function from a share of the plot height to a y coordinate. */
function drawGrid(
  flow: PageFlow,
  ticks: AxisTick[],
): (position: number) => number {
  flow.reserveHeight(CHART_HEIGHT + 18);
  const bottomY = flow.y + TOP_MARGIN + PLOT_HEIGHT;
  const toY = (position: number): number => bottomY - position * PLOT_HEIGHT;
  for (const { position, label } of ticks) {
    flow.canvas.drawRule(PLOT_LEFT, toY(position), PLOT_WIDTH);
    flow.canvas.drawText(label, PLOT_LEFT - 5, toY(position), {
      ...TEXT_STYLES.note,
      align: 'right',
    });
  }
  flow.y += CHART_HEIGHT;
  return toY;
}

interface BarPlacement {
  centerX: number;
  columnWidth: number;
  toY(position: number): number;
}

function drawSegments(
  { canvas, context: { localizer, unit } }: PageFlow,
  bar: StationBar,
  { centerX, columnWidth, toY }: BarPlacement,
): void {
  const width = Math.min(52, columnWidth - 6);
  for (const { kind, top, bottom, durationMs } of bar.segments) {
    const height = toY(bottom) - toY(top);
    canvas.fillBox(
      {
        x: centerX - width / 2,
        y: toY(top),
        width,
        height: Math.max(height * 0.7, height - 0.8),
      },
      SEGMENT_COLORS[kind].fill,
    );
    if (height > LABEL_LINE_HEIGHT) {
      canvas.drawText(
        localizer.formatShortTime(durationMs, unit),
        centerX,
        toY(top) + height / 2,
        {
          size: LABEL_SIZE,
          align: 'center',
          color: SEGMENT_COLORS[kind].label,
        },
      );
    }
  }
}

function drawBarLabels(
  { canvas, context: { localizer, unit } }: PageFlow,
  bar: StationBar,
  { centerX, columnWidth, toY }: BarPlacement,
): void {
  const color = bar.load.isBottleneck ? lightColors.danger : lightColors.text;
  const style = { size: LABEL_SIZE, align: 'center', color } as const;
  const totalStyle = { ...style, size: 8, weight: 'semiBold' } as const;
  const totalText = `${bar.load.isBottleneck ? '▲ ' : ''}${localizer.formatShortTime(bar.load.effectiveMs, unit)}`;
  const totalWidth = canvas.measureText(totalText, totalStyle) + 3;
  canvas.fillBox(
    {
      x: centerX - totalWidth / 2,
      y: toY(bar.top) - 11.5,
      width: totalWidth,
      height: 9,
    },
    lightColors.surface,
  );
  canvas.drawText(totalText, centerX, toY(bar.top) - 7, totalStyle);
  canvas
    .wrapText(bar.label, columnWidth - 3, style, 2)
    .forEach((line, index) =>
      canvas.drawText(
        line,
        centerX,
        toY(0) + (index + 1) * LABEL_LINE_HEIGHT,
        style,
      ),
    );
}

/** A long line continues in further charts on the same scale. */
export function* drawStationChart(
  flow: PageFlow,
  analysis: LineAnalysis,
): Task<void> {
  const { localizer, unit } = flow.context;
  const { bars, ticks, taktPosition, legend } = layoutStationChart(
    analysis,
    unit,
    localizer,
  );
  const charts = splitIntoEvenChunks(bars, MAX_BARS_PER_CHART);
  const columnWidth = PLOT_WIDTH / charts[0].length;
  addTimeHeading(flow, localizer.t('line.stationTimes'), CHART_HEIGHT + 18);
  for (const [chartIndex, chartBars] of charts.entries()) {
    const toY = drawGrid(flow, ticks);
    const getPlacement = (index: number): BarPlacement => ({
      centerX: PLOT_LEFT + (index + 0.5) * columnWidth,
      columnWidth,
      toY,
    });
    chartBars.forEach((bar, index) =>
      drawSegments(flow, bar, getPlacement(index)),
    );
    if (taktPosition !== null) {
      flow.canvas.drawPolyline(
        [
          [PLOT_LEFT, toY(taktPosition)],
          [PAGE.right, toY(taktPosition)],
        ],
        { color: lightColors.text, width: 0.8, isDashed: true },
      );
    }
    chartBars.forEach((bar, index) =>
      drawBarLabels(flow, bar, getPlacement(index)),
    );
    yield chartIndex / charts.length;
  }
  drawLegend(flow, [
    ...listTaktLegend(analysis, unit, localizer, lightColors.text),
    ...legend,
  ]);
}

export function drawOutputChart(flow: PageFlow, run: SimRun): void {
  const {
    canvas,
    context: { localizer },
  } = flow;
  const { series, failureBands, timeTicks, partTicks, legend } =
    layoutOutputChart(run, localizer);
  const toX = (position: number): number => PLOT_LEFT + position * PLOT_WIDTH;
  flow.addHeading(localizer.t('simulation.outputOverTime'), CHART_HEIGHT + 18);
  const toY = drawGrid(flow, partTicks);
  for (const { left, right } of failureBands) {
    canvas.fillBox(
      {
        x: toX(left),
        y: toY(1),
        width: Math.max(0.5, toX(right) - toX(left)),
        height: PLOT_HEIGHT,
      },
      lightColors.dangerSoft,
    );
  }
  for (const { position, label } of timeTicks) {
    canvas.drawText(label, toX(position), toY(0) + 10, {
      ...TEXT_STYLES.note,
      align: 'center',
    });
  }
  for (const { points, color, isDashed } of series) {
    canvas.drawPolyline(
      points.map(({ x, y }) => [toX(x), toY(y)]),
      { color, isDashed, width: isDashed ? 1 : 1.6 },
    );
  }
  drawLegend(flow, legend);
}
