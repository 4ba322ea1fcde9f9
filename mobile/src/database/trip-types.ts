import type {
  ChangeSet,
  Entity,
  FieldValues,
  MemberRole,
  RejectionCode,
  Trip,
  TripPlan,
  TripState,
} from '@daybyday/core';
import type { ChangeDescription } from '../format/describe-change';

export interface TripSummary {
  id: string;
  /** Includes the pending edits. */
  trip: Trip;
  /** The destinations of its route, in order. */
  stopNames: string[];
  role: MemberRole;
  pendingCount: number;
  /** The version of the last pull; 0 before the first. */
  version: number;
  /** The server's `databaseEpoch` at the last pull. */
  databaseEpoch: string;
}

export interface Change {
  /** The id of the change set. */
  id: string;
  description: ChangeDescription;
}

export interface LastChange extends Change {
  tripId: string;
}

/** What the screens read of a trip that is loaded. */
export interface OpenTrip {
  state: TripState;
  plan: TripPlan;
  role: MemberRole;
  /** What Undo would revert now. */
  undoableChange: Change | null;
  /** The change sets made on this device that were neither undone nor rejected. */
  appliedChangeSetIds: ReadonlySet<string>;
}

export interface PendingOp {
  changeSet: ChangeSet;
  description: ChangeDescription;
}

/** A change set made on this device. It is deleted once the server rejects or undoes the set. */
export interface HistoryEntry extends Change {
  isUndoable: boolean;
}

/** The earlier values of the fields that a change set wrote; null if it created the record. */
export interface UndoPatch {
  entity: Entity;
  id: string;
  values: FieldValues | null;
}

/** What SQLite holds of one trip. */
export interface StoredTrip {
  tripId: string;
  version: number;
  databaseEpoch: string;
  /** The server's records at `version`. */
  pulledState: TripState;
  pendingOps: readonly PendingOp[];
  history: readonly HistoryEntry[];
  /** By change set id. A synced set's patches are read only when it is undone. */
  undoPatchesById: ReadonlyMap<string, readonly UndoPatch[]>;
}

/** A stored trip with its pending ops replayed. */
export interface TripReplica extends StoredTrip {
  state: TripState;
  /** The pending sets that do not merge locally. They stay queued, because the server decides. */
  rejectionsById: ReadonlyMap<string, RejectionCode>;
}
