import { sum } from 'd3-array';
import fc from 'fast-check';
import { LIMITS } from '../../../src/domain/limits';
import {
  createBoundaryCommand,
  createRecording,
  getTiming,
  interruptStep,
  lockInterruption,
  releaseInterruption,
  undoBoundary,
} from '../../../src/domain/recording/commands';
import { endCycle, switchStep } from '../../../src/domain/recording/stepTimer';
import { stopTiming } from '../../../src/domain/recording/stopTiming';
import {
  advanceAfterMissedTap,
  advanceStep,
  skipStep,
} from '../../../src/domain/recording/timing';
import { countTimes } from '../../../src/domain/study/study';
import { checkStudy } from '../../../src/features/settings/services/checkIntegrity';
import { createId } from '../../../src/store/createId';
import { studySchema } from '../../../src/store/schema/studySchema';
import { buildStudy, CREATED_AT } from '../../support/builders';

const START_MS = Date.parse(CREATED_AT) + 100_000_000;
const tap = createBoundaryCommand(advanceStep);
const skip = createBoundaryCommand(skipStep);
const missTap = createBoundaryCommand(advanceAfterMissedTap);

/** Applies each [command, delay in ms] in turn. */
function runCommands(study, commands) {
  let session = {
    study,
    recording: createRecording(study, { monotonicMs: 0, wallMs: START_MS }, 0),
  };
  let atMs = START_MS;
  for (const [command, delayMs = 1_000] of commands) {
    atMs += delayMs;
    session = command(session, { atMs, createId });
  }
  return { session, nextEvent: { atMs: atMs + 1_000, createId } };
}

function recordAndStop(commands) {
  const { session, nextEvent } = runCommands(buildStudy(), [
    [tap, 0],
    [tap, 6_000],
    ...commands,
  ]);
  return {
    study: stopTiming(getTiming(session), nextEvent).study,
    elapsedMs: nextEvent.atMs - START_MS,
  };
}

const anyCommands = fc.array(
  fc.tuple(
    fc.constantFrom(
      tap,
      tap,
      skip,
      missTap,
      interruptStep,
      releaseInterruption,
      lockInterruption,
      undoBoundary,
    ),
    fc.integer({ min: 0, max: 4_000 }),
  ),
  { maxLength: 40, size: 'max' },
);

test('times and interruptions add up to the elapsed time', () => {
  fc.assert(
    fc.property(anyCommands, commands => {
      const { study, elapsedMs } = recordAndStop(commands);
      const periods = [
        ...study.cycles.flatMap(cycle => cycle.times),
        ...study.interruptions,
      ];

      expect(sum(periods, period => period.durationMs)).toBe(elapsedMs);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('every recorded study passes the checks of a restore', () => {
  fc.assert(
    fc.property(anyCommands, commands => {
      expect(() =>
        checkStudy(studySchema.parse(recordAndStop(commands).study), 'study'),
      ).not.toThrow();
    }),
    { seed: 2, numRuns: 1_000 },
  );
});

test.each([
  ['a tap during a held interruption', [[tap], [interruptStep]], tap],
  ['a skip during an interruption', [[tap], [interruptStep]], skip],
  [
    'a skip that would leave a cycle without a time',
    [[tap], [skip], [skip]],
    skip,
  ],
  ['a missed tap before the start', [], missTap],
  ['an interruption before the start', [], interruptStep],
  ['a second undo', [[tap], [tap], [undoBoundary]], undoBoundary],
  [
    'an undo after more than 5 s',
    [[tap], [tap], [releaseInterruption, 4_001]],
    undoBoundary,
  ],
])('%s is refused', (_, commands, refusedCommand) => {
  const { session, nextEvent } = runCommands(buildStudy(), commands);

  expect(refusedCommand(session, nextEvent)).toBe(session);
});

test('a recording starts after the previous one even if the wall clock was set back', () => {
  const study = buildStudy({ cyclesMs: [[5_000]] });

  expect(
    createRecording(study, { monotonicMs: 0, wallMs: 0 }, 0).anchor.timelineMs,
  ).toBe(Date.parse(CREATED_AT) + 5_000);
});

describe('limits', () => {
  test('the last allowed cycle is stored and no further one starts', () => {
    const study = buildStudy({
      cyclesMs: Array(LIMITS.cycleCount - 1).fill([1_000]),
    });

    const { session } = runCommands(study, [[tap], [tap], [tap]]);

    expect(session.study.cycles).toHaveLength(LIMITS.cycleCount);
    expect(session.recording.runningStep).toBeNull();
  });

  test('repeated steps of a step timer leave room to complete the cycle', () => {
    const study = buildStudy({
      mode: 'stepTimer',
      cyclesMs: Array(1_665).fill(Array(6).fill(1_000)),
    });
    const repeatStep = createBoundaryCommand((timing, event) =>
      switchStep(timing, event, study.steps[0].id),
    );

    const { session } = runCommands(study, [
      ...Array(20).fill([repeatStep]),
      [createBoundaryCommand(endCycle)],
    ]);

    expect(countTimes(session.study)).toBe(LIMITS.timeCount);
  });
});
