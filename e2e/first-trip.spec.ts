import { fillNewTripForm, getButton, getHeading, signUp } from './support/actions.ts';
import { createEmail, expect, test } from './support/fixtures.ts';

test('a new user sees no trips, and creates one with three empty days', async ({ page }) => {
  await signUp(page, createEmail());
  await expect(getHeading(page, 'No trips yet')).toBeVisible();

  await fillNewTripForm(page);
  await getButton(page, 'Start empty').click();

  await expect(getHeading(page, 'Lisbon')).toBeVisible();
  await expect(getHeading(page, /^Day \d/)).toHaveText([
    /^Day 1 · Thu,? 3 Jun/,
    /^Day 2 · Fri,? 4 Jun/,
    /^Day 3 · Sat,? 5 Jun/,
  ]);
});
