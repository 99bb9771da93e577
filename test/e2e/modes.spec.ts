import { expect } from '@playwright/test';
import { test } from '../support/Preview';
import { createStudy } from './flows';

test.beforeEach(({ preview }) => preview.open());

test('a video study gives the times between its marked frames', async ({
  preview,
}) => {
  await createStudy(preview, 'Press', 'Video', 'Load\nPress');
  await preview.tap('Choose video');
  for (const label of [
    'Mark start',
    '+1 s',
    'Mark step end',
    '+1 s',
    '+1 s',
    'Mark step end',
    'Done',
  ]) {
    await preview.tapAndWait(label);
  }

  await expect(preview.find('Real cycle time: 3.00 s', 'group')).toBeVisible();
});

test('a step timer study weights a step by its cycles', async ({
  page,
  preview,
}) => {
  await createStudy(preview, 'Pack', 'Step timer', 'Label\nBox');
  await preview.tapAndWait('Box', 300, 'radio');
  await preview.tapAndWait('Next cycle');
  await preview.tapAndWait('Box', 300, 'radio');
  await preview.tapAndWait('Label', 300, 'radio');
  await preview.tap('Stop');

  await expect(page.getByText('In 1 of 2 cycles')).toBeVisible();
});

test('a simple study counts each lap as a cycle', async ({ page, preview }) => {
  await createStudy(preview, 'Oven', 'Simple');
  for (const label of ['Start', 'Lap', 'Stop', 'Start', 'Lap', 'Done']) {
    await preview.tapAndWait(label);
  }

  await expect(page.getByText('Rev. 1 · 2 cycles')).toBeVisible();
});
