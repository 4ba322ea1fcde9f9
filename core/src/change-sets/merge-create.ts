import { NIL } from 'uuid';
import { applyDefaults, getDeclaration, type Op, type TripRecord } from '../schemas/index.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { listChildren } from './relations.ts';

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

/** Lets an undo tell the children that came back with their parent from later ones. */
function reviseRestoredChildren(transaction: MergeTransaction, op: Op): void {
  for (const { entity, record } of listChildren(transaction.state, op)) {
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
  const { creatorField } = getDeclaration(op.entity);
  // An op that an earlier app version queued lacks the fields that were added since.
  const record = applyDefaults(op.entity, {
    ...(creatorField && { [creatorField]: transaction.revision.author.id }),
    ...storedRecord,
    ...op.after,
    ...transaction.createMetadata(op.id),
  });
  transaction.putRecord(op.entity, record as TripRecord);
  if (op.entity === 'trip') {
    createOwnerMember(transaction);
  }
  if (storedRecord) {
    reviseRestoredChildren(transaction, op);
  }
}
