import { z } from 'zod';
import { MAX_TRIP_DAYS } from '../../limits.ts';
import { MINUTES_PER_DAY } from '../../time/index.ts';
import { legOverrideSchema } from '../leg-override.ts';
import {
  createRequiredTextSchema,
  idSchema,
  noteSchema,
  optionalIdSchema,
  optionalTimezoneSchema,
  timeSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const EVENT_TYPES = ['activity', 'meal', 'transport', 'flight', 'lodging', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const MAX_REMINDER_OFFSET_MINUTES = 7 * MINUTES_PER_DAY;
const MAX_NIGHT_COUNT = 365;

export const eventFieldsSchema = z.object({
  dayId: idSchema,
  type: z.enum(EVENT_TYPES).default('activity'),
  title: createRequiredTextSchema(120, { code: 'event_title_required' }),
  startTime: timeSchema.nullable().default(null),
  durationMin: z.int().min(0).max(MINUTES_PER_DAY).default(0),
  /** Whole days that a journey lasts beyond `durationMin`; see `getTotalMinutes`. */
  extraDayCount: z.int().min(0).max(MAX_TRIP_DAYS).default(0),
  placeId: optionalIdSchema,
  endPlaceId: optionalIdSchema,
  startTimezone: optionalTimezoneSchema,
  endTimezone: optionalTimezoneSchema,
  /** Nights that a lodging event covers; null means one. */
  nightCount: z.int().min(1).max(MAX_NIGHT_COUNT).nullable().default(null),
  /** One per origin, since a stay is reached from another place on each of its days. */
  legOverrides: z.array(legOverrideSchema).max(MAX_TRIP_DAYS).default([]),
  note: noteSchema,
  /** Null means the device's default offset. */
  reminderOffsetMin: z.int().min(0).max(MAX_REMINDER_OFFSET_MINUTES).nullable().default(null),
  sortOrder: z.int32().default(0),
});

export const event = declareEntity({
  fields: eventFieldsSchema,
  erasedValues: { title: '' },
  enumFallbacks: { type: 'other', legOverrides: [] },
  mergeUnits: [['durationMin', 'extraDayCount']],
  derivedFields: ['sortOrder'],
  getName: ({ title }) => title,
});
