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

type MatchKeyGetter = (names: string[], index: number) => string;

/** From the strictest match to the loosest. The neighbours tell steps of equal name apart. */
const MATCH_KEY_GETTERS: MatchKeyGetter[] = [
  (names, index) =>
    [names[index - 1], names[index], names[index + 1]].join('\n'),
  (names, index) => [names[index - 1], names[index]].join('\n'),
  (names, index) => [names[index], names[index + 1]].join('\n'),
  (names, index) => names[index],
  (names, index) => toSearchKey(names[index]),
];

/** Gives each name the id of the previous step of that name, or a new id. */
export function matchStepNames(
  names: string[],
  previousSteps: StepDraft[],
  createId: IdFactory,
): StepDraft[] {
  const previousNames = previousSteps.map(step => normalizeText(step.name));
  const ids: (string | undefined)[] = names.map(() => undefined);
  for (const getKey of MATCH_KEY_GETTERS) {
    const previousKeys = previousNames.map((_, index) =>
      getKey(previousNames, index),
    );
    names.forEach((_, index) => {
      const key = getKey(names, index);
      ids[index] ??= previousSteps.find(
        (step, stepIndex) =>
          previousKeys[stepIndex] === key && !ids.includes(step.id),
      )?.id;
    });
  }
  return names.map((name, index) => ({
    id: ids[index] ?? createId(),
    name,
  }));
}
