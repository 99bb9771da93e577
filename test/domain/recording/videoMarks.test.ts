import { range, sum } from 'd3-array';
import fc from 'fast-check';
import { moveBoundary } from '../../../src/domain/recording/moveBoundary';
import { advanceStep } from '../../../src/domain/recording/timing';
import {
  markVideo,
  realignRunningStep,
  toggleInterruption,
  undoVideoMark,
} from '../../../src/domain/recording/videoMarks';
import { replaceSteps } from '../../../src/domain/study/editSteps';
import { roundMs } from '../../../src/domain/time/units';
import { createId } from '../../../src/store/createId';
import { buildStudy } from '../../support/builders';

/** A mark is the time of a step boundary, or [operation, time]. */
function applyMarks(
  marks,
  initialStudy = buildStudy({ mode: 'video', stepNames: ['A', 'B'] }),
) {
  return marks.reduce((study, mark) => {
    const [operation, atMs] = Array.isArray(mark) ? mark : [advanceStep, mark];
    return markVideo(study, operation, { atMs, createId });
  }, initialStudy);
}

function listDurations(study) {
  return study.cycles.flatMap(cycle =>
    cycle.times.map(time => time.durationMs),
  );
}

function moveMark(study, fromMs, toMs) {
  return applyMarks(
    [[(timing, event) => moveBoundary(timing, event, fromMs), toMs]],
    study,
  );
}

test('after 5 minutes at 59.94 fps, the times add up to the last mark minus the first', () => {
  const marksMs = range(7, 18_100, 37).map(frameIndex =>
    roundMs((frameIndex * 1_001) / 60),
  );

  expect(sum(listDurations(applyMarks(marksMs)))).toBe(
    marksMs.at(-1) - marksMs[0],
  );
});

test.each([2_000, 1_999])(
  'a mark at %d ms after one at 2000 ms is refused',
  atMs => {
    const study = applyMarks([1_000, 2_000]);

    expect(applyMarks([atMs], study)).toBe(study);
  },
);

test('undo restores the times and interruptions from before any mark', () => {
  const mark = fc.tuple(
    fc.constantFrom(advanceStep, advanceStep, toggleInterruption),
    fc.integer({ min: 1, max: 900 }),
  );
  fc.assert(
    fc.property(fc.array(mark, { minLength: 1, maxLength: 14 }), steps => {
      const marks = steps.map(([operation, offsetMs], index) => [
        operation,
        index * 1_000 + offsetMs,
      ]);
      const expected = applyMarks(marks.slice(0, -1));
      const marked = applyMarks(marks.slice(-1), expected);
      fc.pre(marked !== expected);

      const { cycles, interruptions, videoProgress } = undoVideoMark(marked);

      expect([cycles, interruptions, videoProgress.runningStep]).toEqual([
        expected.cycles,
        expected.interruptions,
        expected.videoProgress?.runningStep ?? null,
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('moving a mark between two cycles changes both adjacent times', () => {
  expect(
    listDurations(moveMark(applyMarks([0, 1_000, 2_000, 3_000]), 2_000, 2_400)),
  ).toEqual([1_000, 1_400, 600]);
});

test('moving a mark past an interruption gives the interruption to the other step', () => {
  const study = applyMarks([
    0,
    1_000,
    [toggleInterruption, 2_000],
    [toggleInterruption, 3_000],
    5_000,
  ]);

  expect(listDurations(moveMark(study, 1_000, 4_000))).toEqual([3_000, 1_000]);
});

test('moving the last mark moves the start of the running step', () => {
  const study = moveMark(applyMarks([0, 1_000]), 1_000, 1_200);

  expect(listDurations(applyMarks([3_000], study))).toEqual([1_200, 1_800]);
});

test('moving a mark onto its neighbour is refused', () => {
  const study = applyMarks([0, 1_000, 2_000]);

  expect(moveMark(study, 1_000, 2_000)).toBe(study);
});

test('inserting an earlier step keeps the running step', () => {
  const study = applyMarks([0, 1_000]);

  const { videoProgress } = realignRunningStep(
    replaceSteps(study, [{ id: 'inserted', name: 'X' }, ...study.steps]),
    createId,
  );

  expect(videoProgress.runningStep.stepId).toBe(study.steps[1].id);
});

test('after a marked step was removed, undo goes to the mark that it removes', () => {
  const study = applyMarks([0, 1_000, 5_000]);

  const editedStudy = realignRunningStep(
    replaceSteps(study, [study.steps[0]]),
    createId,
  );

  expect(undoVideoMark(editedStudy).videoProgress.positionMs).toBe(1_000);
});

test('removing the running step completes its cycle and continues with the first step', () => {
  const study = applyMarks([0, 1_000]);

  const { cycles, videoProgress } = realignRunningStep(
    replaceSteps(study, [study.steps[0]]),
    createId,
  );

  expect(cycles[0].complete).toBe(true);
  expect(videoProgress.runningStep).toMatchObject({
    stepId: study.steps[0].id,
    startMs: 1_000,
  });
});
