import {
  convertToWallClock,
  type GazetteerPlace,
  type LocalDate,
  type OpeningHours,
} from '@daybyday/core';
import lookUpTimezone from '@photostructure/tz-lookup';
import countryToCurrency from 'country-to-currency';
import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { evaluateOpeningHours } from '../hours/evaluate-opening-hours.ts';
import { buildPrecedenceSql } from './group-duplicates.ts';
import { GROUP_ID_SQL } from './place-conditions.ts';
import { IMPORT_SOURCE } from './place-record.ts';
import { gazetteerPlaces } from './places.table.ts';

const CURRENCIES: Partial<Record<string, string>> = countryToCurrency;

const PLACE_COLUMNS = {
  id: gazetteerPlaces.id,
  groupId: GROUP_ID_SQL,
  source: gazetteerPlaces.source,
  name: gazetteerPlaces.name,
  category: gazetteerPlaces.category,
  lat: gazetteerPlaces.lat,
  lng: gazetteerPlaces.lng,
  address: gazetteerPlaces.address,
  countryCode: gazetteerPlaces.countryCode,
  timezone: gazetteerPlaces.timezone,
  interests: gazetteerPlaces.interests,
  visitMinutes: gazetteerPlaces.visitMinutes,
  popularity: gazetteerPlaces.popularity,
  hoursExpression: gazetteerPlaces.hoursExpression,
  weekdayHours: gazetteerPlaces.weekdayHours,
};

type PlaceRow = Pick<typeof gazetteerPlaces.$inferSelect, keyof typeof PLACE_COLUMNS> & {
  groupId: string;
};

/** Returns the rows of the groups, the most trusted first. */
function selectGroupRows(orm: NodePgDatabase, groupIds: string[]): Promise<PlaceRow[]> {
  return orm
    .select(PLACE_COLUMNS)
    .from(gazetteerPlaces)
    .where(sql`id = ANY(${sql.param(groupIds)}) OR group_id = ANY(${sql.param(groupIds)})`)
    .orderBy(sql.raw(buildPrecedenceSql('gazetteer_places')));
}

function getOpeningHours(
  rows: PlaceRow[],
  timezone: string,
  date: LocalDate | undefined,
): OpeningHours | null {
  // Imported hours are more recent than bundled ones.
  const importedRows = rows.filter((row) => row.source === IMPORT_SOURCE);
  for (const { hoursExpression, weekdayHours, countryCode } of [...importedRows, rows[0]]) {
    const hours = hoursExpression
      ? evaluateOpeningHours(
          hoursExpression,
          date ?? convertToWallClock(Date.now(), timezone).date,
          countryCode,
        )
      : weekdayHours;
    if (hours) {
      return hours;
    }
  }
  return null;
}

/** The first row describes the place, and the others can supply its address and hours. */
function mergeRows(rows: PlaceRow[], date: LocalDate | undefined): GazetteerPlace {
  const { id, name, category, lat, lng, countryCode, interests, visitMinutes, popularity } =
    rows[0];
  const timezone = rows[0].timezone ?? lookUpTimezone(lat, lng);
  const hasCurrency = countryCode !== null && (category === 'city' || category === 'airport');
  return {
    id,
    name,
    lat,
    lng,
    address: rows.find((row) => row.address)?.address ?? '',
    openingHours: getOpeningHours(rows, timezone, date),
    category,
    timezone,
    currency: hasCurrency ? (CURRENCIES[countryCode] ?? null) : null,
    interests,
    visitMinutes,
    popularity,
  };
}

/** Returns each group as one place, by group id, with its hours for the week from `date`. */
export async function readPlaces(
  orm: NodePgDatabase,
  groupIds: string[],
  date: LocalDate | undefined,
): Promise<Map<string, GazetteerPlace>> {
  const rowsByGroupId = new Map<string, PlaceRow[]>();
  for (const row of groupIds.length > 0 ? await selectGroupRows(orm, groupIds) : []) {
    rowsByGroupId.set(row.groupId, [...(rowsByGroupId.get(row.groupId) ?? []), row]);
  }
  return new Map([...rowsByGroupId].map(([groupId, rows]) => [groupId, mergeRows(rows, date)]));
}
