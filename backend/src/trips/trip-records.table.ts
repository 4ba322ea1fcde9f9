import { EVENT_TYPES, MEMBER_STATUSES } from '@daybyday/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  time,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';
import { memberRole, revisionColumns, trips } from './trips.table.ts';

export const eventType = pgEnum('event_type', EVENT_TYPES);
export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);

interface RecordKey {
  tripId: AnyPgColumn;
  id: AnyPgColumn;
}

const recordColumns = {
  tripId: uuid('trip_id')
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' }),
  id: uuid('id').notNull(),
  ...revisionColumns,
};

/** The trip's id is part of every key, so no op can reach a record of another trip. */
function createRecordKey(table: RecordKey): PrimaryKeyBuilder {
  return primaryKey({ columns: [table.tripId, table.id] });
}

function createReference(
  table: RecordKey,
  column: AnyPgColumn,
  target: RecordKey,
): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.tripId, column],
    foreignColumns: [target.tripId, target.id],
  });
}

export const tripPlaces = pgTable(
  'trip_places',
  {
    ...recordColumns,
    providerPlaceId: text('provider_place_id'),
    name: text('name').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    address: text('address').notNull(),
    openingHours: jsonb('opening_hours'),
    savedByUser: boolean('saved_by_user').notNull(),
    note: text('note').notNull().default(''),
    category: text('category'),
    timezone: text('timezone'),
    hoursRules: jsonb('hours_rules').notNull().default([]),
    hasExactHours: boolean('has_exact_hours').notNull().default(false),
    description: text('description'),
    descriptionCredit: jsonb('description_credit'),
    tags: text('tags').array().notNull().default([]),
    priceLevel: integer('price_level'),
    visitMinutes: integer('visit_minutes'),
    isApproximate: boolean('is_approximate').notNull().default(false),
    mapUrl: text('map_url'),
  },
  (table) => [
    createRecordKey(table),
    check(
      'trip_places_coordinate_range',
      sql`abs(${table.lat}) <= 90 AND abs(${table.lng}) <= 180`,
    ),
  ],
);

export const days = pgTable(
  'days',
  {
    ...recordColumns,
    date: date('date').notNull(),
    index: integer('index').notNull(),
    note: text('note').notNull(),
    destinationPlaceId: uuid('destination_place_id'),
  },
  (table) => [
    createRecordKey(table),
    createReference(table, table.destinationPlaceId, tripPlaces),
    check('days_index_range', sql`${table.index} BETWEEN 0 AND 59`),
  ],
);

