import type { TimeComparison } from '../../../domain/statistics/compareRevisions';
import type { TimeUnit } from '../../../domain/time/units';
import { NO_VALUE, type Localizer } from '../../../shared/i18n/localizer';
import type { Tone } from '../../../shared/theme/colors';

interface DifferenceText {
  time: string;
  percent: string;
  /** A shorter time is a success. */
  tone?: Tone;
}

export function describeDifference(
  { differenceMs, differencePercent }: TimeComparison,
  unit: TimeUnit,
  { formatTime, formatPercent }: Localizer,
): DifferenceText {
  if (differenceMs === null) {
    return { time: NO_VALUE, percent: NO_VALUE };
  }
  const isChanged = Math.abs(differenceMs) >= 0.5;
  const isShorter = differenceMs < 0;
  const sign = isShorter ? '−' : '+';
  const prefix = isChanged ? sign : '';
  return {
    time: prefix + formatTime(Math.abs(differenceMs), unit),
    percent:
      differencePercent === null
        ? NO_VALUE
        : prefix + formatPercent(Math.abs(differencePercent), 1),
    ...(isChanged && { tone: isShorter ? 'success' : 'danger' }),
  };
}
