import type { Locator, Page } from '@playwright/test';
import { buildCreateOp, createId, EMPTY_TRIP_STATE, type Op } from '../core/src/index.ts';
import { getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createTrip, expect, test } from './support/fixtures.ts';

test.use({ hasTouch: true });

const TAP_INTERVAL_MS = 250;

async function openScreen(page: Page, menuItem: string, buildOps: (tripId: string) => Op[]) {
  const account = await createAccount();
  const tripId = await createTrip(account);
  await account.pushOps(tripId, buildOps(tripId));
  await page.clock.install();
  await signIn(page, account);
  await openTrip(page, 'Lisbon');
  await getButton(page, 'More').tap();
  await getButton(page, menuItem).tap();
}

/**
 * Taps one point twice, the second time once `firstResult` shows. The page's clock is paused
 * meanwhile, so the taps are `TAP_INTERVAL_MS` apart on a machine of any speed.
 */
async function tapTwice(control: Locator, firstResult: Locator) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tapCentre = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt(Date.now() + 20_000);
  await tapCentre();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await firstResult.waitFor({ state: 'attached' });
  await tapCentre();
  await page.clock.resume();
}

test('a double tap removes one saved place, not also the one that moves up', async ({ page }) => {
  await openScreen(page, 'Saved places', () =>
    ['Castle', 'Tower', 'Market'].map((name) =>
      buildCreateOp(EMPTY_TRIP_STATE, 'place', createId(), {
        name,
        lat: 38.7,
        lng: -9.1,
        savedByUser: true,
      }),
    ),
  );

  await tapTwice(getButton(page, /^Remove/).first(), getButton(page, 'Undo'));
  await getButton(page, 'Undo').tap();

  await expect(getButton(page, /^Remove/)).toHaveCount(3);
});

test('a double tap on Settle up leaves its sheet open', async ({ page }) => {
  const travellerId = createId();
  await openScreen(page, 'Budget', (tripId) => [
    buildCreateOp(EMPTY_TRIP_STATE, 'namedTraveller', travellerId, { name: 'Robin' }),
    buildCreateOp(EMPTY_TRIP_STATE, 'expense', createId(), {
      amountMinor: 3000,
      paidByMemberId: tripId,
      splitMemberIds: [travellerId],
    }),
  ]);

  await tapTwice(getButton(page, 'Settle up'), page.getByText('Record payment'));
  await getButton(page, 'Record payment').tap();

  await expect(getVisibleText(page, 'Everyone is settled up')).toBeVisible();
});
