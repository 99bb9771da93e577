import { z } from 'zod';
import { LIMITS, type LimitName, type NumberRange } from '../../domain/limits';

export const idSchema = z.string().regex(/^[\w-]{10}$/);
export const timestampSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();

/** The error of a failed limit check is the name of the limit. */
export function createTextSchema(limitName: LimitName): z.ZodString {
  return z.string().max(LIMITS[limitName], limitName);
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  limitName: LimitName,
): z.ZodArray<Item> {
  return z.array(itemSchema).max(LIMITS[limitName], limitName);
}

export function createNumberSchema(
  range: NumberRange,
  divisor: number = 1,
): z.ZodNumber {
  return z
    .number()
    .min(range.min / divisor)
    .max(range.max / divisor);
}

export function createIntegerSchema(range: NumberRange): z.ZodNumber {
  return createNumberSchema(range).int();
}

export const nameSchema = createTextSchema('nameLength').min(1);
