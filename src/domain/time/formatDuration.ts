import { formatNumber, formatPlainNumber } from '../text/formatNumber';
import { DECIMAL_MARKS, type Language } from '../text/language';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  MS_PER_UNIT,
  roundMs,
  type InputUnit,
  type TimeUnit,
} from './units';

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats a non-negative duration as mm:ss.SSS. Minutes continue past 59. */
function formatClock(durationMs: number, language: Language): string {
  const wholeMs = roundMs(durationMs);
  const minutes = padNumber(Math.floor(wholeMs / MS_PER_MINUTE), 2);
  const seconds = padNumber(Math.floor(wholeMs / MS_PER_SECOND) % 60, 2);
  const milliseconds = padNumber(wholeMs % MS_PER_SECOND, 3);
  return `${minutes}:${seconds}${DECIMAL_MARKS[language]}${milliseconds}`;
}

/** Formats a measured time without its unit symbol. */
export function formatDuration(
  durationMs: number,
  unit: TimeUnit,
  language: Language,
): string {
  return unit === 'mmss'
    ? formatClock(durationMs, language)
    : formatNumber(durationMs / MS_PER_UNIT[unit], language, 2);
}

/** Formats a time for a chart label, which has room for about six characters. */
export function formatShortDuration(
  durationMs: number,
  unit: TimeUnit,
  language: Language,
): string {
  if (unit === 'mmss') {
    const clockText = formatClock(Math.round(durationMs / 100) * 100, language);
    return clockText.slice(0, -2).replace(/^0/, '');
  }
  const value = durationMs / MS_PER_UNIT[unit];
  return formatNumber(value, language, value < 1000 ? 1 : 0);
}

/** Formats the text of a time field. `parseDuration` reads it back to the same millisecond. */
export function formatDurationInput(
  durationMs: number,
  unit: InputUnit,
  language: Language,
): string {
  if (unit === 'mmss') {
    return formatClock(durationMs, language);
  }
  const decimalCount = Math.ceil(Math.log10(MS_PER_UNIT[unit]));
  return formatPlainNumber(
    durationMs / MS_PER_UNIT[unit],
    language,
    decimalCount,
  );
}

/** Formats a period in the units that it needs: "2 h 15 min", "30 min", "4.5 s". */
export function formatPeriod(durationMs: number, language: Language): string {
  const precisionMs = durationMs < MS_PER_HOUR ? 10 : MS_PER_SECOND;
  const roundedMs = Math.round(durationMs / precisionMs) * precisionMs;
  const parts = [
    { value: Math.floor(roundedMs / MS_PER_HOUR), symbol: 'h' },
    { value: Math.floor(roundedMs / MS_PER_MINUTE) % 60, symbol: 'min' },
    { value: (roundedMs % MS_PER_MINUTE) / MS_PER_SECOND, symbol: 's' },
  ];
  const texts = parts
    .filter(part => part.value > 0)
    .map(part => `${formatNumber(part.value, language, 0, 2)} ${part.symbol}`);
  return texts.join(' ') || '0 s';
}
