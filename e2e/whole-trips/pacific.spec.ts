import type { Page } from '@playwright/test';
import { fillField, getButton, getVisibleText } from '../support/actions.ts';
import { addFlight, addStay, addTrain, addVisit } from '../support/event-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAllClear, openTodayAt, readPdfText, startNewTrip } from '../support/trip-actions.ts';

const HONOLULU_AIRPORT = { query: 'HNL', result: /Inouye/ };

async function addDestination(page: Page, name: string) {
  await getButton(page, 'Add a destination').click();
  await fillField(page, 'Search destinations', name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

async function addTransport(page: Page) {
  await addFlight(page, 1, {
    from: { query: 'LHR', result: /Heathrow/ },
    to: { query: 'ORD', result: /Hare/ },
    departureTime: '11:00',
    arrivalTime: '13:45',
    code: 'AA87QT',
  });
  await addTrain(page, 3, {
    from: 'Chicago Union Station',
    to: { query: 'Amtrak station, Emeryville', result: /^Use “Amtrak station/ },
    departureTime: '14:00',
    arrivalTime: '16:10',
    arrivalDate: '2094-06-07',
  });
  await addFlight(page, 7, {
    from: { query: 'SFO', result: /^San Francisco Int/ },
    to: HONOLULU_AIRPORT,
    departureTime: '09:00',
    arrivalTime: '11:30',
    code: 'HA11PL',
  });
  await addFlight(page, 10, {
    from: HONOLULU_AIRPORT,
    to: { query: 'AKL', result: /^Auckland .*Airport/ },
    departureTime: '22:00',
    arrivalTime: '05:15',
    code: 'NZ9WRD',
  });
}

async function addStays(page: Page) {
  await addStay(page, 1, { place: 'Palmer House', checkOutDate: '2094-06-05', code: 'PH-1' });
  await addStay(page, 5, { place: 'Argonaut Hotel', checkOutDate: '2094-06-09', code: 'AR-2' });
  await addStay(page, 7, { place: 'Moana Surfrider', checkOutDate: '2094-06-12', code: 'MS-3' });
  await addStay(page, 12, { place: 'Cordis Auckland', checkOutDate: '2094-06-15', code: 'CO-4' });
}

async function addVisits(page: Page) {
  await addVisit(page, 3, 'Cloud Gate');
  await addVisit(page, 5, 'Pier 39');
  await addVisit(page, 10, 'Pearl Harbor National Memorial');
  await addVisit(page, 12, 'Sky Tower');
}

// Otherwise each jump of the clock fires the reminders that it passes.
test.use({ notificationPermission: 'denied' });

test('13 days through five zones, with a two-night train and the date line, entered by hand', async ({
  page,
}) => {
  test.slow();
  await startNewTrip(page, 'Chicago, United States', '2094-06-15');
  await getButton(page, 'Add more destinations').click();
  for (const name of ['San Francisco', 'Honolulu', 'Auckland']) {
    await addDestination(page, name);
  }
  await getButton(page, 'Fewer nights in Chicago').click({ clickCount: 2 });
  await getButton(page, 'More nights in Honolulu').click();
  await getButton(page, 'More nights in Auckland').click();
  await getButton(page, 'Start empty').click();

  await addTransport(page);
  await addStays(page);
  await addVisits(page);

  await expectAllClear(page);
  expect(await readPdfText(page)).toMatch(
    /14:00 52 h 10 min .*6 June 2094 · On the way to San Francisco/,
  );
  await openTodayAt(page, '2094-06-06T12:00-06:00');
  await expect(getVisibleText(page, 'Now · until 16:10 on Monday')).toBeVisible();
  await openTodayAt(page, '2094-06-14T06:00+12:00');
  await expect(getVisibleText(page, 'Day 12 of 13 · Auckland')).toBeVisible();
});
