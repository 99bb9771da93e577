import { readFileSync } from 'node:fs';
import { readBackupFile } from '../../src/features/settings/services/backupFiles';
import { createAppStore } from '../../src/store/createAppStore';
import {
  getProposalAnalysis,
  isSimRunCurrent,
} from '../../src/store/selectors/lineSelectors';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeStore } from '../fakes/FakeStore';
import storedRows from '../fixtures/version1/storage.json';

function getStoredDocuments(collectionName) {
  const rows = Object.entries(storedRows).filter(([key]) =>
    key.startsWith(`0/${collectionName}/`),
  );
  return Object.fromEntries(
    rows.map(([key, row]) => [key.split('/')[2], JSON.parse(row)]),
  );
}

async function loadSnapshot() {
  return (
    await createAppStore({
      ...createFakePlatform(),
      store: new FakeStore(Object.entries(storedRows)),
    })
  ).getState();
}

const expected = {
  studies: getStoredDocuments('studies'),
  lines: getStoredDocuments('lines'),
  simRuns: getStoredDocuments('simRuns'),
};

test('the version 1 storage snapshot opens whole', async () => {
  expect(await loadSnapshot()).toMatchObject({
    ...expected,
    settings: JSON.parse(storedRows['0/settings']),
    recording: {
      runningStep: JSON.parse(storedRows['0/recording']).runningStep,
    },
    storageStatus: { unreadableRowCount: 0 },
  });
});

test('the proposal and the run of the version 1 snapshot are still current', async () => {
  const { studies, lines, simRuns } = await loadSnapshot();
  const [run] = Object.values(simRuns);

  expect(getProposalAnalysis(lines[run.lineId], studies).isCurrent).toBe(true);
  expect(isSimRunCurrent(run, lines[run.lineId], studies)).toBe(true);
});

test('the version 1 backup opens whole', async () => {
  const { files } = createFakePlatform();
  files.contents.set(
    '/backup',
    readFileSync('test/fixtures/version1/backup.json.gz'),
  );

  expect((await readBackupFile(files, '/backup')).data).toMatchObject(expected);
});
