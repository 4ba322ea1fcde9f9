import {
  buildAddEventOps,
  buildCreateOp,
  buildCurrencyChangeOps,
  buildDateChangeOps,
  buildDeleteOp,
  buildExpenseAmounts,
  buildUpdateEventOps,
  buildUpdateOps,
  createId,
  findBooking,
  listLiveRecords,
  MS_PER_MINUTE,
  summarizeBudget,
} from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { EVENT_ID, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { describeNotice } from './describe-notice';

const EXPENSE_ID = createId();
const ITEM_ID = createId();

const editEvent = (changes) => (state) => buildUpdateEventOps(state, EVENT_ID, changes);
const editRecord = (entity, id, values) => (state) => buildUpdateOps(state, entity, id, values);
const moveEvent = (dayIndex) => (state, plan) =>
  editEvent({ dayId: plan.days[dayIndex].id })(state);
const changeDates = (change) => (state) => buildDateChangeOps(state, change, 'move').ops;
const addTrain = (state, plan) =>
  buildAddEventOps(state, { dayId: plan.days[2].id, title: 'Train' });
const listTitles = (phone) => phone.notices.map((notice) => describeNotice(notice).title);
const listLostValues = (phone) => phone.notices.map(({ conflict }) => conflict.lostValues);

/** Returns the phones of Alex, the owner, and Sam, both offline. */
async function setUpPhones() {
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

describe.each(['Alex', 'Sam'])('offline edits, when %s reconnects first', (firstName) => {
  it.each([
    [
      'note',
      editEvent({ note: 'Bring cash' }),
      editEvent({ note: 'Cards only' }),
      { note: 'Bring cash' },
    ],
    [
      'amount',
      editRecord('expense', EXPENSE_ID, { amountMinor: 1 }),
      editRecord('expense', EXPENSE_ID, { amountMinor: 2 }),
      { amountMinor: 1 },
    ],
    ['move', moveEvent(1), moveEvent(2), { dayId: expect.any(String) }],
  ])(
    'tell the author of a lost %s who replaced it',
    async (_name, alexEdit, samEdit, expectedValues) => {
      const { alex, sam, commitLater, syncPhones } = await setUpPhones();
      await commitLater(alex, alexEdit);
      await commitLater(sam, samEdit);

      await syncPhones(firstName);

      expect(alex.notices).toMatchObject([
        { otherUserName: 'Sam', conflict: { loser: 'submitted', lostValues: expectedValues } },
      ]);
    },
  );

  it('let the author restore a deleted event with the latest of each edit', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(alex, editEvent({ startTime: '09:00', note: 'first' }));
    await commitLater(alex, editEvent({ note: 'final' }));
    await sam.deleteEvent();
    await syncPhones(firstName);
    expect(listTitles(alex)).toEqual(['Sam deleted “Castle”']);

    await alex.userData.notices.applyLostValues(alex.notices[0]);
    await syncPhones('Alex');

    expect(await sam.loadEvent()).toMatchObject({
      isDeleted: false,
      startTime: '09:00',
      note: 'final',
    });
  });

  it("merge two new bookings, and keep the rest of Sam's save", async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(alex, editEvent({ booking: { confirmationCode: 'K7', seat: '12A' } }));
    await commitLater(
      sam,
      editEvent({
        startTime: '09:00',
        note: 'Go early',
        booking: { confirmationCode: 'K7', provider: 'CP' },
      }),
    );

    await syncPhones(firstName);

    expect((await alex.loadTrip()).plan.days[0].events).toMatchObject([
      {
        startTime: '09:00',
        note: 'Go early',
        booking: { confirmationCode: 'K7', seat: '12A', provider: 'CP' },
      },
    ]);
    expect([...alex.notices, ...sam.notices]).toEqual([]);
  });

  it('report only the field in which two new bookings differ', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(alex, editEvent({ booking: { confirmationCode: 'K7', seat: '12A' } }));
    await commitLater(sam, editEvent({ booking: { confirmationCode: 'K7', seat: '12B' } }));

    await syncPhones(firstName);

    expect(findBooking((await alex.loadTrip()).state, EVENT_ID).seat).toBe('12B');
    expect(listLostValues(alex)).toEqual([{ seat: '12A' }]);
  });

  it('apply both a move and a new time', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(alex, moveEvent(1));
    await commitLater(sam, editEvent({ startTime: '15:00' }));

    await syncPhones(firstName);

    expect((await alex.loadTrip()).plan.days[1].events).toMatchObject([{ startTime: '15:00' }]);
    expect([...alex.notices, ...sam.notices]).toEqual([]);
  });

  it('tell the author of a train that its day was removed', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(
      alex,
      changeDates({ startDate: '2027-06-03', endDate: '2027-06-04', mode: 'keep_dates' }),
    );
    await commitLater(sam, addTrain);

    await syncPhones(firstName);

    expect(sam.notices.map(describeNotice)).toEqual([
      { title: '“Train” is now on another date', message: "Alex changed the trip's days." },
    ]);
    expect(listLostValues(sam)).toMatchObject([{ dayDate: '2027-06-05' }]);
  });

  it('keep a tick that came after a tick and an untick', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(sam, editRecord('packingItem', ITEM_ID, { checked: true }));
    await commitLater(sam, editRecord('packingItem', ITEM_ID, { checked: false }));
    await commitLater(alex, editRecord('packingItem', ITEM_ID, { checked: true }));

    await syncPhones(firstName);

    expect((await sam.loadTrip()).state.packingItem.get(ITEM_ID).checked).toBe(true);
  });

  it('keep a new currency and every expense, and report a later limit in the old one', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(alex, (state) => buildCurrencyChangeOps(state, 'USD', 2));
    await commitLater(sam, editRecord('trip', TRIP_ID, { budgetLimitMinor: 50_000 }));

    await syncPhones(firstName);

    const { plan, state } = await sam.loadTrip();
    expect(summarizeBudget(plan, listLiveRecords(state.expense))).toMatchObject({
      totalMinor: 2400,
      missingRateCount: 0,
    });
    expect(listLostValues(sam)).toEqual([{ currency: 'EUR', budgetLimitMinor: 50_000 }]);
  });
});

