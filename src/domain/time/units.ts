import { roundHalfUp } from '../arithmetic';

export const TIME_UNITS = ['s', 'hm', 'mmss', 'tmu'] as const;

/** A unit in which measured times are displayed. */
export type TimeUnit = (typeof TIME_UNITS)[number];

/** A unit in which a duration is typed. */
export type InputUnit = TimeUnit | 'min' | 'h';

export const MS_PER_SECOND = 1_000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export const MS_PER_UNIT: Record<InputUnit, number> = {
  s: MS_PER_SECOND,
  mmss: MS_PER_SECOND,
  hm: 600,
  tmu: 36,
  min: MS_PER_MINUTE,
  h: MS_PER_HOUR,
};

/** The symbol after a value. An mm:ss.SSS value needs none. */
export const UNIT_SYMBOLS: Record<InputUnit, string> = {
  s: 's',
  mmss: '',
  hm: 'HM',
  tmu: 'TMU',
  min: 'min',
  h: 'h',
};

/** The short name of a unit on a field, a switch or a column header. */
export const UNIT_LABELS: Record<InputUnit, string> = {
  ...UNIT_SYMBOLS,
  mmss: 'mm:ss',
};

/** Rounds half up to whole milliseconds. */
export function roundMs(durationMs: number): number {
  return roundHalfUp(durationMs, 0);
}
