import { expect } from '@playwright/test';
import { test } from '../support/Preview';
import { createStudy, loadSampleLine } from './flows';

async function tapAll(preview, labels) {
  for (const label of labels) {
    await preview.tapAndWait(label);
  }
}

test('12: with the network off, every feature works and no request is made', async ({
  context,
  page,
  preview,
}) => {
  await preview.open();
  await preview.find('New study').waitFor();

  await context.setOffline(true);
  const requestedUrls = [];
  context.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));

  await createStudy(preview, 'Saw', 'Time study', 'Cut');
  await tapAll(preview, ['Start', 'Next step', 'Stop', 'Export']);
  for (const format of ['PDF report', 'Spreadsheet workbook', 'CSV file']) {
    await preview.tap(format, 'radio');
    await preview.tapAndDownload('Create and share');
  }
  await tapAll(preview, ['Back', 'New revision', 'Back']);
  await createStudy(preview, 'Press', 'Video', 'Press');
  await tapAll(preview, [
    'Choose video',
    'Mark start',
    '+1 s',
    'Mark step end',
    'Done',
    'Back',
  ]);
  await createStudy(preview, 'Oven', 'Simple');
  await tapAll(preview, ['Start', 'Lap', 'Done', 'Back']);
  await createStudy(preview, 'Pack', 'Step timer', 'Box');
  await preview.tap('Box', 'radio');
  await tapAll(preview, ['Stop', 'Back']);

  await loadSampleLine(preview);
  await tapAll(preview, [
    'Analysis',
    'Rebalance',
    'Find best',
    'Save proposal',
    'Simulate',
    'Run',
  ]);
  await expect(preview.find('produced', 'group')).toBeVisible();
  await tapAll(preview, ['Back', 'Back', 'Export']);
  await preview.tapAndDownload('Create and share');
  await tapAll(preview, ['Back', 'Back', 'Back']);
  const backup = await preview.tapAndDownload('Create backup');
  await preview.tapAndChooseFile('Restore backup', await backup.path());
  await preview.tap('Replace all');

  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
