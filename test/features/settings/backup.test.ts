import fc from 'fast-check';
import { gunzipSync, gzipSync } from 'node:zlib';
import { collectReport } from '../../../src/features/export/services/collectReport';
import { readBackupFile } from '../../../src/features/settings/services/backupFiles';
import { BackupError } from '../../../src/features/settings/services/backupFormat';
import { encodeBackup } from '../../../src/features/settings/services/encodeBackup';
import { parseBackup } from '../../../src/features/settings/services/parseBackup';
import { getLineAnalysis } from '../../../src/store/selectors/lineSelectors';
import { FakeFiles } from '../../fakes/FakeFiles';
import {
  buildData,
  buildLine,
  buildRevision,
  buildSampleData,
  buildStudy,
  buildStudyStation,
  CREATED_AT,
  SKIPPED,
} from '../../support/builders';
import { finishTask } from '../../support/finishTask';

const sampleData = buildSampleData('de');
let backupBytes;
let backupText;

function readBytes(bytes) {
  const files = new FakeFiles();
  files.contents.set('/renamed.txt', Buffer.from(bytes));
  return readBackupFile(files, '/renamed.txt');
}

function editBackup(editJson) {
  const json = JSON.parse(backupText);
  editJson(json);
  return JSON.stringify(json);
}

function listValueSlots(value) {
  return value !== null && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [
        [value, key],
        ...listValueSlots(value[key]),
      ])
    : [];
}

beforeAll(async () => {
  backupBytes = Buffer.from(await encodeBackup(sampleData, CREATED_AT));
  backupText = gunzipSync(backupBytes).toString();
});

test('a backup is gzip-compressed JSON with a schema version', () => {
  expect(JSON.parse(backupText)).toMatchObject({
    format: 'taktmark-backup',
    schemaVersion: 1,
  });
});

test('restore inverts backup', async () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
  const time = fc.oneof(fc.nat(), fc.constantFrom(null, SKIPPED));
  const study = fc
    .record({
      name,
      stepNames: fc.tuple(name, name),
      cyclesMs: fc.array(fc.tuple(time, time)),
    })
    .map(buildStudy);
  await fc.assert(
    fc.asyncProperty(fc.array(study), async studies => {
      const data = buildData({
        studies,
        lines: [buildLine(studies.map(item => buildStudyStation(item)))],
        settings: { lastBackupAt: CREATED_AT },
      });

      expect(await readBytes(await encodeBackup(data, CREATED_AT))).toEqual({
        createdAt: CREATED_AT,
        data,
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('multi-byte characters survive the boundaries of the chunks', async () => {
  const studies = Array.from({ length: 12 }, () =>
    buildStudy({ stepNames: Array(200).fill('語😀'.repeat(40)) }),
  );
  const data = buildData({ studies });

  expect(
    (await readBytes(await encodeBackup(data, CREATED_AT))).data.studies,
  ).toEqual(data.studies);
});

test('references to an unreadable study do not make a backup unrestorable', async () => {
  const missingStudy = buildStudy();
  const data = buildData({
    studies: [buildRevision(missingStudy)],
    lines: [buildLine([buildStudyStation(missingStudy)])],
  });

  const { data: restoredData } = await readBytes(
    await encodeBackup(data, CREATED_AT),
  );

  expect(Object.keys(restoredData.studies)).toEqual(Object.keys(data.studies));
});

test.each([
  ['unpacked', () => backupText],
  [
    'unpacked and saved by an editor',
    () =>
      `\ufeff${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}\r\n`,
  ],
  ['packed again', () => gzipSync(backupText, { level: 9 })],
])('a backup that was %s restores alike', async (_, createBytes) => {
  expect(await readBytes(createBytes())).toEqual(await readBytes(backupBytes));
});

test.each([
  ['an empty file', () => '', { kind: 'empty' }],
  [
    'a file that is cut off',
    () => backupBytes.subarray(0, -100),
    { kind: 'truncated' },
  ],
  [
    'a file without its last byte',
    () => backupBytes.subarray(0, -1),
    { kind: 'truncated' },
  ],
  [
    'a file with a wrong checksum',
    () => Buffer.concat([backupBytes.subarray(0, -8), Buffer.alloc(8)]),
    { kind: 'damaged' },
  ],
  [
    'unpacked text that is cut off',
    () => backupText.slice(0, -100),
    { kind: 'invalidJson' },
  ],
  [
    'a backup saved as Latin-1',
    () => Buffer.from(backupText, 'latin1'),
    { kind: 'notUtf8' },
  ],
  ['a PDF', () => '%PDF-1.4', { kind: 'notBackup' }],
  ['other JSON', () => gzipSync('{"name":"x"}'), { kind: 'notBackup' }],
  [
    'a newer version',
    () => editBackup(json => (json.schemaVersion = 2)),
    { kind: 'newerVersion' },
  ],
  [
    'a long name',
    () => editBackup(json => (json.studies[0].name = 'x'.repeat(81))),
    { kind: 'overLimit', limitName: 'nameLength' },
  ],
  [
    'a negative time',
    () =>
      editBackup(json => (json.studies[0].cycles[1].times[2].durationMs = -1)),
    { kind: 'invalidValue', location: 'studies.0.cycles.1.times.2.durationMs' },
  ],
  [
    'a video path outside the video directory',
    () => editBackup(json => (json.studies[0].videoUri = 'videos/../data.db')),
    { kind: 'invalidValue' },
  ],
  [
    'a duplicate study',
    () => editBackup(json => json.studies.push(json.studies[0])),
    { kind: 'duplicateId' },
  ],
  [
    'a time without its step',
    () => editBackup(json => json.studies[0].steps.pop()),
    { kind: 'brokenReference' },
  ],
  [
    'a cycle from which a time was removed',
    () => editBackup(json => json.studies[0].cycles[0].times.shift()),
    { kind: 'brokenReference' },
  ],
  [
    'a station without its study',
    () => editBackup(json => json.studies.shift()),
    { kind: 'brokenReference' },
  ],
  [
    'a file that unpacks to over 200 MB',
    () => gzipSync(Buffer.alloc(200_000_001, ' ')),
    { kind: 'overLimit', limitName: 'backupMegabytes' },
  ],
])('%s is refused with its cause', async (_, createBytes, expected) => {
  await expect(readBytes(createBytes())).rejects.toMatchObject({
    problem: expected,
  });
});

test('a changed byte is refused or changes no data', async () => {
  const expected = await readBytes(backupBytes);
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(255), async (position, byte) => {
      const bytes = Buffer.from(backupBytes);
      bytes[position % bytes.length] = byte;

      const result = await readBytes(bytes).catch(error => error);

      expect(result instanceof BackupError ? expected : result).toEqual(
        expected,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a changed value is refused or gives data that can be analyzed', () => {
  function restoreAndAnalyze(text) {
    try {
      const { data } = finishTask(parseBackup(text));
      Object.keys(data.studies).forEach(id =>
        collectReport(data, { kind: 'study', id }, 'iqr'),
      );
      Object.values(data.lines).forEach(line =>
        getLineAnalysis(line, data.studies, 'mean'),
      );
    } catch (error) {
      if (!(error instanceof BackupError)) {
        throw error;
      }
    }
  }

  fc.assert(
    fc.property(
      fc.nat(),
      fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.nat(),
        fc.constantFrom(undefined, '__proto__', 'aaaaaaaaaa'),
      ),
      (slotIndex, value) => {
        const text = editBackup(json => {
          const slots = listValueSlots(json);
          const [container, key] = slots[slotIndex % slots.length];
          container[key] = value;
        });

        expect(() => restoreAndAnalyze(text)).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});
