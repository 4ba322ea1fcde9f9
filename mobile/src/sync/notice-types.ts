import type { Conflict, RecordLabel, RejectionCode, RemovalReason } from '@daybyday/core';
import type { ChangeDescription } from '../format/describe-change';
import type { StoredText } from '../format/describe-record';

export interface RefusedEdit {
  changeSetId: string;
  description: ChangeDescription;
  /** Everything that the user typed in the edit. */
  texts: string[];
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
}

export interface RefusalNotice extends NoticeBase {
  kind: 'refused';
  reason: RejectionCode;
  edits: RefusedEdit[];
}

export interface RemovalNotice extends NoticeBase {
  kind: 'tripRemoved';
  reason: RemovalReason;
  edits: RefusedEdit[];
}

export type SyncNotice = ConflictNotice | RefusalNotice | RemovalNotice;
