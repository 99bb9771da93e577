import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { LIMITS, type LimitName } from '../../domain/limits';
import { formatNumber } from '../../domain/text/formatNumber';
import { LOCALES, type Language } from '../../domain/text/language';
import {
  formatDuration,
  formatPeriod,
  formatShortDuration,
} from '../../domain/time/formatDuration';
import { UNIT_SYMBOLS, type TimeUnit } from '../../domain/time/units';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Shown in place of a figure that is not defined. */
export const NO_VALUE = '–';
const NO_BREAK_SPACE = '\u00a0';

/** Translates and formats in one language, for screens and exports alike. */
export interface Localizer {
  language: Language;
  t: TFunction;
  /** Shows exactly `decimalCount` decimals. */
  formatFixed(value: number, decimalCount: number): string;
  /** Shows up to three decimals, as many as `value` needs. */
  formatNumber(value: number): string;
  formatPercent(percent: number, decimalCount?: number): string;
  formatTime(durationMs: number | null | undefined, unit: TimeUnit): string;
  formatTimeWithUnit(
    durationMs: number | null | undefined,
    unit: TimeUnit,
  ): string;
  formatShortTime(durationMs: number, unit: TimeUnit): string;
  formatPeriod(durationMs: number): string;
  formatDate(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  describeLimit(limitName: LimitName): string;
}

function createI18n(language: Language): I18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  instance.init();
  return instance;
}

function createLocalizer(language: Language): Localizer {
  const { t } = createI18n(language);
  const dateOptions: Intl.DateTimeFormatOptions =
    language === 'de'
      ? { day: '2-digit', month: '2-digit', year: 'numeric' }
      : { day: 'numeric', month: 'short', year: 'numeric' };
  const dateFormat = new Intl.DateTimeFormat(LOCALES[language], dateOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(LOCALES[language], {
    ...dateOptions,
    hour: '2-digit',
    minute: '2-digit',
  });

  function formatTime(
    durationMs: number | null | undefined,
    unit: TimeUnit,
  ): string {
    return typeof durationMs === 'number'
      ? formatDuration(durationMs, unit, language)
      : NO_VALUE;
  }

  return {
    language,
    t,
    formatFixed: (value, decimalCount) =>
      formatNumber(value, language, decimalCount),
    formatNumber: value => formatNumber(value, language, 0, 3),
    formatPercent: (percent, decimalCount) =>
      `${formatNumber(percent, language, decimalCount ?? 0, decimalCount ?? 3)}${NO_BREAK_SPACE}%`,
    formatTime,
    formatTimeWithUnit: (durationMs, unit) =>
      typeof durationMs === 'number'
        ? `${formatTime(durationMs, unit)}${NO_BREAK_SPACE}${UNIT_SYMBOLS[unit]}`.trimEnd()
        : NO_VALUE,
    formatShortTime: (durationMs, unit) =>
      formatShortDuration(durationMs, unit, language),
    formatPeriod: durationMs =>
      formatPeriod(durationMs, language).replaceAll(' ', NO_BREAK_SPACE),
    formatDate: timestamp => dateFormat.format(new Date(timestamp)),
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
    describeLimit: limitName =>
      t(`limits.${limitName}`, {
        limit: formatNumber(LIMITS[limitName], language, 0),
      }),
  };
}

const localizers: Partial<Record<Language, Localizer>> = {};

export function getLocalizer(language: Language): Localizer {
  localizers[language] ??= createLocalizer(language);
  return localizers[language];
}

/** Joins the non-empty `parts` of a subtitle. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
