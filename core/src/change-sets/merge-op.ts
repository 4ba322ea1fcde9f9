import type { Op, TripEvent, TripRecord } from '../schemas/index.ts';
import { isOpAuthorized } from './authorize-op.ts';
import { mergeCreate } from './merge-create.ts';
import { mergeDelete } from './merge-delete.ts';
import { ChangeSetRejection, type MergeTransaction } from './merge-transaction.ts';
import { mergeUpdate } from './merge-update.ts';
import type { TripState } from './trip-state.ts';

/** Returns the event that the booking, comment or ticket of `op` belongs to after `op`. */
function findParentEvent(
  state: TripState,
  op: Op,
  storedRecord: TripRecord | undefined,
): TripEvent | undefined {
  const { eventId } = { ...storedRecord, ...op.after } as { eventId?: string | null };
  if (!eventId) {
    return undefined;
  }
  const event = state.event.get(eventId);
  if (!event) {
    throw new ChangeSetRejection('unknown_record');
  }
  return event;
}

/** A delete wins over an edit that arrives after it, and the edit's values are reported. */
function discardOp(transaction: MergeTransaction, { entity, id, after }: Op): void {
  if (after) {
    transaction.conflicts.push({
      kind: 'deleted',
      entity,
      id,
      loser: 'submitted',
      keptValues: null,
      lostValues: after,
    });
  }
}

function markAttachmentShared(transaction: MergeTransaction, attachmentId: string): void {
  const attachment = transaction.state.attachment.get(attachmentId);
  if (attachment?.eventId) {
    transaction.putRecord('attachment', { ...attachment, wasShared: true });
  }
}

export function mergeOp(transaction: MergeTransaction, op: Op): void {
  if (!isOpAuthorized(transaction, op)) {
    throw new ChangeSetRejection('forbidden');
  }
  const storedRecord = transaction.state[op.entity].get(op.id);
  if (!storedRecord && op.op !== 'create') {
    throw new ChangeSetRejection('unknown_record');
  }
  const parentEvent = findParentEvent(transaction.state, op, storedRecord);
  // A delete also reaches a hidden record, so that it does not come back with its event.
  const isHiddenByEvent = parentEvent?.isDeleted && op.op !== 'delete';

  if (isHiddenByEvent || (storedRecord?.isDeleted && op.op !== 'create')) {
    discardOp(transaction, op);
  } else if (!storedRecord || op.op === 'create') {
    mergeCreate(transaction, op);
  } else if (op.op === 'update') {
    mergeUpdate(transaction, op, storedRecord);
  } else {
    mergeDelete(transaction, op, storedRecord);
  }

  const wasWritten = transaction.state[op.entity].get(op.id) !== storedRecord;
  if (wasWritten && op.entity === 'booking' && parentEvent?.isDeleted === false) {
    transaction.reviseRecord('event', parentEvent);
  }
  if (wasWritten && op.entity === 'attachment') {
    markAttachmentShared(transaction, op.id);
  }
}
