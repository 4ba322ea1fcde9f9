import {
  buildCreateOp,
  buildExpenseAmounts,
  buildUpdateEventOps,
  buildUpdateOps,
  createId,
  MS_PER_MINUTE,
} from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { EVENT_ID, setUpSharedTrip, TRIP_ID } from './shared-trip';
import { describeNotice } from '../../src/sync/describe-notice';

export const EXPENSE_ID = createId();
export const ITEM_ID = createId();

export const editEvent = (changes) => (state) => buildUpdateEventOps(state, EVENT_ID, changes);
export const editRecord = (entity, id, values) => (state) =>
  buildUpdateOps(state, entity, id, values);
export const moveEvent = (dayIndex) => (state, plan) =>
  editEvent({ dayId: plan.days[dayIndex].id })(state);
export const listTitles = (phone) => phone.notices.map((notice) => describeNotice(notice).title);
export const listLostValues = (phone) => phone.notices.map(({ conflict }) => conflict.lostValues);

/** Returns the phones of Alex, the owner, and Sam, both offline. */
export async function setUpPhones() {
  const { clock, backend, phone: alex, addPhone } = await setUpSharedTrip();
  backend.commitOps(TRIP_ID, (state) => [
    buildCreateOp(state, 'packingItem', ITEM_ID, { text: 'Hat' }),
    buildCreateOp(
      state,
      'expense',
      EXPENSE_ID,
      buildExpenseAmounts({ amountMinor: 1000, currency: 'GBP' }, 'EUR', 1.2),
    ),
  ]);
  await alex.syncTrip();
  const sam = await addPhone(COMPANION);
  await alex.setOnline(false);
  await sam.setOnline(false);

  /** Commits a minute after the previous commit. */
  async function commitLater(phone, buildOps) {
    await clock.advanceTime(MS_PER_MINUTE);
    await phone.commitOps(buildOps);
  }

  async function syncPhones(firstName) {
    const [first, second] = firstName === 'Alex' ? [alex, sam] : [sam, alex];
    for (const phone of [first, second, first]) {
      await phone.setOnline(true);
      await phone.syncTrip();
    }
  }

  return { backend, alex, sam, addPhone, commitLater, syncPhones };
}
