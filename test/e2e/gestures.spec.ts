import { expect } from '@playwright/test';
import { generateStudy } from '../../benchmark/datasets';
import {
  buildData,
  buildLine,
  buildMachine,
  buildStudy,
} from '../support/builders';
import { test } from '../support/Preview';

async function openStudy(preview, study) {
  await preview.open(buildData({ studies: [study] }));
  await preview.tap(study.name);
}

test('a swipe deletes a cycle', async ({ preview }) => {
  await openStudy(
    preview,
    buildStudy({ cyclesMs: [[10_000], [40_000], [12_000]] }),
  );
  await preview.tap('Cycles', 'tab');

  await preview.drag(preview.find('Cycle 2 · Total 40.00'), { deltaX: -70 });

  await expect(preview.find('Real cycle time: 11.00 s', 'group')).toBeVisible();
});

test('the last time of a large table can be scrolled into view under its header', async ({
  page,
  preview,
}) => {
  const study = generateStudy(0, 30, 300);
  study.steps[29].name = 'Last step';
  await openStudy(preview, study);
  await preview.tap('Cycles', 'tab');
  await page.mouse.move(280, 450);

  await expect(async () => {
    await page.mouse.wheel(5_000, 0);
    await page.waitForTimeout(600);
    await page.mouse.wheel(0, 20_000);
    await expect(preview.find('Cycle 300 · Last step')).toBeInViewport({
      timeout: 1_000,
    });
  }).toPass();

  await expect(page.getByText('Last step')).toBeInViewport();
});

test('a drag reorders steps', async ({ preview }) => {
  await openStudy(preview, buildStudy());
  await preview.tap('Edit name and steps');

  await preview.drag(preview.find('Move A'), { deltaY: 100, holdMs: 600 });

  await expect(preview.find('Step 3', 'textbox')).toHaveValue('A');
});

test('a drag reorders stations', async ({ preview }) => {
  const line = buildLine([
    buildMachine(30_000, { name: 'Saw' }),
    buildMachine(60_000, { name: 'Mill' }),
  ]);
  await preview.open(buildData({ lines: [line] }));
  await preview.tap('Lines', 'tab');
  await preview.tap(line.name);

  await preview.drag(preview.find('Move Saw'), { deltaY: 85, holdMs: 600 });

  await expect(preview.find(/^Move /)).toHaveAccessibleName('Move Mill');
});

test('sliding up locks an interruption', async ({ page, preview }) => {
  await openStudy(preview, buildStudy());
  await preview.tap('Start timing');
  await preview.tap('Start');

  await preview.drag(preview.find('Hold for special time', 'switch'), {
    deltaY: -90,
  });

  await expect(page.getByText('Locked · tap to resume')).toBeVisible();
});
