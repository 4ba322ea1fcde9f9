import { buildCreateOp, buildDeleteOp, buildUpdateOps, createId } from '@daybyday/core';
import { unzipSync } from 'fflate';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MediaStorage } from '../src/storage/media-storage.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { buildImage, createAttachment, downloadFile, uploadFile } from './support/test-media.ts';
import { createSharedTrip } from './support/test-members.ts';
import { pullState, pushOps } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

const storage = server.application.get(MediaStorage);
const image = await buildImage().jpeg().toBuffer();

async function setUpTrip(options) {
  const trip = await createSharedTrip(server, options);
  const { tripId, eventId, path } = trip;

  async function editTrip(user, buildOps) {
    const { body } = await pushOps(user, tripId, [buildOps(await pullState(user, tripId))].flat());
    expect(body.results).toMatchObject([{ status: 'applied' }]);
  }

  async function createRecord(user, entity, fields) {
    const id = createId();
    await editTrip(user, (state) => buildCreateOp(state, entity, id, fields));
    return id;
  }

  return {
    ...trip,
    companion: await trip.addCompanion(),
    editTrip,
    createRecord,
    async addTicket(user, content, fileName = 'Ticket.pdf') {
      const id = await createRecord(user, 'attachment', { eventId, fileName });
      await uploadFile(user, `${path}/attachments`, content, { id }).expect(200);
      return id;
    },
    async addPhoto(user, caption) {
      const id = await createRecord(user, 'photo', { caption });
      await uploadFile(user, `${path}/photos`, image, { id }).expect(200);
      return id;
    },
  };
}

function requestArchive(user) {
  return user.http.get('/users/me/archive').responseType('blob');
}

async function downloadArchive(user) {
  const { body } = await requestArchive(user).expect(200);
  const entries = Object.entries(unzipSync(body));
  return {
    /** Without their id suffixes. */
    paths: entries.map(([path]) => path.replace(/ [\da-f]{8}\b/g, '')),
    readEntries: (pattern) =>
      entries.filter(([path]) => pattern.test(path)).map(([, bytes]) => Buffer.from(bytes)),
    text: body.toString(),
  };
}

describe('the ZIP export', () => {
  it("has a directory per trip, with companions' photos and tickets", async () => {
    const { owner, companion, addPhoto, addTicket } = await setUpTrip();
    await addPhoto(companion, 'Tram');
    await addTicket(companion, 'Seat 12');

    expect((await downloadArchive(owner)).paths).toEqual([
      'account.json',
      'Trips/Lisbon/trip.json',
      'Trips/Lisbon/Photos/Tram.jpg',
      'Trips/Lisbon/Files/Ticket.pdf',
    ]);
  });

  it("holds a trip's records as JSON", async () => {
    const { owner } = await setUpTrip();

    const [json] = (await downloadArchive(owner)).readEntries(/trip\.json/);

    expect(JSON.parse(json)).toMatchObject({ title: 'Lisbon', events: [{ title: 'Museum' }] });
  });

  it('holds the full photo', async () => {
    const { owner, tripId, addPhoto } = await setUpTrip();
    const { body } = await downloadFile(owner, tripId, await addPhoto(owner, ''));

    expect((await downloadArchive(owner)).readEntries(/\.jpg/)).toEqual([body]);
  });

  it('keeps two files of one name', async () => {
    const { owner, addTicket } = await setUpTrip();
    await addTicket(owner, 'Out');
    await addTicket(owner, 'Return');

    const contents = (await downloadArchive(owner)).readEntries(/\.pdf/).map(String);

    expect(contents.sort()).toEqual(['Out', 'Return']);
  });

  it("keeps users' names from becoming paths", async () => {
    const { owner, addTicket } = await setUpTrip({ title: '../東京: 2/3' });
    await addTicket(owner, 'Seat 12', '..\\..\\a?.pdf');

    expect((await downloadArchive(owner)).paths).toContain('Trips/東京 2 3/Files/a.pdf');
  });

  it('states its length, from which a phone shows progress', async () => {
    const { owner, addPhoto } = await setUpTrip();
    await addPhoto(owner, 'Tram');

    const { headers, body } = await requestArchive(owner);

    expect(Number(headers['content-length'])).toBe(body.length);
  });

  it("omits another member's private attachment", async () => {
    const { owner, companion, tripId } = await setUpTrip();
    await createAttachment(companion, tripId, 'Passport number');

    expect((await downloadArchive(owner)).text).not.toContain('Passport number');
    expect((await downloadArchive(companion)).text).toContain('Passport number');
  });

  it('omits the comments and tickets of a deleted event', async () => {
    const { owner, companion, eventId, addTicket, createRecord, editTrip } = await setUpTrip();
    await addTicket(companion, 'Secret seat');
    await createRecord(companion, 'comment', { eventId, text: 'Secret remark' });
    await editTrip(owner, (state) => buildDeleteOp(state, 'event', eventId));

    expect((await downloadArchive(owner)).text).not.toContain('Secret');
  });

  it('names the files that the server has lost', async () => {
    const { owner, tripId, addPhoto } = await setUpTrip();
    await addPhoto(owner, 'Tram');
    await storage.deleteTripFiles(tripId);

    const [list] = (await downloadArchive(owner)).readEntries(/Missing files/);

    expect(String(list)).toContain('Photos/Tram');
  });

  it('fails, and does not end as if whole, when a file cannot be read', async () => {
    const { owner, addPhoto } = await setUpTrip();
    await addPhoto(owner, 'Tram');
    const readFile = vi.spyOn(storage, 'readFile').mockRejectedValue(new Error('EIO'));
    onTestFinished(() => readFile.mockRestore());

    await expect(requestArchive(owner).expect(200)).rejects.toThrow();
  });
});

