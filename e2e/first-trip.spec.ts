import { fillField, getButton, getHeading, pickDateTime } from './support/actions.ts';
import { createEmail, expect, PASSWORD, test } from './support/fixtures.ts';

test('a new user sees no trips, and creates one with three empty days', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getHeading(page, 'No trips yet')).toBeVisible();

  await getButton(page, 'New trip').click();
  await fillField(page, 'Destination', 'Lisbon');
  await getButton(page, 'Lisbon, Portugal').click();
  await pickDateTime(page, 'Start', '2027-06-03');
  await pickDateTime(page, 'End', '2027-06-05');
  await getButton(page, 'Start empty').click();

  await expect(getHeading(page, 'Lisbon')).toBeVisible();
  await expect(getHeading(page, /^Day \d/)).toHaveText([
    /^Day 1 · Thu,? 3 Jun/,
    /^Day 2 · Fri,? 4 Jun/,
    /^Day 3 · Sat,? 5 Jun/,
  ]);
});
