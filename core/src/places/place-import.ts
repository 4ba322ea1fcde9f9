import { z } from 'zod';
import { idSchema, type Coded } from '../schemas/index.ts';
import type { PlaceInput } from './place-input.ts';
import type { Town } from './towns.ts';

export const placeImportRequestSchema = z.object({ attachmentId: idSchema });
export type PlaceImportRequest = z.infer<typeof placeImportRequestSchema>;

/** What a list says about a place, apart from its position. */
export interface ListedPlaceDetails {
  name: string;
  address: string;
  note: string;
  mapUrl: string | null;
}

/** An entry without coordinates that matches no gazetteer place, or more than one. */
export interface UnresolvedName extends ListedPlaceDetails {
  /** The town of its approximate place. Null if neither the list nor the trip determines one. */
  town: Town | null;
}

export interface PlaceListNoticeParameters {
  assumed_charset: unknown;
  /** Tracks, routes, lines and areas. */
  skipped_shapes: { count: number };
  /** Files of an archive. `fileNames` holds the first few of `count`. */
  skipped_files: { fileNames: string[]; count: number };
  /** A KML `NetworkLink`, which is never fetched. */
  linked_map: unknown;
}

/** What was assumed about a place list, or omitted from it. */
export type PlaceListNotice = Coded<PlaceListNoticeParameters>;

/** The response of `POST /trips/:id/place-imports`. Both lists keep the order of the file. */
export interface PlaceImportResponse {
  places: PlaceInput[];
  unresolvedNames: UnresolvedName[];
  notices: PlaceListNotice[];
}
