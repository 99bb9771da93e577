import { screen } from '@testing-library/react-native';
import { buildMachine, buildStudy } from '../../support/builders';
import { readPdf } from '../../support/readPdf';
import { press, pressAndWait, typeText } from '../../support/renderApp';
import { openLine, openResults } from '../../support/userFlows';

describe('a study', () => {
  let platform;

  async function exportCsv() {
    await press('Export');
    await press('CSV file', 'radio');
    await pressAndWait('Create and share');
  }

  beforeEach(async () => {
    platform = await openResults(
      buildStudy({
        name: '../Fit 1/2" gear',
        cyclesMs: [[6_000], [6_000], [60_000]],
      }),
    );
  });

  test('is shared under a safe file name with the date', async () => {
    await exportCsv();

    expect(platform.shareSheet.sharedFiles).toMatchObject([
      {
        path: '/cache/exports/Fit 1 2 gear 2027-01-09.csv',
        mimeType: 'text/csv',
      },
    ]);
  });

  test('is exported with the method and unit of its screen', async () => {
    await press('Median', 'radio');
    await press('Time unit');
    await press('HM', 'radio');

    await exportCsv();

    expect(platform.shareSheet.sharedFiles[0].bytes.toString()).toContain(
      'Real cycle time,Median,10,10',
    );
  });

  test('shows nothing after a cancelled share', async () => {
    platform.shareSheet.isCancelled = true;

    await exportCsv();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  describe('after a failed write', () => {
    beforeEach(async () => {
      platform.files.maxFileBytes = 10;
      await exportCsv();
    });

    test('shows an error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(
        /The file could not be written/,
      );
    });

    test('leaves no file', () => {
      expect(platform.files.contents.size).toBe(0);
    });
  });
});

test.each([
  ['current', '60', true],
  ['outdated', '45', false],
])('the line PDF with a run that is %s', async (_, cycleTimeText, expected) => {
  const platform = await openLine([buildMachine(60_000)]);
  await press('Simulate');
  await pressAndWait('Run');
  await press('Back');
  await press('Machine');
  await typeText('Cycle time', cycleTimeText);
  await press('Save');

  await press('More actions');
  await press('Export');
  await pressAndWait('Create and share');

  const [, contents] = readPdf(platform.shareSheet.sharedFiles[0].bytes);
  expect(contents.text.includes('Simulation')).toBe(expected);
});
