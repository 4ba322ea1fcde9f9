import { canRestoreRecord } from '../change-sets/authorize-restore.ts';
import { getRestoreTime } from '../change-sets/field-revisions.ts';
import {
  findMemberRole,
  getParentReference,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import type { MergeTransaction } from '../change-sets/merge-transaction.ts';
import { getErasedValues } from '../retention/index.ts';
import {
  ENTITIES,
  getDeclaration,
  isWritableEntity,
  WRITABLE_ENTITIES,
  type Entity,
  type FieldValues,
  type TripRecord,
} from '../schemas/index.ts';
import {
  copyFields,
  copyRestoreTime,
  hasEqualWriteTime,
  listLaterFields,
} from './merge-later-fields.ts';

/** The entities that make up a trip's dates and people. A copy's first batch holds all of them. */
export const FIRST_BATCH_ENTITIES: readonly Entity[] = ['trip', 'day', 'tripMember'];

export interface OfferContext {
  isSuperseded: boolean;
  /** The ids of the change sets that wrote records, or were undone, after the restore. */
  recentIds: ReadonlySet<string>;
}

function isOwnRecord(record: TripRecord, userId: string): boolean {
  return 'authorId' in record && (record.authorId ?? record.updatedBy) === userId;
}

function hasReferencedRecords(state: TripState, entity: Entity, record: FieldValues): boolean {
  const hasRecord = (name: Entity, id: unknown): boolean =>
    typeof id !== 'string' || state[name].has(id);
  const parent = getParentReference(entity, record);
  return (
    hasRecord('day', record.dayId) &&
    hasRecord('place', record.placeId) &&
    hasRecord('place', record.endPlaceId) &&
    (!parent || hasRecord(parent.entity, parent.id))
  );
}

/** Nobody adds content in another author's name. A file is uploaded again by its author. */
function buildMissingRecord(
  entity: Entity,
  offered: TripRecord,
  userId: string,
): TripRecord | undefined {
  if (!('authorId' in offered)) {
    return offered;
  }
  if (isOwnRecord(offered, userId)) {
    return { ...offered, authorId: userId, ...('storageKey' in offered && { storageKey: null }) };
  }
  return offered.isDeleted ? { ...offered, ...getErasedValues(entity) } : undefined;
}

/** Whether `liveRecord` came back, by a restore or an undo, after the deletion that left `tombstone`. */
export function isDeletionReverted(tombstone: TripRecord, liveRecord: TripRecord): boolean {
  const restoreTime = getRestoreTime(liveRecord);
  return restoreTime > getRestoreTime(tombstone) && restoreTime >= tombstone.updatedAt;
}

/**
 * A tombstone wins on either side, unless the other side has reverted that deletion. A deletion
 * that the server has merged since the restore is neither repeated nor reverted.
 */
function shouldTakeIsDeleted(
  stored: TripRecord,
  offered: TripRecord,
  recentIds: ReadonlySet<string>,
): boolean {
  if (stored.isDeleted === offered.isDeleted || stored.isErased) {
    return false;
  }
  return offered.isDeleted
    ? !recentIds.has(offered.revisionId) && !isDeletionReverted(offered, stored)
    : !recentIds.has(stored.revisionId) && isDeletionReverted(stored, offered);
}

function mergeRecords(
  { state, revision }: MergeTransaction,
  entity: Entity,
  { stored, offered }: { stored: TripRecord; offered: TripRecord },
  { isSuperseded, recentIds }: OfferContext,
): TripRecord {
  const takesIsDeleted = shouldTakeIsDeleted(stored, offered, recentIds);
  if (
    stored.isDeleted &&
    !(takesIsDeleted && canRestoreRecord(state, entity, stored, revision.author.id))
  ) {
    return stored;
  }
  const fieldNames =
    isWritableEntity(entity) && !offered.isErased
      ? listLaterFields(entity, stored, offered, recentIds).filter(
          (name) => !isSuperseded || !hasEqualWriteTime(stored, offered, name),
        )
      : [];
  const record = copyRestoreTime(copyFields(stored, offered, fieldNames), offered);
  const { isDeleted, revisionId, updatedAt, updatedBy } = offered;
  return takesIsDeleted ? { ...record, isDeleted, revisionId, updatedAt, updatedBy } : record;
}

function recoverRecord(
  transaction: MergeTransaction,
  entity: Entity,
  offered: TripRecord,
  context: OfferContext,
): void {
  const userId = transaction.revision.author.id;
  const declaration = getDeclaration(entity);
  const stored = transaction.state[entity].get(offered.id);
  const isOwn = isOwnRecord(stored ?? offered, userId);
  const isAuthorized = isWritableEntity(entity)
    ? (declaration.canWrite?.(stored ?? offered, userId, offered.isDeleted ? 'delete' : 'update') ??
      true)
    : isOwn;
  // A later copy can have brought back everything but this user's own records. A stored `lostValue`
  // stays, because an undo may have restored it and it is the only copy of its value.
  const isOwnEdit = offered.updatedBy === userId && entity !== 'lostValue';
  const isOutdated = context.isSuperseded && !(isOwn && (!stored || isOwnEdit));
  if (!isAuthorized || isOutdated || !hasReferencedRecords(transaction.state, entity, offered)) {
    return;
  }
  const record = stored
    ? mergeRecords(transaction, entity, { stored, offered }, context)
    : buildMissingRecord(entity, offered, userId);
  if (record && record !== stored) {
    transaction.putRecord(entity, {
      ...record,
      ...(declaration.isShared?.(record) && { wasShared: true }),
    });
  }
}

/**
 * Repeats what authors deleted of their own records before they lost the right to edit. A viewer's
 * copy speaks for that viewer, and the owner's for former members.
 */
export function recoverAuthorDeletions(
  transaction: MergeTransaction,
  offer: TripState,
  { recentIds }: OfferContext,
): void {
  const { state, revision } = transaction;
  const role = findMemberRole(state, revision.author.id);
  const isTrusted = (authorId: string): boolean =>
    role === 'viewer'
      ? authorId === revision.author.id
      : role === 'owner' && !findMemberRole(state, authorId);
  for (const entity of WRITABLE_ENTITIES) {
    for (const offered of offer[entity].values()) {
      const { id, isDeleted, revisionId, updatedAt, updatedBy } = offered;
      const stored = state[entity].get(id);
      if (
        isDeleted &&
        stored &&
        isOwnRecord(stored, updatedBy) &&
        isTrusted(updatedBy) &&
        shouldTakeIsDeleted(stored, offered, recentIds)
      ) {
        transaction.putRecord(entity, { ...stored, isDeleted, revisionId, updatedAt, updatedBy });
      }
    }
  }
}

/** An event that was booked again after the restore keeps that booking. Stored ones come first. */
function deleteDuplicateBookings(transaction: MergeTransaction): void {
  const bookedEventIds = new Set<string>();
  for (const booking of listLiveRecords(transaction.state.booking)) {
    if (bookedEventIds.has(booking.eventId)) {
      transaction.putRecord('booking', { ...booking, isDeleted: true });
    }
    bookedEventIds.add(booking.eventId);
  }
}

/** Merges each offered record that the user may write, other than `FIRST_BATCH_ENTITIES`. */
export function recoverRecords(
  transaction: MergeTransaction,
  offer: TripState,
  context: OfferContext,
): void {
  for (const entity of ENTITIES.filter((name) => !FIRST_BATCH_ENTITIES.includes(name))) {
    offer[entity].forEach((record) => recoverRecord(transaction, entity, record, context));
  }
  deleteDuplicateBookings(transaction);
}
