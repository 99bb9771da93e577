import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import * as stepProgress from '../../../src/features/recorder/components/StepProgress';
import {
  advanceTimers,
  fireTouchEvent,
  getControl,
  getFigure,
  press,
  readStoredState,
  readStoredStudy,
  touch,
} from '../../support/renderApp';
import { listDurations, openRecorder } from '../../support/userFlows';

async function startRecording(studyFields, settings) {
  const platform = await openRecorder(studyFields, settings);
  await touch('Start');
  return platform;
}

test('a boundary is the moment the finger lands, not the moment the event is handled', async () => {
  const { clock } = await startRecording();
  clock.advance(5_300);

  await fireTouchEvent(getControl('Next step'), 'responderGrant', {
    timestamp: clock.monotonicMs - 300,
  });

  expect(listDurations(await readStoredStudy())).toEqual([[5_000]]);
});

test.each([
  ['at the edge, as in a back swipe, sets no boundary', 5, 'A'],
  ['in the middle keeps its boundary', 200, 'B'],
])('a touch that the system cancels %s', async (_, pageX, expectedStep) => {
  const { clock } = await startRecording();
  clock.advance(1_000);
  await fireTouchEvent(getControl('Next step'), 'responderGrant', { pageX });
  await fireTouchEvent(getControl('Next step'), 'touchStart', { pageX });
  clock.advance(100);

  await fireTouchEvent(getControl('Next step'), 'touchCancel');

  expect(getControl(expectedStep, 'heading')).toBeOnTheScreen();
});

test('a screen reader’s activation takes the time of the clock', async () => {
  const { clock } = await startRecording();
  clock.advance(4_000);

  await fireTouchEvent(getControl('Next step'), 'accessibilityAction', {
    timestamp: undefined,
  });

  expect(listDurations(await readStoredStudy())).toEqual([[4_000]]);
});

test.each(['Next step', 'Missed tap', 'Skip step'])(
  'two presses of %s 200 ms apart count as one',
  async label => {
    await startRecording();

    await touch(label);
    await touch(label, 200);

    expect(getControl('B', 'heading')).toBeOnTheScreen();
  },
);

test('a bounce of Start does not end the first step', async () => {
  await startRecording();

  await touch('Next step', 200);

  expect(getControl('A', 'heading')).toBeOnTheScreen();
});

test('the end of a cycle gives the stronger haptic pulse', async () => {
  const { haptics } = await startRecording({ stepNames: ['A', 'B'] });

  await touch('Next step');
  await touch('Next step');

  expect(haptics.pulses).toEqual(['normal', 'normal', 'strong']);
});

test('the screen stays awake only while the recorder is open', async () => {
  const { keepAwake } = await startRecording();
  expect(keepAwake.isActive).toBe(true);

  await touch('Stop');

  expect(keepAwake.isActive).toBe(false);
});

test('the running clock redraws its digits but not the panel', async () => {
  const renderProgress = jest.spyOn(stepProgress, 'StepProgress');
  const { clock } = await startRecording();
  renderProgress.mockClear();

  clock.advance(1_230);
  await advanceTimers(1_000);

  expect(screen.getByText('1.23')).toBeOnTheScreen();
  expect(renderProgress).not.toHaveBeenCalled();
});

test('undo across a cycle boundary lets the earlier step run on', async () => {
  await startRecording({ stepNames: ['A', 'B'] });
  await touch('Next step');
  await touch('Next step', 2_000);

  await touch('Undo', 3_000);
  await touch('Next step', 4_000);

  expect(listDurations(await readStoredStudy())).toEqual([[1_000, 9_000]]);
});

test('undo is disabled 5 s after the tap', async () => {
  await startRecording();
  await touch('Next step');

  await advanceTimers(5_001);

  expect(getControl('Undo')).toBeDisabled();
});

test('a missed tap stores its step and the next as deleted', async () => {
  await startRecording();

  await touch('Missed tap');
  await touch('Next step');
  await touch('Next step');

  expect(
    (await readStoredStudy()).cycles[0].times.map(time => time.deleted),
  ).toEqual([true, true, false]);
});

test('a skipped step passes its running time to the next', async () => {
  await startRecording();

  await touch('Skip step', 2_000);
  await touch('Next step', 3_000);

  const { steps, cycles } = await readStoredStudy();
  expect(cycles[0]).toMatchObject({
    skippedStepIds: [steps[0].id],
    times: [{ stepId: steps[1].id, durationMs: 5_000 }],
  });
});

test('stop keeps the last cycle as incomplete, with the running step unfinished', async () => {
  await startRecording();
  await touch('Next step');

  await touch('Stop', 700);

  expect((await readStoredStudy()).cycles).toMatchObject([
    {
      complete: false,
      times: [
        { deleted: false },
        { deleted: true, flag: 'unfinished', durationMs: 700 },
      ],
    },
  ]);
});

test('restoring an unfinished last step completes its cycle', async () => {
  await startRecording({ stepNames: ['A', 'B'] });
  await touch('Next step');
  await touch('Stop');

  await press('Cycles', 'tab');
  await press('Cycle 1 · B');
  await press('Restore time');

  expect((await readStoredStudy()).cycles[0].complete).toBe(true);
});

test('recording again appends cycles', async () => {
  await startRecording({ cyclesMs: [[7_000]] });

  await touch('Next step', 8_000);

  expect(listDurations(await readStoredStudy())).toEqual([[7_000], [8_000]]);
});

test('the header shows the accuracy and the cycles still required', async () => {
  await startRecording({ cyclesMs: [[4_800], [4_200], [4_800], [4_800]] });

  await touch('Next step', 4_200);

  expect(screen.getByText(/±8\.9\s% · 6 more cycles/)).toBeOnTheScreen();
});

test('the back button asks before it stops a running recording', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await startRecording();

  await act(async () => addEventListener.mock.lastCall[1]());
  await press('Stop and leave');

  expect(getControl('Studies', 'heading')).toBeOnTheScreen();
  expect((await readStoredState()).recording).toBeNull();
});

test.each([
  ['s', '3,660.00 s'],
  ['hm', '6,100.00 HM'],
  ['mmss', '61:00.000'],
  ['tmu', '101,666.67 TMU'],
])('a 61-minute step shows in %s as %s', async (unit, expected) => {
  await startRecording({ stepNames: ['A'] }, { unit });

  await touch('Next step', 61 * 60_000);
  await touch('Stop');

  expect(getFigure('Real cycle time')).toBe(expected);
});

test.each([
  ['2,000 cycles', Array(2_000).fill([1_000])],
  ['10,000 times', Array(1_000).fill(Array(10).fill(1_000))],
])(
  'a study with %s refuses to start and names the limit',
  async (limitText, cyclesMs) => {
    await openRecorder({ cyclesMs });

    expect(getControl('Start')).toBeDisabled();
    expect(
      screen.getByText(new RegExp(`at most ${limitText}`)),
    ).toBeOnTheScreen();
  },
);
