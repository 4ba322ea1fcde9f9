import type { Page } from '@playwright/test';
import { fillField, getButton, getVisibleText } from './support/actions.ts';
import { enableAirplaneMode, expect, test } from './support/fixtures.ts';
import {
  askGuide,
  decideCard,
  getCards,
  getEventRows,
  grantConsent,
  openOwnTrip,
} from './support/guide-actions.ts';

const THREE_CARD_PROMPT = 'Suggest three things to do on day 2';

function listRowLabels(page: Page) {
  return getEventRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel).sort());
}

test('applies the two approved cards of three, and nothing before Apply', async ({ page }) => {
  await openOwnTrip(page);
  await askGuide(page, THREE_CARD_PROMPT);
  await expect(getCards(page)).toHaveCount(3);
  const firstTitle = await decideCard(getCards(page).nth(0), 'Approve');
  await decideCard(getCards(page).nth(1), 'Reject');
  const thirdTitle = await decideCard(getCards(page).nth(2), 'Approve');

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Nothing planned')).toHaveCount(3);
  await getButton(page, 'Guide').click();
  await getButton(page, 'Apply 2 changes').click();

  await expect(getEventRows(page)).toHaveCount(2);
  await expect(getEventRows(page).filter({ hasText: firstTitle })).toBeVisible();
  await expect(getEventRows(page).filter({ hasText: thirdTitle })).toBeVisible();
});

test('Undo after Apply restores the itinerary exactly', async ({ page }) => {
  const events = [
    { title: 'Picnic', startTime: '10:00' },
    { title: 'Concert', startTime: '20:00', note: 'Row F', booking: { confirmationCode: 'AB12' } },
  ];
  await openOwnTrip(page, { events });
  await expect(getEventRows(page)).toHaveCount(2);
  const labelsBefore = await listRowLabels(page);
  await askGuide(page, 'Move Picnic to 3pm');
  await decideCard(getCards(page).filter({ hasText: 'Picnic' }), 'Approve');
  await fillField(page, 'Message', 'Remove Concert');
  await getButton(page, 'Send').click();
  await decideCard(getCards(page).filter({ hasText: 'Concert' }), 'Approve');
  await getButton(page, 'Apply 2 changes').click();
  await expect(getEventRows(page)).toHaveAccessibleName(/^Picnic, 15:00/);

  await getButton(page, 'Undo').click();

  await expect.poll(() => listRowLabels(page)).toEqual(labelsBefore);
});

test('scrolls the next undecided card into view', async ({ page }) => {
  await openOwnTrip(page);
  await askGuide(page, 'Plan day 1');
  const getApproveButton = (index: number) =>
    getCards(page).nth(index).getByRole('button', { name: 'Approve', exact: true });
  await expect(getApproveButton(3)).not.toBeInViewport();

  for (const index of [0, 1, 2]) {
    await getApproveButton(index).click();
  }

  await expect(getApproveButton(3)).toBeInViewport();
});

test('applies stored cards after a relaunch without a connection', async ({ page }) => {
  await openOwnTrip(page);
  await askGuide(page, THREE_CARD_PROMPT);
  await expect(getCards(page)).toHaveCount(3);
  await getButton(page, 'Back').click();
  await enableAirplaneMode(page);
  await page.reload();

  await getButton(page, 'Guide').click();
  await expect(getVisibleText(page, 'Guide needs a connection')).toBeVisible();
  await getButton(page, 'Approve all').click();
  await getButton(page, 'Apply 3 changes').click();

  await expect(getEventRows(page)).toHaveCount(3);
});

test('one Undo reverts a whole 14-day draft', async ({ page }) => {
  await openOwnTrip(page, { dayCount: 14 });
  await getButton(page, 'Build with guide').click();
  await grantConsent(page);
  await expect(getButton(page, 'Change something')).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Approve all').click();
  await getButton(page, /^Apply \d{2,} changes/).click();
  await expect(getEventRows(page).first()).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, 'No plans yet')).toBeVisible();
});
