import type { Page } from '@playwright/test';
import { buildImage } from '../backend/test/support/test-media.ts';
import { getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import {
  createAccount,
  createCompanion,
  createTrip,
  disableAirplaneMode,
  enableAirplaneMode,
  expect,
  test,
} from './support/fixtures.ts';

async function pickImage(page: Page, buttonName: string, name: string, width: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const buffer = await buildImage(width, 600).png().toBuffer();
  await (await fileChooser).setFiles({ name, mimeType: 'image/png', buffer });
}

async function openPhotos(page: Page) {
  await openTrip(page, 'Lisbon');
  await getButton(page, 'More').click();
  await getButton(page, 'Photos').click();
}

async function openEvent(page: Page) {
  await openTrip(page, 'Lisbon');
  await getButton(page, /^Castle, /).click();
}

function waitForDownload(page: Page, variant: 'full' | 'thumbnail') {
  return page.waitForEvent('requestfinished', (request) => request.url().endsWith(`=${variant}`));
}

function waitForUpload(page: Page, collection: 'photos' | 'attachments') {
  return page.waitForResponse(
    (response) => response.url().endsWith(`/${collection}`) && response.ok(),
  );
}

/** Signs the owner in, cuts the network, and returns the session of a viewer. */
async function startOffline(page: Page) {
  const owner = await createAccount();
  const tripId = await createTrip(owner, { events: [{ title: 'Castle', startTime: '10:00' }] });
  const companion = await createCompanion(owner, tripId, 'viewer');
  await signIn(page, owner);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await enableAirplaneMode(page);
  return companion;
}

test('a photo added offline survives a restart', async ({ page }) => {
  await startOffline(page);
  await openPhotos(page);
  await pickImage(page, 'Add photos', 'View.png', 1280);
  await expect(getButton(page, 'Photo 1, Waiting')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Photo 1, Waiting')).toBeVisible();
});

test("a photo added offline shows offline on a companion's device", async ({
  page,
  secondPage,
}) => {
  const companion = await startOffline(page);
  await openPhotos(page);
  await pickImage(page, 'Add photos', 'View.png', 1280);
  await expect(getButton(page, 'Photo 1, Waiting')).toBeVisible();
  await Promise.all([waitForUpload(page, 'photos'), disableAirplaneMode(page)]);

  await Promise.all([waitForDownload(secondPage, 'thumbnail'), signIn(secondPage, companion)]);
  await enableAirplaneMode(secondPage);
  await openPhotos(secondPage);

  const thumbnail = getButton(secondPage, 'Photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 640);
});

test("a ticket added offline opens offline on a companion's device", async ({
  page,
  secondPage,
}) => {
  const companion = await startOffline(page);
  await openEvent(page);
  await getButton(page, 'Add ticket').click();
  await pickImage(page, 'Choose a file', 'Entry.png', 300);
  await expect(getButton(page, /^Entry\.png, On this phone/)).toBeVisible();
  await Promise.all([waitForUpload(page, 'attachments'), disableAirplaneMode(page)]);

  await Promise.all([waitForDownload(secondPage, 'full'), signIn(secondPage, companion)]);
  await enableAirplaneMode(secondPage);
  await openEvent(secondPage);
  const viewer = secondPage.waitForEvent('popup');
  await getButton(secondPage, 'Entry.png, Available offline').click();

  await expect((await viewer).locator('img')).toHaveJSProperty('naturalWidth', 300);
});
