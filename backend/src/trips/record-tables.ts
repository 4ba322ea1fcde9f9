import type { Entity, RecordByEntity } from '@daybyday/core';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as tables from './trip-records.table.ts';
import { trips } from './trips.table.ts';

export interface RecordColumn {
  fieldName: string;
  columnName: string;
  sqlType: string;
}

export interface RecordTable {
  tableName: string;
  /** Every column but `version`, which is not a field of a record. */
  columns: RecordColumn[];
}

function describeTable(table: PgTable): RecordTable {
  const columns = Object.entries(getTableColumns(table))
    .filter(([fieldName]) => fieldName !== 'version')
    .map(([fieldName, column]) => ({
      fieldName,
      columnName: column.name,
      sqlType: column.getSQLType(),
    }));
  return { tableName: getTableName(table), columns };
}

/** A trip's own row has no `tripId`. */
type TableWithFields<E extends Entity> = PgTable &
  Record<Exclude<keyof RecordByEntity[E], 'tripId'>, PgColumn>;

const TABLES: { [E in Entity]: TableWithFields<E> } = {
  trip: trips,
  day: tables.days,
  place: tables.tripPlaces,
  event: tables.events,
  booking: tables.bookings,
  issueDismissal: tables.issueDismissals,
  packingItem: tables.packingItems,
  personalPackingItem: tables.personalPackingItems,
  placeVote: tables.placeVotes,
  todo: tables.todos,
  todoDismissal: tables.todoDismissals,
  namedTraveller: tables.namedTravellers,
  expense: tables.expenses,
  photo: tables.photos,
  comment: tables.comments,
  attachment: tables.attachments,
  tripMember: tables.tripMembers,
  lostValue: tables.lostValues,
};

/** The record reader and writer derive their SQL from this, so a new column needs no new query. */
export const RECORD_TABLES = Object.fromEntries(
  Object.entries(TABLES).map(([entity, table]) => [entity, describeTable(table)]),
) as Record<Entity, RecordTable>;
