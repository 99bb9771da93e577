import { max, ticks } from 'd3-array';
import { getShortLabel, type WorkItem } from '../../domain/line/elements';
import type { LineAnalysis, StationLoad } from '../../domain/line/lineAnalysis';
import { MS_PER_UNIT, type TimeUnit } from '../../domain/time/units';
import type { Localizer } from '../i18n/localizer';
import { SEGMENT_COLORS, type SegmentKind } from '../theme/chartColors';

const TICK_COUNT = 3;
const LEGEND_KINDS = [
  'step',
  'valueAdding',
  'necessary',
  'waste',
  'uncategorized',
  'machine',
  'moved',
  'stops',
] as const;

export interface AxisTick {
  /** The share of the axis length, from its origin. */
  position: number;
  label: string;
}

export interface LegendEntry {
  label: string;
  color: string;
  isDashed?: boolean;
}

/** `bottom` and `top` are shares of the plot height. */
interface BarSegment {
  kind: SegmentKind;
  bottom: number;
  top: number;
  durationMs: number;
}

export interface StationBar {
  load: StationLoad;
  label: string;
  top: number;
  segments: BarSegment[];
}

/** The geometry of the stacked station chart, independent of size, for the screen and the PDF. */
interface StationChartLayout {
  bars: StationBar[];
  ticks: AxisTick[];
  taktPosition: number | null;
  legend: LegendEntry[];
}

function getSegmentKind(
  load: StationLoad,
  item: WorkItem,
  itemIndex: number,
  hasCategories: boolean,
): SegmentKind {
  if (load.station.kind === 'machine') {
    return 'machine';
  }
  if (item.sourceStationId !== load.station.id) {
    return 'moved';
  }
  if (hasCategories) {
    return item.category ?? 'uncategorized';
  }
  return itemIndex % 2 === 0 ? 'step' : 'alternateStep';
}

function stackSegments(
  load: StationLoad,
  axisMaxMs: number,
  hasCategories: boolean,
): BarSegment[] {
  const parts = load.workItems.map((item, index) => ({
    kind: getSegmentKind(load, item, index, hasCategories),
    durationMs: item.durationMs / load.station.parallel,
  }));
  if (load.allowanceMs > 0) {
    parts.push({ kind: 'stops', durationMs: load.allowanceMs });
  }
  let top = 0;
  return parts.map(part => {
    const bottom = top;
    top += part.durationMs / axisMaxMs;
    return { ...part, bottom, top };
  });
}

/** `minAxisMs` lets two charts share one scale. */
export function layoutStationChart(
  analysis: LineAnalysis,
  unit: TimeUnit,
  localizer: Localizer,
  minAxisMs: number = 0,
): StationChartLayout {
  const { loads, takt } = analysis;
  const axisMaxMs = Math.max(
    minAxisMs,
    takt?.taktMs ?? 0,
    max(loads, load => load.effectiveMs) ?? 0,
  );
  const hasCategories = analysis.valueAddingPercent !== null;
  const bars = loads.map(load => ({
    load,
    label: getShortLabel(load),
    top: load.effectiveMs / axisMaxMs,
    segments: stackSegments(load, axisMaxMs, hasCategories),
  }));
  const usedKinds = new Set(
    bars.flatMap(bar => bar.segments.map(segment => segment.kind)),
  );
  const unitMs = MS_PER_UNIT[unit];
  return {
    bars,
    ticks: ticks(0, axisMaxMs / unitMs, TICK_COUNT).map(value => ({
      position: (value * unitMs) / axisMaxMs,
      label:
        unit === 'mmss'
          ? localizer.formatShortTime(value * unitMs, unit)
          : localizer.formatNumber(value),
    })),
    taktPosition: takt && takt.taktMs / axisMaxMs,
    legend: LEGEND_KINDS.filter(kind => usedKinds.has(kind)).map(kind => ({
      label: localizer.t(`line.segments.${kind}`),
      color: SEGMENT_COLORS[kind].fill,
    })),
  };
}

/** Returns the legend entry of the takt line, or none for a line without a takt. */
export function listTaktLegend(
  { takt }: LineAnalysis,
  unit: TimeUnit,
  { t, formatTimeWithUnit }: Localizer,
  color: string,
): LegendEntry[] {
  return takt
    ? [
        {
          label: `${t('line.takt')} ${formatTimeWithUnit(takt.taktMs, unit)}`,
          color,
          isDashed: true,
        },
      ]
    : [];
}
