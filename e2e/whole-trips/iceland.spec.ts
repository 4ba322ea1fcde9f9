import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from '../support/actions.ts';
import { addFlight, addRental, addStay, addVisit } from '../support/event-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAllClear, openTodayAt, readPdfText, startNewTrip } from '../support/trip-actions.ts';

const GATWICK = { query: 'LGW', result: /Gatwick/ };
const KEFLAVIK = { query: 'Keflavik', result: /^Keflav.* Airport/ };

/** Per day: the sights with their start times, and the night's hotel. */
const RING_ROAD_DAYS = [
  { sights: { 'Blue Lagoon': '12:30', Hallgrímskirkja: '17:00' }, hotel: 'Hótel Borg' },
  {
    sights: { Þingvellir: '10:00', 'Geysir Geothermal Area': '14:00', Gullfoss: '15:05' },
    hotel: 'Hotel Geysir',
  },
  {
    sights: { Seljalandsfoss: '11:00', Skógafoss: '12:30', Reynisfjara: '15:00' },
    hotel: 'Hotel Kría',
  },
  { sights: { 'Diamond Beach': '13:00' }, hotel: 'Hótel Höfn' },
  { sights: { Hengifoss: '14:00' }, hotel: 'Gistihúsið Lake Hotel' },
  { sights: { Dettifoss: '12:00' }, hotel: 'Fosshotel Mývatn' },
  { sights: { Goðafoss: '11:00' }, hotel: 'Hótel Kea' },
  { sights: {}, hotel: 'Kex Hostel' },
];

async function addTransport(page: Page) {
  await addFlight(page, 1, {
    from: GATWICK,
    to: KEFLAVIK,
    departureTime: '08:10',
    arrivalTime: '10:20',
    code: 'FI4K9Z',
  });
  await addRental(page, 1, {
    place: KEFLAVIK,
    pickUpTime: '11:00',
    returnDate: '2094-06-11',
    returnTime: '13:30',
    code: 'BLUE-77',
  });
  await addFlight(page, 9, {
    from: KEFLAVIK,
    to: GATWICK,
    departureTime: '16:10',
    arrivalTime: '20:10',
    code: 'FI4K9Z',
  });
}

async function addRingRoad(page: Page) {
  for (const [dayIndex, { sights, hotel }] of RING_ROAD_DAYS.entries()) {
    const dayNumber = dayIndex + 1;
    const checkOutDate = `2094-06-${String(dayNumber + 3).padStart(2, '0')}`;
    await addStay(page, dayNumber, { place: hotel, checkOutDate, code: `IS-${dayNumber}` });
    for (const [sight, startTime] of Object.entries(sights)) {
      await addVisit(page, dayNumber, sight, startTime);
    }
  }
}

// Otherwise each jump of the clock fires the reminders that it passes.
test.use({ notificationPermission: 'denied' });

test('9 days around Iceland in a hire car, entered by hand', async ({ page }) => {
  test.slow();
  await startNewTrip(page, 'Iceland', '2094-06-11');
  await getButton(page, 'Choose a route').click();
  await expect(getButton(page, /^Akureyri · /)).toBeVisible();
  await getButton(page, 'Start empty').click();

  await addTransport(page);
  await addRingRoad(page);

  await expectAllClear(page);
  expect(await readPdfText(page)).toContain('13:30 Hire car Return · Keflavik');
  await openTodayAt(page, '2094-06-04T14:30Z');
  await expect(getVisibleText(page, 'Starts at 15:05 · 10 min drive from Geysir')).toBeVisible();
  await openTodayAt(page, '2094-06-10T09:00Z');
  await expect(getVisibleText(page, '4 h 11 min drive from Hótel Kea')).toBeVisible();
});
