import type { TripListEntry } from '@daybyday/core';
import type { TripsApi } from '../api/trips';
import { coalesceRuns } from '../timing/coalesce-runs';

/**
 * The server's list of the user's trips. It is kept whole, so a trip whose pull failed is still
 * seen to be outdated when later polls return an unchanged cursor.
 */
export class RemoteTripList {
  entriesById: ReadonlyMap<string, TripListEntry> = new Map();
  readonly refreshEntries: () => Promise<void>;
  private cursor: string | undefined;

  constructor(api: TripsApi) {
    this.refreshEntries = coalesceRuns(async () => {
      const { cursor, trips } = await api.listTrips(this.cursor);
      if (cursor !== this.cursor) {
        this.entriesById = new Map(trips.map((entry) => [entry.id, entry]));
        this.cursor = cursor;
      }
    });
  }
}
