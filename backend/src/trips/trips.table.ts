import { MEMBER_ROLES, PACES, REMOVAL_REASONS, TRAVEL_MODES } from '@daybyday/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.ts';

export const pace = pgEnum('pace', PACES);
export const travelMode = pgEnum('travel_mode', TRAVEL_MODES);
export const memberRole = pgEnum('member_role', MEMBER_ROLES);
export const removalReason = pgEnum('removal_reason', REMOVAL_REASONS);

export const revisionColumns = {
  /** The trip's version when this row was last written. */
  version: integer('version').notNull(),
  revisionId: uuid('revision_id').notNull(),
  isDeleted: boolean('is_deleted').notNull(),
  hiddenAt: timestamp('hidden_at', { withTimezone: true }),
  isErased: boolean('is_erased').notNull().default(false),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  updatedBy: uuid('updated_by').notNull(),
  fieldUpdatedAt: jsonb('field_updated_at').notNull(),
  fieldRevisions: jsonb('field_revisions'),
};

export const trips = pgTable(
  'trips',
  {
    id: uuid('id').primaryKey(),
    ...revisionColumns,
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id),
    title: text('title').notNull(),
    destination: text('destination').notNull(),
    description: text('description').notNull(),
    destinationLat: doublePrecision('destination_lat'),
    destinationLng: doublePrecision('destination_lng'),
    startDate: date('start_date').notNull(),
    endDate: date('end_date').notNull(),
    timezone: text('timezone').notNull(),
    travellers: integer('travellers').notNull(),
    pace: pace('pace').notNull(),
    travelMode: travelMode('travel_mode').notNull().default('transit'),
    interests: text('interests').array().notNull(),
    currency: text('currency').notNull(),
    budgetLimitMinor: bigint('budget_limit_minor', { mode: 'number' }),
    coverPhotoId: uuid('cover_photo_id'),
  },
  (table) => [
    index().on(table.ownerId),
    check('trips_title_length', sql`char_length(${table.title}) BETWEEN 1 AND 80`),
    check('trips_day_count', sql`${table.endDate} - ${table.startDate} BETWEEN 0 AND 59`),
    check('trips_travellers_range', sql`${table.travellers} BETWEEN 1 AND 20`),
  ],
);

/** Tells a user's devices to remove a trip. It holds no content and outlives the trip. */
export const tripRemovals = pgTable(
  'trip_removals',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tripId: uuid('trip_id').notNull(),
    role: memberRole('role').notNull(),
    reason: removalReason('reason').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.tripId] }), index().on(table.tripId)],
);
