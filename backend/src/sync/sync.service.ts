import {
  findMemberRole,
  getRequiredRole,
  isTripCreationRequest,
  listForbiddenChangeSets,
  parseChangeSets,
  processSyncRequest,
  type Author,
  type Instant,
  type ParsedSyncRequest,
  type SyncRequest,
  type SyncResponse,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { runStepsWithPauses } from '../common/time-slicer.ts';
import { assertRole, createRoleException } from '../trips/assert-role.ts';
import { TripDeletionService } from '../trips/trip-deletion.service.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { tripRemovals } from '../trips/trips.table.ts';
import { lockUser } from '../users/user-queries.ts';
import { insertChangeSets, selectOutcomes } from './change-set-queries.ts';

/** Returns the profile for the owner's member record. A deleted trip's id cannot be used again. */
async function authorizeTripCreation(
  { id: tripId, transaction }: LockedTrip,
  userId: string,
): Promise<Author> {
  if ((await transaction.orm.$count(tripRemovals, eq(tripRemovals.tripId, tripId))) > 0) {
    throw createRoleException('editor');
  }
  return lockUser(transaction, userId);
}

@Injectable()
export class SyncService {
  constructor(
    private readonly tripStore: TripStore,
    private readonly tripDeletion: TripDeletionService,
  ) {}

  async pushOps(userId: string, request: SyncRequest): Promise<SyncResponse> {
    const serverTime = Date.now();
    const parsedRequest = await runStepsWithPauses(parseChangeSets(request));
    const response = await this.tripStore.runWithLock(request.tripId, (trip) =>
      this.mergeRequest(trip, userId, parsedRequest, serverTime),
    );
    if (!response) {
      throw createRoleException('editor');
    }
    return response;
  }

  /** Returns null for a viewer. Throwing would roll back the stored refusals. */
  private async mergeRequest(
    trip: LockedTrip,
    userId: string,
    request: ParsedSyncRequest,
    serverTime: Instant,
  ): Promise<SyncResponse | null> {
    const storedOutcomes = await selectOutcomes(trip, userId, request);
    const storedIds = new Set(storedOutcomes.map((outcome) => outcome.id));
    // A retry gets its first results even if the author has lost the right to edit since.
    const isRetry =
      request.ops.length > 0 && request.ops.every((op) => storedIds.has(op.changeSetId));
    const requiredRole = getRequiredRole(request);
    if (!isRetry && requiredRole === 'editor' && findMemberRole(trip.state, userId) === 'viewer') {
      await insertChangeSets(trip, userId, listForbiddenChangeSets(request, storedOutcomes));
      return null;
    }
    const isNewTrip = trip.state.trip.size === 0 && isTripCreationRequest(request);

    // Only the creation of a trip needs the author's profile.
    let author: Author = { id: userId, email: '', displayName: '' };
    if (!isRetry && isNewTrip) {
      author = await authorizeTripCreation(trip, userId);
    } else if (!isRetry) {
      assertRole(trip.state, userId, requiredRole);
    }

    const { state, results, newChangeSets } = await runStepsWithPauses(
      processSyncRequest(trip.state, request, { author, serverTime, storedOutcomes }),
    );
    await Promise.all([trip.saveState(state), insertChangeSets(trip, userId, newChangeSets)]);
    if (state.trip.get(trip.id)?.isDeleted) {
      await this.tripDeletion.eraseTrip(trip);
    }
    return { results };
  }
}
