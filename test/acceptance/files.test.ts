import { readPdf } from '../support/readPdf';
import {
  findText,
  press,
  pressAndWait,
  readStoredState,
  renderApp,
} from '../support/renderApp';

const SAMPLE_LINE = 'Gearbox assembly (sample)';

test('10: the line PDF has a cover, contents, the analysis and each study', async () => {
  const platform = await renderApp();
  await press('Settings', 'tab');
  await press('Load sample line');
  await press('Analysis');
  await press('Export');
  await pressAndWait('Create and share');

  const pageTitles = readPdf(platform.shareSheet.sharedFiles[0].bytes).map(
    page => page.text.split('\n')[0],
  );
  expect(pageTitles.slice(0, 3)).toEqual([
    'Taktmark',
    'Contents',
    '1 Line analysis',
  ]);
  expect(pageTitles.filter(title => title.includes('Study:'))).toEqual([
    '2 Study: Press bearings (sample)',
    '3 Study: Fit gear set (sample)',
    '4 Study: Close housing (sample)',
    '5 Study: Pack (sample)',
  ]);
});

test('11: backup, delete all and restore give identical studies and times', async () => {
  const platform = await renderApp();
  await press('Load sample line');
  const expected = await readStoredState();
  await press('Settings', 'tab');
  await pressAndWait('Create backup');

  await press('Lines', 'tab');
  await press(SAMPLE_LINE);
  await press('More actions');
  await press('Delete line');
  await press('Delete');
  expect((await readStoredState()).studies).toEqual({});

  platform.filePicker.pickedBytes = platform.shareSheet.sharedFiles[0].bytes;
  await press('Settings', 'tab');
  await pressAndWait('Restore backup');
  await press('Replace all');
  await findText('Backup restored');

  const { studies, lines } = await readStoredState();
  expect(Object.keys(studies)).toHaveLength(5);
  expect({ studies, lines }).toEqual({
    studies: expected.studies,
    lines: expected.lines,
  });
});
