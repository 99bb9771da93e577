import { screen } from '@testing-library/react-native';
import { encodeBackup } from '../../../src/features/settings/services/encodeBackup';
import { darkColors } from '../../../src/shared/theme/colors';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import {
  buildData,
  buildSampleData,
  buildStudy,
  CREATED_AT,
} from '../../support/builders';
import {
  findText,
  getControl,
  getFigure,
  press,
  pressAndWait,
  readStoredState,
  renderApp,
} from '../../support/renderApp';

const ownData = buildData({
  studies: [buildStudy({ cyclesMs: [[1_234_500]] })],
});
let sampleBackup;
let platform;

beforeAll(async () => {
  sampleBackup = Buffer.from(await encodeBackup(buildSampleData(), CREATED_AT));
});

test('a first launch takes the phone’s language, also for the sample', async () => {
  await renderApp(undefined, {
    ...createFakePlatform(),
    locale: { getPreferredLanguage: () => 'de' },
  });

  await press('Beispiellinie laden');

  expect(getControl('Verpacken (Beispiel)')).toBeOnTheScreen();
});

describe('in the settings', () => {
  beforeEach(async () => {
    platform = await renderApp(ownData);
    await press('Settings', 'tab');
  });

  test('numbers and dates follow the app’s language', async () => {
    await press('Deutsch', 'radio');
    await press('Studien', 'tab');

    expect(screen.getByText('1.234,50')).toBeOnTheScreen();
    expect(screen.getByText('04.01.2027')).toBeOnTheScreen();
  });

  test('the theme overrides that of the system', async () => {
    await press('Dark', 'radio');

    expect(screen.getByText('Create backup')).toHaveStyle({
      color: darkColors.text,
    });
  });

  test('the default unit and method are stored', async () => {
    await press('TMU', 'radio');
    await press('IQR', 'radio');

    expect((await readStoredState()).settings).toMatchObject({
      unit: 'tmu',
      method: 'iqr',
    });
  });

  test.each([
    [false, 'Last on 9 Jan 2027'],
    [true, 'No backup yet'],
  ])(
    'with the share cancelled: %s, a backup shows "%s"',
    async (isCancelled, expected) => {
      platform.shareSheet.isCancelled = isCancelled;

      await pressAndWait('Create backup');

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  describe('an unconfirmed restore', () => {
    beforeEach(async () => {
      platform.filePicker.pickedBytes = sampleBackup;
      await pressAndWait('Restore backup');
    });

    test('shows what the file holds', () => {
      expect(['Studies', 'Lines'].map(getFigure)).toEqual(['4', '1']);
    });

    test('changes nothing', async () => {
      expect((await readStoredState()).studies).toEqual(ownData.studies);
    });
  });

  describe('an invalid file', () => {
    beforeEach(async () => {
      platform.filePicker.pickedBytes = sampleBackup.subarray(0, 500);
      await pressAndWait('Restore backup');
    });

    test('is refused with its cause', () => {
      expect(screen.getByText(/^The file is cut off/)).toBeOnTheScreen();
    });

    test('changes nothing', async () => {
      expect((await readStoredState()).studies).toEqual(ownData.studies);
    });
  });

  test('a restore that cannot be stored keeps the old data', async () => {
    platform.filePicker.pickedBytes = sampleBackup;
    await pressAndWait('Restore backup');
    platform.store.remainingWriteCount = 0;

    await press('Replace all');
    await findText('Could not restore');
    await press('Close');
    await press('Studies', 'tab');

    expect(getControl('Assembly')).toBeOnTheScreen();
  });
});