it('tells the author of a train that arrives after the whole plan has moved', async () => {
  const { alex, sam, commitLater, syncPhones } = await setUpPhones();
  await commitLater(
    alex,
    changeDates({ startDate: '2027-06-10', endDate: '2027-06-12', mode: 'move_plan' }),
  );
  await commitLater(sam, addTrain);

  await syncPhones('Alex');

  expect(listTitles(sam)).toEqual(['“Train” is now on another date']);
});

describe('"first" by Alex, "middle" by Sam and "final" by Alex', () => {
  async function setUpConflict() {
    const phones = await setUpPhones();
    await phones.commitLater(phones.alex, editEvent({ note: 'first' }));
    await phones.commitLater(phones.sam, editEvent({ note: 'middle' }));
    await phones.commitLater(phones.alex, editEvent({ note: 'final' }));
    await phones.syncPhones('Sam');
    return phones;
  }

  it('tell Alex that "final" was kept, and never offer "first"', async () => {
    const { alex } = await setUpConflict();

    expect(describeNotice(alex.notices[0]).message).toBe('Your change was kept.');
    expect(listLostValues(alex)).toEqual([{ note: 'middle' }]);
  });

  it('offer "first" in place of "middle" once "final" is undone', async () => {
    const { alex, sam, syncPhones } = await setUpConflict();

    await alex.undoLatestChange();
    await syncPhones('Alex');

    expect(listLostValues(alex)).toContainEqual({ note: 'first' });
    expect(sam.notices).toEqual([]);
  });

  it('let Sam keep both texts', async () => {
    const { alex, sam, syncPhones } = await setUpConflict();

    await sam.userData.notices.keepBothTexts(sam.notices[0]);
    await syncPhones('Sam');

    expect((await alex.loadEvent()).note).toBe('final\n\nmiddle');
    expect(sam.notices).toEqual([]);
  });

  it("keep Sam's lost text from a phone that Alex adds later", async () => {
    const { addPhone } = await setUpConflict();

    const phone = await addPhone(OWNER);

    expect(phone.notices).toEqual([]);
  });

  it('let Sam dismiss the notice on every phone, as a viewer with a refused edit', async () => {
    const { backend, sam, addPhone } = await setUpConflict();
    const tablet = await addPhone(COMPANION);
    expect(listLostValues(tablet)).toEqual([{ note: 'middle' }]);
    await sam.setOnline(false);
    await sam.updateEvent({ title: 'Refused' });
    backend.server.setMember(TRIP_ID, COMPANION, 'viewer');

    await sam.userData.notices.dismissNotices(sam.notices);
    await sam.setOnline(true);
    await tablet.syncTrip();

    expect(tablet.notices).toEqual([]);
  });
});

describe('rejoining after a removal', () => {
  async function removeAndRejoin({ backend, sam }) {
    backend.server.removeMember(TRIP_ID, COMPANION);
    await sam.setOnline(true);
    expect(listTitles(sam)).toEqual(['You were removed from “Lisbon”']);
    backend.server.setMember(TRIP_ID, COMPANION, 'editor');
    await sam.syncTrip();
  }

  it('clears the notice', async () => {
    const phones = await setUpPhones();

    await removeAndRejoin(phones);

    expect(phones.sam.notices).toEqual([]);
  });

  it('keeps the edits that the removal refused', async () => {
    const phones = await setUpPhones();
    await phones.sam.updateEvent({ note: 'Bring cash' });

    await removeAndRejoin(phones);

    expect(phones.sam.notices).toMatchObject([
      { reason: 'not_member', edits: [{ records: [{ values: { note: 'Bring cash' } }] }] },
    ]);
  });
});

it.each([
  ['edit', editEvent({ note: 'Cards only' })],
  ['delete', (state) => [buildDeleteOp(state, 'event', EVENT_ID)]],
])("withdraws the notice that Sam's %s won once Alex restores the value", async (_, buildOps) => {
  const { alex, sam, commitLater, syncPhones } = await setUpPhones();
  await commitLater(alex, editEvent({ note: 'Bring cash' }));
  await commitLater(sam, buildOps);
  await syncPhones('Alex');
  expect(sam.notices).toHaveLength(1);

  await alex.userData.notices.applyLostValues(alex.notices[0]);
  await syncPhones('Alex');

  expect(sam.notices).toEqual([]);
});

it("keeps Alex's move when Sam, who made the same move, undoes it offline", async () => {
  const { backend, alex, sam, commitLater, syncPhones } = await setUpPhones();
  await commitLater(alex, moveEvent(1));
  await commitLater(sam, moveEvent(1));
  for (const phone of [sam, alex]) {
    await phone.setOnline(true);
    await phone.syncTrip();
    await phone.setOnline(false);
  }
  const { dayId } = backend.getState(TRIP_ID).event.get(EVENT_ID);

  await sam.trips.undoLatestChange(TRIP_ID);
  await syncPhones('Sam');

  expect(backend.getState(TRIP_ID).event.get(EVENT_ID).dayId).toBe(dayId);
});
