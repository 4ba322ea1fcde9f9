import { isDeepStrictEqual } from 'node:util';
import { createTextSchema } from '@daybyday/core';
import { z } from 'zod';
import {
  latitudeTextSchema,
  longitudeTextSchema,
  numberTextSchema,
} from '../places/parsing/coordinate-schemas.ts';
import { ImportError } from '../places/parsing/import-error.ts';
import { findMonthIndex, MONTH_NAMES } from '../places/parsing/month-names.ts';
import { readCsv } from '../places/parsing/read-csv.ts';
import type { ReportShare } from '../places/parsing/read-text.ts';
import type { CityClimate } from '../places/storage/write-climate.ts';

/** Replaces "Jan" or "January" with "1". */
function convertMonthName(text: string): string {
  const index = findMonthIndex(text);
  return index >= 0 ? String(index + 1) : text;
}

const temperatureSchema = z
  .string()
  .overwrite((text) => text.replace(/°?C$/, ''))
  .pipe(numberTextSchema)
  .pipe(z.number().min(-90).max(60));

const monthRowSchema = z
  .object({
    name: createTextSchema(200).normalize().min(1, 'must not be empty'),
    lat: latitudeTextSchema,
    lng: longitudeTextSchema,
    month: z
      .string()
      .toLowerCase()
      .overwrite(convertMonthName)
      .pipe(numberTextSchema)
      .pipe(z.int().min(1).max(12)),
    high_c: temperatureSchema,
    low_c: temperatureSchema,
    rain_mm: z
      .string()
      .overwrite((text) => text.replace(/\s*mm$/, ''))
      .refine(
        (text) => !/^[1-9][.,]\d{3}$/.test(text),
        'is ambiguous: use no thousands separator and at most two decimals',
      )
      .pipe(numberTextSchema)
      .pipe(z.number().min(0).max(9_000)),
  })
  .refine((row) => row.low_c <= row.high_c, {
    path: ['low_c'],
    error: 'must not exceed high_c',
    when: ({ issues }) => issues.length === 0,
  });

interface PartialCity extends CityClimate {
  firstLineNumber: number;
}

function listMissingMonths({ months }: PartialCity): number[] {
  return MONTH_NAMES.flatMap((_, index) => (months[index] ? [] : index + 1));
}

/** Streams the cities of a CSV file that has one row per city and month, in any order. */
export async function* readMonthlyClimate(
  filePath: string,
  reportShare?: ReportShare,
): AsyncGenerator<CityClimate> {
  const partialCities = new Map<string, PartialCity>();
  for await (const { row, lineNumber } of readCsv(filePath, monthRowSchema, reportShare)) {
    const { name, lat, lng, month } = row;
    const key = `${lat} ${lng}`;
    const city = partialCities.get(key) ?? {
      name,
      lat,
      lng,
      months: [],
      firstLineNumber: lineNumber,
    };
    const values = { highC: row.high_c, lowC: row.low_c, rainMm: row.rain_mm };
    if (!isDeepStrictEqual(city.months[month - 1] ?? values, values)) {
      throw new ImportError(
        `line ${lineNumber}: ${name} already has other values for month ${month}`,
      );
    }
    city.months[month - 1] = values;
    partialCities.set(key, city);
    if (listMissingMonths(city).length === 0) {
      partialCities.delete(key);
      yield { name: city.name, lat, lng, months: city.months };
    }
  }
  const [city] = partialCities.values();
  if (city) {
    throw new ImportError(
      `line ${city.firstLineNumber}: ${city.name} at ${city.lat}, ${city.lng} has no row for month ${listMissingMonths(city).join(', ')}`,
    );
  }
}
