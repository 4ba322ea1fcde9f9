import type { Op } from '../schemas/index.ts';
import type { MergeTransaction } from './merge-transaction.ts';

/** Applies the per-record rules. The caller has already checked that the author may edit the trip. */
export function isOpAuthorized({ state, revision }: MergeTransaction, op: Op): boolean {
  const userId = revision.author.id;
  switch (op.entity) {
    case 'trip': {
      const trip = state.trip.get(op.id);
      return (
        op.id === revision.tripId &&
        !trip?.isDeleted &&
        (op.op !== 'delete' || trip?.ownerId === userId)
      );
    }
    case 'comment': {
      const comment = state.comment.get(op.id);
      return !comment || comment.authorId === userId;
    }
    case 'attachment': {
      const attachment = state.attachment.get(op.id);
      return !attachment || attachment.authorId === userId || attachment.eventId !== null;
    }
    default:
      return true;
  }
}
