import type { Page } from '@playwright/test';
import {
  fillNewTripForm,
  getButton,
  getHeading,
  getVisibleText,
  openTrip,
  signUp,
  submitSignInForm,
} from './support/actions.ts';
import { createEmail, expect, test } from './support/fixtures.ts';
import { decideCard, getCards, getEventRows, grantConsent } from './support/guide-actions.ts';

/** Expects the Itinerary to hold one event a day, with these titles. */
async function expectEventsOnDays(page: Page, titles: string[]) {
  await expect(getEventRows(page)).toHaveCount(titles.length);
  for (const [dayIndex, title] of titles.entries()) {
    const addButton = getButton(page, `Add event to Day ${dayIndex + 1}`);
    const heading = getHeading(page, new RegExp(`^Day ${dayIndex + 1} `));
    const daySection = page
      .locator('div')
      .filter({ has: addButton })
      .filter({ has: heading })
      .last();
    await expect(daySection).toContainText(title);
  }
}

/** Signs up and waits for a draft of Lisbon. Returns the account's address. */
async function buildWithGuide(page: Page) {
  const email = createEmail();
  await signUp(page, email);
  await fillNewTripForm(page);
  await getButton(page, 'Build with guide').click();
  await grantConsent(page);
  await expect(getButton(page, 'Approve all')).toBeVisible();
  return email;
}

/** Applies the first card of days 1 and 2, and returns their titles. */
async function applyTwoCards(page: Page) {
  const firstTitle = await decideCard(
    getCards(page).filter({ hasText: 'Day 1 ·' }).first(),
    'Approve',
  );
  const secondDayCard = getCards(page).filter({ hasText: 'Day 2 ·' }).first();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(secondDayCard).toBeVisible({ timeout: 500 });
  }).toPass();
  const secondTitle = await decideCard(secondDayCard, 'Approve');
  await getButton(page, 'Apply 2 changes').click();
  await expect(getVisibleText(page, 'Applied 2 changes')).toBeVisible();
  return [firstTitle, secondTitle];
}

test('a new user gets a draft of real places with distance, hours and reason', async ({ page }) => {
  await buildWithGuide(page);

  const hasText = /\d k?m from .+\d\d:\d\d–\d\d:\d\d.+\./;
  await expect(getCards(page).filter({ hasText }).first()).toBeVisible();
});

test('the cards of a draft are applied to their own days', async ({ page }) => {
  await buildWithGuide(page);

  const titles = await applyTwoCards(page);

  await expectEventsOnDays(page, titles);
});

test('undone cards can be applied again', async ({ page }) => {
  await buildWithGuide(page);
  const titles = await applyTwoCards(page);
  await getButton(page, 'Undo').click();
  await expect(getVisibleText(page, 'Nothing planned')).toHaveCount(3);

  await getButton(page, 'Guide').click();
  await getButton(page, 'Apply 2 changes').click();

  await expectEventsOnDays(page, titles);
});

test('applied cards survive a restart', async ({ page }) => {
  await buildWithGuide(page);
  const titles = await applyTwoCards(page);

  await page.reload();

  await expectEventsOnDays(page, titles);
});

test('a second device knows which cards were applied', async ({ page, secondPage }) => {
  const email = await buildWithGuide(page);
  const titles = await applyTwoCards(page);
  await expect(getVisibleText(page, /· Synced/)).toBeVisible();

  await secondPage.goto('/');
  await submitSignInForm(secondPage, email);
  await openTrip(secondPage, 'Lisbon');
  await expectEventsOnDays(secondPage, titles);
  await getButton(secondPage, 'Guide').click();

  await expect(getVisibleText(secondPage, 'Already in your trip').first()).toBeVisible();
});
