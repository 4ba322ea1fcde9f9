import type { Page } from '@playwright/test';
import { answerDialog, getButton, openTrip, signIn } from './support/actions.ts';
import { createAccount, createTrip, expect, test } from './support/fixtures.ts';
import { moveTouch } from './support/gestures.ts';

test.use({ hasTouch: true });

async function openDayMenu(page: Page) {
  const owner = await createAccount();
  await createTrip(owner);
  await signIn(page, owner);
  await openTrip(page, 'Lisbon');
  await getButton(page, 'Day 1 options').tap();
}

async function dragSheetDown(page: Page) {
  const heading = page.getByRole('dialog').getByRole('heading');
  await heading.tap({ trial: true });
  const distanceToBottom = page.viewportSize().height - (await heading.boundingBox()).y;
  await moveTouch(heading, { deltaY: distanceToBottom * 0.8 });
}

test('dragging a sheet down closes it', async ({ page }) => {
  await openDayMenu(page);

  await dragSheetDown(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a dragged sheet returns with its text if the user keeps editing', async ({ page }) => {
  await openDayMenu(page);
  await getButton(page, /note/).tap();
  await page.getByRole('textbox').fill('Bring cash');

  await dragSheetDown(page);
  await answerDialog(page, 'Keep editing');

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});

test('a sheet moves to the top when the keyboard leaves less space than it needs', async ({
  page,
}) => {
  await openDayMenu(page);
  await getButton(page, 'Close').tap({ trial: true });

  await page.setViewportSize({ width: 390, height: 250 });

  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
});
