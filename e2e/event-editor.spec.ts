import type { Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  pickDateTime,
} from './support/actions.ts';
import { END_DATE, expect, test } from './support/fixtures.ts';
import { openOwnTrip } from './support/guide-actions.ts';

async function startEvent(page: Page, dayNumber: number, typeLabel: string) {
  await getButton(page, `Add event to Day ${dayNumber}`).click();
  await page.getByRole('radio', { name: typeLabel, exact: true }).click();
}

async function searchPlace(
  page: Page,
  sheetTitle: string,
  query: string,
  resultName: string | RegExp,
) {
  await expect(getHeading(page, sheetTitle)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Search places' })).toBeFocused();
  await page.keyboard.insertText(query);
  await getButton(page, resultName).first().click();
}

async function confirmPicker(page: Page, title: string, value: string) {
  const picker = page.locator('dialog', { hasText: title });
  await picker.getByRole('textbox').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
}

async function typeCode(page: Page, code: string) {
  await expect(page.getByRole('textbox', { name: 'Confirmation code' })).toBeFocused();
  await page.keyboard.type(code);
}

async function countTaps(page: Page, runSteps: (page: Page) => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const counts = { tapCount: 0 };
    document.addEventListener('pointerdown', () => counts.tapCount++, true);
    return counts;
  });
  await runSteps(page);
  return (await counter.jsonValue()).tapCount;
}

async function addOvernightFlight(page: Page) {
  await startEvent(page, 1, 'Flight');
  await searchPlace(page, 'From', 'JFK', /^John F\.? Kennedy/);
  await searchPlace(page, 'To', 'Lisbon', /Humberto Delgado/);
  await confirmPicker(page, 'Departs', '22:00');
  await confirmPicker(page, 'Arrives', '10:00');
  await typeCode(page, 'K7Q2XM');
  await getButton(page, 'Save').click();
}

async function addStay(page: Page) {
  await startEvent(page, 2, 'Stay');
  await searchPlace(page, 'Place', 'Casa da Ana', 'Use “Casa da Ana” in Lisbon');
  await confirmPicker(page, 'Check-out date', END_DATE);
  await typeCode(page, 'ANA-42');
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

test('a flight with its airports, times and code takes 7 taps', async ({ page }) => {
  expect(await countTaps(page, addOvernightFlight)).toBe(7);
});

test('a hotel that search does not know, with its dates and code, takes 5 taps', async ({
  page,
}) => {
  expect(await countTaps(page, addStay)).toBe(5);

  await expect(getButton(page, /^Casa da Ana, Check out/)).toBeVisible();
});

test('the trip check counts an overnight flight as a night', async ({ page }) => {
  await addOvernightFlight(page);
  await addStay(page);

  await getButton(page, /^Check/).click();

  await expect(getVisibleText(page, 'All clear')).toBeVisible();
});
