import { GROUPING_MARKS, type Language } from './language';
import { normalizeText } from './normalizeText';

export type ParseError =
  'empty' | 'invalid' | 'ambiguousGrouping' | 'ambiguousClock';
export type ParseResult = { value: number } | { error: ParseError };

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THREE_DECIMALS = /^\d+([.,])\d{3}$/;
/** Captures the integer part, its grouping mark, and the decimals after a different mark. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([.,' ’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Normalizes a typed value and removes the first of `unitSymbols` that it ends with. */
export function normalizeNumberText(
  text: string,
  unitSymbols: readonly string[],
): string {
  const normalized = normalizeText(text.normalize('NFKC')).toLowerCase();
  const symbol = unitSymbols.find(
    candidate => normalized.endsWith(candidate) && normalized !== candidate,
  );
  return symbol ? normalized.slice(0, -symbol.length).trimEnd() : normalized;
}

/** Parses a number typed with a decimal point or a decimal comma. */
export function parseNumber(
  text: string,
  language: Language,
  unitSymbols: readonly string[] = [],
): ParseResult {
  const signedText = normalizeNumberText(text, unitSymbols);
  if (signedText === '') {
    return { error: 'empty' };
  }
  const sign = /^[-−]/.test(signedText) ? -1 : 1;
  const digits = signedText.replace(/^[-−+] ?/, '');

  if (THREE_DECIMALS.exec(digits)?.[1] === GROUPING_MARKS[language]) {
    return { error: 'ambiguousGrouping' };
  }
  if (PLAIN_NUMBER.test(digits)) {
    // `|| 0` turns negative zero into zero.
    return { value: sign * Number(digits.replace(',', '.')) || 0 };
  }
  const match = GROUPED_NUMBER.exec(digits);
  if (match) {
    const [, integerPart, groupingMark, decimals = '0'] = match;
    return {
      value:
        sign *
        Number(`${integerPart.replaceAll(groupingMark, '')}.${decimals}`),
    };
  }
  return { error: 'invalid' };
}
