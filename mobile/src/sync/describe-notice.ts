import type { FieldValues, RemovalReason } from '@daybyday/core';
import { REJECTION_MESSAGES } from '../api/errors';
import { describeRecord } from '../format/describe-record';
import type { ConflictNotice, RefusedEdit, RemovalNotice, SyncNotice } from './notice-types';

const TYPED_FIELDS = [
  'title',
  'name',
  'destination',
  'description',
  'text',
  'note',
  'caption',
  'provider',
  'confirmationCode',
  'seat',
  'fileName',
];

export interface NoticeText {
  title: string;
  message: string;
}

/** Returns the non-empty values of the fields that hold the user's own text. */
export function listTypedTexts(values: FieldValues): string[] {
  return TYPED_FIELDS.map((name) => values[name]).filter(
    (value): value is string => typeof value === 'string' && value !== '',
  );
}

function describeRefusedEdits(edits: readonly RefusedEdit[]): string {
  return edits.length === 1
    ? "One of your changes wasn't saved"
    : `${edits.length} of your changes weren't saved`;
}

function describeConflict({ conflict, recordLabel }: ConflictNotice): NoticeText {
  const recordName = describeRecord(recordLabel);
  const isOwnEditLost = conflict.loser === 'submitted';
  if (conflict.kind === 'overwritten') {
    return {
      title: `Someone else also changed ${recordName}`,
      message: `${isOwnEditLost ? 'Their' : 'Your'} change came later, so it was kept.`,
    };
  }
  return isOwnEditLost
    ? { title: `Someone else deleted ${recordName}`, message: "Your change to it wasn't kept." }
    : { title: `You deleted ${recordName}`, message: 'Someone else had just changed it.' };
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
        title: describeRefusedEdits(notice.edits),
        message: REJECTION_MESSAGES[notice.reason],
      };
    case 'tripRemoved':
      return describeRemoval(notice);
  }
}
