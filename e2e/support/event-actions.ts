import type { Page } from '@playwright/test';
import { fillField, getButton, getHeading, pickDateTime } from './actions.ts';
import { expect } from './fixtures.ts';

/** A string is both the query and the start of the result's name. */
type PlaceSearch = string | { query: string; result: string | RegExp };

interface JourneyInput {
  from: PlaceSearch;
  to: PlaceSearch;
  departureTime: string;
  arrivalTime: string;
}

interface StayInput {
  place: PlaceSearch;
  checkOutDate: string;
  code: string;
}

interface RentalInput {
  place: PlaceSearch;
  pickUpTime: string;
  returnDate: string;
  returnTime: string;
  code: string;
}

/** Shows the day alone. The list of all days renders only those near the viewport. */
export function openDay(page: Page, dayNumber: number) {
  return page.getByRole('radio', { name: `Day ${dayNumber},` }).click();
}

async function openEditor(page: Page, dayNumber: number) {
  await openDay(page, dayNumber);
  await getButton(page, `Add event to Day ${dayNumber}`).click();
}

export async function startEvent(page: Page, dayNumber: number, typeLabel: string) {
  await page.evaluate(() =>
    addEventListener('focusin', ({ target }) => target.setAttribute('data-was-focused', '')),
  );
  await openEditor(page, dayNumber);
  await page.getByRole('radio', { name: typeLabel, exact: true }).click();
}

async function searchPlace(page: Page, sheetTitle: string, place: PlaceSearch) {
  const { query, result } =
    typeof place === 'string' ? { query: place, result: new RegExp(`^${place}`) } : place;
  await expect(getHeading(page, sheetTitle)).toBeVisible();
  await fillField(page, 'Search places', query);
  await page.getByRole('dialog').getByRole('button', { name: result }).first().click();
}

async function confirmPicker(page: Page, title: string, value: string) {
  const picker = page.locator('dialog', { hasText: title });
  await picker.getByRole('textbox').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** The editor must have focused the field. In the preview it can lose the focus again. */
async function typeCode(page: Page, code: string) {
  const field = page.getByRole('textbox', { name: 'Confirmation code' });
  await expect(field).toHaveAttribute('data-was-focused');
  await field.fill(code);
}

async function fillJourney(page: Page, journey: JourneyInput) {
  await searchPlace(page, 'From', journey.from);
  await searchPlace(page, 'To', journey.to);
  await confirmPicker(page, 'Departs', journey.departureTime);
  await confirmPicker(page, 'Arrives', journey.arrivalTime);
}

export async function addFlight(
  page: Page,
  dayNumber: number,
  flight: JourneyInput & { code: string },
) {
  await startEvent(page, dayNumber, 'Flight');
  await fillJourney(page, flight);
  await typeCode(page, flight.code);
  await getButton(page, 'Save').click();
}

export async function addTrain(
  page: Page,
  dayNumber: number,
  train: JourneyInput & { arrivalDate?: string },
) {
  await startEvent(page, dayNumber, 'Transport');
  await fillJourney(page, train);
  if (train.arrivalDate) {
    await pickDateTime(page, 'Arrival date', train.arrivalDate);
  }
  await getButton(page, 'Save').click();
}

export async function addStay(page: Page, dayNumber: number, stay: StayInput) {
  await startEvent(page, dayNumber, 'Stay');
  await searchPlace(page, 'Place', stay.place);
  await confirmPicker(page, 'Check-out date', stay.checkOutDate);
  await typeCode(page, stay.code);
  await getButton(page, 'Save').click();
}

export async function addRental(page: Page, dayNumber: number, rental: RentalInput) {
  await startEvent(page, dayNumber, 'Hire car');
  await searchPlace(page, 'Pick up at', rental.place);
  await confirmPicker(page, 'Pick-up time', rental.pickUpTime);
  await confirmPicker(page, 'Return date', rental.returnDate);
  await confirmPicker(page, 'Return time', rental.returnTime);
  await typeCode(page, rental.code);
  await getButton(page, 'Save').click();
}

/** Without `startTime`, takes the free time that the editor offers. */
export async function addVisit(
  page: Page,
  dayNumber: number,
  place: PlaceSearch,
  startTime?: string,
) {
  await openEditor(page, dayNumber);
  await getButton(page, /^Place, /).click();
  await searchPlace(page, 'Place', place);
  if (startTime) {
    await pickDateTime(page, 'Start', startTime);
  } else {
    await getButton(page, /^Use the free time/).click();
  }
  await getButton(page, 'Save').click();
}
