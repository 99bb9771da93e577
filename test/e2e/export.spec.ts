import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { test } from '../support/Preview';
import { loadSampleLine, SAMPLE_STUDY } from './flows';

/** The first bytes of each kind of file, as Latin-1. */
const SIGNATURES = {
  'PDF report': '%PDF-',
  'Spreadsheet workbook': 'PK\x03\x04',
  'CSV file': '\xef\xbb\xbf',
  backup: '\x1f\x8b',
};

async function saveDownload(preview, buttonLabel, byteCount) {
  const download = await preview.tapAndDownload(buttonLabel);
  const path = `test-results/exports/${download.suggestedFilename()}`;
  await download.saveAs(path);
  return readFileSync(path, 'latin1').slice(0, byteCount);
}

test.beforeEach(({ preview }) => preview.open());

for (const format of ['PDF report', 'Spreadsheet workbook']) {
  test(`the sample line exports as ${format}`, async ({ preview }) => {
    await loadSampleLine(preview);
    await preview.tap('Analysis');
    await preview.tap('Export');
    await preview.tap(format, 'radio');

    expect(
      await saveDownload(
        preview,
        'Create and share',
        SIGNATURES[format].length,
      ),
    ).toBe(SIGNATURES[format]);
  });
}

for (const format of ['PDF report', 'Spreadsheet workbook', 'CSV file']) {
  test(`a sample study exports as ${format}`, async ({ preview }) => {
    await preview.tap('Load sample line');
    await preview.tap(SAMPLE_STUDY);
    await preview.tap('Export');
    await preview.tap(format, 'radio');

    expect(
      await saveDownload(
        preview,
        'Create and share',
        SIGNATURES[format].length,
      ),
    ).toBe(SIGNATURES[format]);
  });
}

test('the sample exports as a backup', async ({ preview }) => {
  await preview.tap('Load sample line');
  await preview.tap('Settings', 'tab');

  expect(
    await saveDownload(preview, 'Create backup', SIGNATURES.backup.length),
  ).toBe(SIGNATURES.backup);
});
