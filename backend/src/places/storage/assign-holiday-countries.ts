import type pg from 'pg';
import { buildRowDistanceSql, LATITUDE_BANDS_PER_DEGREE } from './geography.ts';

const RADIUS_DEGREES = 0.5;
const RADIUS_BANDS = RADIUS_DEGREES * LATITUDE_BANDS_PER_DEGREE;

/**
 * Hours that mention public or school holidays can be evaluated only for a country. Gives such rows,
 * if written after `lastWriteOrder`, the country of the nearest city or airport.
 */
export async function assignHolidayCountries(
  client: pg.Client,
  lastWriteOrder: number,
): Promise<void> {
  await client.query(
    `UPDATE gazetteer_places AS place SET country_code = (
       SELECT city.country_code FROM gazetteer_places AS city
       WHERE city.latitude_band = ANY(ARRAY(SELECT generate_series(
           place.latitude_band - ${RADIUS_BANDS}, place.latitude_band + ${RADIUS_BANDS})))
         AND city.lng BETWEEN place.lng - ${RADIUS_DEGREES} AND place.lng + ${RADIUS_DEGREES}
         AND city.category IN ('city', 'airport') AND city.country_code IS NOT NULL
       ORDER BY ${buildRowDistanceSql('place', 'city')} LIMIT 1)
     WHERE write_order > $1 AND country_code IS NULL AND hours_expression ~ 'PH|SH'`,
    [lastWriteOrder],
  );
}
