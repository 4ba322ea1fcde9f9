import type { Entity } from '@daybyday/core';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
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

/** The record reader and writer derive their SQL from this, so a new column needs no new query. */
export const RECORD_TABLES: Record<Entity, RecordTable> = {
  trip: describeTable(trips),
  day: describeTable(tables.days),
  place: describeTable(tables.tripPlaces),
  event: describeTable(tables.events),
  booking: describeTable(tables.bookings),
  packingItem: describeTable(tables.packingItems),
  expense: describeTable(tables.expenses),
  photo: describeTable(tables.photos),
  comment: describeTable(tables.comments),
  attachment: describeTable(tables.attachments),
  tripMember: describeTable(tables.tripMembers),
};
