import { canPullIncrementally, EMPTY_TRIP_STATE, measureTripBytes } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { applyPullJson, type VersionedTripState } from './apply-pull-json.ts';
import { readRecordsAsJson, type Queryable } from './read-records.ts';

/** As JSON. */
const MAX_CACHED_BYTES = 64_000_000;
const CACHE_TTL_MS = 10 * 60_000;

/** Identifies a state of a trip. `createdAt` tells apart two trips that were given the same id. */
export interface TripHead {
  version: number;
  createdAt: Date;
}

export const UNKNOWN_TRIP: VersionedTripState = { version: 0, state: EMPTY_TRIP_STATE };

/**
 * Keeps recently used trips in memory. Each use is checked against the trip's row and reads the
 * records written since, so several processes can share a database.
 */
@Injectable()
export class TripStateCache {
  private readonly entries = new LRUCache<string, VersionedTripState>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ state }) => measureTripBytes(state),
    ttl: CACHE_TTL_MS,
  });

  async loadState(
    connection: Queryable,
    tripId: string,
    head: TripHead,
  ): Promise<VersionedTripState> {
    const cachedEntry = this.findUsableEntry(tripId, head) ?? UNKNOWN_TRIP;
    if (cachedEntry.version === head.version) {
      return cachedEntry;
    }
    const json = await readRecordsAsJson(connection, {
      tripId,
      sinceVersion: cachedEntry.version,
      readerId: null,
    });
    if (json === undefined) {
      return UNKNOWN_TRIP;
    }
    const entry = await applyPullJson(cachedEntry.state, json);
    this.storeState(tripId, entry);
    return entry;
  }

  /** `entry` must be committed. A trip that does not exist is not cached. */
  storeState(tripId: string, entry: VersionedTripState): void {
    if (entry.version > 0) {
      this.entries.set(tripId, entry);
    }
  }

  /** Like a version 1 app's copy, an entry is replaced after a restore; see `finishRestore`. */
  private findUsableEntry(tripId: string, head: TripHead): VersionedTripState | undefined {
    const entry = this.entries.get(tripId);
    const isSameTrip = entry?.state.trip.get(tripId)?.createdAt === head.createdAt.toISOString();
    return entry && isSameTrip && canPullIncrementally(entry.version, head.version)
      ? entry
      : undefined;
  }
}
