import { WRITABLE_ENTITIES, type Fields } from './record-fields.ts';

export const MEMBER_ROLES = ['owner', 'editor', 'viewer'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const MEMBER_STATUSES = ['pending', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface RecordMetadata {
  id: string;
  tripId: string;
  /** The id of the change set that last wrote this record. */
  revisionId: string;
  isDeleted: boolean;
  createdAt: string;
  updatedAt: string;
  updatedBy: string;
  /** Write time per field. A field that is absent has not changed since `createdAt`. */
  fieldUpdatedAt: Record<string, string>;
}

export interface Trip extends RecordMetadata, Fields<'trip'> {
  ownerId: string;
}

export interface Day extends RecordMetadata, Fields<'day'> {}

export interface TripEvent extends RecordMetadata, Fields<'event'> {}

export interface Place extends RecordMetadata, Fields<'place'> {}

export interface Booking extends RecordMetadata, Fields<'booking'> {}

export interface PackingItem extends RecordMetadata, Fields<'packingItem'> {}

export interface Expense extends RecordMetadata, Fields<'expense'> {}

export interface Photo extends RecordMetadata, Fields<'photo'> {
  /** Null until the file has been uploaded. */
  storageKey: string | null;
}

export interface EventComment extends RecordMetadata, Fields<'comment'> {
  authorId: string;
}

export interface Attachment extends RecordMetadata, Fields<'attachment'> {
  authorId: string;
  /** Null until the file has been uploaded. */
  storageKey: string | null;
  /** Stays true once `eventId` was set, so that companions also pull its return to null. */
  wasShared: boolean;
}

/** Written by the server only, apart from the owner's record, which comes with the trip. */
export interface TripMember extends RecordMetadata {
  userId: string | null;
  inviteEmail: string;
  displayName: string;
  role: MemberRole;
  status: MemberStatus;
}

export interface RecordByEntity {
  trip: Trip;
  day: Day;
  place: Place;
  event: TripEvent;
  booking: Booking;
  packingItem: PackingItem;
  expense: Expense;
  photo: Photo;
  comment: EventComment;
  attachment: Attachment;
  tripMember: TripMember;
}

export type Entity = keyof RecordByEntity;
export const ENTITIES: readonly Entity[] = [...WRITABLE_ENTITIES, 'tripMember'];

export type TripRecord = RecordByEntity[Entity];
export type TripRecords = { [E in Entity]: RecordByEntity[E][] };
