import { MS_PER_DAY } from '../../../domain/time/units';
import type { Localizer } from '../../../shared/i18n/localizer';

function getLocalMidnightMs(time: string | number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Returns "Today", "Yesterday" or the date of `timestamp`. */
export function describeDay(
  timestamp: string,
  nowMs: number,
  { t, formatDate }: Localizer,
): string {
  // Rounding absorbs the hour of a daylight saving change.
  const dayCount = Math.round(
    (getLocalMidnightMs(nowMs) - getLocalMidnightMs(timestamp)) / MS_PER_DAY,
  );
  if (dayCount === 0) {
    return t('studies.today');
  }
  return dayCount === 1 ? t('studies.yesterday') : formatDate(timestamp);
}
