// These requests use nothing from core, so they fail if the documented JSON format changes.
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.ts';

const TIME = '2027-05-01T10:00:00Z';
const [DAY_ID, PLACE_ID, EVENT_ID] = [randomUUID(), randomUUID(), randomUUID()];

const TRIP = {
  title: 'Lisbon',
  destination: 'Lisbon',
  startDate: '2027-06-03',
  endDate: '2027-06-03',
  timezone: 'Europe/Lisbon',
  travellers: 2,
  pace: 'normal',
  interests: ['food'],
  currency: 'EUR',
  budgetLimitMinor: 50_000,
  coverPhotoId: null,
};
const PLACE = {
  id: PLACE_ID,
  providerPlaceId: null,
  name: 'Time Out Market',
  lat: 38.7071,
  lng: -9.1459,
  address: 'Av. 24 de Julho',
  openingHours: { mon: '10:00-00:00' },
  savedByUser: true,
};
const EVENT = {
  id: EVENT_ID,
  dayId: DAY_ID,
  type: 'meal',
  title: 'Lunch',
  startTime: '12:30',
  durationMin: 60,
  placeId: PLACE_ID,
  note: '',
  reminderOffsetMin: null,
  sortOrder: 0,
};
const BOOKING = {
  id: randomUUID(),
  eventId: EVENT_ID,
  provider: 'Time Out',
  confirmationCode: 'AB12',
  seat: null,
  checkInTime: '2027-06-03T11:30:00.000Z',
  checkOutTime: null,
  sourceFileId: null,
};
const CHILD_RECORDS = {
  day: { id: DAY_ID, date: '2027-06-03', index: 0, note: '' },
  place: PLACE,
  event: EVENT,
  booking: BOOKING,
  packingItem: { id: randomUUID(), text: 'Hat', category: 'Clothes', checked: false },
  expense: { id: randomUUID(), amountMinor: 1_250, category: 'food', dayId: DAY_ID, note: '' },
  photo: { id: randomUUID(), caption: 'Tram' },
  comment: { id: randomUUID(), eventId: EVENT_ID, text: 'Go early' },
  attachment: { id: randomUUID(), mime: 'application/pdf' },
};
const IGNORED_FIELDS = {
  ownerId: 'client',
  authorId: 'client',
  updatedBy: 'client',
  storageKey: 'client',
  uploadState: 'local',
  version: 99,
  createdAt: TIME,
  updatedAt: TIME,
  deletedAt: null,
};
const RENAME_OP = {
  op: 'update',
  entity: 'event',
  id: EVENT_ID,
  before: { title: 'Lunch' },
  after: { title: 'Picnic', ...IGNORED_FIELDS },
};

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.stopServer);

async function pushPayload(tripId: string, fields: object) {
  const header = { id: randomUUID(), tripId, authorId: 'client', source: 'user' };
  const payload = { ...header, appliedAt: TIME, undoneAt: null, ...fields };
  const ops = [{ id: randomUUID(), table: 'change_sets', payload, createdAt: TIME, attempts: 0 }];
  const { body } = await user.http.post('/sync').send({ tripId, sentAt: TIME, ops });
  expect(body).toEqual({ results: [{ id: ops[0].id, status: 'applied', conflicts: [] }] });
  return payload.id;
}

async function createTrip() {
  const tripId = randomUUID();
  const records = { trip: { id: tripId, ...TRIP }, ...CHILD_RECORDS };
  const ops = Object.entries(records).map(([entity, record]) => ({
    op: 'create',
    entity,
    id: record.id,
    before: null,
    after: { ...record, tripId, ...IGNORED_FIELDS },
  }));
  await pushPayload(tripId, { ops });
  return tripId;
}

async function pullRecords(tripId: string, sinceVersion?: number) {
  return (await user.http.get(`/trips/${tripId}`).query({ sinceVersion })).body.records;
}

describe('a client that writes its own JSON', () => {
  it('reads back every record that it created', async () => {
    const records = await pullRecords(await createTrip());

    for (const [entity, record] of Object.entries({ trip: TRIP, ...CHILD_RECORDS })) {
      expect(records[entity]).toMatchObject([record]);
    }
  });

  it("gets the server's values for the server's own fields", async () => {
    expect(await pullRecords(await createTrip())).toMatchObject({
      trip: [{ ownerId: user.id, version: 1 }],
      event: [{ updatedBy: user.id }],
      comment: [{ authorId: user.id }],
      photo: [{ storageKey: null }],
    });
  });

  it('pulls only the trip and the record that it updated', async () => {
    const tripId = await createTrip();

    await pushPayload(tripId, { ops: [RENAME_OP] });

    expect(Object.values(await pullRecords(tripId, 1)).flat()).toMatchObject([
      { title: 'Lisbon', version: 2 },
      { title: 'Picnic' },
    ]);
  });

  it('deletes an event that it describes with its booking', async () => {
    const tripId = await createTrip();
    const before = { ...EVENT, ...IGNORED_FIELDS, booking: BOOKING };

    await pushPayload(tripId, {
      ops: [{ op: 'delete', entity: 'event', id: EVENT_ID, before, after: null }],
    });

    expect((await pullRecords(tripId)).event).toMatchObject([{ isDeleted: true }]);
  });

  it('undoes a change set by its id', async () => {
    const tripId = await createTrip();
    const undoneChangeSetId = await pushPayload(tripId, { ops: [RENAME_OP] });

    await pushPayload(tripId, { ops: [], undoneChangeSetId });

    expect((await pullRecords(tripId)).event).toMatchObject([EVENT]);
  });
});
