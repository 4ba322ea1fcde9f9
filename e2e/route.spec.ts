import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from './support/actions.ts';
import { enableAirplaneMode, expect, test } from './support/fixtures.ts';
import { startNewTrip } from './support/trip-actions.ts';
import { getCards, grantConsent } from './support/guide-actions.ts';

async function openRouteStep(page: Page, country: string, endDate: string) {
  await startNewTrip(page, country, endDate);
  await getButton(page, 'Choose a route').click();
}

test("a trip to Japan takes the catalogue's route, which is then changed offline", async ({
  page,
}) => {
  await openRouteStep(page, 'Japan', '2094-06-15');
  await expect(getVisibleText(page, /^Train · about/)).toHaveCount(3);
  await getButton(page, 'Start empty').click();

  await enableAirplaneMode(page);
  await getButton(page, 'More').click();
  await getButton(page, 'Route').click();
  await getButton(page, /^Osaka · /).click();
  await getButton(page, 'Visit earlier').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'More').waitFor();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Tokyo → Hakone → Osaka → Kyoto')).toBeVisible();
});

test('nine days in Iceland drive the whole ring road', async ({ page }) => {
  await openRouteStep(page, 'Iceland', '2094-06-11');

  await expect(getButton(page, /^Akureyri · /)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'By car' })).toBeChecked();
});

test('the guide drafts every destination of a route', async ({ page }) => {
  await openRouteStep(page, 'Japan', '2094-06-15');
  await getButton(page, 'Build with guide').click();
  await grantConsent(page);

  await getButton(page, /Train to Hakone/).click({ timeout: 60_000 });

  await expect(getCards(page).first()).toContainText('Train to Hakone');
});
