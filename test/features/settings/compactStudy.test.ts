import fc from 'fast-check';
import {
  compactStudy,
  compactStudySchema,
} from '../../../src/features/settings/services/compactStudy';
import { buildStudy } from '../../support/builders';

const study = buildStudy({
  stepNames: ['Load', 'Press'],
  cyclesMs: [[4_000, 6_000]],
});

function serializeStudy(value) {
  return JSON.parse(JSON.stringify(compactStudy(value)));
}

test('a time that follows the previous step keeps only its id and duration', () => {
  expect(serializeStudy(study).cycles[0].times[1]).toStrictEqual({
    id: study.cycles[0].times[1].id,
    durationMs: 6_000,
  });
});

test('times in any order, with gaps and deletions, are parsed to their original values', () => {
  const time = fc.record({
    id: fc.constant('0123456789'),
    stepId: fc.constantFrom(null, ...study.steps.map(step => step.id)),
    startMs: fc.nat(4),
    durationMs: fc.nat(2),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(time, { maxLength: 4 }), times => {
      const expected = { ...study, cycles: [{ ...study.cycles[0], times }] };

      expect(compactStudySchema.parse(serializeStudy(expected))).toEqual(
        expected,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
