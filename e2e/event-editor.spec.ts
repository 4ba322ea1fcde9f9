import type { Page } from '@playwright/test';
import { fillField, getButton, getVisibleText, pickDateTime } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { openOwnTrip } from './support/guide-actions.ts';

async function startEvent(page: Page, dayNumber: number, typeLabel: string) {
  await getButton(page, `Add event to Day ${dayNumber}`).click();
  await page.getByRole('radio', { name: typeLabel, exact: true }).click();
}

async function searchPlace(page: Page, label: string, query: string, resultName: string | RegExp) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await fillField(page, 'Search places', query);
  await getButton(page, resultName).first().click();
}

async function addOvernightFlight(page: Page) {
  await startEvent(page, 1, 'Flight');
  await searchPlace(page, 'From', 'JFK', /^John F\.? Kennedy/);
  await searchPlace(page, 'To', 'Lisbon', /Humberto Delgado/);
  await pickDateTime(page, 'Departs', '22:00');
  await pickDateTime(page, 'Arrives', '10:00');
  await page.getByRole('switch', { name: 'Booked' }).click();
  await fillField(page, 'Confirmation code', 'K7Q2XM');
  await getButton(page, 'Save').click();
}

async function addStay(page: Page) {
  await startEvent(page, 2, 'Stay');
  await searchPlace(page, 'Place', 'Casa da Ana', 'Add your own place');
  await fillField(page, 'Coordinates or map link', '38.7107, -9.1421');
  await getButton(page, 'Use this place').click();
  await pickDateTime(page, 'Check-in time', '15:00');
  await pickDateTime(page, 'Check-out time', '11:00');
  await getButton(page, 'Save').click();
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

test('a stay can be at pasted coordinates', async ({ page }) => {
  await addStay(page);

  await expect(getButton(page, /^Casa da Ana, 11:00, Check out/)).toBeVisible();
});

test('the trip check counts an overnight flight as a night', async ({ page }) => {
  await addOvernightFlight(page);
  await addStay(page);

  await getButton(page, /^Check/).click();

  await expect(getVisibleText(page, 'All clear')).toBeVisible();
});
