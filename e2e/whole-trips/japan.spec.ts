import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from '../support/actions.ts';
import { addFlight, addStay, addTrain, addVisit } from '../support/event-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAllClear, openTodayAt, readPdfText, startNewTrip } from '../support/trip-actions.ts';

const HEATHROW = { query: 'LHR', result: /Heathrow/ };

async function addTransport(page: Page) {
  await addFlight(page, 1, {
    from: HEATHROW,
    to: { query: 'Haneda', result: /^(Tokyo )?Haneda/ },
    departureTime: '13:00',
    arrivalTime: '10:50',
    code: 'BA7XQ2',
  });
  await addTrain(page, 5, {
    from: 'Shinjuku Station',
    to: 'Hakone-Yumoto Station',
    departureTime: '09:00',
    arrivalTime: '10:30',
  });
  await addTrain(page, 6, {
    from: 'Odawara Station',
    to: 'Kyoto Station',
    departureTime: '10:07',
    arrivalTime: '12:12',
  });
  await addTrain(page, 10, {
    from: 'Kyoto Station',
    to: 'Hiroshima Station',
    departureTime: '09:30',
    arrivalTime: '11:10',
  });
  await addTrain(page, 12, {
    from: 'Hiroshima Station',
    to: 'Shin-Osaka Station',
    departureTime: '10:00',
    arrivalTime: '11:25',
  });
  await addFlight(page, 14, {
    from: { query: 'KIX', result: /Kansai/ },
    to: HEATHROW,
    departureTime: '10:00',
    arrivalTime: '16:30',
    code: 'BA7XQ2',
  });
}

async function addStays(page: Page) {
  await addStay(page, 2, {
    place: 'Hotel Gracery Shinjuku',
    checkOutDate: '2094-06-07',
    code: 'GR-1',
  });
  await addStay(page, 5, {
    place: { query: 'Yoshiike Ryokan', result: 'Use “Yoshiike Ryokan” in Hakone' },
    checkOutDate: '2094-06-08',
    code: 'YO-2',
  });
  await addStay(page, 6, {
    place: 'Hotel Granvia Kyoto',
    checkOutDate: '2094-06-12',
    code: 'GV-3',
  });
  await addStay(page, 10, {
    place: { query: 'Dormy Inn', result: 'Use “Dormy Inn” in Hiroshima' },
    checkOutDate: '2094-06-14',
    code: 'DI-4',
  });
  await addStay(page, 12, { place: 'Cross Hotel Osaka', checkOutDate: '2094-06-16', code: 'CR-5' });
}

async function addVisits(page: Page) {
  await addVisit(page, 2, 'Meiji');
  await addVisit(page, 3, { query: 'sensoji', result: /^Sensō-ji/ });
  await addVisit(page, 5, 'Hakone Open-Air Museum');
  await addVisit(page, 6, 'Fushimi Inari Shrine');
  await addVisit(page, 12, { query: 'dotonbori', result: /^Dōtonbori/ });
}

// Otherwise each jump of the clock fires the reminders that it passes.
test.use({ notificationPermission: 'denied' });

test('14 days in Japan by train, entered by hand', async ({ page }) => {
  test.slow();
  await startNewTrip(page, 'Japan', '2094-06-16');
  await getButton(page, 'Choose a route').click();
  await expect(getButton(page, /^Hiroshima · /)).toBeVisible();
  await getButton(page, 'Start empty').click();

  await addTransport(page);
  await addStays(page);
  await addVisits(page);

  await expectAllClear(page);
  expect(await readPdfText(page)).toMatch(
    /8 June 2094 · Hakone → Kyoto .*Arrives 12:12 .*Hotel Granvia Kyoto Check in · 4 nights/,
  );
  await openTodayAt(page, '2094-06-03T08:00+01:00');
  await expect(getVisibleText(page, 'Departs at 13:00 · check in by 11:00')).toBeVisible();
  await openTodayAt(page, '2094-06-16T05:30+09:00');
  await expect(getVisibleText(page, 'Next · leave by 06:59')).toBeVisible();
});
