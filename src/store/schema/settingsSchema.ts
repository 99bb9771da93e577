import { z } from 'zod';
import { THEME_PREFERENCES, type Settings } from '../../domain/settings';
import { METHODS } from '../../domain/statistics/methods';
import { LANGUAGES } from '../../domain/text/language';
import { TIME_UNITS } from '../../domain/time/units';
import { timestampSchema } from './primitives';

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  unit: z.enum(TIME_UNITS),
  method: z.enum(METHODS),
  lastBackupAt: timestampSchema.nullable(),
}) satisfies z.ZodType<Settings>;
