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

test('a new user plans a trip with the guide, and finds it on a second device', async ({
  page,
  secondPage,
}) => {
  test.slow();
  const email = createEmail();
  const titles: string[] = [];

  await test.step('sign up', async () => {
    await signUp(page, email);
    await expect(getHeading(page, 'No trips yet')).toBeVisible();
  });

  await test.step('get a draft of real places with distance, hours and reason', async () => {
    await fillNewTripForm(page);
    await getButton(page, 'Build with guide').click();
    await grantConsent(page);
    await expect(getButton(page, 'Approve all')).toBeVisible();
    const hasText = /\d k?m from .+Open \d\d:\d\d–\d\d:\d\d.+\./;
    await expect(getCards(page).filter({ hasText }).first()).toBeVisible();
  });

  await test.step('approve a card on each of two days, and apply them', async () => {
    titles.push(await decideCard(getCards(page).filter({ hasText: 'Day 1 ·' }).first(), 'Approve'));
    const secondDayCard = getCards(page).filter({ hasText: 'Day 2 ·' }).first();
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(secondDayCard).toBeVisible({ timeout: 500 });
    }).toPass();
    titles.push(await decideCard(secondDayCard, 'Approve'));
    await getButton(page, 'Apply 2 changes').click();
    await expect(getVisibleText(page, 'Applied 2 changes')).toBeVisible();
    await expectEventsOnDays(page, titles);
  });

  await test.step('undo, and apply again', async () => {
    await getButton(page, 'Undo').click();
    await expect(getVisibleText(page, 'Nothing planned')).toHaveCount(3);
    await getButton(page, 'Guide').click();
    await getButton(page, 'Apply 2 changes').click();
    await expectEventsOnDays(page, titles);
  });

  await test.step('relaunch', async () => {
    await page.reload();
    await expectEventsOnDays(page, titles);
    await expect(getVisibleText(page, /· Synced/)).toBeVisible();
  });

  await test.step('open the trip and its conversation on a second device', async () => {
    await secondPage.goto('/');
    await submitSignInForm(secondPage, email);
    await openTrip(secondPage, 'Lisbon');
    await expectEventsOnDays(secondPage, titles);
    await getButton(secondPage, 'Guide').click();
    await expect(getVisibleText(secondPage, 'Already in your trip').first()).toBeVisible();
  });
});
