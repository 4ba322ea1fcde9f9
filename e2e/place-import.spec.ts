import type { Page } from '@playwright/test';
import { buildArchive, buildKml, buildPlacemark } from '../backend/test/support/place-files.ts';
import { getButton, getHeading, getVisibleText, signIn } from './support/actions.ts';
import { createAccount, createTrip, expect, test } from './support/fixtures.ts';

const TAKEOUT = buildArchive({
  'Takeout/Saved/Want to go.csv': 'Title,Note,URL\nTorre de Belém,Go at opening,',
  'Takeout/My Maps/Food.kml': buildKml(buildPlacemark()),
});

async function importTakeout(page: Page) {
  await getButton(page, 'Import').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'takeout.zip', mimeType: 'application/zip', buffer: TAKEOUT });
}

test('a Takeout archive becomes saved places once, and one Undo removes them', async ({ page }) => {
  const owner = await createAccount();
  const tripId = await createTrip(owner);
  await signIn(page, owner);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await page.goto(`/trips/${tripId}/places`);

  await importTakeout(page);
  await getButton(page, 'Save 2 places').click();
  await getButton(page, /^Undo/).click();
  await expect(getVisibleText(page, 'No saved places yet')).toBeVisible();

  await importTakeout(page);
  await getButton(page, 'Save 2 places').click();
  await expect(getButton(page, 'Note for Belém Tower: Go at opening')).toBeVisible();

  await importTakeout(page);
  await expect(getHeading(page, 'Already saved')).toBeVisible();
  await expect(getButton(page, 'Tick what to save')).toBeDisabled();
});
