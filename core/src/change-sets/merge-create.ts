import { NIL } from 'uuid';
import type { FieldValues, Op, TripRecord } from '../schemas/index.ts';
import { listEventChildren } from './merge-delete.ts';
import type { MergeTransaction } from './merge-transaction.ts';

/** Returns the initial values of the fields that no op may write. */
function getProtectedValues(op: Op, authorId: string): FieldValues {
  switch (op.entity) {
    case 'trip':
      return { ownerId: authorId };
    case 'comment':
      return { authorId };
    case 'photo':
      return { storageKey: null };
    case 'attachment':
      return { authorId, storageKey: null, wasShared: false };
    default:
      return {};
  }
}

/** The first owner's member id is the trip's id, so an expense can name it before any sync. */
function createOwnerMember(transaction: MergeTransaction): void {
  const { tripId, author } = transaction.revision;
  transaction.putRecord('tripMember', {
    ...transaction.createMetadata(tripId),
    userId: author.id,
    inviteEmail: author.email,
    displayName: author.displayName,
    role: 'owner',
    status: 'active',
  });
}

/** Lets an undo tell the comments and tickets that came back with an event from later ones. */
function reviseRestoredChildren(transaction: MergeTransaction, eventId: string): void {
  for (const { entity, record } of listEventChildren(transaction.state, eventId)) {
    transaction.reviseRecord(entity, record);
  }
}

/** The server adds such a record when a file's upload arrives before its create op. */
export function isUploadPlaceholder(record: TripRecord): boolean {
  return record.revisionId === NIL;
}

/** Adds the record, or fills its tombstone or placeholder. Does nothing to any other record. */
export function mergeCreate(transaction: MergeTransaction, op: Op): void {
  const storedRecord = transaction.state[op.entity].get(op.id);
  if (storedRecord && !storedRecord.isDeleted && !isUploadPlaceholder(storedRecord)) {
    return;
  }
  transaction.putRecord(op.entity, {
    ...getProtectedValues(op, transaction.revision.author.id),
    ...storedRecord,
    ...op.after,
    ...transaction.createMetadata(op.id),
  } as TripRecord);
  if (op.entity === 'trip') {
    createOwnerMember(transaction);
  }
  if (op.entity === 'event' && storedRecord) {
    reviseRestoredChildren(transaction, op.id);
  }
}
