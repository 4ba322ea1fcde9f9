import { basename } from 'node:path';
import { INTERESTS, PLACE_CATEGORIES, placeFieldsSchema } from '@daybyday/core';
import { z } from 'zod';
import {
  latitudeTextSchema,
  longitudeTextSchema,
  numberTextSchema,
} from '../parsing/coordinate-schemas.ts';
import { ImportError } from '../parsing/import-error.ts';
import { readCsv } from '../parsing/read-csv.ts';
import { normalizeName } from '../names/normalize-name.ts';
import type { PlaceRecord } from '../storage/place-record.ts';

const listSchema = z.string().transform((list) => list.split('|').filter(Boolean));

const placeRowSchema = z.object({
  name: placeFieldsSchema.shape.name,
  alternate_names: listSchema,
  category: z.enum(PLACE_CATEGORIES),
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
  address: placeFieldsSchema.shape.address,
  interests: listSchema.pipe(z.array(z.enum(INTERESTS))),
  visit_minutes: numberTextSchema.pipe(z.int().min(0).max(1_440)),
  popularity: numberTextSchema.pipe(z.int().min(0).max(100)),
  opening_hours: z.string(),
});

async function* readDestination(filePath: string): AsyncGenerator<PlaceRecord> {
  const destination = basename(filePath, '.csv');
  for await (const { row } of readCsv(filePath, placeRowSchema)) {
    yield {
      id: `place:${destination}:${normalizeName(row.name).replaceAll(' ', '-')}`,
      name: row.name,
      category: row.category,
      lat: row.lat,
      lng: row.lng,
      alternateNames: row.alternate_names,
      areaNames: [destination],
      address: row.address,
      interests: row.interests,
      visitMinutes: row.visit_minutes,
      popularity: row.popularity,
      openingHours: row.opening_hours || undefined,
    };
  }
}

/** Reads files of `backend/data/places`. An id is `place:<file name>:<place name>`. */
export async function* readDestinations(filePaths: string[]): AsyncGenerator<PlaceRecord> {
  for (const filePath of filePaths) {
    try {
      yield* readDestination(filePath);
    } catch (error) {
      throw new ImportError(filePath, error);
    }
  }
}
