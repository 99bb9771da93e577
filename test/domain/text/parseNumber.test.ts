import fc from 'fast-check';
import { parseNumber } from '../../../src/domain/text/parseNumber';

describe.each(['en', 'de'])('in %s', language => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['  12\u00a0', 12],
    [',5', 0.5],
    ['7.', 7],
    ['+3', 3],
    ['−3', -3],
    ['-0', 0],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200', 1200],
    ['1’200', 1200],
    ['1.200.000', 1_200_000],
    ['１２', 12],
    ['\u200e12\u200b', 12],
  ])('%j is %d', (text, expected) => {
    expect(parseNumber(text, language)).toEqual({ value: expected });
  });

  test.each([
    'abc',
    '1e3',
    '0x10',
    'Infinity',
    '1.2.3',
    '1 2',
    '.',
    '-',
    '12 kg',
  ])('%j is invalid', text => {
    expect(parseNumber(text, language)).toEqual({ error: 'invalid' });
  });
});

test.each([
  ['1,200', 'en'],
  ['1.200', 'de'],
])('%s is ambiguous in %s', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ error: 'ambiguousGrouping' });
});

test.each([
  ['1.200', 'en'],
  ['1,200', 'de'],
])('%s has three decimals in %s', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ value: 1.2 });
});

test('the unit symbol of the field is ignored', () => {
  expect(parseNumber('115 %', 'en', ['%'])).toEqual({ value: 115 });
});

test('any text gives a number or an error', () => {
  const numberLikeText = fc.string({
    unit: fc.constantFrom(...'0123456789.,-+ :e’'),
  });
  fc.assert(
    fc.property(
      fc.oneof(numberLikeText, fc.string({ unit: 'binary' })),
      fc.constantFrom('en', 'de'),
      (text, language) => {
        const result = parseNumber(text, language);
        expect('error' in result || Number.isFinite(result.value)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});
