import { listLiveRecords, type Attachment, type Photo, type TripState } from '@daybyday/core';
import { putDeviceValue } from '../database/device-values';
import { createItem } from './media-items';
import type { ReconcileDependencies } from './reconcile-files';
import { UPLOADS } from './upload-values';

/**
 * Makes each of the user's photos and tickets on this device due again, after a restore of the
 * server. Only those whose record is then pulled without a file are uploaded.
 */
export async function requeueUploads(
  { deviceValues, files, replicas }: ReconcileDependencies,
  tripId: string,
  state: TripState,
): Promise<void> {
  await files.loadFileNames(tripId);
  const uploadsById = await deviceValues.loadValues(tripId, UPLOADS);
  const records: (Photo | Attachment)[] = [
    ...listLiveRecords(state.photo),
    ...listLiveRecords(state.attachment).filter(({ eventId }) => eventId !== null),
  ];
  const writes = records
    .filter(({ id, authorId }) => authorId === replicas.author.id || uploadsById.has(id))
    .filter((record) => files.hasFile(record))
    .map((record) => {
      const { eventId, fileName, mime, createdAt } = createItem(record, uploadsById.get(record.id));
      const upload = { eventId, fileName, mime, createdAt, refusalMessage: null };
      return putDeviceValue(UPLOADS, record.id, { ...upload, state: 'local' });
    });
  await deviceValues.writeValues(tripId, writes);
}
