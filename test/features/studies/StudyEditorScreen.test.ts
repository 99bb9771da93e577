import { screen } from '@testing-library/react-native';
import { buildStudy } from '../../support/builders';
import {
  getControl,
  press,
  readStoredStudy,
  renderApp,
  typeText,
} from '../../support/renderApp';
import { listDurations, openResults } from '../../support/userFlows';

async function typeSteps(text) {
  await press('Text', 'radio');
  await typeText('One step per line', text);
}

async function readStepNames() {
  return (await readStoredStudy()).steps.map(step => step.name);
}

describe('a new study', () => {
  beforeEach(async () => {
    await renderApp();
    await press('New study');
    await typeText('Name', 'Assembly');
  });

  test.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(81), 'A name can have at most 80 characters.'],
  ])('refuses the name %j', async (name, expected) => {
    await typeText('Name', name);
    await press('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['Add at least one step.', '\n \n'],
    ['A study can have at most 200 steps.', 'x\n'.repeat(201)],
    [
      'Step 2: A step name can have at most 120 characters.',
      `A\n${'x'.repeat(121)}`,
    ],
  ])('refuses its steps with "%s"', async (expected, text) => {
    await typeSteps(text);
    await press('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('does not rewrite the step text while it is typed', async () => {
    await typeSteps('  fit gear \n\n');

    expect(screen.getByLabelText('One step per line').props.value).toBe(
      '  fit gear \n\n',
    );
  });

  test('takes a step that is added to the list', async () => {
    await press('Add step');
    await typeText('Step 1', ' Fit gear ');
    await press('Add step');
    await press('Save');

    expect(await readStepNames()).toEqual(['Fit gear']);
  });

  test('reorders steps by taps', async () => {
    await typeSteps('A\nB\nC');
    await press('List', 'radio');
    await press('Move A');
    await press('Move down');
    await press('Close');
    await press('Save');

    expect(await readStepNames()).toEqual(['B', 'A', 'C']);
  });

  test('needs no steps in simple mode', async () => {
    await press('Simple', 'radio');
    await press('Save');

    expect(getControl('Lap 1', 'heading')).toBeOnTheScreen();
  });

  test('asks before typed text is discarded', async () => {
    await press('Back');
    await press('Discard');

    expect(screen.getByText('No studies yet')).toBeOnTheScreen();
  });
});

describe('a study with times', () => {
  beforeEach(async () => {
    await openResults(buildStudy({ cyclesMs: [[1_000, 2_000]] }));
    await press('More actions');
    await press('Edit name and steps');
  });

  test('keeps each time with its step when the lines are reordered', async () => {
    await typeSteps('B\nA');
    await press('Save');

    expect(await readStepNames()).toEqual(['B', 'A']);
    expect(getControl('B · 2.00')).toBeOnTheScreen();
  });

  test('keeps the times of a line that the user says was renamed', async () => {
    await typeSteps('A\nGrease');
    await press('Save');
    await press('Renamed to “Grease”');

    expect(getControl('Grease · 2.00')).toBeOnTheScreen();
  });

  test('drops the times of a line that the user says was removed', async () => {
    await typeSteps('A\nGrease');
    await press('Save');
    await press('Remove step');

    expect(listDurations(await readStoredStudy())).toEqual([[1_000]]);
  });

  test('asks before a step with times is deleted from the list', async () => {
    await press('Delete B');

    expect(screen.getByText('Remove this step?')).toBeOnTheScreen();
  });

  test('asks before saving a step with times whose name was cleared', async () => {
    await typeText('Step 2', '');
    await press('Save');

    expect(screen.getByText('Remove this step?')).toBeOnTheScreen();
  });
});
