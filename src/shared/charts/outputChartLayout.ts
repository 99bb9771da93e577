import { ticks } from 'd3-array';
import { MACHINE_STATES, type SimRun } from '../../domain/simulation/types';
import type { Localizer } from '../i18n/localizer';
import { SERIES_COLORS, STATE_COLORS } from '../theme/chartColors';
import type { AxisTick, LegendEntry } from './stationChartLayout';

const TICK_COUNT = 4;
const MINUTES_PER_HOUR = 60;

interface OutputSeries extends LegendEntry {
  /** Shares of the plot width and height, from the origin. */
  points: { x: number; y: number }[];
}

/** The geometry of the output chart, independent of size, for the screen and the PDF. */
interface OutputChartLayout {
  series: OutputSeries[];
  failureBands: { left: number; right: number }[];
  timeTicks: AxisTick[];
  partTicks: AxisTick[];
  legend: LegendEntry[];
}

export function layoutOutputChart(
  { periodH, failures, result }: SimRun,
  { t, formatNumber }: Localizer,
): OutputChartLayout {
  const maxPartCount = Math.max(
    1,
    ...result.output,
    ...result.outputWithoutFailures,
  );
  const toPoints = (output: number[]): OutputSeries['points'] =>
    output.map((partCount, index) => ({
      x: index / (output.length - 1),
      y: partCount / maxPartCount,
    }));

  const hasFailures = failures.length > 0;
  const actualSeries = {
    label: t(
      hasFailures
        ? 'simulation.seriesWithFailures'
        : 'simulation.seriesWithoutFailures',
    ),
    color: SERIES_COLORS.actual,
    points: toPoints(result.output),
  };
  const referenceSeries = {
    label: t('simulation.seriesWithoutFailures'),
    color: SERIES_COLORS.reference,
    isDashed: true,
    points: toPoints(result.outputWithoutFailures),
  };
  const failureEntry = {
    label: t('simulation.failure'),
    color: STATE_COLORS.failed,
  };
  return {
    series: hasFailures ? [referenceSeries, actualSeries] : [actualSeries],
    legend: hasFailures
      ? [actualSeries, referenceSeries, failureEntry]
      : [actualSeries],
    failureBands: failures.map(({ startH, durationMin }) => ({
      left: startH / periodH,
      right: Math.min(1, (startH + durationMin / MINUTES_PER_HOUR) / periodH),
    })),
    timeTicks: ticks(0, periodH, TICK_COUNT).map(hours => ({
      position: hours / periodH,
      label: `${formatNumber(hours)} h`,
    })),
    partTicks: ticks(0, maxPartCount, TICK_COUNT)
      .filter(Number.isInteger)
      .map(partCount => ({
        position: partCount / maxPartCount,
        label: formatNumber(partCount),
      })),
  };
}

export function listStateLegend({ t }: Localizer): LegendEntry[] {
  return MACHINE_STATES.map(state => ({
    label: t(`simulation.states.${state}`),
    color: STATE_COLORS[state],
  }));
}
