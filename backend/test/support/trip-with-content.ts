import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  type Op,
  type TripState,
} from '@daybyday/core';
import type { AccountsServer } from './accounts-server.ts';
import { buildImage, uploadFile } from './test-media.ts';
import { createSharedTrip } from './test-members.ts';
import type { TestUser } from './test-server.ts';
import { buildChangeSet, pullState, pushChangeSets } from './test-trips.ts';

const image = await buildImage().jpeg().toBuffer();

/** An editor, `author`, has written `secret` into a note, a booking, a comment, a ticket and a photo. */
export async function createTripWithContent(server: AccountsServer) {
  const trip = await createSharedTrip(server);
  const { tripId, eventId, path } = trip;
  const author = await trip.addCompanion('editor');
  const [secret, photoId, ticketId, commentId] = Array.from({ length: 4 }, () => createId());

  async function commitOps(user: TestUser, buildOps: (state: TripState) => Op[]) {
    const changeSet = buildChangeSet(tripId, buildOps(await pullState(user, tripId)));
    const { body } = await pushChangeSets(user, [changeSet]).expect(200);
    return { changeSet, ...body.results[0] };
  }
  const createOps = {
    photo: buildCreateOp(trip.state, 'photo', photoId, { caption: secret }),
    attachment: buildCreateOp(trip.state, 'attachment', ticketId, { eventId, fileName: secret }),
    comment: buildCreateOp(trip.state, 'comment', commentId, { eventId, text: secret }),
  };
  await commitOps(author, (state) => [
    ...buildUpdateOps(state, 'event', eventId, { note: secret }),
    buildCreateOp(state, 'booking', createId(), { eventId, confirmationCode: secret }),
    ...Object.values(createOps),
  ]);
  await uploadFile(author, `${path}/photos`, image, { id: photoId }).expect(200);
  await uploadFile(author, `${path}/attachments`, 'Ticket', { id: ticketId }).expect(200);

  return {
    ...trip,
    author,
    secret,
    photoId,
    commentId,
    createOps,
    commitOps,
    deleteContent: (user: TestUser = author) =>
      commitOps(user, (state) => [
        buildDeleteOp(state, 'event', eventId),
        buildDeleteOp(state, 'photo', photoId),
      ]),
    pushUndo: (undoneChangeSetId: string, user: TestUser = author) =>
      pushChangeSets(user, [{ ...buildChangeSet(tripId, []), undoneChangeSetId }]),
    pullText: async (user: TestUser) => (await user.http.get(path).expect(200)).text,
    listFiles: () => readdir(join(server.config.MEDIA_DIRECTORY, tripId)),
  };
}

/** The trip's event has a place and is deleted. */
export async function createTripWithPlace(server: AccountsServer, savedByUser = false) {
  const trip = await createTripWithContent(server);
  const [placeId, name] = [createId(), createId()];
  await trip.commitOps(trip.author, (state) => [
    buildCreateOp(state, 'place', placeId, { name, lat: 38.71, lng: -9.13, savedByUser }),
    ...buildUpdateOps(state, 'event', trip.eventId, { placeId }),
  ]);
  return { ...trip, placeName: name, deletion: (await trip.deleteContent()).changeSet };
}
