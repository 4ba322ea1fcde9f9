import { capitalizeText, type RemovalReason } from '@daybyday/core';
import { REJECTION_MESSAGES } from '../api/errors';
import { describeRecord } from '../format/describe-record';
import type {
  ConflictNotice,
  RefusalReason,
  RefusedEdit,
  RemovalNotice,
  SyncNotice,
} from './notice-types';

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  ...REJECTION_MESSAGES,
  viewer: "The trip's owner made you a viewer before your phone could sync.",
  server_restored:
    "The server was restored from a backup. A companion's changes may return when they sign in.",
  not_member: "You weren't one of the trip's travellers when your phone synced.",
};

export interface NoticeText {
  title: string;
  message: string;
}

function describeRefusedEdits(edits: readonly RefusedEdit[]): string {
  return edits.length === 1
    ? "One of your changes wasn't saved"
    : `${edits.length} of your changes weren't saved`;
}

function describeConflict({ conflict, recordLabel, otherUserName }: ConflictNotice): NoticeText {
  const { kind, loser, winnerId, loserId } = conflict;
  const recordName = describeRecord(recordLabel);
  const otherName = otherUserName || 'Someone else';
  if (loser === 'stored') {
    return kind === 'deleted'
      ? { title: `You deleted ${recordName}`, message: `${otherName} had just changed it.` }
      : { title: `${otherName} also changed ${recordName}`, message: 'Your change was kept.' };
  }
  // A conflict that version 1 stored has neither id.
  const winnerName = loserId && winnerId === loserId ? 'You' : otherName;
  switch (kind) {
    case 'deleted':
      return {
        title: `${winnerName} deleted ${recordName}`,
        message: "Your change to it wasn't kept.",
      };
    case 'moved':
      return {
        title: `${capitalizeText(recordName)} is now on another date`,
        message: `${winnerName} changed the trip's days.`,
      };
    case 'overwritten':
      return winnerName === 'You'
        ? { title: `You changed ${recordName} twice`, message: 'Your other change was kept.' }
        : { title: `${winnerName} also changed ${recordName}`, message: 'Their change was kept.' };
  }
}

function describeRemoval({ reason, tripTitle, edits }: RemovalNotice): NoticeText {
  const titles: Record<RemovalReason, string> = {
    trip_deleted: `“${tripTitle}” was deleted`,
    member_removed: `You were removed from “${tripTitle}”`,
    member_left: `You left “${tripTitle}”`,
  };
  const refusal = edits.length > 0 ? ` ${describeRefusedEdits(edits)}.` : '';
  return { title: titles[reason], message: `The trip is no longer on this phone.${refusal}` };
}

export function describeNotice(notice: SyncNotice): NoticeText {
  switch (notice.kind) {
    case 'conflict':
      return describeConflict(notice);
    case 'refused':
      return {
        title:
          notice.reason === 'server_restored'
            ? 'Some changes are missing from this trip'
            : describeRefusedEdits(notice.edits),
        message: REFUSAL_MESSAGES[notice.reason],
      };
    case 'tripRemoved':
      return describeRemoval(notice);
  }
}
