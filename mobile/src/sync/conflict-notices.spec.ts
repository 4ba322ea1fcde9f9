import {
  buildAddEventOps,
  buildCurrencyChangeOps,
  buildDateChangeOps,
  findBooking,
  listLiveRecords,
  summarizeBudget,
} from '@daybyday/core';
import {
  editEvent,
  editRecord,
  EXPENSE_ID,
  ITEM_ID,
  listLostValues,
  listTitles,
  moveEvent,
  setUpPhones,
} from '../../test/sync/offline-phones';
import { EVENT_ID, TRIP_ID } from '../../test/sync/shared-trip';
import { describeNotice } from './describe-notice';

const changeDates = (change) => (state) => buildDateChangeOps(state, change, 'move').ops;
const addTrain = (state, plan) =>
  buildAddEventOps(state, { dayId: plan.days[2].id, title: 'Train' });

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

  it('tell the author of a train that the whole plan has moved', async () => {
    const { alex, sam, commitLater, syncPhones } = await setUpPhones();
    await commitLater(
      alex,
      changeDates({ startDate: '2027-06-10', endDate: '2027-06-12', mode: 'move_plan' }),
    );
    await commitLater(sam, addTrain);

    await syncPhones(firstName);

    expect(listTitles(sam)).toEqual(['“Train” is now on another date']);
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
