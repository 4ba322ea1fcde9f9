import { listLiveEventTickets, type Attachment, type Photo } from '@daybyday/core';
import { removeDeviceValue } from '../database/device-values';
import type { ReplicaStore } from '../database/replica-store';
import { readPulledRecords } from '../database/trip-queries';
import type { UserDatabase } from '../database/user-database';
import type { MediaVariant } from './media-files';
import { isUploadDue, uploadFile, type UploadDependencies } from './media-uploads';
import type { Transfer } from './transfer-queue';
import { UPLOADS } from './upload-values';

export interface ReconcileDependencies extends UploadDependencies {
  database: UserDatabase;
  replicas: ReplicaStore;
}

type MediaRecord = Photo | Attachment;

const PRIORITIES = { ticket: 0, cover: 1, photo: 2 };
const VARIANTS: readonly MediaVariant[] = ['full', 'thumbnail'];

function isDownloadable({ isDeleted, storageKey }: MediaRecord): boolean {
  return !isDeleted && storageKey !== null;
}

/**
 * The file of a record that this user deleted stays until the record is erased, so that Undo works
 * offline. The exception is a photo that a companion made the cover meanwhile, which the trip's
 * card would keep showing.
 */
async function deleteObsoleteFiles(
  { files, replicas }: ReconcileDependencies,
  records: readonly MediaRecord[],
): Promise<void> {
  const isKeptForUndo = ({ id, tripId, updatedBy }: MediaRecord): boolean =>
    updatedBy === replicas.author.id && id !== replicas.findSummary(tripId)?.trip.coverPhotoId;
  const obsoleteRecords = records.filter(
    (record) =>
      record.isErased || (record.isDeleted && record.storageKey && !isKeptForUndo(record)),
  );
  for (const record of obsoleteRecords) {
    const storedVariants = VARIANTS.filter((variant) => files.hasFile(record, variant));
    await Promise.all(storedVariants.map((variant) => files.deleteFile(record, variant)));
  }
}

/** An upload holds its file's name. */
async function removeErasedUploads(
  { deviceValues }: ReconcileDependencies,
  tripId: string,
  records: readonly MediaRecord[],
): Promise<void> {
  const uploadsById = await deviceValues.loadValues(tripId, UPLOADS);
  const writes = records
    .filter(({ id, isErased }) => isErased && uploadsById.has(id))
    .map(({ id }) => removeDeviceValue(UPLOADS, id));
  if (writes.length > 0) {
    await deviceValues.writeValues(tripId, writes);
  }
}

/** Reads the trip's events only if a ticket is missing. */
async function listMissingTickets(
  { database, files, replicas }: ReconcileDependencies,
  tripId: string,
  attachments: readonly Attachment[],
): Promise<Attachment[]> {
  const isMissing = (attachment: Attachment): boolean =>
    attachment.eventId !== null && isDownloadable(attachment) && !files.hasFile(attachment);
  if (!attachments.some(isMissing)) {
    return [];
  }
  const { state } = await database.runExclusive(() => replicas.readReplica(tripId));
  return listLiveEventTickets(state).filter(isMissing);
}

function planDownloads(
  { files, replicas }: ReconcileDependencies,
  tripId: string,
  { photos, tickets }: { photos: readonly Photo[]; tickets: readonly Attachment[] },
): Transfer[] {
  function createDownload(record: MediaRecord, variant: MediaVariant, priority: number): Transfer {
    const path = files.getPath(record, variant);
    return { tripId, path, priority, transferFile: () => files.downloadFile(record, variant) };
  }
  const coverPhotoId = replicas.findSummary(tripId)?.trip.coverPhotoId;
  const missingPhotos = photos.filter((photo) => isDownloadable(photo) && !files.hasFile(photo));
  return [
    ...tickets.map((ticket) => createDownload(ticket, 'full', PRIORITIES.ticket)),
    ...missingPhotos
      .filter((photo) => photo.id === coverPhotoId)
      .map((photo) => createDownload(photo, 'full', PRIORITIES.cover)),
    ...missingPhotos
      .filter((photo) => !files.hasFile(photo, 'thumbnail'))
      .map((photo) => createDownload(photo, 'thumbnail', PRIORITIES.photo)),
  ];
}

async function planUploads(
  dependencies: ReconcileDependencies,
  tripId: string,
  records: readonly MediaRecord[],
): Promise<Transfer[]> {
  const uploadsById = await dependencies.deviceValues.loadValues(tripId, UPLOADS);
  return records
    .filter(({ isDeleted, storageKey }) => !isDeleted && storageKey === null)
    .filter(({ id }) => isUploadDue(uploadsById.get(id)))
    .map((record) => ({
      tripId,
      path: dependencies.files.getPath(record),
      priority: 'eventId' in record ? PRIORITIES.ticket : PRIORITIES.photo,
      transferFile: () => uploadFile(dependencies, record),
    }));
}

/**
 * Compares a trip's stored files with its pulled records: deletes the obsolete files and returns the
 * transfers that are due. A file is thus uploaded only once its record is on the server.
 */
export async function reconcileFiles(
  dependencies: ReconcileDependencies,
  tripId: string,
): Promise<{ uploads: Transfer[]; downloads: Transfer[] }> {
  const { database, files } = dependencies;
  const [photos, attachments] = await database.runExclusive(() =>
    Promise.all([
      readPulledRecords(database, tripId, 'photo'),
      readPulledRecords(database, tripId, 'attachment'),
    ]),
  );
  const records = [...photos, ...attachments];
  if (records.length === 0) {
    return { uploads: [], downloads: [] };
  }
  await files.loadFileNames(tripId);
  await deleteObsoleteFiles(dependencies, records);
  await removeErasedUploads(dependencies, tripId, records);
  const tickets = await listMissingTickets(dependencies, tripId, attachments);
  return {
    uploads: await planUploads(dependencies, tripId, records),
    downloads: planDownloads(dependencies, tripId, { photos, tickets }),
  };
}
