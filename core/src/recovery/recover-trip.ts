import { findMemberRole, findTrip, type Author, type TripState } from '../change-sets/index.ts';
import { assertInvariants, assertRecordLimit } from '../change-sets/invariants.ts';
import { ChangeSetRejection, MergeTransaction } from '../change-sets/merge-transaction.ts';
import { repairReferences } from '../change-sets/repair-references.ts';
import { createId } from '../create-id.ts';
import { MAX_TRIP_BYTES } from '../limits.ts';
import { growsBeyondSizeLimit } from '../sync/trip-size.ts';
import { parseOfferedRecords } from './parse-offered-records.ts';
import { recoverCalendar } from './recover-calendar.ts';
import { isPromotionAwaited, recoverMembers, recoverOwnMembership } from './recover-members.ts';
import { recoverAuthorDeletions, recoverRecords, type OfferContext } from './recover-records.ts';
import type { RecoveryRequest } from './recovery-request.ts';
import { reportLostValues, type RecentChangeSet } from './report-lost-values.ts';

/** The backup and a copy may each be a full trip, with different records. */
const MAX_RECOVERED_TRIP_BYTES = 2 * MAX_TRIP_BYTES;

export interface RecoveryContext {
  author: Author;
  serverTime: string;
  /** See `isCopySuperseded`. Such a copy may hold values and tombstones that were undone later. */
  isSuperseded: boolean;
  recentChangeSets?: readonly RecentChangeSet[];
  /** See `RecoveredVersion`. */
  recoveredUserIds?: readonly string[];
}

function runRecovery(transaction: MergeTransaction, offer: TripState, context: OfferContext): void {
  const { tripId, author } = transaction.revision;
  recoverOwnMembership(transaction, offer);
  const role = findMemberRole(transaction.state, author.id);
  if (!role || role === 'viewer') {
    return;
  }
  const offeredTrip = offer.trip.get(tripId);
  if (offeredTrip && !context.isSuperseded) {
    recoverCalendar(transaction, offer, offeredTrip, context.recentIds);
  }
  if (role === 'owner') {
    recoverMembers(transaction, offer);
  }
  recoverRecords(transaction, offer, context);
  const trip = findTrip(transaction.state);
  if (!trip) {
    throw new ChangeSetRejection('unknown_trip');
  }
  assertInvariants(transaction, trip);
  repairReferences(transaction, []);
}

/**
 * Merges a part of a phone's copy into a restored trip. A part that would break an invariant or a
 * limit changes nothing, and the phone lists it. Returns null while
 * the user lacks the membership that their copy shows.
 */
export function recoverTrip(
  state: TripState,
  request: RecoveryRequest,
  {
    author,
    serverTime,
    isSuperseded,
    recentChangeSets = [],
    recoveredUserIds = [],
  }: RecoveryContext,
): TripState | null {
  const offer = parseOfferedRecords(request, serverTime);
  const revision = { tripId: request.tripId, changeSetId: createId(), author, time: serverTime };
  const transaction = new MergeTransaction(state, revision);
  const recentIds = new Set(
    recentChangeSets
      .filter(({ previousRecords }) => previousRecords.length > 0)
      .flatMap(({ id, undoneChangeSetId }) => (undoneChangeSetId ? [id, undoneChangeSetId] : id)),
  );
  let nextState = state;
  try {
    const context = { isSuperseded, recentIds };
    runRecovery(transaction, offer, context);
    recoverAuthorDeletions(transaction, offer, context);
    // The first transaction also holds conflicts for moved events, which a later batch corrects.
    const report = new MergeTransaction(transaction.state, revision);
    if (!isSuperseded && findMemberRole(report.state, author.id) !== 'viewer') {
      reportLostValues(report, { stored: state, offer }, recentChangeSets, recoveredUserIds);
    }
    assertRecordLimit(state, report.state);
    if (!growsBeyondSizeLimit(state, report.state, MAX_RECOVERED_TRIP_BYTES)) {
      nextState = report.state;
    }
  } catch (error) {
    if (!(error instanceof ChangeSetRejection)) {
      throw error;
    }
  }
  const isMember = findMemberRole(nextState, author.id) !== undefined;
  const hasOwnerOffered = recoveredUserIds.includes(findTrip(nextState)?.ownerId ?? '');
  const isWaiting = !hasOwnerOffered && isPromotionAwaited(nextState, offer, author.id);
  return isMember && !isWaiting ? nextState : null;
}
