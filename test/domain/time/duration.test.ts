import fc from 'fast-check';
import {
  formatDuration,
  formatDurationInput,
  formatPeriod,
} from '../../../src/domain/time/formatDuration';
import { parseDuration } from '../../../src/domain/time/parseDuration';

const inputUnit = fc.constantFrom('s', 'hm', 'mmss', 'tmu', 'min', 'h');
const language = fc.constantFrom('en', 'de');

test.each([
  [1_005, 's', 'en', '1.01'],
  [52_404.99999999999, 's', 'en', '52.41'],
  [3_665_000, 's', 'de', '3.665,00'],
  [3_665_000, 'mmss', 'en', '61:05.000'],
  [59_999.6, 'mmss', 'en', '01:00.000'],
  [1_250, 'mmss', 'de', '00:01,250'],
])(
  '%d ms in %s and %s is formatted as %s',
  (durationMs, unit, languageCode, expected) => {
    expect(formatDuration(durationMs, unit, languageCode)).toBe(expected);
  },
);

test.each([
  [0, '0 s'],
  [4_500, '4.5 s'],
  [8_100_000, '2 h 15 min'],
  [7_199_900, '2 h'],
])('a period of %d ms is formatted as %s', (durationMs, expected) => {
  expect(formatPeriod(durationMs, 'en')).toBe(expected);
});

test.each([
  ['10', 'hm', 6_000],
  ['1:05', 'tmu', 65_000],
  ['1:05,5', 's', 65_500],
  ['61:05', 'min', 3_665_000],
  ['1:30:00', 'h', 5_400_000],
  ['30 s', 's', 30_000],
  ['5min', 'min', 300_000],
  ['1.0005', 's', 1_001],
])('%j in a field in %s is %d ms', (text, unit, expected) => {
  expect(parseDuration(text, unit, 'en')).toEqual({ value: expected });
});

test.each([
  ['1:75', 's'],
  ['1:5', 's'],
  ['2 min', 's'],
  ['500 ms', 's'],
])('%j in a field in %s is invalid', (text, unit) => {
  expect(parseDuration(text, unit, 'en')).toEqual({ error: 'invalid' });
});

test('1:30 in an hours field is ambiguous', () => {
  expect(parseDuration('1:30', 'h', 'en')).toEqual({ error: 'ambiguousClock' });
});

test('an unchanged time field keeps its value to the millisecond', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2_592_000_000 }),
      inputUnit,
      language,
      (durationMs, unit, languageCode) => {
        const text = formatDurationInput(durationMs, unit, languageCode);
        expect(parseDuration(text, unit, languageCode)).toEqual({
          value: durationMs,
        });
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});

test('any text gives whole milliseconds or an error', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0159.,:- sh\n') }),
      inputUnit,
      language,
      (text, unit, languageCode) => {
        const result = parseDuration(text, unit, languageCode);
        expect('error' in result || Number.isInteger(result.value)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});
