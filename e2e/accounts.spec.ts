import { readFile } from 'node:fs/promises';
import {
  fillField,
  fillNewTripForm,
  getButton,
  getHeading,
  getVisibleText,
  signIn,
  submitSignInForm,
  waitForCode,
} from './support/actions.ts';
import { createAccount, createTrip, expect, PASSWORD, test } from './support/fixtures.ts';

test('sign-up shows each error inline', async ({ page }) => {
  const existingAccount = await createAccount();
  await page.goto('/');
  await getButton(page, 'Create an account').click();

  await fillField(page, 'Email', 'not an address');
  await fillField(page, 'Password', 'short');
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'Enter an email address like')).toBeVisible();
  await expect(getVisibleText(page, 'Use at least 8 characters')).toBeVisible();

  await fillField(page, 'Email', existingAccount.auth.user.email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'already has an account')).toBeVisible();
});

test('a password is reset with the emailed code', async ({ page }) => {
  const { email } = (await createAccount()).auth.user;
  await page.goto('/');
  await submitSignInForm(page, email, 'a forgotten password');
  await expect(getVisibleText(page, "sign-in details aren't right")).toBeVisible();

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await fillField(page, 'Code', await waitForCode(email));
  await fillField(page, 'New password', 'a new password');
  await getButton(page, 'Save and sign in').click();

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
});

test('Export all data offers a JSON file with every trip, including one just made on a second device', async ({
  page,
  secondPage,
}) => {
  const account = await createAccount();
  await createTrip(account, { title: 'Porto', events: [{ title: 'River cruise' }] });
  await Promise.all([signIn(page, account), signIn(secondPage, account)]);
  await expect(getButton(secondPage, /^Porto/)).toBeVisible();
  await fillNewTripForm(secondPage);
  await getButton(secondPage, 'Start empty').click();
  await expect(getVisibleText(secondPage, /· Synced/)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export all data/).click(),
  ]);

  const { trips } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(download.suggestedFilename()).toMatch(/\.json$/);
  expect(trips.toSorted((first, second) => first.title.localeCompare(second.title))).toMatchObject([
    { title: 'Lisbon', events: [] },
    { title: 'Porto', events: [{ title: 'River cruise' }] },
  ]);
});
