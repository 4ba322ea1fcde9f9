import { randomUUID } from 'node:crypto';
import { buildDeleteOp, buildUpdateOps } from '../core/src/index.ts';
import { getButton, getVisibleText, openTrip, signIn } from './support/actions.ts';
import { createAccount, createCompanion, createTrip, expect, test } from './support/fixtures.ts';

test('the author of two lost edits reviews them and gets both back', async ({ page }) => {
  const owner = await createAccount();
  const [lunchId, castleId] = [randomUUID(), randomUUID()];
  const tripId = await createTrip(owner, {
    events: [
      { id: lunchId, title: 'Lunch', startTime: '12:30' },
      { id: castleId, title: 'Castle', startTime: '15:00' },
    ],
  });
  const companion = await createCompanion(owner, tripId, 'editor');
  const state = await owner.pullState(tripId);
  await owner.pushOps(tripId, [
    ...buildUpdateOps(state, 'event', lunchId, { note: 'Bring cash' }),
    ...buildUpdateOps(state, 'event', castleId, { startTime: '16:00' }),
  ]);
  await companion.pushOps(tripId, [
    ...buildUpdateOps(state, 'event', lunchId, { note: 'Ask for the terrace' }),
    buildDeleteOp(state, 'event', castleId),
  ]);
  await signIn(page, owner);
  await openTrip(page, 'Lisbon');

  await getButton(page, 'Review').click();
  await getButton(page, 'Restore it').click();
  await getButton(page, 'Keep both').click();

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await expect
    .poll(async () => Object.fromEntries((await companion.pullState(tripId)).event))
    .toMatchObject({
      [lunchId]: { note: 'Ask for the terrace\n\nBring cash' },
      [castleId]: { isDeleted: false, startTime: '16:00' },
    });
});
