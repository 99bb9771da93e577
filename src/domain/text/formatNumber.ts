import { roundHalfUp } from '../arithmetic';
import { DECIMAL_MARKS, LOCALES, type Language } from './language';

const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  language: Language,
  minDecimals: number,
  maxDecimals: number,
): Intl.NumberFormat {
  const key = `${language}/${minDecimals}/${maxDecimals}`;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });
    numberFormats.set(key, format);
  }
  return format;
}

export function formatNumber(
  value: number,
  language: Language,
  minDecimals: number,
  maxDecimals: number = minDecimals,
): string {
  // Intl rounds half to even on iOS.
  return getNumberFormat(language, minDecimals, maxDecimals).format(
    roundHalfUp(value, maxDecimals),
  );
}

/** Formats `value` without grouping marks or trailing zeros, so that it can be parsed again. */
export function formatPlainNumber(
  value: number,
  language: Language,
  maxDecimals: number,
): string {
  const [integerDigits, paddedDecimals = ''] = roundHalfUp(value, maxDecimals)
    .toFixed(maxDecimals)
    .split('.');
  const decimals = paddedDecimals.replace(/0+$/, '');
  return decimals === ''
    ? integerDigits
    : integerDigits + DECIMAL_MARKS[language] + decimals;
}
