import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { DatabaseService } from '../src/database/database.service.ts';
import { FileMigrationService } from '../src/media/file-migration.service.ts';
import { storedFiles } from '../src/media/stored-files.table.ts';
import { createStorageKey, MediaStorage } from '../src/storage/media-storage.ts';
import {
  buildGeotaggedImage,
  createAttachment,
  hasLocation,
  uploadFile,
} from './support/test-media.ts';
import { startTestServer } from './support/test-server.ts';
import { createTrip } from './support/test-trips.ts';

const server = await startTestServer({ environment: { STORAGE_QUOTA_MB: '1' } });
afterAll(server.stopServer);

const storage = server.application.get(MediaStorage);

/** Stores `bytes` as version 1 did, unchanged and uncounted, and then migrates the file. */
async function migrateAttachment(bytes: Buffer) {
  const user = await server.createUser();
  const { tripId } = await createTrip(user);
  const storageKey = createStorageKey(
    tripId,
    'attachment',
    await createAttachment(user, tripId, bytes),
  );
  await storage.writeFile(storageKey, 'full', bytes);
  const { orm } = server.application.get(DatabaseService);
  await orm.delete(storedFiles).where(eq(storedFiles.tripId, tripId));

  await server.application.get(FileMigrationService).migrateFiles();
  return { user, tripId, storageKey };
}

describe('a file that version 1 stored', () => {
  it('loses its location on disk', async () => {
    const { storageKey } = await migrateAttachment(await buildGeotaggedImage('jpeg'));

    expect(hasLocation(await storage.readFile(storageKey, 'full'))).toBe(false);
  });

  it("counts towards its author's quota", async () => {
    const bytes = Buffer.alloc(600_000, 'ticket');
    const { user, tripId } = await migrateAttachment(bytes);

    const { body } = await uploadFile(user, `/trips/${tripId}/attachments`, bytes);

    expect(body.errorCode).toBe('storage_quota_exceeded');
  });
});
