import type { Language } from '../text/language';
import {
  normalizeNumberText,
  parseNumber,
  type ParseResult,
} from '../text/parseNumber';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  MS_PER_UNIT,
  roundMs,
  type InputUnit,
} from './units';

const SECOND_SYMBOLS = ['sec', 'sek', 's'];
const TYPED_SYMBOLS: Record<InputUnit, string[]> = {
  s: SECOND_SYMBOLS,
  mmss: SECOND_SYMBOLS,
  hm: ['hm'],
  tmu: ['tmu'],
  min: ['min'],
  h: ['std', 'h'],
};

const MINUTES_SECONDS = /^(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const HOURS_MINUTES_SECONDS = /^(\d+):([0-5]\d):([0-5]\d(?:[.,]\d+)?)$/;

function sumClockParts(
  hours: string,
  minutes: string,
  seconds: string,
): number {
  return roundMs(
    Number(hours) * MS_PER_HOUR +
      Number(minutes) * MS_PER_MINUTE +
      Number(seconds.replace(',', '.')) * MS_PER_SECOND,
  );
}

/** Parses a number in `unit`, m:ss or h:mm:ss into whole milliseconds. */
export function parseDuration(
  text: string,
  unit: InputUnit,
  language: Language,
): ParseResult {
  const valueText = normalizeNumberText(text, TYPED_SYMBOLS[unit]);

  const longMatch = HOURS_MINUTES_SECONDS.exec(valueText);
  if (longMatch) {
    return { value: sumClockParts(longMatch[1], longMatch[2], longMatch[3]) };
  }
  const shortMatch = MINUTES_SECONDS.exec(valueText);
  if (shortMatch) {
    // In an hours field, "1:30" can mean h:mm as well as m:ss.
    return unit === 'h'
      ? { error: 'ambiguousClock' }
      : { value: sumClockParts('0', shortMatch[1], shortMatch[2]) };
  }
  const result = parseNumber(valueText, language);
  return 'error' in result
    ? result
    : { value: roundMs(result.value * MS_PER_UNIT[unit]) };
}
