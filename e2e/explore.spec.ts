import { fillField, getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import {
  createAccount,
  createCompanion,
  createTrip,
  enableAirplaneMode,
  expect,
  test,
} from './support/fixtures.ts';

test('a trip that a companion never opened can be explored in airplane mode', async ({ page }) => {
  const owner = await createAccount();
  const companion = await createCompanion(owner, await createTrip(owner), 'editor');
  const download = page.waitForResponse(/\/explore\?/);
  await signIn(page, companion);
  await (await download).finished();
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await enableAirplaneMode(page);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await page.reload();

  await openTrip(page, 'Lisbon');
  await getButton(page, 'Explore').click();
  await getButton(page, /^Jerónimos Monastery/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: /^Want to go/ }).click();
  await expect(sheet.getByRole('checkbox', { name: /^Save/ })).toBeChecked();
  await getButton(page, /^Add to Thu 3 at/).click();
  await expect(getButton(page, /^Jerónimos Monastery.*Planned for Day 1/)).toBeVisible();

  await getButton(page, 'Search').click();
  await fillField(page, 'Search places', 'pasteis de belem');
  await expect(getButton(page, /^Pastéis de Belém/)).toBeVisible();
});
