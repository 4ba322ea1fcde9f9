import type { Page } from '@playwright/test';
import { fillField, getButton, getVisibleText, pickDateTime } from './support/actions.ts';
import { addFlight, addStay, openDay, startEvent } from './support/event-actions.ts';
import { END_DATE, expect, test } from './support/fixtures.ts';
import { openOwnTrip } from './support/guide-actions.ts';

/** Leaves out the tap of `openDay`, so that the count starts at Add event. */
async function countTaps(page: Page, runSteps: (page: Page) => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const counts = { tapCount: 0 };
    document.addEventListener('pointerdown', () => counts.tapCount++, true);
    return counts;
  });
  await runSteps(page);
  return (await counter.jsonValue()).tapCount - 1;
}

function addOvernightFlight(page: Page) {
  return addFlight(page, 1, {
    from: { query: 'JFK', result: /^John F\.? Kennedy/ },
    to: { query: 'Lisbon', result: /Humberto Delgado/ },
    departureTime: '22:00',
    arrivalTime: '10:00',
    code: 'K7Q2XM',
  });
}

function addUnknownHotel(page: Page) {
  const place = { query: 'Casa da Ana', result: 'Use “Casa da Ana” in Lisbon' };
  return addStay(page, 2, { place, checkOutDate: END_DATE, code: 'ANA-42' });
}

test.beforeEach(({ page }) => openOwnTrip(page));

test('an overnight flight takes the times on its ticket', async ({ page }) => {
  await addOvernightFlight(page);

  await expect(getButton(page, /^New York to Lisbon, 22:00, 7 h, .*K7Q2XM/)).toBeVisible();
  await expect(getVisibleText(page, 'JFK → LIS · lands 10:00 +1')).toBeVisible();
});

test('an event before a flight is in the zone of its departure', async ({ page }) => {
  await addOvernightFlight(page);

  await startEvent(page, 1, 'Meal');
  await fillField(page, 'Title', 'Farewell lunch');
  await pickDateTime(page, 'Start', '13:00');
  await fillField(page, 'Duration', '1h30');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Farewell lunch, 13:00, .*New York time/)).toBeVisible();
});

test('a flight with its airports, times and code takes 7 taps', async ({ page }) => {
  expect(await countTaps(page, addOvernightFlight)).toBe(7);
});

test('a hotel that search does not know, with its dates and code, takes 5 taps', async ({
  page,
}) => {
  expect(await countTaps(page, addUnknownHotel)).toBe(5);

  await openDay(page, 3);
  await expect(getButton(page, /^Casa da Ana, Check out/)).toBeVisible();
});

test('the trip check counts an overnight flight as a night', async ({ page }) => {
  await addOvernightFlight(page);
  await addUnknownHotel(page);

  await getButton(page, 'Check').click();

  await expect(getVisibleText(page, 'All clear')).toBeVisible();
});
