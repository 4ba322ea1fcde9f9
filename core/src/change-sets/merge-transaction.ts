import type {
  Conflict,
  Entity,
  RecordMetadata,
  RejectionCode,
  TripRecord,
} from '../schemas/index.ts';
import type { TripState } from './trip-state.ts';

export interface Author {
  id: string;
  email: string;
  displayName: string;
}

/** A record as it was before a change set wrote it; `record` is null if the set created it. */
export interface PreviousRecord {
  entity: Entity;
  id: string;
  record: TripRecord | null;
}

/** Aborts a merge. `mergeChangeSet` turns it into a rejected result. */
export class ChangeSetRejection extends Error {
  readonly errorCode: RejectionCode;

  constructor(errorCode: RejectionCode) {
    super(`Change set rejected with errorCode ${errorCode}`);
    this.errorCode = errorCode;
  }
}

export interface Revision {
  tripId: string;
  changeSetId: string;
  author: Author;
  time: string;
}

/** Collects the writes of one change set on a copy of the trip's state. */
export class MergeTransaction {
  state: TripState;
  readonly revision: Revision;
  readonly conflicts: Conflict[] = [];
  readonly previousRecords: PreviousRecord[] = [];
  private readonly initialState: TripState;

  constructor(initialState: TripState, revision: Revision) {
    this.initialState = initialState;
    this.state = initialState;
    this.revision = revision;
  }

  hasWritten(entity: Entity): boolean {
    return this.state[entity] !== this.initialState[entity];
  }

  listWrittenIds(entity: Entity): string[] {
    return this.previousRecords
      .filter((previous) => previous.entity === entity)
      .map(({ id }) => id);
  }

  /** Stores `record` as given, without changing its revision. */
  putRecord(entity: Entity, record: TripRecord): void {
    if (!this.hasWritten(entity)) {
      this.state = { ...this.state, [entity]: new Map<string, TripRecord>(this.state[entity]) };
    }
    const recordsById = this.state[entity] as Map<string, TripRecord>;
    const initialRecord = this.initialState[entity].get(record.id);
    if (recordsById.get(record.id) === initialRecord) {
      this.previousRecords.push({ entity, id: record.id, record: initialRecord ?? null });
    }
    recordsById.set(record.id, record);
  }

  /** Stores `record` with `changes` applied and this change set as its revision. */
  reviseRecord(entity: Entity, record: TripRecord, changes: object = {}): void {
    this.putRecord(entity, { ...record, ...changes, ...this.getRevisionFields() });
  }

  createMetadata(id: string): RecordMetadata {
    const { tripId, time } = this.revision;
    return {
      id,
      tripId,
      isDeleted: false,
      createdAt: time,
      fieldUpdatedAt: {},
      ...this.getRevisionFields(),
    };
  }

  private getRevisionFields(): Pick<RecordMetadata, 'revisionId' | 'updatedAt' | 'updatedBy'> {
    const { changeSetId, time, author } = this.revision;
    return { revisionId: changeSetId, updatedAt: time, updatedBy: author.id };
  }
}
