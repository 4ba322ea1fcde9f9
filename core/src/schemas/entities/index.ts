export { bookingFieldsSchema } from './booking.ts';
export { commentFieldsSchema } from './comment.ts';
export * from './entity-table.ts';
export { EVENT_TYPES, eventFieldsSchema, type EventType } from './event.ts';
export { expenseFieldsSchema, SPLIT_METHODS, type SplitMethod } from './expense.ts';
export type { ConflictKind } from './lost-value.ts';
export { namedTravellerFieldsSchema } from './named-traveller.ts';
export { photoFieldsSchema } from './photo.ts';
export { placeFieldsSchema } from './place.ts';
export { todoFieldsSchema } from './todo.ts';
export {
  MEMBER_ROLES,
  MEMBER_STATUSES,
  type MemberRole,
  type MemberStatus,
} from './trip-member.ts';
export { PACES, TRAVEL_MODES, tripFieldsSchema, type Pace, type TravelMode } from './trip.ts';
