import type { ExportedTrip } from '@daybyday/core';

/** At four bytes each, this leaves room for the id and the extension in a 255-byte name. */
const MAX_LABEL_CODE_POINTS = 50;
const ID_SUFFIX_LENGTH = 8;

export interface ArchiveFile {
  /** Relative to the trip's directory. */
  path: string;
  storageKey: string;
}

/** Returns a name that every file system accepts. The end of `id` tells equal labels apart. */
export function createEntryName(label: string, id: string, extension = ''): string {
  const safeLabel = [...label]
    .slice(0, MAX_LABEL_CODE_POINTS)
    .join('')
    .replace(/[\p{Cc}\s\\/:*?"<>|.]+/gu, ' ');
  return `${safeLabel.trim()} ${id.slice(-ID_SUFFIX_LENGTH)}${extension}`.trimStart();
}

/** Lists the uploaded photos and tickets, and the private attachments of `userId`. */
export function listTripFiles(trip: ExportedTrip, userId: string): ArchiveFile[] {
  const photos = trip.photos.map(({ id, caption, storageKey }) => ({
    path: `Photos/${createEntryName(caption || 'Photo', id, '.jpg')}`,
    storageKey,
  }));
  const attachments = trip.attachments
    .filter(({ eventId, authorId }) => eventId || authorId === userId)
    .map(({ id, fileName = '', storageKey }) => {
      const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
      const stem = fileName.slice(0, fileName.length - extension.length);
      return { path: `Files/${createEntryName(stem, id, extension)}`, storageKey };
    });
  return [...photos, ...attachments].filter((file): file is ArchiveFile =>
    Boolean(file.storageKey),
  );
}
