import type { Page } from '@playwright/test';
import { buildImage } from '../backend/test/support/test-media.ts';
import { getButton, openTrip, signIn } from './support/actions.ts';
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

async function goFromEventToPhotos(page: Page) {
  await getButton(page, 'Back').click();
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

test("a photo and a ticket added offline open offline on a companion's device", async ({
  page,
  secondPage,
}) => {
  const owner = await createAccount();
  const tripId = await createTrip(owner, { events: [{ title: 'Castle', startTime: '10:00' }] });
  const companion = await createCompanion(owner, tripId, 'viewer');
  await signIn(page, owner);
  await openEvent(page);

  await test.step('add both in airplane mode', async () => {
    await enableAirplaneMode(page);
    await getButton(page, 'Add ticket').click();
    await pickImage(page, 'Choose a file', 'Entry.png', 300);
    await expect(getButton(page, /^Entry\.png, On this phone/)).toBeVisible();
    await goFromEventToPhotos(page);
    await pickImage(page, 'Add photos', 'View.png', 1280);
    await expect(getButton(page, 'Photo 1, Waiting')).toBeVisible();
  });

  await test.step('restart, then reconnect', async () => {
    await page.reload();
    await expect(getButton(page, 'Photo 1, Waiting')).toBeVisible();
    await disableAirplaneMode(page);
    await expect(getButton(page, 'Photo 1')).toBeVisible();
  });

  await test.step('download both without opening the trip', async () => {
    await Promise.all([
      waitForDownload(secondPage, 'full'),
      waitForDownload(secondPage, 'thumbnail'),
      signIn(secondPage, companion),
    ]);
  });

  await enableAirplaneMode(secondPage);
  await openEvent(secondPage);
  const viewer = secondPage.waitForEvent('popup');
  await getButton(secondPage, 'Entry.png, Available offline').click();
  await expect((await viewer).locator('img')).toHaveJSProperty('naturalWidth', 300);
  await goFromEventToPhotos(secondPage);
  const thumbnail = getButton(secondPage, 'Photo 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 640);
});
