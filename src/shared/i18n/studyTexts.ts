import type { Accuracy } from '../../domain/statistics/accuracy';
import {
  DEFAULT_RATING_PERCENT,
  hasDefinedShare,
  hasStandardTime,
  type StepAnalysis,
  type StudyAnalysis,
} from '../../domain/statistics/studyAnalysis';
import { countCompleteCycles } from '../../domain/study/study';
import type { Cycle, Study, TimeEntry } from '../../domain/study/types';
import type { TimeUnit } from '../../domain/time/units';
import { joinDetails, NO_VALUE, type Localizer } from './localizer';

const MAX_LISTED_NAME_COUNT = 3;

export interface LabeledValue {
  label: string;
  value: string;
  detail?: string;
  isTotal?: boolean;
}

/** Lists the first few `names` and counts the rest. */
export function listNames(names: string[], { t }: Localizer): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0
    ? t('common.andMore', { names: listedNames, count: remainingCount })
    : listedNames;
}

export function describeStudy(study: Study, { t }: Localizer): string {
  return joinDetails(
    study.station,
    t('study.revision', { revision: study.revision }),
    t('study.cycleCount', { count: countCompleteCycles(study) }),
  );
}

export function describeSampleSize(
  accuracy: Accuracy | null,
  { t }: Localizer,
): string {
  if (!accuracy) {
    return t('study.needsMoreCycles');
  }
  return accuracy.remainingCycleCount === 0
    ? t('study.enoughCycles')
    : t('study.remainingCycles', { count: accuracy.remainingCycleCount });
}

/** Returns undefined for a step that was never skipped, or whose share is not defined. */
export function describeFrequency(
  step: StepAnalysis,
  unit: TimeUnit,
  { t, formatTimeWithUnit }: Localizer,
): string | undefined {
  if (step.skippedCount === 0 || !hasDefinedShare(step)) {
    return undefined;
  }
  return t('study.weightedStep', {
    performedCount: step.performedCount,
    cycleCount: step.performedCount + step.skippedCount,
    time: formatTimeWithUnit(step.weightedMs, unit),
  });
}

/** Returns what a reader must know about the real cycle time: unmeasured steps and the IQR fallback. */
export function listAnalysisNotes(
  { steps, unmeasuredSteps }: StudyAnalysis,
  localizer: Localizer,
): string[] {
  const { t } = localizer;
  const unmeasuredNames = unmeasuredSteps.map(step => step.name);
  const fallbackNames = steps
    .filter(step => step.isMeanFallback)
    .map(({ step }) => step.name);
  return [
    ...(unmeasuredNames.length > 0
      ? [
          t('study.unmeasuredSteps', {
            names: listNames(unmeasuredNames, localizer),
          }),
        ]
      : []),
    ...(fallbackNames.length > 0
      ? [
          t('study.meanFallback', {
            names: listNames(fallbackNames, localizer),
          }),
        ]
      : []),
  ];
}

/** Returns the stages from the real cycle time to the standard time. */
export function listStandardTimeStages(
  { times, partsPerCycle }: StudyAnalysis,
  unit: TimeUnit,
  localizer: Localizer,
): LabeledValue[] {
  const { t, formatPercent, formatTimeWithUnit } = localizer;
  return [
    {
      label: t('study.realCycleTime'),
      value: formatTimeWithUnit(times?.realCycleMs, unit),
    },
    {
      label: t('study.ratedTime'),
      value: formatTimeWithUnit(times?.ratedCycleMs, unit),
    },
    {
      label: t('study.partsPerCycle'),
      value: `÷ ${localizer.formatNumber(partsPerCycle)}`,
    },
    {
      label: t('study.basicTime'),
      value: formatTimeWithUnit(times?.basicMs, unit),
      isTotal: true,
    },
    ...(times?.allowances ?? []).map(({ kind, percent, durationMs }) => ({
      label: `${t(`study.allowances.${kind}`)} ${formatPercent(percent)}`,
      value: `+ ${formatTimeWithUnit(durationMs, unit)}`,
    })),
    {
      label: t('study.standardTime'),
      value: formatTimeWithUnit(times?.standardMs, unit),
      isTotal: true,
    },
  ];
}

/** Returns the label of the action that opens the recorder or the video marker. */
export function getMeasureLabel(study: Study, { t }: Localizer): string {
  if (study.mode === 'video') {
    return t('study.markVideo');
  }
  return t(
    study.cycles.length === 0 ? 'study.startTiming' : 'study.recordMore',
  );
}

export function listTimeStatuses(
  time: TimeEntry,
  cycle: Cycle,
  isOutlier: boolean,
  { t }: Localizer,
): string[] {
  const statuses = [
    time.flag,
    (time.deleted || cycle.deleted) && 'deleted',
    time.measuredMs !== undefined && 'edited',
    isOutlier && !time.deleted && 'outlier',
  ] as const;
  return statuses.flatMap(status =>
    status ? [t(`study.statuses.${status}`)] : [],
  );
}

/** Returns null for a complete cycle that is not deleted. */
export function describeCycleStatus(
  cycle: Cycle,
  { t }: Localizer,
): string | null {
  if (cycle.deleted) {
    return t('study.statuses.deleted');
  }
  return cycle.complete ? null : t('study.statuses.incomplete');
}

/** `frequency` is empty for a step of every cycle, and `category` for one without a category. */
export function describeAssessment(
  { step, performedCount, skippedCount }: StepAnalysis,
  { t, formatNumber, formatPercent }: Localizer,
): { rating: string; frequency: string; category: string } {
  const observedFrequency =
    skippedCount > 0
      ? `${performedCount}/${performedCount + skippedCount}`
      : '';
  return {
    rating: formatPercent(step.ratingPercent ?? DEFAULT_RATING_PERCENT),
    frequency: step.frequencyCycles
      ? `1/${formatNumber(step.frequencyCycles)}`
      : observedFrequency,
    category: step.category ? t(`line.segments.${step.category}`) : '',
  };
}

export function listAccuracyFigures(
  { table }: StudyAnalysis,
  accuracy: Accuracy | null,
  { t, formatNumber, formatPercent }: Localizer,
): LabeledValue[] {
  return [
    {
      label: t('study.accuracy'),
      value: accuracy
        ? `±${formatPercent(accuracy.epsilonPercent, 1)}`
        : NO_VALUE,
    },
    {
      label: t('study.countedCycles'),
      value: formatNumber(table.countedCycleCount),
    },
    {
      label: t('study.requiredCycles'),
      value: accuracy ? formatNumber(accuracy.requiredCycleCount) : NO_VALUE,
    },
  ];
}

/** Returns why a station's time differs from its study's real cycle time, or null if it does not. */
export function explainProcessTime(
  { times }: StudyAnalysis,
  unit: TimeUnit,
  { t, formatTimeWithUnit }: Localizer,
): string | null {
  return times && hasStandardTime(times)
    ? t('line.usesStandardTime', {
        standardTime: formatTimeWithUnit(times.standardMs, unit),
        realTime: formatTimeWithUnit(times.realCycleMs, unit),
      })
    : null;
}
