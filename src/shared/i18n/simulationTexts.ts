import { toFailureWindow } from '../../domain/simulation/model';
import type { Failure, SimRun } from '../../domain/simulation/types';
import { MS_PER_HOUR } from '../../domain/time/units';
import type { KeyFigure } from './lineTexts';
import { joinDetails, type Localizer } from './localizer';

export function describeFailure(
  failure: Failure,
  { t, formatPeriod }: Localizer,
): string {
  const { startMs, endMs } = toFailureWindow(failure);
  return t('simulation.failureTiming', {
    start: formatPeriod(startMs),
    duration: formatPeriod(endMs - startMs),
  });
}

export function describeRun(
  run: SimRun,
  { t, formatPeriod }: Localizer,
): string {
  return joinDetails(
    formatPeriod(run.periodH * MS_PER_HOUR),
    t('simulation.failureCount', { count: run.failures.length }),
    t(`study.methods.${run.method}`),
    run.usesProposal && t('rebalancing.proposal'),
  );
}

/** Returns the parts produced, lost and saved, in that order. */
export function listRunFigures(
  { result }: SimRun,
  { t, formatNumber }: Localizer,
): KeyFigure[] {
  return [
    {
      label: t('simulation.produced'),
      value: formatNumber(result.partsProduced),
    },
    { label: t('simulation.lost'), value: formatNumber(result.partsLost) },
    { label: t('simulation.saved'), value: formatNumber(result.partsSaved) },
  ];
}

export function explainRun({ result }: SimRun, { t }: Localizer): string {
  const { partsProduced, partsLost, partsSaved, noSavingReason } = result;
  const lossSentence =
    partsLost > 0
      ? t('simulation.withoutFailures', { count: partsProduced + partsLost })
      : '';
  const savingSentence = noSavingReason
    ? t(`simulation.noSaving.${noSavingReason}`)
    : t('simulation.withoutStorage', { count: partsProduced - partsSaved });
  return `${lossSentence} ${savingSentence}`.trim();
}
