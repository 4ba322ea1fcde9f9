import { fillField, getButton, getVisibleText, signIn } from './support/actions.ts';
import { createAccount, createCompanion, createTrip, expect, test } from './support/fixtures.ts';

test('a companion gets the shared packing items and not the personal ones', async ({
  page,
  secondPage,
}) => {
  const owner = await createAccount();
  const tripId = await createTrip(owner);
  const companion = await createCompanion(owner, tripId, 'editor');
  await signIn(page, owner);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await page.goto(`/trips/${tripId}/packing`);

  await page.getByRole('checkbox', { name: 'Personal' }).click();
  await fillField(page, 'Add items', 'Insulin, Tent');
  await getButton(page, 'Add').click();
  await getButton(page, 'Personal: Tent').click();
  const push = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('"packingItem"')),
  );
  await page.getByRole('radio', { name: 'Shared' }).click();
  await push;

  await signIn(secondPage, companion);
  await expect(getVisibleText(secondPage, 'Synced')).toBeVisible();
  await secondPage.goto(`/trips/${tripId}/packing`);
  await expect(getVisibleText(secondPage, 'Tent')).toBeVisible();
  await expect(getVisibleText(secondPage, '0 of 1 packed')).toBeVisible();
});
