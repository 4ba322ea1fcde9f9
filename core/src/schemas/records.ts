import type { z } from 'zod';
import type { Declarations, Entity, WritableEntity } from './entities/index.ts';

export type FieldValues = Record<string, unknown>;

/** Identifies a write: the id of its change set, and that set's author. */
export interface FieldRevision {
  id: string;
  authorId: string;
}

export type RecordMetadata = {
  id: string;
  tripId: string;
  /** The id of the change set that last wrote this record. */
  revisionId: string;
  isDeleted: boolean;
  /** When the server stored the deletion of this record or its parent; null while it is visible. */
  hiddenAt: string | null;
  /** Whether this tombstone lacks its content, which has expired or is withheld from the reader. */
  isErased: boolean;
  createdAt: string;
  updatedAt: string;
  updatedBy: string;
  /** Write time per field. A field that is absent has not changed since `createdAt`. */
  fieldUpdatedAt: Record<string, string>;
  /**
   * The last write per field, and under `createdAt` the write of every field that is not listed.
   * Under `isDeleted` is the set that last restored the record.
   * Null or absent if none is known, as in a record of version 1. See `getFieldRevision`.
   */
  fieldRevisions?: Record<string, FieldRevision> | null;
};

export type Fields<E extends Entity> = z.output<Declarations[E]['fields']>;
/** `Fields` in which those with a default are optional. */
export type FieldsInput<E extends WritableEntity> = z.input<Declarations[E]['fields']>;
type ProtectedFields<E extends Entity> = z.output<NonNullable<Declarations[E]['protectedFields']>>;

export type RecordByEntity = { [E in Entity]: RecordMetadata & Fields<E> & ProtectedFields<E> };
export type TripRecord = RecordByEntity[Entity];
export type TripRecords = { [E in Entity]: RecordByEntity[E][] };

export type Trip = RecordByEntity['trip'];
export type Day = RecordByEntity['day'];
export type TripEvent = RecordByEntity['event'];
export type Place = RecordByEntity['place'];
export type Booking = RecordByEntity['booking'];
export type PackingItem = RecordByEntity['packingItem' | 'personalPackingItem'];
export type PlaceVote = RecordByEntity['placeVote'];
export type Todo = RecordByEntity['todo'];
export type Expense = RecordByEntity['expense'];
export type Photo = RecordByEntity['photo'];
export type EventComment = RecordByEntity['comment'];
export type Attachment = RecordByEntity['attachment'];
export type LostValue = RecordByEntity['lostValue'];
export type TripMember = RecordByEntity['tripMember'];
