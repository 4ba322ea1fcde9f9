import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { CONFIRMATION_CODE } from '../dev/seed/read-latest-code.ts';
import {
  fillField,
  fillNewTripForm,
  getButton,
  getHeading,
  getVisibleText,
  signIn,
  signUp,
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

test('a mistyped address is disowned by its holder and replaced by the user', async ({
  page,
  secondPage,
}) => {
  const [mistypedEmail, email] = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
  await signUp(page, mistypedEmail);
  await expect(getVisibleText(page, `We sent a code to ${mistypedEmail}`)).toBeVisible();

  const disownPath = await waitForCode(mistypedEmail, /\/disown-email\S+/);
  await secondPage.goto(process.env.E2E_API_URL + disownPath);
  await getButton(secondPage, 'Remove my address').click();
  await expect(getHeading(secondPage, 'Your address was removed')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'needs another address')).toBeVisible();
  await getButton(page, 'Change address').click();
  await fillField(page, 'New email', email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Send code').click();
  await fillField(page, 'Code', await waitForCode(email, CONFIRMATION_CODE));
  await getButton(page, 'Confirm').click();

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect(getButton(page, 'Change address')).toBeHidden();
});

test('Delete account leads to a ZIP of the trips', async ({ page }) => {
  const account = await createAccount();
  await createTrip(account, { title: 'Porto' });
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Delete account').click();
  await getButton(page, /^Keep a copy first/).click();
  await getButton(page, 'Create ZIP file').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^PK.*Trips\/Porto/s);
});
