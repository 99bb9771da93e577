import type { IdFactory } from '../collections';
import { normalizeText, toSearchKey } from '../text/normalizeText';

export interface StepDraft {
  id: string;
  name: string;
}

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;

/** Returns one step name for each non-empty line of `text`. */
export function parseStepNames(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(normalizeText)
    .filter(name => name !== '');
}

/**
 * Gives each name the id of the previous step of that name, or a new id. Exact
 * matches are assigned before matches that ignore case and accents.
 */
export function matchStepNames(
  names: string[],
  previousSteps: StepDraft[],
  createId: IdFactory,
): StepDraft[] {
  const unmatchedSteps = previousSteps.map(step => ({
    ...step,
    searchKey: toSearchKey(step.name),
  }));

  function takeStepId(
    field: 'name' | 'searchKey',
    value: string,
  ): string | undefined {
    const index = unmatchedSteps.findIndex(step => step[field] === value);
    return index < 0 ? undefined : unmatchedSteps.splice(index, 1)[0].id;
  }

  const exactIds = names.map(name => takeStepId('name', name));
  return names.map((name, index) => ({
    id:
      exactIds[index] ??
      takeStepId('searchKey', toSearchKey(name)) ??
      createId(),
    name,
  }));
}
