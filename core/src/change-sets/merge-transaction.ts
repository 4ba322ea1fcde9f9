import type {
  Conflict,
  Entity,
  FieldRevision,
  RecordMetadata,
  RejectionCode,
  TripRecord,
} from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';
import { hasReportableValues } from './field-values.ts';
import { updateChildIndex } from './relations.ts';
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
  /** For an event, the date that its day had. */
  dayDate?: LocalDate;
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

/** The record writes and conflicts that the sets of one request may still cause. */
export interface WriteQuota {
  remainingCount: number;
}

/** Collects the writes of one change set on a copy of the trip's state. */
export class MergeTransaction {
  state: TripState;
  readonly revision: Revision;
  readonly previousRecords: PreviousRecord[] = [];
  readonly initialState: TripState;
  private readonly writeQuota: WriteQuota;
  private readonly conflictsByKey = new Map<string, Conflict>();

  constructor(
    initialState: TripState,
    revision: Revision,
    writeQuota: WriteQuota = { remainingCount: Infinity },
  ) {
    this.initialState = initialState;
    this.state = initialState;
    this.revision = revision;
    this.writeQuota = writeQuota;
  }

  get conflicts(): Conflict[] {
    return Array.from(this.conflictsByKey.values());
  }

  /** Of several conflicts on the same fields, keeps the last. Ignores one on `derivedFields` alone. */
  addConflict(conflict: Conflict): void {
    this.consumeWriteQuota();
    const { entity, id, loser, lostValues } = conflict;
    if (hasReportableValues(entity, lostValues)) {
      this.conflictsByKey.set([entity, id, loser, Object.keys(lostValues)].join('/'), conflict);
    }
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
    this.consumeWriteQuota();
    if (!this.hasWritten(entity)) {
      this.state = { ...this.state, [entity]: new Map<string, TripRecord>(this.state[entity]) };
    }
    const recordsById = this.state[entity] as Map<string, TripRecord>;
    const initialRecord = this.initialState[entity].get(record.id);
    // A dismissal must not block an undo, so `undoLostValues` handles that entity.
    if (entity !== 'lostValue' && recordsById.get(record.id) === initialRecord) {
      const event = entity === 'event' ? this.initialState.event.get(record.id) : undefined;
      const dayDate = event && this.initialState.day.get(event.dayId)?.date;
      this.previousRecords.push({ entity, id: record.id, record: initialRecord ?? null, dayDate });
    }
    recordsById.set(record.id, record);
    updateChildIndex(recordsById, entity, record);
  }

  /** Stores `record` with `changes` applied and this change set as its revision. */
  reviseRecord(entity: Entity, record: TripRecord, changes: object = {}): void {
    this.putRecord(entity, { ...record, ...changes, ...this.getRevisionFields() });
  }

  createFieldRevision(): FieldRevision {
    return { id: this.revision.changeSetId, authorId: this.revision.author.id };
  }

  createMetadata(id: string): RecordMetadata {
    const { tripId, time } = this.revision;
    return {
      id,
      tripId,
      isDeleted: false,
      hiddenAt: null,
      isErased: false,
      createdAt: time,
      fieldUpdatedAt: {},
      ...this.getRevisionFields(),
      fieldRevisions: { createdAt: this.createFieldRevision() },
    };
  }

  private consumeWriteQuota(): void {
    this.writeQuota.remainingCount -= 1;
    if (this.writeQuota.remainingCount < 0) {
      throw new ChangeSetRejection('too_many_records');
    }
  }

  private getRevisionFields(): Pick<RecordMetadata, 'revisionId' | 'updatedAt' | 'updatedBy'> {
    const { changeSetId, time, author } = this.revision;
    return { revisionId: changeSetId, updatedAt: time, updatedBy: author.id };
  }
}
