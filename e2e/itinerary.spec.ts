import type { Page } from '@playwright/test';
import type { TripInput } from '../core/test/build-trip-ops.ts';
import { getButton, getHeading, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createCompanion, createTrip, expect, test } from './support/fixtures.ts';
import { dragRow, moveTouch } from './support/gestures.ts';

const CASTLE = { title: 'Castle', startTime: '10:00' };
const MUSEUM = { title: 'Museum', startTime: '14:00' };

test.use({ hasTouch: true });

async function openItinerary(page: Page, trip: TripInput, role?: 'viewer') {
  const owner = await createAccount();
  const tripId = await createTrip(owner, trip);
  await signIn(page, role ? await createCompanion(owner, tripId, role) : owner);
  await openTrip(page, 'Lisbon');
}

function getRow(page: Page, labelPrefix: string) {
  return getButton(page, new RegExp(`^${labelPrefix}, `));
}

function getDayChip(page: Page, dayNumber: number) {
  return page.getByRole('radio', { name: `Day ${dayNumber}, ` });
}

async function getRowTop(page: Page, title: string) {
  return Math.round((await getRow(page, title).boundingBox()).y);
}

test('dragging an event ahead of another recomputes both times', async ({ page }) => {
  await openItinerary(page, { events: [CASTLE, MUSEUM] });

  await dragRow(getRow(page, 'Museum'), getRow(page, 'Castle'));

  await expect(getRow(page, 'Museum, 10:00')).toBeVisible();
  await expect(getRow(page, 'Castle, 14:00')).toBeVisible();
});

test('dragging a row to the edge scrolls the list', async ({ page }) => {
  const events = Array.from({ length: 20 }, (_, index) => ({ title: `Stop ${index}`, note: 'Go' }));
  await openItinerary(page, { events });

  await moveTouch(getRow(page, 'Stop 7'), { deltaY: 220, holdMs: 1_000 });

  await expect(getHeading(page, /^Day 1 /)).not.toBeInViewport();
});

test('lifting a row and letting go does not open its event', async ({ page }) => {
  await openItinerary(page, { events: [CASTLE, MUSEUM] });

  await dragRow(getRow(page, 'Museum'), getRow(page, 'Museum'));

  await expect(getButton(page, 'More')).toBeVisible();
});

test('a refused drop says why and the row returns', async ({ page }) => {
  await openItinerary(page, { events: [CASTLE, { ...MUSEUM, booking: {} }] });
  const initialTop = await getRowTop(page, 'Museum');

  await dragRow(getRow(page, 'Museum'), getRow(page, 'Castle'));

  await expect(getVisibleText(page, 'Museum is booked, so it keeps its time')).toBeVisible();
  await expect.poll(() => getRowTop(page, 'Museum')).toBe(initialTop);
});

test('swiping a row reveals Delete, and Undo restores the event', async ({ page }) => {
  await openItinerary(page, { events: [CASTLE, MUSEUM] });

  await moveTouch(getRow(page, 'Castle'), { deltaX: -150 });
  await getButton(page, 'Delete Castle').tap();
  await expect(getRow(page, 'Castle')).toBeHidden();
  await getButton(page, 'Undo').tap();

  await expect(getRow(page, 'Castle, 10:00')).toBeVisible();
});

test('a viewer can neither add, drag nor delete', async ({ page }) => {
  await openItinerary(page, { events: [CASTLE, MUSEUM] }, 'viewer');

  await dragRow(getRow(page, 'Museum'), getRow(page, 'Castle'));
  await moveTouch(getRow(page, 'Museum'), { deltaX: -150 });

  await expect(getRow(page, 'Museum, 14:00')).toBeVisible();
  await expect(getButton(page, /^(Add event|Delete|Guide)|options$/)).toHaveCount(0);
});

test('the day strip jumps to any day of a 60-day trip', async ({ page }) => {
  const events = Array.from({ length: 60 }, (_, dayIndex) => ({ ...CASTLE, dayIndex }));
  await openItinerary(page, { dayCount: 60, events });

  for (const dayNumber of [42, 60, 1]) {
    await getDayChip(page, dayNumber).tap();

    await expect(getHeading(page, new RegExp(`^Day ${dayNumber} `))).toBeInViewport();
    await expect(getDayChip(page, dayNumber)).toBeChecked();
  }
});

test('a jump in an empty trip puts the day at the top', async ({ page }) => {
  await openItinerary(page, { dayCount: 11 });

  await page.getByRole('radio', { name: 'Day 7,' }).click();

  await expect(getHeading(page, /^Day 6 /)).toBeAttached();
  await expect(getHeading(page, /^Day 6 /)).not.toBeInViewport();
});

test('the days before a jump can be scrolled to', async ({ page }) => {
  await openItinerary(page, { dayCount: 12, events: [CASTLE] });
  await getDayChip(page, 8).tap();

  await moveTouch(getHeading(page, /^Day 8 /), { deltaY: 300 });

  await expect(getHeading(page, /^Day 7 /)).toBeInViewport();
});

test('a long trip in progress opens at today', async ({ page }) => {
  await page.clock.setSystemTime('2025-06-29T12:00:00Z');
  const events = Array.from({ length: 600 }, (_, index) => ({ dayIndex: index % 60 }));

  await openItinerary(page, { startDate: '2025-06-01', dayCount: 60, events });

  await expect(getHeading(page, /^Day 29 /)).toBeInViewport();
  await expect(getDayChip(page, 29)).toBeChecked();
});

test('the day strip follows the scroll', async ({ page }) => {
  await openItinerary(page, { events: [CASTLE, MUSEUM] });

  await moveTouch(getButton(page, 'Add event to Day 3'), { deltaY: -500 });

  await expect(getDayChip(page, 3)).toBeChecked();
});
