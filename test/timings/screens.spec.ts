import { expect } from '@playwright/test';
import { DATASETS } from '../../benchmark/datasets';
import { test } from '../support/Preview';

const SETTLE_MS = 700;

/** Records the longest gap between two animation frames, which is how long the screen did not respond. */
function startFrameMonitor() {
  let lastFrameMs = performance.now();
  window.longestFrameMs = 0;
  function recordFrame() {
    window.longestFrameMs = Math.max(
      window.longestFrameMs,
      performance.now() - lastFrameMs,
    );
    lastFrameMs = performance.now();
    requestAnimationFrame(recordFrame);
  }
  requestAnimationFrame(recordFrame);
}

test('prints the longest frame of each action at the large size', async ({
  page,
  preview,
}) => {
  async function timeAction(name, runAction) {
    await page.waitForTimeout(SETTLE_MS);
    await page.evaluate(() => (window.longestFrameMs = 0));
    await runAction();
    await page.waitForTimeout(SETTLE_MS);
    console.log(
      `${name.padEnd(30)}${(await page.evaluate(() => window.longestFrameMs)).toFixed(0).padStart(6)} ms`,
    );
  }

  /** The target is located first, since that search runs in the page too. */
  async function timeTap(
    name,
    label,
    role = 'button',
    waitForResult = async () => {},
  ) {
    await preview.find(label, role).scrollIntoViewIfNeeded();
    const { x, y, width, height } = await preview
      .find(label, role)
      .boundingBox();
    await timeAction(name, () =>
      Promise.all([
        waitForResult(),
        page.touchscreen.tap(x + width / 2, y + height / 2),
      ]),
    );
  }

  function timeScroll(name, deltaX, deltaY) {
    return timeAction(name, async () => {
      await page.mouse.move(260, 520);
      for (const direction of [1, -1]) {
        for (let index = 0; index < 20; index += 1) {
          await page.mouse.wheel(deltaX * direction, deltaY * direction);
          await page.waitForTimeout(30);
        }
      }
    });
  }

  const waitForDownload = () => page.waitForEvent('download');
  const waitForText = text => () =>
    page.locator(`[aria-label^="${text}"]`).first().waitFor();

  await preview.open(DATASETS.large(), '?production');
  await preview.find('Long study').waitFor({ timeout: 300_000 });
  await page.evaluate(startFrameMonitor);

  await timeScroll('studies: scroll', 0, 200);
  await preview.tap('Search by name', 'textbox');
  await timeAction('studies: search', () =>
    page.keyboard.type('long', { delay: 100 }),
  );
  await timeTap('results: open', 'Long study');
  await timeTap('results: switch method', 'IQR', 'radio');
  await timeTap('cycles table: open', 'Cycles', 'tab');
  await timeScroll('cycles table: scroll down', 0, 200);
  await timeScroll('cycles table: scroll sideways', 100, 0);
  await timeTap('cycles table: switch method', 'Median', 'radio');
  await preview.tap('More actions');
  await timeTap('standard time: open', 'Standard time');
  await preview.tap('Back');
  await preview.tap('More actions');
  await timeTap('study editor: open', 'Edit name and steps');
  await preview.tap('Back');
  await preview.tap('More actions');
  await timeTap('recorder: open', 'Record more cycles');
  await timeTap('recorder: start', 'Start');
  await timeTap('recorder: next step', 'Next step');
  await timeTap('recorder: stop', 'Stop');
  await preview.tap('Back');

  await timeTap('lines: open', 'Lines', 'tab');
  await timeTap('line builder: open', 'Final assembly');
  await timeScroll('line builder: scroll', 0, 200);
  await timeTap('line analysis: open', 'Analysis');
  await timeScroll('line analysis: scroll chart', 100, 0);
  await timeTap('line analysis: switch method', 'IQR', 'radio');
  await timeTap('rebalancing: open', 'Rebalance');
  await timeTap('rebalancing: find best', 'Find best');
  await preview.tap('Save proposal');
  await timeTap('simulation: open', 'Simulate');
  await preview.tap('Custom', 'radio');
  await preview.fill('Period, 0.1 to 720 hours', '720');
  await timeTap(
    'simulation: run 720 h',
    'Run',
    'button',
    waitForText('produced'),
  );
  await preview.tap('Back');
  await preview.tap('Back');
  await timeTap('export: open', 'Export');
  await timeTap('export: PDF', 'Create and share', 'button', waitForDownload);
  await preview.tap('Spreadsheet workbook', 'radio');
  await timeTap(
    'export: workbook',
    'Create and share',
    'button',
    waitForDownload,
  );
  for (let count = 0; count < 3; count += 1) {
    await preview.tap('Back');
  }

  await timeTap('settings: open', 'Settings', 'tab');
  const backup = waitForDownload();
  await timeTap('backup: create', 'Create backup', 'button', () => backup);
  page.once('filechooser', async chooser =>
    chooser.setFiles(await (await backup).path()),
  );
  await timeTap(
    'restore: check file',
    'Restore backup',
    'button',
    waitForText('Replace all'),
  );
  await timeTap(
    'restore: replace data',
    'Replace all',
    'button',
    waitForText('Backup restored'),
  );

  await expect(page.getByText('Backup restored')).toBeVisible();
});
