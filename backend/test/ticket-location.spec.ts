import { afterAll, describe, expect, it } from 'vitest';
import { createStorageKey, MediaStorage } from '../src/storage/media-storage.ts';
import {
  buildGeotaggedImage,
  createAttachment,
  downloadFile,
  hasLocation,
} from './support/test-media.ts';
import { startTestServer } from './support/test-server.ts';
import { createTrip } from './support/test-trips.ts';

const server = await startTestServer();
afterAll(server.stopServer);

const storage = server.application.get(MediaStorage);
const image = await buildGeotaggedImage('jpeg');

async function uploadImage() {
  const user = await server.createUser();
  const { tripId } = await createTrip(user);
  const id = await createAttachment(user, tripId, image);
  return { user, tripId, id, storageKey: createStorageKey(tripId, 'attachment', id) };
}

describe("a ticket image's location", () => {
  it('is not stored', async () => {
    const { storageKey } = await uploadImage();

    expect(hasLocation(await storage.readFile(storageKey, 'full'))).toBe(false);
  });

  it('is not served from a file that version 1 stored', async () => {
    const { user, tripId, id, storageKey } = await uploadImage();
    await storage.writeFile(storageKey, 'full', image);

    const { body } = await downloadFile(user, tripId, id).expect(200);

    expect(hasLocation(body)).toBe(false);
  });
});
