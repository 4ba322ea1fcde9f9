import {
  convertToWallClock,
  groupItems,
  type GazetteerPlace,
  type LocalDate,
} from '@daybyday/core';
import lookUpTimezone from '@photostructure/tz-lookup';
import countryToCurrency from 'country-to-currency';
import { getTableColumns, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { TimeSlicer } from '../../common/time-slicer.ts';
import { buildHoursRules } from '../hours/build-hours-rules.ts';
import { evaluateOpeningHours } from '../hours/evaluate-opening-hours.ts';
import { FORMAT_CREDITS } from './format-credits.ts';
import { buildPrecedenceSql } from './group-duplicates.ts';
import { GROUP_ID_SQL, IS_OPERATING_SQL, IS_SUGGESTIBLE_SQL } from './place-conditions.ts';
import { IMPORT_SOURCE } from './place-record.ts';
import { gazetteerPlaces } from './places.table.ts';

const CURRENCIES: Partial<Record<string, string>> = countryToCurrency;

// The columns that serve the search are large, and no part of a place.
const { searchNames, nameKeys, searchVector, ...STORED_COLUMNS } = getTableColumns(gazetteerPlaces);
const PLACE_COLUMNS = {
  ...STORED_COLUMNS,
  groupId: GROUP_ID_SQL,
  isOperating: IS_OPERATING_SQL,
  isSuggestible: IS_SUGGESTIBLE_SQL,
};

type PlaceRow = Pick<typeof gazetteerPlaces.$inferSelect, keyof typeof STORED_COLUMNS> & {
  groupId: string;
  isOperating: boolean;
  isSuggestible: boolean;
};

/** Returns the rows of the groups, the most trusted first. */
function selectGroupRows(orm: NodePgDatabase, groupIds: string[]): Promise<PlaceRow[]> {
  return orm
    .select(PLACE_COLUMNS)
    .from(gazetteerPlaces)
    .where(sql`id = ANY(${sql.param(groupIds)}) OR group_id = ANY(${sql.param(groupIds)})`)
    .orderBy(sql.raw(buildPrecedenceSql('gazetteer_places')));
}

function getHours(
  rows: PlaceRow[],
  date: LocalDate,
): Pick<GazetteerPlace, 'openingHours' | 'hoursRules' | 'hasExactHours'> {
  // Imported hours are more recent than bundled ones, but Wikivoyage's often omit closing days.
  const exactRows = rows.filter((row) => row.source === IMPORT_SOURCE && !row.descriptionUrl);
  for (const row of new Set([...exactRows, ...rows])) {
    const { hoursExpression, weekdayHours, countryCode } = row;
    const openingHours = hoursExpression
      ? evaluateOpeningHours(hoursExpression, date, countryCode)
      : weekdayHours;
    if (openingHours) {
      const calendar = { year: Number(date.slice(0, 4)), countryCode };
      const hoursRules = buildHoursRules(hoursExpression ?? '', calendar);
      return { openingHours, hoursRules, hasExactHours: exactRows.includes(row) };
    }
  }
  return { openingHours: null, hoursRules: [], hasExactHours: false };
}

/** The first row describes the place. The others supply its hours and the details that it lacks. */
function mergeRows(rows: PlaceRow[], date: LocalDate | undefined): GazetteerPlace {
  const [mainRow] = rows;
  const { category, lat, lng, countryCode } = mainRow;
  const timezone = mainRow.timezone ?? lookUpTimezone(lat, lng);
  const hasCurrency = countryCode !== null && (category === 'city' || category === 'airport');
  const describedRow = rows.find((row) => row.description);
  return {
    id: mainRow.groupId,
    name: mainRow.name,
    lat,
    lng,
    address: rows.find((row) => row.address)?.address ?? '',
    ...getHours(rows, date ?? convertToWallClock(Date.now(), timezone).date),
    category,
    timezone,
    currency: hasCurrency ? (CURRENCIES[countryCode] ?? null) : null,
    interests: mainRow.interests,
    visitMinutes: mainRow.visitMinutes,
    popularity: mainRow.popularity,
    description: describedRow?.description ?? null,
    descriptionCredit: describedRow?.descriptionUrl
      ? { ...FORMAT_CREDITS.wikivoyage, url: describedRow.descriptionUrl }
      : null,
    tags: rows.find((row) => row.tags?.length)?.tags ?? [],
    priceLevel: mainRow.priceLevel,
    placeGroupId: mainRow.placeGroupId,
    placeGroupIndex: mainRow.placeGroupIndex,
    district: mainRow.district,
    destinationId: mainRow.destinationId,
    isSuggestible: rows.some((row) => row.isSuggestible) && rows.every((row) => row.isOperating),
  };
}

/** Returns each group as one place, by group id, with its hours for the week from `date`. */
export async function readPlaces(
  orm: NodePgDatabase,
  groupIds: string[],
  date: LocalDate | undefined,
): Promise<Map<string, GazetteerPlace>> {
  const placeRows = groupIds.length > 0 ? await selectGroupRows(orm, groupIds) : [];
  const rowsByGroupId = groupItems(placeRows, ({ groupId }) => groupId);
  // Evaluating one place's opening hours can take milliseconds.
  const slicer = new TimeSlicer();
  const placesByGroupId = new Map<string, GazetteerPlace>();
  for (const [groupId, rows] of rowsByGroupId) {
    placesByGroupId.set(groupId, await slicer.runStep(() => mergeRows(rows, date)));
  }
  return placesByGroupId;
}
