import { isProcessStation } from '../../domain/line/editLine';
import type { LineElement, ProcessElement } from '../../domain/line/elements';
import type { LineAnalysis } from '../../domain/line/lineAnalysis';
import type {
  Demand,
  Line,
  StopSchedule,
  StorageStation,
} from '../../domain/line/types';
import { hasStandardTime } from '../../domain/statistics/studyAnalysis';
import {
  MS_PER_HOUR,
  UNIT_SYMBOLS,
  type TimeUnit,
} from '../../domain/time/units';
import { joinDetails, type Localizer } from './localizer';
import { listNames, type LabeledValue } from './studyTexts';

export interface KeyFigure {
  label: string;
  value: string;
  unit?: string;
}

export function describeStop(
  { trigger, interval, durationMs }: StopSchedule,
  { t, formatPeriod }: Localizer,
): string {
  const duration = formatPeriod(durationMs);
  return trigger === 'parts'
    ? t('line.stopByParts', { duration, count: interval })
    : t('line.stopByTime', {
        duration,
        interval: formatPeriod(interval * MS_PER_HOUR),
      });
}

export function describeStorage(
  station: StorageStation,
  { t, formatPeriod }: Localizer,
): string {
  return station.kind === 'buffer'
    ? joinDetails(
        t('line.partCount', { count: station.capacity }),
        t('line.handling', {
          inTime: formatPeriod(station.handlingInMs),
          outTime: formatPeriod(station.handlingOutMs),
        }),
      )
    : joinDetails(
        t('line.placeCount', { count: station.places }),
        formatPeriod(station.transportMs),
      );
}

export function describeDemand(
  demand: Demand,
  { t, formatPeriod }: Localizer,
): string {
  return t('line.demandSummary', {
    count: demand.partsPerShift,
    time: formatPeriod(demand.availableMs),
  });
}

/** Returns what must be fixed before a line without an analysis has figures. */
export function listLineProblems(
  elements: LineElement[],
  { t }: Localizer,
): string[] {
  const invalidElements = elements.filter(
    element => element.kind === 'invalid',
  );
  return invalidElements.length > 0
    ? invalidElements.map(({ station, reason }) =>
        t(`line.problems.${reason}`, { name: station.name }),
      )
    : [t('line.problems.noProcessStation')];
}

/** Returns cycle time, output, balance and lead time, in that order. */
export function listKeyFigures(
  analysis: LineAnalysis,
  unit: TimeUnit,
  { t, formatFixed, formatTime }: Localizer,
): KeyFigure[] {
  return [
    {
      label: t('line.cycleTime'),
      value: formatTime(analysis.lineCycleMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
    {
      label: t('line.output'),
      value: formatFixed(analysis.outputPerHour, 1),
      unit: t('line.partsPerHour'),
    },
    {
      label: t('line.balance'),
      value: formatFixed(analysis.balancePercent, 1),
      unit: '%',
    },
    {
      label: t('line.leadTime'),
      value: formatTime(analysis.leadTimeMs, unit),
      unit: UNIT_SYMBOLS[unit],
    },
  ];
}

/** Returns the takt, the staffing that it requires and the value-adding share, where they are defined. */
export function listPlanningFigures(
  { takt, valueAddingPercent }: LineAnalysis,
  unit: TimeUnit,
  localizer: Localizer,
): LabeledValue[] {
  const { t, formatNumber, formatPercent, formatTimeWithUnit } = localizer;
  const figures: LabeledValue[] = [];
  if (takt) {
    figures.push(
      { label: t('line.takt'), value: formatTimeWithUnit(takt.taktMs, unit) },
      {
        label: t('line.minOperators'),
        value: formatNumber(takt.minOperatorCount),
      },
      ...takt.machineCounts.map(({ station, requiredCount }) => ({
        label: t('line.minMachines', { name: station.name }),
        value: formatNumber(requiredCount),
      })),
    );
  }
  if (valueAddingPercent !== null) {
    figures.push({
      label: t('line.valueAddingShare'),
      value: formatPercent(valueAddingPercent, 1),
    });
  }
  return figures;
}

export function listOverloads(
  { takt }: LineAnalysis,
  unit: TimeUnit,
  { formatTimeWithUnit }: Localizer,
): LabeledValue[] {
  return (takt?.overloads ?? []).map(({ station, excessMs }) => ({
    label: station.name,
    value: `+${formatTimeWithUnit(excessMs, unit)}`,
  }));
}

export function describeStationCount(line: Line, { t }: Localizer): string {
  return t('line.stationCount', {
    count: line.stations.filter(isProcessStation).length,
  });
}

export function describeParallelStation({
  name,
  parallel,
}: {
  name: string;
  parallel: number;
}): string {
  return parallel > 1 ? `${name} ×\u00a0${parallel}` : name;
}

export function describeProcess(
  { station, studyAnalysis, processMs }: ProcessElement,
  unit: TimeUnit,
  { t, formatTimeWithUnit }: Localizer,
): string {
  const stopCount = station.plannedStops.length;
  const stops = stopCount > 0 && t('line.stopCount', { count: stopCount });
  if (!studyAnalysis) {
    return joinDetails(
      t('line.segments.machine'),
      formatTimeWithUnit(processMs, unit),
      stops,
    );
  }
  const { study, times } = studyAnalysis;
  return joinDetails(
    study.station,
    study.revision > 1 && t('study.revision', { revision: study.revision }),
    times && hasStandardTime(times)
      ? t('study.standardTime')
      : t(`study.modes.${study.mode}`),
    stops,
  );
}

export function describeBottleneck(
  { bottlenecks, lineCycleMs, takt }: LineAnalysis,
  unit: TimeUnit,
  localizer: Localizer,
): { title: string; detail: string } {
  const { t, formatTimeWithUnit } = localizer;
  const names = listNames(
    bottlenecks.map(station => station.name),
    localizer,
  );
  const title = t('line.bottleneckNames', { count: bottlenecks.length, names });
  if (!takt) {
    return {
      title,
      detail: t('line.setsCycleTime', {
        time: formatTimeWithUnit(lineCycleMs, unit),
      }),
    };
  }
  const time = formatTimeWithUnit(Math.abs(lineCycleMs - takt.taktMs), unit);
  return {
    title,
    detail: t(
      takt.overloads.length > 0 ? 'line.timeOverTakt' : 'line.timeUnderTakt',
      { time },
    ),
  };
}
