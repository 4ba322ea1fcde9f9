import {
  findMemberRole,
  findTrip,
  processSyncRequest,
  type Author,
  type Instant,
  type ParsedSyncRequest,
  type SyncResponse,
} from '@daybyday/core';
import pg from 'pg';
import type { TripStore } from '../trips/trip-store.ts';
import { buildChangeSetInsert } from './change-set-queries.ts';

const UNIQUE_VIOLATION_CODE = '23505';

export interface SyncPush {
  tripId: string;
  /** Has only its `id`. The profile is read when a trip's creation needs it. */
  author: Author;
  request: ParsedSyncRequest;
  serverTime: Instant;
}

/**
 * Stores the usual request, new edits to a cached trip, in one database round trip instead of five.
 * Returns undefined, having written nothing, if the request needs the locked path: an outdated
 * cache, a retry, an undo, a trip's creation or deletion, or an author who may not edit.
 */
export async function mergeOptimistically(
  tripStore: TripStore,
  { tripId, author, request, serverTime }: SyncPush,
): Promise<SyncResponse | undefined> {
  const base = tripStore.findCachedState(tripId);
  const role = base && findMemberRole(base.state, author.id);
  const hasUndo = request.ops.some(({ changeSet }) => changeSet?.undoneChangeSetId);
  if (!role || role === 'viewer' || hasUndo) {
    return undefined;
  }
  const { state, results, newChangeSets } = processSyncRequest(base.state, request, {
    author,
    serverTime,
    storedOutcomes: [],
  });
  if (!findTrip(state)) {
    return undefined;
  }
  try {
    const attachedInsert = buildChangeSetInsert(author.id, newChangeSets);
    const isSaved = await tripStore.saveIfCurrent({
      tripId,
      base,
      nextState: state,
      attachedInsert,
    });
    return isSaved ? { results } : undefined;
  } catch (error) {
    const isRetry = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_CODE;
    if (isRetry) {
      return undefined;
    }
    throw error;
  }
}
