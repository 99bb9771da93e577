import { LIMITS } from '../../../domain/limits';
import type { Localizer } from '../../../shared/i18n/localizer';

/** Returns the message for the first limit that `names` exceed, or null. */
export function findStepLimitError(
  names: string[],
  { t, describeLimit }: Localizer,
): string | null {
  if (names.length > LIMITS.stepCount) {
    return describeLimit('stepCount');
  }
  const longNameIndex = names.findIndex(
    name => name.length > LIMITS.stepNameLength,
  );
  return longNameIndex < 0
    ? null
    : `${t('study.stepNumber', { number: longNameIndex + 1 })}: ${describeLimit('stepNameLength')}`;
}
