import { buildDeleteOp, buildUpdateOps, createId, type Author, type Fields } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import type { CommitRequest } from '../../src/database/trip-store';
import { FakeBackend } from '../fake-backend';
import { FakeClock } from './fake-clock';
import { TestPhone } from './test-phone';

export const TRIP_ID = createId();
/** "Castle", on the first day. */
export const EVENT_ID = createId();
/** "Beach", on the last day. */
export const OTHER_EVENT_ID = createId();

export const NEW_TRIP_FIELDS = {
  title: 'Porto',
  startDate: '2027-07-01',
  endDate: '2027-07-02',
  timezone: 'Europe/Lisbon',
  currency: 'EUR',
};

/** A phone with shortcuts for the trip `TRIP_ID`. */
class TripPhone extends TestPhone {
  async loadTrip() {
    return (await this.trips.loadTrip(TRIP_ID))!;
  }

  async loadEvent(eventId = EVENT_ID) {
    return (await this.loadTrip()).state.event.get(eventId)!;
  }

  commitOps(buildOps: CommitRequest['buildOps'], options: Partial<CommitRequest> = {}) {
    return this.trips.commitChangeSet(TRIP_ID, {
      description: { code: 'text', text: 'Edited' },
      buildOps,
      ...options,
    });
  }

  updateEvent(values: Partial<Fields<'event'>>, eventId = EVENT_ID) {
    return this.commitOps((state) => buildUpdateOps(state, 'event', eventId, values));
  }

  deleteEvent() {
    return this.commitOps((state) => [buildDeleteOp(state, 'event', EVENT_ID)]);
  }

  undoLatestChange() {
    return this.trips.undoLatestChange(TRIP_ID);
  }

  syncTrip() {
    return this.sync.syncTrip(TRIP_ID);
  }
}

/** Creates a three-day trip with `COMPANION` as an editor, and the owner's phone, in sync. */
export async function setUpSharedTrip() {
  const clock = new FakeClock();
  const backend = new FakeBackend(clock.getTime);
  backend.addTrip({
    id: TRIP_ID,
    events: [
      { id: EVENT_ID, title: 'Castle' },
      { id: OTHER_EVENT_ID, title: 'Beach', dayIndex: 2 },
    ],
  });
  backend.server.setMember(TRIP_ID, COMPANION, 'editor');

  async function addPhone(user: Author) {
    const phone = new TripPhone(backend, clock);
    await phone.signIn(user);
    return phone;
  }

  function getServerEvent() {
    return backend.getState(TRIP_ID).event.get(EVENT_ID)!;
  }

  function updateEventAsCompanion(values: Partial<Fields<'event'>>) {
    backend.commitOps(
      TRIP_ID,
      (state) => buildUpdateOps(state, 'event', EVENT_ID, values),
      COMPANION,
    );
  }

  const phone = await addPhone(OWNER);
  return { clock, backend, phone, addPhone, getServerEvent, updateEventAsCompanion };
}
