import {
  IMPLICIT_SCHEMA_VERSION,
  INITIAL_DATABASE_EPOCH,
  SCHEMA_VERSION,
  type TripListEntry,
} from '@daybyday/core';
import { RequestError } from '../api/errors';
import type { TripsApi } from '../api/trips';
import { coalesceRuns } from '../timing/coalesce-runs';

/** A version 1 server ignores the version header, and would drop the fields that it lacks. */
function assertServerIsCurrent(serverVersion = IMPLICIT_SCHEMA_VERSION): void {
  if (serverVersion < SCHEMA_VERSION) {
    throw new RequestError(
      `schemaVersion must be at least ${SCHEMA_VERSION}, received ${serverVersion}`,
      {
        status: 503,
        data: { errorCode: 'server_outdated' },
      },
    );
  }
}

/**
 * The server's list of the user's trips. It is kept whole, so a trip whose pull failed is still
 * seen to be outdated when later polls return an unchanged cursor.
 */
export class RemoteTripList {
  entriesById: ReadonlyMap<string, TripListEntry> = new Map();
  databaseEpoch = INITIAL_DATABASE_EPOCH;
  readonly refreshEntries: () => Promise<void>;
  private cursor: string | undefined;
  private serverVersion: number | undefined;

  constructor(api: TripsApi) {
    this.refreshEntries = coalesceRuns(async () => {
      const { schemaVersion, databaseEpoch, cursor, trips } = await api.listTrips(this.cursor);
      this.serverVersion = schemaVersion;
      assertServerIsCurrent(schemaVersion);
      this.databaseEpoch = databaseEpoch ?? INITIAL_DATABASE_EPOCH;
      if (cursor !== this.cursor) {
        this.entriesById = new Map(trips.map((entry) => [entry.id, entry]));
        this.cursor = cursor;
      }
    });
  }

  /** Rejects unless the server checks the version header. Polls only if that is not known yet. */
  async confirmServerVersion(): Promise<void> {
    if (this.serverVersion === undefined) {
      await this.refreshEntries();
    }
  }
}
