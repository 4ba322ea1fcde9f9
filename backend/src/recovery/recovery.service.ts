import {
  addOfferedCopy,
  findMemberRole,
  INITIAL_DATABASE_EPOCH,
  isCopySuperseded,
  recoverTrip,
  type RecoveryRequest,
  type RecoveryResponse,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ApiException } from '../common/api-exception.ts';
import { readDatabaseEpoch } from '../database/database-epoch.ts';
import { DatabaseService } from '../database/database.service.ts';
import { ADVANCE_VERSIONS_SQL } from '../database/finish-restore.ts';
import { createRoleException } from '../trips/assert-role.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { tripRemovals } from '../trips/trips.table.ts';
import { lockUser, type UserRow } from '../users/user-queries.ts';
import {
  findRecoveredVersion,
  listRecentChangeSets,
  reconcileRemovals,
  saveRecoveredVersion,
} from './recovery-queries.ts';

async function mergeOffer(
  trip: LockedTrip,
  author: UserRow,
  request: RecoveryRequest,
): Promise<RecoveryResponse> {
  const { client, orm } = trip.transaction;
  const isTripMissing = trip.state.trip.size === 0;
  const isTripDeleted =
    isTripMissing && (await orm.$count(tripRemovals, eq(tripRemovals.tripId, trip.id))) > 0;
  const recoveredVersion = await findRecoveredVersion(trip, request.databaseEpoch);
  const isSuperseded = isCopySuperseded(request, author.id, recoveredVersion);
  const recentChangeSets = isSuperseded ? [] : await listRecentChangeSets(trip);
  const serverTime = new Date().toISOString();
  const state = recoverTrip(trip.state, request, {
    author,
    serverTime,
    isSuperseded,
    recentChangeSets,
    recoveredUserIds: recoveredVersion?.recoveredUserIds,
  });
  if (!state || isTripDeleted) {
    throw createRoleException('viewer');
  }
  await trip.saveState(state);
  await reconcileRemovals(trip);
  if (isTripMissing) {
    await client.query(`${ADVANCE_VERSIONS_SQL} WHERE id = $1`, [trip.id]);
  }
  if (request.isLastBatch) {
    const member = { userId: author.id, isViewer: findMemberRole(state, author.id) === 'viewer' };
    await saveRecoveredVersion(
      trip,
      request.databaseEpoch,
      addOfferedCopy(request, member, recoveredVersion),
    );
  }
  return { isSuperseded };
}

@Injectable()
export class RecoveryService {
  constructor(
    private readonly database: DatabaseService,
    private readonly tripStore: TripStore,
  ) {}

  offerRecords(userId: string, request: RecoveryRequest): Promise<RecoveryResponse> {
    return this.database.runInTransaction(async (transaction) => {
      const epoch = await readDatabaseEpoch(transaction.client);
      if (epoch === INITIAL_DATABASE_EPOCH || epoch === request.databaseEpoch) {
        throw new ApiException('invalid_request', 'databaseEpoch must be from before a restore');
      }
      const author = await lockUser(transaction, userId);
      return mergeOffer(
        await this.tripStore.lockTrip(transaction, request.tripId),
        author,
        request,
      );
    });
  }
}
