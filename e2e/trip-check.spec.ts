import type { Page } from '@playwright/test';
import type { TripInput } from '../core/test/build-trip-ops.ts';
import { getButton, getHeading, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createTrip, expect, test } from './support/fixtures.ts';

const OVERLAPPING_DAY = {
  dayCount: 1,
  events: [
    { title: 'Castle', startTime: '10:00', durationMin: 90 },
    { title: 'Cathedral', startTime: '11:00' },
  ],
};

async function openTripCheck(page: Page, trip: TripInput) {
  const owner = await createAccount();
  await createTrip(owner, trip);
  await signIn(page, owner);
  await openTrip(page, 'Lisbon');
  await getButton(page, 'Check, 1 issue').click();
}

test('lists an overlap on its day', async ({ page }) => {
  await openTripCheck(page, OVERLAPPING_DAY);

  await expect(getVisibleText(page, 'Warning · Day 1')).toBeVisible();
  await expect(getVisibleText(page, 'Castle overlaps Cathedral by 30 min')).toBeVisible();
});

test('one tap fixes an overlap, and Undo brings it back', async ({ page }) => {
  await openTripCheck(page, OVERLAPPING_DAY);

  await getButton(page, 'Move to 11:30').click();
  await expect(getHeading(page, 'All clear')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'Castle overlaps Cathedral by 30 min')).toBeVisible();
});

test('reports the second night when only the first has a stay', async ({ page }) => {
  await openTripCheck(page, { dayCount: 3, events: [{ type: 'lodging', nightCount: 1 }] });

  await expect(getVisibleText(page, 'Problem · Day 2')).toBeVisible();
  await expect(getVisibleText(page, 'Nowhere to stay on Friday night')).toBeVisible();
});
