import type { Conflict, RejectionCode, RemovalReason } from '@daybyday/core';

export interface RefusedEdit {
  changeSetId: string;
  description: string;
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
  /** Names the edited or deleted record, for use inside a sentence. */
  recordLabel: string;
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
