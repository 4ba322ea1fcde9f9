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
  await expect(getButton(page, 'Change something')).toBeVisible();
  return email;
}

/** Applies the first card of days 1 and 2, and returns their titles. */
async function applyTwoCards(page: Page) {
  const titles = [];
  for (const dayName of [/^Day 1 /, /^Day 2 /]) {
    await getButton(page, dayName).click();
    titles.push(await decideCard(getCards(page).first(), 'Approve'));
  }
  await getButton(page, 'Apply 2 changes').click();
  await expect(getVisibleText(page, 'Applied 2 changes')).toBeVisible();
  return titles;
}

test('a new user gets a draft of real places with distance, hours and reason', async ({ page }) => {
  await buildWithGuide(page);

  await getButton(page, /^Day 1 /).click();

  const hasText = /\..*\d k?m from .+\d\d:\d\d–\d\d:\d\d/;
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
  await page.waitForURL('**/trips/*');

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
  await getButton(secondPage, 'Review the draft').click();
  await getButton(secondPage, /^Day 1 /).click();

  await expect(getVisibleText(secondPage, 'Already in your trip').first()).toBeVisible();
});
