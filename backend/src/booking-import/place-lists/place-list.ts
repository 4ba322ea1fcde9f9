import type { Coordinates, ListedPlaceDetails, PlaceListNotice } from '@daybyday/core';
import { assertWithinLimit } from '../import-limits.ts';

const MAX_PLACES_PER_FILE = 5_000;
export const MAX_HEADING_LENGTH = 80;

export interface ListEntry extends ListedPlaceDetails {
  coordinates: Coordinates | null;
  /** The last few headings above the entry, in order. One may name its town. */
  headings?: string[];
  /** The entry is the unmarked first line of a paragraph, so it may be a heading itself. */
  startsParagraph?: boolean;
  /** The entry is an unmarked line above bullets, so it is their heading and may be no place. */
  precedesBullets?: boolean;
  /** The name of the entry's file in an archive, or of its sheet in a workbook. */
  listName?: string;
}

export interface PlaceList {
  entries: ListEntry[];
  notices: PlaceListNotice[];
}

export function assertPlaceCount(placeCount: number): void {
  assertWithinLimit(placeCount, MAX_PLACES_PER_FILE, 'places');
}

export function listShapeNotices(count: number): PlaceListNotice[] {
  return count > 0 ? [{ code: 'skipped_shapes', count }] : [];
}

/** Concatenates `lists`, with one notice for each code. */
export function combineLists(lists: readonly PlaceList[]): PlaceList {
  const notices = lists.flatMap((list) => list.notices);
  const shapeCount = notices
    .filter((notice) => notice.code === 'skipped_shapes')
    .reduce((total, { count }) => total + count, 0);
  const noticeByCode = new Map(
    [...notices, ...listShapeNotices(shapeCount)].map((notice) => [notice.code, notice]),
  );
  return { entries: lists.flatMap((list) => list.entries), notices: [...noticeByCode.values()] };
}
