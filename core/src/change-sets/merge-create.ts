import { NIL } from 'uuid';
import {
  applyDefaults,
  getDeclaration,
  type FieldValues,
  type Op,
  type TripRecord,
} from '../schemas/index.ts';
import { isContentWithheld } from './authorize-restore.ts';
import {
  hasValues,
  listDifferentFields,
  pickMergeUnits,
  pickValues,
  pickWritableValues,
} from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { findParent, getParentReference, listChildren } from './relations.ts';
import type { TripState } from './trip-state.ts';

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
    joinedAt: null,
    awaitedUserId: null,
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

/** A value that comes back unchanged keeps its revision, and so its author. */
function getRestoredRevisions(
  transaction: MergeTransaction,
  values: FieldValues,
  tombstone: TripRecord,
): TripRecord['fieldRevisions'] {
  const changedFields = listDifferentFields(tombstone, { ...values, isDeleted: false });
  const entries = changedFields.map((name) => [name, transaction.createFieldRevision()]);
  return { ...tombstone.fieldRevisions, ...Object.fromEntries(entries) };
}

/**
 * Turns the create `op` into an update if a companion has created the record first. For a part, the
 * update writes the fields that the author filled in to the part that the parent has. For a restored
 * record, it writes those that the author changed while restoring it.
 */
export function resolveRepeatedCreate(state: TripState, op: Op): Op {
  const values = op.after ?? {};
  const parent = getParentReference(op.entity, values);
  const part =
    parent && listChildren(state, parent, 'part').find(({ entity }) => entity === op.entity);
  if (part) {
    const defaults = applyDefaults(op.entity, {});
    const filledValues = pickValues(values, listDifferentFields(defaults, values));
    // A deleted parent hides its part, so a value that equals the stored one is lost too.
    const visibleValues = findParent(state, op.entity, values)?.record.isDeleted ? {} : part.record;
    const after = pickMergeUnits(
      op.entity,
      values,
      listDifferentFields(visibleValues, filledValues),
    );
    return { op: 'update', entity: op.entity, id: part.record.id, before: defaults, after };
  }
  if (op.baseRevisionIds && state[op.entity].get(op.id)?.isDeleted === false) {
    const after = pickMergeUnits(op.entity, values, Object.keys(op.baseRevisionIds));
    return { ...op, op: 'update', before: {}, after };
  }
  return op;
}

/**
 * An op from an earlier app version lacks the fields that were added since, and a restored record
 * keeps those. They are reset if the author may not read them, or if a new part reuses the id.
 */
function getCreatedValues({ state, revision }: MergeTransaction, op: Op): FieldValues {
  const values = op.after ?? {};
  const storedRecord = state[op.entity].get(op.id);
  const isPart = getDeclaration(op.entity).parent?.relation === 'part';
  const shouldResetFields =
    storedRecord &&
    (isContentWithheld(state, storedRecord, revision.author.id) ||
      (isPart && !hasValues(storedRecord, values)));
  return shouldResetFields
    ? pickWritableValues(op.entity, applyDefaults(op.entity, values))
    : values;
}

/** Adds the record, or fills its tombstone or placeholder. Does nothing to any other record. */
export function mergeCreate(transaction: MergeTransaction, op: Op): void {
  const storedRecord = transaction.state[op.entity].get(op.id);
  if (storedRecord && !storedRecord.isDeleted && !isUploadPlaceholder(storedRecord)) {
    return;
  }
  const { creatorField } = getDeclaration(op.entity);
  const values = getCreatedValues(transaction, op);
  const record = applyDefaults(op.entity, {
    ...(creatorField && { [creatorField]: transaction.revision.author.id }),
    ...storedRecord,
    ...values,
    ...transaction.createMetadata(op.id),
    ...(storedRecord?.isDeleted && {
      fieldRevisions: getRestoredRevisions(transaction, values, storedRecord),
    }),
  });
  transaction.putRecord(op.entity, record as TripRecord);
  if (op.entity === 'trip') {
    createOwnerMember(transaction);
  }
  if (storedRecord) {
    reviseRestoredChildren(transaction, op);
  }
}
