import {
  createRevision,
  findLatestMeasuredRevision,
  relinkRevisions,
} from '../../../src/domain/study/revisions';
import { assessStep } from '../../../src/domain/study/study';
import { buildRevision, buildStudy, CREATED_AT } from '../../support/builders';

test('a new revision has the same step ids and no times', () => {
  const study = buildStudy({ cyclesMs: [[1_000, 2_000]] });

  expect(createRevision([study], 'new', CREATED_AT)).toMatchObject({
    revision: 2,
    parentStudyId: study.id,
    steps: study.steps,
    cycles: [],
  });
});

test('a new revision inherits every standard time input except the ratings', () => {
  const study = buildStudy({
    stepNames: ['A'],
    partsPerCycle: 4,
    allowancePercents: { rest: 5 },
  });
  const assessedStudy = assessStep(study, study.steps[0].id, {
    ratingPercent: 110,
    frequencyCycles: 3,
    category: 'waste',
  });

  expect(createRevision([assessedStudy], 'new', CREATED_AT)).toMatchObject({
    partsPerCycle: 4,
    allowancePercents: { rest: 5 },
    steps: [
      { ratingPercent: undefined, frequencyCycles: 3, category: 'waste' },
    ],
  });
});

test('the latest measured revision skips one without a complete cycle', () => {
  const study = buildStudy({ cyclesMs: [[1_000, 2_000]] });

  expect(
    findLatestMeasuredRevision([
      study,
      buildRevision(study, { cyclesMs: [[1_000]] }),
    ]),
  ).toBe(study);
});

test('without the first revision, the second becomes the parent', () => {
  const study = buildStudy();
  const second = buildRevision(study);

  const revisions = relinkRevisions([
    buildRevision(study, { revision: 3 }),
    second,
  ]);

  expect(revisions.map(revision => revision.parentStudyId)).toEqual([
    null,
    second.id,
  ]);
});
