import { expect } from '@playwright/test';
import { test } from '../support/Preview';
import { loadSampleLine, SAMPLE_LINE } from './flows';

test('the sample line gets a saved proposal that meets takt', async ({
  page,
  preview,
}) => {
  await preview.open();
  await loadSampleLine(preview);
  await preview.tap('Analysis');
  await preview.tap('Rebalance');
  await expect(page.getByText('Misses takt')).toBeVisible();

  await preview.tap('Find best');
  await preview.tapAndWait('Save proposal', 1_000);
  await page.reload();
  await preview.tap('Lines', 'tab');
  await preview.tap(SAMPLE_LINE);
  await preview.tap('Analysis');
  await preview.tap('Rebalance');

  await expect(page.getByText('Meets takt')).toBeVisible();
  await expect(
    page.getByText('This proposal is saved with the line.'),
  ).toBeVisible();
});
