import { computeStraightDistanceM, findNearestLocation, type MonthlyClimate } from '@daybyday/core';
import { listMonthlyClimate, type DestinationRow } from '../../places/catalogue/catalogue-rows.ts';
import type { LocatedRow } from '../../places/catalogue/read-catalogue.ts';
import type { CityClimate } from '../../places/storage/write-climate.ts';
import type { Comparison } from './comparison.ts';

/** In mountains, a town a few kilometres away can lie a thousand metres lower. */
const MAX_DISTANCE_M = { mountains: 3_000, elsewhere: 25_000 };
const MAX_MEAN_ERROR_C = 2.5;
const MAX_MEAN_RAIN_ERROR = { millimeters: 25, share: 0.5 };

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function listDifferences(months: MonthlyClimate[], referenceMonths: MonthlyClimate[]): string[] {
  const [highError, lowError, rainError] = (['highC', 'lowC', 'rainMm'] as const).map((field) =>
    computeMean(
      months.map((month, index) => Math.abs(month[field] - referenceMonths[index][field])),
    ),
  );
  const meanRainMm = computeMean([...months, ...referenceMonths].map((month) => month.rainMm));
  const { millimeters, share } = MAX_MEAN_RAIN_ERROR;
  return [
    highError > MAX_MEAN_ERROR_C && `high_c by ${highError.toFixed(1)} °C`,
    lowError > MAX_MEAN_ERROR_C && `low_c by ${lowError.toFixed(1)} °C`,
    rainError > Math.max(millimeters, share * meanRainMm) &&
      `rain_mm by ${rainError.toFixed(0)} mm`,
  ].filter((difference) => difference !== false);
}

/** Compares each destination's climate with that of the nearest of the reference `cities`. */
export function compareClimate(
  destinations: LocatedRow<DestinationRow>[],
  cities: CityClimate[],
): Comparison {
  const comparison: Comparison = { confirmedCount: 0, contradictions: [], uncheckedCount: 0 };
  for (const row of destinations) {
    const maxDistanceM = MAX_DISTANCE_M[row.landscape === 'mountains' ? 'mountains' : 'elsewhere'];
    const nearbyCities = cities.filter(
      (city) => computeStraightDistanceM(row, city) <= maxDistanceM,
    );
    const city = findNearestLocation(row, nearbyCities);
    const differences = city && listDifferences(listMonthlyClimate(row), city.months);
    if (!differences) {
      comparison.uncheckedCount++;
    } else if (differences.length === 0) {
      comparison.confirmedCount++;
    } else {
      comparison.contradictions.push(
        `${row.location}: ${row.name}: an average month differs in ${differences.join(', ')}`,
      );
    }
  }
  return comparison;
}