export const events = pgTable(
  'events',
  {
    ...recordColumns,
    dayId: uuid('day_id').notNull(),
    type: eventType('type').notNull(),
    title: text('title').notNull(),
    startTime: time('start_time'),
    durationMin: integer('duration_min').notNull(),
    extraDayCount: integer('extra_day_count').notNull().default(0),
    placeId: uuid('place_id'),
    endPlaceId: uuid('end_place_id'),
    startTimezone: text('start_timezone'),
    endTimezone: text('end_timezone'),
    nightCount: integer('night_count'),
    note: text('note').notNull(),
    legOverrides: jsonb('leg_overrides').notNull().default([]),
    reminderOffsetMin: integer('reminder_offset_min'),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [
    createRecordKey(table),
    createReference(table, table.dayId, days),
    createReference(table, table.placeId, tripPlaces),
    createReference(table, table.endPlaceId, tripPlaces),
    check(
      'events_title_length',
      sql`${table.isDeleted} OR char_length(${table.title}) BETWEEN 1 AND 120`,
    ),
    check('events_duration_range', sql`${table.durationMin} BETWEEN 0 AND 1440`),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    ...recordColumns,
    eventId: uuid('event_id').notNull(),
    provider: text('provider').notNull(),
    confirmationCode: text('confirmation_code').notNull(),
    seat: text('seat'),
    checkInTime: timestamp('check_in_time', { withTimezone: true }),
    checkOutTime: timestamp('check_out_time', { withTimezone: true }),
    sourceFileId: uuid('source_file_id'),
    bookedDate: date('booked_date'),
    serviceNumber: text('service_number'),
    terminal: text('terminal'),
    coach: text('coach'),
    phone: text('phone'),
    priceMinor: bigint('price_minor', { mode: 'number' }),
    priceCurrency: text('price_currency'),
    freeCancellationDate: date('free_cancellation_date'),
  },
  (table) => [createRecordKey(table), createReference(table, table.eventId, events)],
);

export const issueDismissals = pgTable(
  'issue_dismissals',
  {
    ...recordColumns,
    issueKey: text('issue_key').notNull(),
    excessMinutes: doublePrecision('excess_minutes').notNull(),
  },
  (table) => [createRecordKey(table)],
);

const packingItemColumns = {
  ...recordColumns,
  text: text('text').notNull(),
  category: text('category').notNull(),
  checked: boolean('checked').notNull(),
};

export const packingItems = pgTable('packing_items', packingItemColumns, (table) => [
  createRecordKey(table),
]);

export const personalPackingItems = pgTable(
  'personal_packing_items',
  { ...packingItemColumns, authorId: uuid('author_id').notNull() },
  (table) => [createRecordKey(table)],
);

export const placeVotes = pgTable(
  'place_votes',
  {
    ...recordColumns,
    placeId: uuid('place_id').notNull(),
    authorId: uuid('author_id').notNull(),
  },
  (table) => [createRecordKey(table)],
);

export const todos = pgTable(
  'todos',
  {
    ...recordColumns,
    text: text('text').notNull(),
    isDone: boolean('is_done').notNull(),
    dueDate: date('due_date'),
    assigneeMemberId: uuid('assignee_member_id'),
    eventId: uuid('event_id'),
  },
  (table) => [createRecordKey(table)],
);

export const namedTravellers = pgTable(
  'named_travellers',
  {
    ...recordColumns,
    name: text('name').notNull(),
    claimedByMemberId: uuid('claimed_by_member_id'),
    isRemoved: boolean('is_removed').notNull(),
  },
  (table) => [createRecordKey(table)],
);

export const todoDismissals = pgTable(
  'todo_dismissals',
  { ...recordColumns, todoId: uuid('todo_id').notNull() },
  (table) => [createRecordKey(table)],
);

export const expenses = pgTable(
  'expenses',
  {
    ...recordColumns,
    amountMinor: bigint('amount_minor', { mode: 'number' }).notNull(),
    amountCurrency: text('amount_currency'),
    category: text('category').notNull(),
    dayId: uuid('day_id'),
    note: text('note').notNull(),
    originalAmountMinor: bigint('original_amount_minor', { mode: 'number' }),
    originalCurrency: text('original_currency'),
    exchangeRate: doublePrecision('exchange_rate'),
    paidByMemberId: uuid('paid_by_member_id'),
    splitMemberIds: uuid('split_member_ids').array().notNull(),
    splitMethod: text('split_method').notNull().default('equal'),
    splitWeights: jsonb('split_weights').notNull().default([]),
    settlementKind: text('settlement_kind'),
    settlementIndex: integer('settlement_index'),
  },
  (table) => [createRecordKey(table)],
);

export const photos = pgTable(
  'photos',
  {
    ...recordColumns,
    caption: text('caption').notNull(),
    authorId: uuid('author_id'),
    storageKey: text('storage_key'),
  },
  (table) => [createRecordKey(table)],
);

export const comments = pgTable(
  'comments',
  {
    ...recordColumns,
    eventId: uuid('event_id').notNull(),
    authorId: uuid('author_id').notNull(),
    text: text('text').notNull(),
  },
  (table) => [
    createRecordKey(table),
    createReference(table, table.eventId, events),
    check(
      'comments_text_length',
      sql`${table.isDeleted} OR char_length(${table.text}) BETWEEN 1 AND 1000`,
    ),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    ...recordColumns,
    mime: text('mime').notNull(),
    fileName: text('file_name').notNull(),
    eventId: uuid('event_id'),
    authorId: uuid('author_id').notNull(),
    storageKey: text('storage_key'),
    wasShared: boolean('was_shared').notNull(),
  },
  (table) => [createRecordKey(table), createReference(table, table.eventId, events)],
);

export const tripMembers = pgTable(
  'trip_members',
  {
    ...recordColumns,
    userId: uuid('user_id'),
    inviteEmail: text('invite_email').notNull(),
    displayName: text('display_name').notNull(),
    role: memberRole('role').notNull(),
    status: memberStatus('status').notNull(),
    joinedAt: timestamp('joined_at', { withTimezone: true }),
    awaitedUserId: uuid('awaited_user_id'),
  },
  (table) => [
    createRecordKey(table),
    uniqueIndex()
      .on(table.userId, table.tripId)
      .where(sql`${table.status} = 'active'`),
    index('trip_members_user_id_index').on(table.userId),
  ],
);

export const lostValues = pgTable(
  'lost_values',
  {
    ...recordColumns,
    kind: text('kind').notNull(),
    recordEntity: text('record_entity').notNull(),
    recordId: uuid('record_id').notNull(),
    lostValues: jsonb('lost_values').notNull(),
    keptValues: jsonb('kept_values'),
    winnerId: uuid('winner_id').notNull(),
    authorId: uuid('author_id').notNull(),
  },
  (table) => [createRecordKey(table)],
);
