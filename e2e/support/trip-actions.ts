import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { fillField, getButton, getVisibleText, pickDateTime, signIn } from './actions.ts';
import { createAccount, expect, START_DATE } from './fixtures.ts';

/** Signs in to a new account, and fills in New trip from `START_DATE` to `endDate`. */
export async function startNewTrip(page: Page, destination: string, endDate: string) {
  await signIn(page, await createAccount());
  await getButton(page, 'New trip').click();
  await fillField(page, 'Destination', destination);
  await getButton(page, destination).click();
  await pickDateTime(page, 'Start', START_DATE);
  await pickDateTime(page, 'End', endDate);
}

/** Goes from the Itinerary to Trip check and back. */
export async function expectAllClear(page: Page) {
  await getButton(page, /^Check(,|$)/).click();
  await expect(getVisibleText(page, 'All clear')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Goes from the Itinerary to Export and back, and returns the text of the PDF. */
export async function readPdfText(page: Page) {
  await getButton(page, 'More').click();
  await getButton(page, /^Export/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();
  const html = await readFile(await (await download).path(), 'utf8');
  await getButton(page, 'Back').click();
  return html.replace(/(<[^>]+>|\s)+/g, ' ');
}

/** Relaunches the app on Today, with the phone's clock at `time`. */
export async function openTodayAt(page: Page, time: string) {
  await page.clock.setFixedTime(time);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Today' }).click();
}
