import type { Coordinates } from '@daybyday/core';
import { sql, type SQL } from 'drizzle-orm';

export const METERS_PER_DEGREE = 111_195;
export const LATITUDE_BANDS_PER_DEGREE = 100;

/** Numbers the 1.1 km strips of latitude. The location index orders each strip by longitude. */
export function getLatitudeBand(lat: number): number {
  return Math.floor(lat * LATITUDE_BANDS_PER_DEGREE);
}

/** The distance in metres from `origin` to a row's `lat` and `lng`, on a locally flat Earth. */
export function buildDistanceSql(origin: Coordinates): SQL {
  const lngDifference = sql`(180 - abs(180 - abs(lng - ${origin.lng})))`;
  return sql`(${METERS_PER_DEGREE} * sqrt(
    (lat - ${origin.lat}) ^ 2 + (${lngDifference} * cosd((lat + ${origin.lat}) / 2)) ^ 2))`;
}

/** An indexed condition for the places within `radiusM` of `origin`, across the antimeridian too. */
export function buildRadiusSql(origin: Coordinates, radiusM: number): SQL {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = Math.min(180, latRadius / Math.cos((origin.lat * Math.PI) / 180));
  const firstBand = getLatitudeBand(Math.max(-90, origin.lat - latRadius));
  const lastBand = getLatitudeBand(Math.min(90, origin.lat + latRadius));
  const bands = Array.from({ length: lastBand - firstBand + 1 }, (_, index) => firstBand + index);
  const boxes = [origin.lng - 360, origin.lng, origin.lng + 360]
    .filter((lng) => Math.abs(lng) - lngRadius <= 180)
    .map(
      (lng) => sql`(latitude_band = ANY(${sql.param(bands)}::smallint[])
        AND lng BETWEEN ${lng - lngRadius} AND ${lng + lngRadius})`,
    );
  return sql`(${sql.join(boxes, sql` OR `)}) AND ${buildDistanceSql(origin)} <= ${radiusM}`;
}

/** The distance in metres between the rows of two table aliases that are a few kilometres apart. */
export function buildRowDistanceSql(first: string, second: string): string {
  return `(${METERS_PER_DEGREE} * sqrt(
    (${first}.lat - ${second}.lat) ^ 2 + ((${first}.lng - ${second}.lng) * cosd(${first}.lat)) ^ 2))`;
}
