import { expect } from '@playwright/test';
import { test } from '../support/Preview';
import { createStudy } from './flows';

async function tapWithFurtherFinger(preview, target) {
  await preview.page.waitForTimeout(300);
  await preview.touchDown(target);
  await preview.page.waitForTimeout(100);
  await preview.touchUp();
}

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await createStudy(preview, 'Saw', 'Time study', 'A\nB\nC');
  await preview.tapAndWait('Start');
});

test('a tap counts while the holding hand touches the screen elsewhere', async ({
  page,
  preview,
}) => {
  await preview.touchDown(preview.find('Cycle 1', 'heading'));

  await tapWithFurtherFinger(preview, preview.find('Next step'));

  await expect(page.getByText('Step 2 of 3')).toBeVisible();
});

test('a tap counts while another finger rests on the same button', async ({
  page,
  preview,
}) => {
  await preview.touchDown(preview.find('Next step'));

  await tapWithFurtherFinger(preview, preview.find('Next step'));

  await expect(page.getByText('Step 3 of 3')).toBeVisible();
});

test('an interruption lasts until its own finger lifts', async ({
  preview,
}) => {
  const interruptionButton = preview.find('Hold for special time', 'switch');
  await preview.touchDown(interruptionButton);

  await tapWithFurtherFinger(preview, preview.find('Next step'));
  await expect(interruptionButton).toBeChecked();
  await preview.touchUp();

  await expect(interruptionButton).not.toBeChecked();
});

test('an interruption can be held while a finger rests on another button', async ({
  preview,
}) => {
  const interruptionButton = preview.find('Hold for special time', 'switch');
  await preview.touchDown(preview.find('Next step'));

  await preview.touchDown(interruptionButton);

  await expect(interruptionButton).toBeChecked();
});
