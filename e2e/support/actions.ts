import type { Page } from '@playwright/test';
import type { ApiSession } from '../../dev/seed/api-session.ts';
import { readLatestCode } from '../../dev/seed/read-latest-code.ts';
import { END_DATE, expect, PASSWORD, START_DATE } from './fixtures.ts';

// Screens lower in the stack stay in the DOM, hidden. Locating by role skips them.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Opens the date or time field called `label` and confirms a `LocalDate` or a `LocalTime`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  const picker = page.locator('dialog');
  await picker.getByRole('textbox').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
}

export function answerDialog(page: Page, buttonName: string) {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

export async function submitSignInForm(page: Page, email: string, password = PASSWORD) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
}

/** Launches the app and signs in to an account from `createAccount`. */
export async function signIn(page: Page, account: ApiSession) {
  await page.goto('/');
  await submitSignInForm(page, account.auth.user.email);
  await expect(getHeading(page, 'Trips')).toBeVisible();
}

/** Launches the app and creates an account. */
export async function signUp(page: Page, email: string) {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();
}

/** Opens New trip, and fills it in for Lisbon from `START_DATE` to `END_DATE`. */
export async function fillNewTripForm(page: Page) {
  await getButton(page, 'New trip').click();
  await fillField(page, 'Destination', 'Lisbon');
  await getButton(page, 'Lisbon, Portugal').click();
  await pickDateTime(page, 'Start', START_DATE);
  await pickDateTime(page, 'End', END_DATE);
}

export async function openTrip(page: Page, title: string) {
  await page.getByRole('button', { name: title }).click();
  await expect(getButton(page, 'Back')).toBeVisible();
}

/** Waits for a message to `email` and returns its code, by default an invite's or a reset's. */
export async function waitForCode(email: string, pattern?: RegExp) {
  const readCode = () => readLatestCode(process.env.E2E_INBOX_URL, email, pattern);
  await expect.poll(readCode).toBeDefined();
  return (await readCode())!;
}
