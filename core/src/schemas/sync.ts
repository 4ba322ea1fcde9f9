import { z } from 'zod';
import { MAX_OPS_PER_SYNC_REQUEST } from '../limits.ts';
import type { ConflictKind, MemberRole, WritableEntity } from './entities/index.ts';
import { idSchema, timestampSchema } from './primitives.ts';
import type { FieldValues, TripRecords } from './records.ts';

const pendingOpSchema = z.object({
  id: idSchema,
  table: z.literal('change_sets'),
  /** Validated per op, so that one invalid change set cannot block a device's queue. */
  payload: z.looseObject({ id: idSchema }).describe('A change set'),
  createdAt: timestampSchema,
});

export const syncRequestSchema = z.object({
  tripId: idSchema,
  sentAt: timestampSchema,
  ops: z.array(pendingOpSchema).max(MAX_OPS_PER_SYNC_REQUEST),
});

export interface SyncRequest {
  tripId: string;
  /** On the device's clock. The server derives the device's clock offset from it. */
  sentAt: string;
  ops: { id: string; table: 'change_sets'; payload: { id: string }; createdAt: string }[];
}

export type RejectionCode =
  | 'invalid_change_set'
  | 'forbidden'
  | 'unknown_trip'
  | 'unknown_record'
  | 'date_change_conflict'
  | 'invalid_days'
  | 'duplicate_booking'
  | 'too_many_records'
  | 'undo_blocked';

/** Two concurrent writes to one record. `lostValues` is what the banner offers. */
export interface Conflict {
  kind: ConflictKind;
  entity: WritableEntity;
  id: string;
  /** Whether `lostValues` came from the submitted change set or from the stored record. */
  loser: 'submitted' | 'stored';
  keptValues: FieldValues | null;
  /** For the kind `moved`, both hold `dayId` and its `dayDate`. */
  lostValues: FieldValues;
  /** The authors of the edit that won and of `lostValues`. */
  winnerId: string;
  loserId: string;
}

export interface SyncResult {
  /** The id of the pending op. */
  id: string;
  status: 'applied' | 'rejected';
  errorCode?: RejectionCode;
  conflicts: Conflict[];
}

export interface SyncResponse {
  results: SyncResult[];
}

export const REMOVAL_REASONS = ['trip_deleted', 'member_removed', 'member_left'] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

export interface TripListEntry {
  id: string;
  version: number;
  role: MemberRole;
  isRemoved: boolean;
  removalReason?: RemovalReason;
}

export interface TripListResponse {
  /** The server's `SCHEMA_VERSION`. Version 1 omits it. */
  schemaVersion?: number;
  /** Changes with each restore of the server's database. Version 1 omits it. */
  databaseEpoch?: string;
  cursor: string;
  /** Empty while the request's `since` equals `cursor`. */
  trips: TripListEntry[];
}

export interface TripPullResponse {
  /** `version` is comparable only with versions of this epoch. */
  databaseEpoch: string;
  version: number;
  /** A server of another schema version may lack an entity, or send one that is not declared here. */
  records: Partial<TripRecords>;
}
