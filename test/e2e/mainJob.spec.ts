import { expect } from '@playwright/test';
import { test } from '../support/Preview';
import { createStudy } from './flows';

test('two studies, one with a reload in the middle, give a line with the right bottleneck', async ({
  page,
  preview,
}) => {
  await preview.open();
  await createStudy(preview, 'Saw', 'Time study', 'Load\nCut');
  const sawStartMs = Date.now();
  for (const label of ['Start', 'Next step', 'Next step', 'Stop']) {
    await preview.tapAndWait(label);
  }
  const sawDurationMs = Date.now() - sawStartMs;
  await preview.tap('Back');

  await createStudy(preview, 'Mill', 'Time study', 'Clamp\nMill');
  await preview.tapAndWait('Start', sawDurationMs);
  await preview.tapAndWait('Next step');
  await page.reload();
  await preview.tap('Keep timing');
  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await preview.tap('Next step');
  await preview.tap('Stop');
  await preview.tap('Back');

  await preview.tap('Lines', 'tab');
  await preview.tap('New line');
  await preview.fill('Name', 'Shafts');
  await preview.tap('Save');
  for (const name of ['Saw', 'Mill']) {
    await preview.tap('Add station');
    await preview.tap('Station from a study');
    await preview.tap(name);
  }
  await preview.tap('Analysis');

  await expect(page.getByText('Bottleneck: Mill')).toBeVisible();
});

test('a wide window shows the app at phone size', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open();

  await expect(
    page.frameLocator('iframe').getByText('No studies yet'),
  ).toBeVisible();
  expect(await page.locator('iframe').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});
