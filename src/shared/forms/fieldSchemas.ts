import { z } from 'zod';
import {
  isInRange,
  LIMITS,
  type LimitName,
  type NumberRange,
} from '../../domain/limits';
import { formatPlainNumber } from '../../domain/text/formatNumber';
import { DECIMAL_MARKS, GROUPING_MARKS } from '../../domain/text/language';
import { normalizeText } from '../../domain/text/normalizeText';
import { parseNumber, type ParseError } from '../../domain/text/parseNumber';
import { parseDuration } from '../../domain/time/parseDuration';
import type { InputUnit } from '../../domain/time/units';
import type { Localizer } from '../i18n/localizer';

/** Turns the text of a field into its value, or into a message in the user's language. */
type FieldSchema<Value> = z.ZodType<Value, string>;
type FieldResult<Value> = { value: Value } | { message: string };

function createFieldSchema<Value>(
  parseField: (text: string) => FieldResult<Value>,
): FieldSchema<Value> {
  return z.string().transform((text, context) => {
    const result = parseField(text);
    if ('message' in result) {
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    }
    return result.value;
  });
}

function describeParseError(
  error: ParseError,
  text: string,
  { t, language }: Localizer,
): string {
  const typedText = text.trim();
  return t(`validation.${error}`, {
    text: typedText,
    wholeNumber: typedText.replace(GROUPING_MARKS[language], ''),
    decimalNumber: typedText.replace(
      GROUPING_MARKS[language],
      DECIMAL_MARKS[language],
    ),
  });
}

export function createTextField(
  limitName: LimitName,
  localizer: Localizer,
): FieldSchema<string> {
  return createFieldSchema<string>(text => {
    const value = normalizeText(text);
    return value.length > LIMITS[limitName]
      ? { message: localizer.describeLimit(limitName) }
      : { value };
  });
}

export function createNameField(localizer: Localizer): FieldSchema<string> {
  return createTextField('nameLength', localizer).refine(
    name => name !== '',
    localizer.t('validation.nameRequired'),
  );
}

export function createNumberField(
  range: NumberRange,
  localizer: Localizer,
  unitSymbols: string[] = [],
): FieldSchema<number> {
  const { t, language, formatNumber } = localizer;
  return createFieldSchema<number>(text => {
    const result = parseNumber(text, language, unitSymbols);
    if ('error' in result) {
      return { message: describeParseError(result.error, text, localizer) };
    }
    return isInRange(result.value, range)
      ? result
      : {
          message: t('validation.outOfRange', {
            min: formatNumber(range.min),
            max: formatNumber(range.max),
          }),
        };
  });
}

export function createPercentField(
  range: NumberRange,
  localizer: Localizer,
): FieldSchema<number> {
  return createNumberField(range, localizer, ['%']);
}

export function createIntegerField(
  range: NumberRange,
  localizer: Localizer,
): FieldSchema<number> {
  // Whoever types "1.000" parts means a thousand, not one.
  return z
    .string()
    .refine(
      text => !/[.,]\d/.test(text.normalize('NFKC')),
      localizer.t('validation.wholeNumberRequired'),
    )
    .pipe(createNumberField(range, localizer));
}

/** The value of the field is in whole milliseconds. */
export function createDurationField(
  rangeMs: NumberRange,
  unit: InputUnit,
  localizer: Localizer,
): FieldSchema<number> {
  const { t, language, formatPeriod } = localizer;
  return createFieldSchema<number>(text => {
    const result = parseDuration(text, unit, language);
    if ('error' in result) {
      return {
        message:
          result.error === 'invalid'
            ? t('validation.invalidTime')
            : describeParseError(result.error, text, localizer),
      };
    }
    return isInRange(result.value, rangeMs)
      ? result
      : {
          message: t('validation.outOfRange', {
            min: formatPeriod(rangeMs.min),
            max: formatPeriod(rangeMs.max),
          }),
        };
  });
}

/** An empty field gives undefined. */
export function makeOptional<Value>(
  schema: FieldSchema<Value>,
): FieldSchema<Value | undefined> {
  return createFieldSchema<Value | undefined>(text => {
    if (normalizeText(text) === '') {
      return { value: undefined };
    }
    const result = schema.safeParse(text);
    return result.success
      ? { value: result.data }
      : { message: result.error.issues[0].message };
  });
}

/** Returns the initial text of a number field. */
export function toFieldText(
  value: number | undefined,
  { language }: Localizer,
): string {
  return value === undefined ? '' : formatPlainNumber(value, language, 6);
}
