import type { Locator, Page } from '@playwright/test';
import type { TripInput } from '../../core/test/build-trip-ops.ts';
import { fillField, getButton, openTrip, signIn } from './actions.ts';
import { createAccount, createTrip } from './fixtures.ts';

/** Signs in to a new account, and opens the Itinerary of its one trip. */
export async function openOwnTrip(page: Page, trip: TripInput = {}) {
  const owner = await createAccount();
  await createTrip(owner, trip);
  await signIn(page, owner);
  await openTrip(page, 'Lisbon');
}

export function grantConsent(page: Page) {
  return getButton(page, 'Agree and continue').click();
}

/** Goes from the Itinerary to the Guide, and sends this device's first message. */
export async function askGuide(page: Page, text: string) {
  await getButton(page, 'Guide').click();
  await fillField(page, 'Message', text);
  await getButton(page, 'Send').click();
  await grantConsent(page);
}

export function getCards(page: Page) {
  return page.getByRole('group');
}

/** Presses a button of `card`, and returns the card's title. */
export async function decideCard(card: Locator, buttonName: 'Approve' | 'Reject') {
  const title = await card.getAttribute('aria-label');
  // The list recycles its elements, so only the title still finds the card after a scroll.
  const namedCard = card.page().getByRole('group', { name: title, exact: true });
  await namedCard.getByRole('button', { name: buttonName, exact: true }).click();
  return title;
}

/** The Itinerary's rows of timed events. Each is named by its title, time, duration and place. */
export function getEventRows(page: Page) {
  return getButton(page, /, \d\d:\d\d/);
}
