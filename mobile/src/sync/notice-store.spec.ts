import {
  buildAddEventOps,
  buildDateChangeOps,
  buildDeleteOp,
  buildUpdateEventOps,
  buildUpdateOps,
  MS_PER_MINUTE,
  upsertRecords,
} from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { EVENT_ID, setUpSharedTrip, TRIP_ID } from '../../test/sync/shared-trip';
import { describeNotice } from './describe-notice';
import { canApplyLostValues } from './lost-values';

function removeLastDayAsCompanion(backend) {
  const change = { startDate: '2027-06-03', endDate: '2027-06-04', mode: 'keep_dates' };
  backend.commitOps(TRIP_ID, (state) => buildDateChangeOps(state, change).ops, COMPANION);
}

describe('an edit from a fast phone and a later edit of the same title', () => {
  async function setUpConflict() {
    const { clock, phone, getServerEvent, updateEventAsCompanion } = await setUpSharedTrip();
    phone.clockOffsetMs = 10 * MS_PER_MINUTE;
    await phone.setOnline(false);
    await phone.updateEvent({ title: 'At 12:00' });
    await clock.advanceTime(5 * MS_PER_MINUTE);
    updateEventAsCompanion({ title: 'At 12:05' });
    await phone.setOnline(true);
    return { phone, getServerEvent };
  }

  it('leave the later title, and a notice with the other', async () => {
    const { phone } = await setUpConflict();

    expect(await phone.loadEvent()).toMatchObject({ title: 'At 12:05' });
    expect(phone.notices).toMatchObject([{ conflict: { lostValues: { title: 'At 12:00' } } }]);
  });

  it('let the user apply the title that lost', async () => {
    const { phone, getServerEvent } = await setUpConflict();

    await phone.userData.notices.applyLostValues(phone.notices[0]);
    await phone.syncTrip();

    expect(getServerEvent().title).toBe('At 12:00');
    expect(phone.notices).toEqual([]);
  });

  it('keep their notice across restarts until it is dismissed', async () => {
    const { phone } = await setUpConflict();
    await phone.restartApp();

    await phone.userData.notices.dismissNotices(phone.notices);
    await phone.restartApp();

    expect(phone.notices).toEqual([]);
  });
});

describe('two offline edits of a title that a companion also edits', () => {
  it("offer only the latest value if the companion's edit came last", async () => {
    const { clock, phone, updateEventAsCompanion } = await setUpSharedTrip();
    await phone.setOnline(false);
    await phone.updateEvent({ title: 'First' });
    await phone.updateEvent({ title: 'Second' });
    await clock.advanceTime(MS_PER_MINUTE);
    updateEventAsCompanion({ title: 'Theirs' });

    await phone.setOnline(true);

    expect(phone.notices).toMatchObject([{ conflict: { lostValues: { title: 'Second' } } }]);
  });
});

describe('an edit of an event that a companion deleted', () => {
  async function setUpConflict(changes) {
    const { backend, phone } = await setUpSharedTrip();
    backend.commitOps(TRIP_ID, (state) => [buildDeleteOp(state, 'event', EVENT_ID)], COMPANION);
    await phone.commitOps((state) => buildUpdateEventOps(state, EVENT_ID, changes));
    await phone.syncTrip();
    return phone;
  }

  it('leaves the event deleted, and a notice with the booking', async () => {
    const phone = await setUpConflict({ booking: { confirmationCode: 'ABC123' } });

    expect(await phone.loadEvent()).toMatchObject({ isDeleted: true });
    expect(phone.notices).toMatchObject([
      { conflict: { lostValues: { confirmationCode: 'ABC123' } } },
    ]);
    expect(describeNotice(phone.notices[0]).title).toBe('Sam deleted “Castle”');
  });

  it('cannot restore the event once its content is erased', async () => {
    const phone = await setUpConflict({ note: 'Go early' });
    const event = [{ ...(await phone.loadEvent()), isErased: true }];
    const state = upsertRecords((await phone.loadTrip()).state, { event });

    expect(canApplyLostValues(state, phone.notices[0].conflict)).toBe(false);
  });

  it.each([{ note: 'Go early' }, { booking: { confirmationCode: 'ABC123' } }])(
    'can restore the event with %j',
    async (changes) => {
      const phone = await setUpConflict(changes);

      await phone.userData.notices.applyLostValues(phone.notices[0]);
      await phone.syncTrip();

      expect((await phone.loadTrip()).plan.days[0].events).toMatchObject([
        { title: 'Castle', ...changes },
      ]);
    },
  );
});

describe('an edit on a day that a companion removed', () => {
  it('puts a new event on the nearest day', async () => {
    const { backend, phone } = await setUpSharedTrip();
    removeLastDayAsCompanion(backend);

    await phone.commitOps((state, plan) =>
      buildAddEventOps(state, { dayId: plan.days[2].id, title: 'Fado' }),
    );
    await phone.syncTrip();

    const { plan } = await phone.loadTrip();
    expect(plan.days[1].events.map(({ title }) => title)).toContain('Fado');
  });

  it("reports the day's note without offering to restore the day", async () => {
    const { backend, phone } = await setUpSharedTrip();
    removeLastDayAsCompanion(backend);

    await phone.commitOps((state, plan) =>
      buildUpdateOps(state, 'day', plan.days[2].id, { note: 'Pack' }),
    );
    await phone.syncTrip();

    expect(phone.notices[0].conflict.lostValues).toEqual({ note: 'Pack' });
    expect(canApplyLostValues((await phone.loadTrip()).state, phone.notices[0].conflict)).toBe(
      false,
    );
  });
});

describe('no notice appears', () => {
  it('for edits of different fields', async () => {
    const { phone, updateEventAsCompanion } = await setUpSharedTrip();
    updateEventAsCompanion({ note: 'Go early' });

    await phone.updateEvent({ title: 'Tram' });
    await phone.syncTrip();

    expect(await phone.loadEvent()).toMatchObject({ title: 'Tram', note: 'Go early' });
    expect(phone.notices).toEqual([]);
  });

  it('for a conflicting edit that was undone before it synced', async () => {
    const { phone, updateEventAsCompanion } = await setUpSharedTrip();
    updateEventAsCompanion({ note: 'Theirs' });

    await phone.updateEvent({ note: 'Mine' });
    await phone.undoLatestChange();
    await phone.syncTrip();

    expect(await phone.loadEvent()).toMatchObject({ note: 'Theirs' });
    expect(phone.notices).toEqual([]);
  });
});
