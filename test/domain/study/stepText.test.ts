import fc from 'fast-check';
import {
  matchStepNames,
  parseStepNames,
} from '../../../src/domain/study/stepText';

function matchIds(names, previousNames) {
  const previousSteps = previousNames.map((name, index) => ({
    id: `old-${index}`,
    name,
  }));
  return matchStepNames(names, previousSteps, () => 'new').map(step => step.id);
}

test.each(['A\nB', 'A\r\nB\r\n', 'A\rB', 'A\u2028B', '\ufeff  A \n\n \t\n B'])(
  '%j has the steps A and B',
  text => {
    expect(parseStepNames(text)).toEqual(['A', 'B']);
  },
);

test('parsing the text of parsed steps changes nothing', () => {
  const whitespaceText = fc.string({
    unit: fc.constantFrom(...'ae \n\r\t\u0301\u200b\u00a0\u0000'),
  });
  fc.assert(
    fc.property(
      fc.oneof(whitespaceText, fc.string({ unit: 'binary' })),
      text => {
        const names = parseStepNames(text);
        expect(parseStepNames(names.join('\n'))).toEqual(names);
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});

test('reordered lines keep their ids', () => {
  expect(matchIds(['B', 'C', 'A'], ['A', 'B'])).toEqual([
    'old-1',
    'new',
    'old-0',
  ]);
});

test('equal names keep their ids in order', () => {
  expect(matchIds(['Walk', 'Walk'], ['Walk', 'Walk'])).toEqual([
    'old-0',
    'old-1',
  ]);
});

test('of two equal names, the one whose line remains keeps its id', () => {
  expect(matchIds(['Fit', 'Walk'], ['Walk', 'Fit', 'Walk'])).toEqual([
    'old-1',
    'old-2',
  ]);
});

test('a change of case or accents keeps the id', () => {
  expect(matchIds(['Prüfen'], ['prufen'])).toEqual(['old-0']);
});

test('an exact match takes precedence over a match that ignores case', () => {
  expect(matchIds(['walk', 'Walk'], ['Walk'])).toEqual(['new', 'old-0']);
});
