import {
  fireTouchEvent,
  getControl,
  readStoredStudy,
  touch,
} from '../../support/renderApp';
import {
  getInterruptionButton,
  listDurations,
  openRecorder,
} from '../../support/userFlows';

async function touchSteps(...names) {
  for (const name of names) {
    await touch(name, 1_000, 'radio');
  }
}

let platform;

beforeEach(async () => {
  platform = await openRecorder({ mode: 'stepTimer' });
});

test('the running step is shown in large type', async () => {
  await touchSteps('C');

  expect(getControl('C', 'heading')).toHaveStyle({ fontSize: 36 });
});

test('a step’s times within one cycle add up to one value', async () => {
  await touchSteps('A', 'B', 'A', 'C');
  await touch('Stop');

  expect(getControl('A · 2.00')).toBeOnTheScreen();
});

test('next cycle completes the cycle and skips the steps that were not tapped', async () => {
  await touchSteps('B');
  await touch('Next cycle');

  const { steps, cycles } = await readStoredStudy();
  expect(cycles).toMatchObject([
    { complete: true, skippedStepIds: [steps[0].id, steps[2].id] },
  ]);
});

test('stop keeps the running step and completes the only cycle', async () => {
  await touchSteps('B');
  await touch('Stop', 4_000);

  expect((await readStoredStudy()).cycles).toMatchObject([
    { complete: true, times: [{ durationMs: 4_000, deleted: false }] },
  ]);
});

test.each([
  [['A', 'B'], false],
  [['C', 'A', 'B'], true],
])(
  'stop after %j in a later cycle sets complete to %s',
  async (names, expected) => {
    await touchSteps('A');
    await touch('Next cycle');
    await touchSteps(...names);
    await touch('Stop');

    expect((await readStoredStudy()).cycles[1].complete).toBe(expected);
  },
);

test('undo of next cycle lets the step run on in its cycle', async () => {
  await touchSteps('A');
  await touch('Next cycle');

  await touch('Undo');
  await touchSteps('B');

  const [cycle] = (await readStoredStudy()).cycles;
  expect(cycle).toMatchObject({
    complete: false,
    times: [{ durationMs: 3_000 }],
  });
  expect(cycle.skippedStepIds).toBeUndefined();
});

test('a tap on another step ends a locked interruption and starts that step', async () => {
  await touchSteps('A');
  platform.clock.advance(5_000);
  await fireTouchEvent(getInterruptionButton(), 'accessibilityAction');

  await touchSteps('B');

  expect(getControl('B', 'heading')).toBeOnTheScreen();
  expect(getInterruptionButton()).not.toBeChecked();
});

test('two presses of a step 200 ms apart count as one', async () => {
  await touchSteps('A');
  await touch('A', 200, 'radio');
  await touch('Next cycle', 800);

  expect(listDurations(await readStoredStudy())).toEqual([[1_000]]);
});
