import type { Page } from '@playwright/test';
import { getButton, getHeading, getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  askGuide,
  decideCard,
  getCards,
  getEventRows,
  grantConsent,
  openOwnTrip,
} from './support/guide-actions.ts';

const FLIGHT_EMAIL = `Dear Alex, your flight is confirmed.

Booking reference: QX7R2M
Flight TP1350
London Heathrow (LHR) to Lisbon (LIS)
Departs: 4 June 2094 at 07:10
Arrives: 4 June 2094 at 10:00
Seat: 14C

${'Terms and conditions apply.\n'.repeat(40)}`;

async function expectFlightCard(page: Page) {
  await expect(getHeading(page, /^Day 2 · Fri,? 4 Jun/)).toBeVisible();
  await expect(getCards(page)).toContainText(/Day 2 · 07:10.*QX7R2M.*14C/);
  await expect(getCards(page)).toBeInViewport();
}

async function sendFile(page: Page, name: string, content: string) {
  await getButton(page, 'Guide').click();
  await getButton(page, 'Attach a booking').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
  await getButton(page, 'Send').click();
  await grantConsent(page);
}

test("a pasted confirmation gives a card on the flight's date, with code and seat", async ({
  page,
}) => {
  await openOwnTrip(page);

  await askGuide(page, FLIGHT_EMAIL);

  await expectFlightCard(page);
});

test('a booking past the 2,000th character of a paste is read', async ({ page }) => {
  await openOwnTrip(page);

  await askGuide(page, `${'Thank you for travelling with us.\n'.repeat(70)}\n${FLIGHT_EMAIL}`);

  await expectFlightCard(page);
});

test('a confirmation shared from another app is read for the chosen trip', async ({ page }) => {
  await openOwnTrip(page);
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.setData('text/plain', text);
    return transfer;
  }, FLIGHT_EMAIL);

  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await getButton(page, /^Lisbon/).click();
  await grantConsent(page);

  await expectFlightCard(page);
});

test('an applied booking file puts its code and seat on the itinerary', async ({ page }) => {
  await openOwnTrip(page);
  await sendFile(page, 'flight.txt', FLIGHT_EMAIL);

  await page.getByRole('switch', { name: 'Keep as ticket' }).click();
  await decideCard(getCards(page), 'Approve');
  await getButton(page, 'Apply 1 change').click();

  await expect(getVisibleText(page, /· Synced/)).toBeVisible();
  await expect(getEventRows(page)).toContainText('QX7R2M · 14C');
});

test('a corrupt file gives a message and no card', async ({ page }) => {
  await openOwnTrip(page);

  await sendFile(page, 'ticket.pdf', '%PDF-1.7 truncated');

  await expect(getVisibleText(page, "Couldn't read this booking")).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
});

test('an unreadable file can be added in the editor', async ({ page }) => {
  await openOwnTrip(page);
  await sendFile(page, 'note.txt', 'See you there');

  await getButton(page, 'Add it myself').click();

  await expect(getButton(page, /^note.txt/)).toBeVisible();
});

test('a booking with a warning is corrected in the editor, and keeps its file', async ({
  page,
}) => {
  await openOwnTrip(page);
  await sendFile(
    page,
    'flight.txt',
    FLIGHT_EMAIL.replace('Seat', 'Booking number: 55120934\nSeat'),
  );

  await getButton(page, 'Check and edit').click();
  await expect(getButton(page, /^flight.txt/)).toBeVisible();
  await page.getByLabel('Seat').fill('9F');
  await getButton(page, 'Save').click();

  await expect(getCards(page)).toContainText('Already in your trip');
  await getButton(page, 'Back').click();
  await expect(getEventRows(page)).toContainText('QX7R2M · 9F');
  await getEventRows(page).click();
  await expect(getButton(page, /^flight.txt, Available offline/)).toBeVisible();
});
