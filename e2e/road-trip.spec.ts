import type { Page } from '@playwright/test';
import type { TripInput } from '../core/test/build-trip-ops.ts';
import { fillField, getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createCompanion, createTrip, expect, test } from './support/fixtures.ts';

const NATURAL_SIGHT = { category: 'sight', tags: ['nature'] };

/** Leaves 5 minutes for a drive that is estimated at 10. */
const GOLDEN_CIRCLE: TripInput = {
  title: 'Iceland',
  dayCount: 1,
  travelMode: 'car',
  events: [
    {
      title: 'Geysir',
      startTime: '10:00',
      place: { ...NATURAL_SIGHT, name: 'Geysir', lat: 64.3104, lng: -20.3024 },
    },
    {
      title: 'Gullfoss',
      startTime: '11:05',
      place: { ...NATURAL_SIGHT, name: 'Gullfoss', lat: 64.3271, lng: -20.1199 },
    },
  ],
};

/** Makes an edit as the owner, and then opens the trip as a companion on `secondPage`. */
async function shareEdit(page: Page, secondPage: Page, makeEdit: () => Promise<void>) {
  const owner = await createAccount();
  const companion = await createCompanion(owner, await createTrip(owner, GOLDEN_CIRCLE), 'editor');
  await signIn(page, owner);
  await openTrip(page, 'Iceland');
  const push = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('"ops"')),
  );
  await makeEdit();
  await push;
  await signIn(secondPage, companion);
  await openTrip(secondPage, 'Iceland');
}

test("a leg's own time reaches a companion", async ({ page, secondPage }) => {
  await shareEdit(page, secondPage, async () => {
    await getButton(page, /^About 10 min by car/).click();
    await fillField(page, 'Travel time', '5');
    await getButton(page, 'Save').click();
  });

  await expect(getVisibleText(secondPage, /\b5 min driving/)).toBeVisible();
});

test('a dismissed issue is dismissed for a companion', async ({ page, secondPage }) => {
  await shareEdit(page, secondPage, async () => {
    await getButton(page, 'Check, 1 issue').click();
    await getButton(page, 'Dismiss issue').click();
  });

  await getButton(secondPage, /^Check(,|$)/).click();

  await expect(getButton(secondPage, 'Show 1 dismissed issue')).toBeVisible();
});
