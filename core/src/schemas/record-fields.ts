import { z } from 'zod';
import { MAX_NOTE_LENGTH, MAX_TRAVELLERS, MAX_TRIP_DAYS } from '../limits.ts';
import { MINUTES_PER_DAY } from '../time/index.ts';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  openingHoursSchema,
  timeSchema,
  timestampSchema,
  timezoneSchema,
} from './primitives.ts';

export const PACES = ['relaxed', 'normal', 'packed'] as const;
export type Pace = (typeof PACES)[number];

export const EVENT_TYPES = ['activity', 'meal', 'transport', 'flight', 'lodging', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const MAX_REMINDER_OFFSET_MINUTES = 7 * MINUTES_PER_DAY;
const MAX_NIGHT_COUNT = 365;

const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');
const optionalIdSchema = idSchema.nullable().default(null);
const optionalTimezoneSchema = timezoneSchema.nullable().default(null);

export const tripFieldsSchema = z.object({
  title: createTextSchema(80).min(1, 'Give the trip a title'),
  destination: createTextSchema(200).default(''),
  description: createTextSchema(2_000).default(''),
  destinationLat: latitudeSchema.nullable().default(null),
  destinationLng: longitudeSchema.nullable().default(null),
  startDate: dateSchema,
  endDate: dateSchema,
  timezone: timezoneSchema,
  travellers: z.int().min(1).max(MAX_TRAVELLERS).default(1),
  pace: z.enum(PACES).default('normal'),
  interests: z.array(createTextSchema(40)).max(20).default([]),
  currency: currencySchema,
  budgetLimitMinor: amountMinorSchema.min(0).nullable().default(null),
  coverPhotoId: optionalIdSchema,
});

export const dayFieldsSchema = z.object({
  date: dateSchema,
  index: z
    .int()
    .min(0)
    .max(MAX_TRIP_DAYS - 1),
  note: noteSchema,
});

export const eventFieldsSchema = z.object({
  dayId: idSchema,
  type: z.enum(EVENT_TYPES).default('activity'),
  title: createTextSchema(120).min(1, 'Give the event a title'),
  startTime: timeSchema.nullable().default(null),
  durationMin: z
    .int('Use whole minutes')
    .min(0, "A duration can't be negative")
    .max(MINUTES_PER_DAY, 'An event lasts at most 24 hours')
    .default(0),
  placeId: optionalIdSchema,
  endPlaceId: optionalIdSchema,
  startTimezone: optionalTimezoneSchema,
  endTimezone: optionalTimezoneSchema,
  /** Nights that a lodging event covers; null means one. */
  nightCount: z.int().min(1).max(MAX_NIGHT_COUNT).nullable().default(null),
  note: noteSchema,
  /** Null means the device's default offset. */
  reminderOffsetMin: z.int().min(0).max(MAX_REMINDER_OFFSET_MINUTES).nullable().default(null),
  sortOrder: z.int32().default(0),
});

export const placeFieldsSchema = z.object({
  providerPlaceId: createTextSchema(200).nullable().default(null),
  name: createTextSchema(200).min(1, 'Give the place a name'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema(500).default(''),
  openingHours: openingHoursSchema.nullable().default(null),
  savedByUser: z.boolean().default(false),
  category: createTextSchema(40).nullable().default(null),
  timezone: optionalTimezoneSchema,
});

export const bookingFieldsSchema = z.object({
  eventId: idSchema,
  provider: createTextSchema(120).default(''),
  confirmationCode: createTextSchema(120).default(''),
  seat: createTextSchema(120).nullable().default(null),
  checkInTime: timestampSchema.nullable().default(null),
  checkOutTime: timestampSchema.nullable().default(null),
  sourceFileId: optionalIdSchema,
  /** The date that was booked. It does not follow the event to another date. */
  bookedDate: dateSchema.nullable().default(null),
});

const packingItemFieldsSchema = z.object({
  text: createTextSchema(200).min(1, 'Name the item'),
  category: createTextSchema(40).default(''),
  checked: z.boolean().default(false),
});

export const expenseFieldsSchema = z.object({
  amountMinor: amountMinorSchema,
  /** The trip's currency when `amountMinor` was written. It exposes a concurrent currency change. */
  amountCurrency: currencySchema.nullable().default(null),
  category: createTextSchema(40).default(''),
  dayId: optionalIdSchema,
  note: createTextSchema(500).default(''),
  originalAmountMinor: amountMinorSchema.nullable().default(null),
  originalCurrency: currencySchema.nullable().default(null),
  /** Major units of the trip's currency per major unit of `originalCurrency`. */
  exchangeRate: z.number().min(1e-9).max(1e9).nullable().default(null),
  paidByMemberId: optionalIdSchema,
  splitMemberIds: z.array(idSchema).max(100).default([]),
});

export const photoFieldsSchema = z.object({
  caption: createTextSchema(500).default(''),
});

export const commentFieldsSchema = z.object({
  eventId: idSchema,
  text: createTextSchema(1_000).min(1, 'Write a comment'),
});

const attachmentFieldsSchema = z.object({
  mime: createTextSchema(120).default('application/octet-stream'),
  fileName: createTextSchema(255).default(''),
  /** Null keeps the attachment private to its author; an event's id makes it a ticket. */
  eventId: optionalIdSchema,
});

/** The fields that an op may write, per entity. Parsing drops every other field. */
export const FIELD_SCHEMAS = {
  trip: tripFieldsSchema,
  day: dayFieldsSchema,
  place: placeFieldsSchema,
  event: eventFieldsSchema,
  booking: bookingFieldsSchema,
  packingItem: packingItemFieldsSchema,
  expense: expenseFieldsSchema,
  photo: photoFieldsSchema,
  comment: commentFieldsSchema,
  attachment: attachmentFieldsSchema,
};

export type WritableEntity = keyof typeof FIELD_SCHEMAS;
export const WRITABLE_ENTITIES = Object.keys(FIELD_SCHEMAS) as WritableEntity[];

export type Fields<E extends WritableEntity> = z.output<(typeof FIELD_SCHEMAS)[E]>;
/** `Fields` in which those with a default are optional. */
export type FieldsInput<E extends WritableEntity> = z.input<(typeof FIELD_SCHEMAS)[E]>;