describe('the export of a trip that the user has left', () => {
  async function exportFormerTrips(user) {
    return (await user.http.get('/users/me/export').expect(200)).body.formerTrips;
  }

  it("holds their comments and nobody else's", async () => {
    const { owner, companion, eventId, createRecord, removeMember } = await setUpTrip();
    await createRecord(companion, 'comment', { eventId, text: 'Mine' });
    await createRecord(owner, 'comment', { eventId, text: 'Theirs' });
    await removeMember(companion.memberId);

    expect(await exportFormerTrips(companion)).toMatchObject([
      { title: 'Lisbon', comments: [{ text: 'Mine' }], events: [], tripMembers: [] },
    ]);
  });

  it("holds their note on another's event, although a companion edited the event last", async () => {
    const { owner, companion, eventId, editTrip, removeMember } = await setUpTrip();
    await editTrip(companion, (state) => buildUpdateOps(state, 'event', eventId, { note: 'Mine' }));
    await editTrip(owner, (state) => buildUpdateOps(state, 'event', eventId, { title: 'Castle' }));
    await removeMember(companion.memberId);

    expect(await exportFormerTrips(companion)).toMatchObject([
      { events: [{ title: 'Castle', note: 'Mine' }] },
    ]);
  });

  it('holds their note on an event that was deleted and restored after they left', async () => {
    const { owner, companion, eventId, editTrip, removeMember } = await setUpTrip();
    await editTrip(companion, (state) => buildUpdateOps(state, 'event', eventId, { note: 'Mine' }));
    await removeMember(companion.memberId);

    await editTrip(owner, (state) => buildDeleteOp(state, 'event', eventId));
    await editTrip(owner, (state) =>
      buildCreateOp(state, 'event', eventId, { ...state.event.get(eventId), title: 'Secret' }),
    );

    const [{ events }] = await exportFormerTrips(companion);
    expect(events).toEqual([{ id: eventId, note: 'Mine', createdAt: expect.any(String) }]);
  });

  it('holds no later write once they have changed their name', async () => {
    const { owner, companion, tripId, editTrip, removeMember } = await setUpTrip();
    await removeMember(companion.memberId);
    await editTrip(owner, (state) => buildUpdateOps(state, 'trip', tripId, { title: 'Secret' }));

    await companion.http.patch('/users/me').send({ displayName: 'Sam' }).expect(200);

    expect((await downloadArchive(companion)).text).not.toContain('Secret');
  });

  it("holds their files and nobody else's", async () => {
    const { owner, companion, addPhoto, addTicket, removeMember } = await setUpTrip();
    await addPhoto(companion, 'Mine');
    await addPhoto(owner, 'Theirs');
    await addTicket(companion, 'Seat 12');
    await removeMember(companion.memberId);

    expect((await downloadArchive(companion)).paths.slice(2)).toEqual([
      'Former trips/Lisbon/Photos/Mine.jpg',
      'Former trips/Lisbon/Files/Ticket.pdf',
    ]);
  });

  it('holds nothing that was written after they left', async () => {
    const { owner, companion, tripId, addTicket, editTrip, removeMember } = await setUpTrip();
    const ticketId = await addTicket(companion, 'Seat 12');
    await removeMember(companion.memberId);

    await editTrip(owner, (state) => [
      ...buildUpdateOps(state, 'trip', tripId, { title: 'Secret title' }),
      ...buildUpdateOps(state, 'attachment', ticketId, { fileName: 'Secret.pdf' }),
    ]);

    expect((await downloadArchive(companion)).text).not.toContain('Secret');
  });
});
