import type {
  Conflict,
  FieldValues,
  RecordLabel,
  RejectionCode,
  RemovalReason,
} from '@daybyday/core';
import type { ChangeDescription } from '../format/describe-change';
import type { StoredText } from '../format/describe-record';

export interface RefusedEdit {
  changeSetId: string;
  description: ChangeDescription;
  /** The values that the edit wrote, per record. */
  records?: { id: string; values: FieldValues }[];
  /** What version 1 stored in place of `records`: the texts that the user typed. */
  texts?: string[];
}

interface NoticeBase {
  id: string;
  tripId: string;
  tripTitle: string;
}

export interface ConflictNotice extends NoticeBase {
  kind: 'conflict';
  conflict: Conflict;
  /** Names the edited or deleted record. */
  recordLabel: RecordLabel | StoredText;
  /** The author of the other edit. */
  otherUserName?: string;
  /** The synced records that this notice shows. Absent if it exists only on this phone. */
  lostValueIds?: string[];
}

/** The server's `forbidden` becomes `viewer` or `not_member` where the user's role explains it. */
export type RefusalReason = RejectionCode | 'viewer' | 'not_member' | 'server_restored';

export interface RefusalNotice extends NoticeBase {
  kind: 'refused';
  reason: RefusalReason;
  edits: RefusedEdit[];
}

export interface RemovalNotice extends NoticeBase {
  kind: 'tripRemoved';
  reason: RemovalReason;
  edits: RefusedEdit[];
}

export type SyncNotice = ConflictNotice | RefusalNotice | RemovalNotice;
