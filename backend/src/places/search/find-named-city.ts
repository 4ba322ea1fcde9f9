import type { Coordinates } from '@daybyday/core';
import { and, desc, eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { buildSameNameSql } from '../storage/place-conditions.ts';
import { gazetteerPlaces } from '../storage/places.table.ts';
import type { QueryWord } from '../names/query-words.ts';

/** Where a city's name can be, as `[start, wordCount]`: at the end, else at the start. */
const CITY_POSITIONS = [
  [-3, 3],
  [-2, 2],
  [-1, 1],
  [0, 2],
  [0, 1],
];

interface NamedCity extends Coordinates {
  remainingQuery: string;
}

/** Returns the city that the last or first words of a query name, with the rest of the query. */
export async function findNamedCity(
  orm: NodePgDatabase,
  words: QueryWord[],
): Promise<NamedCity | null> {
  for (const [start, wordCount] of CITY_POSITIONS.filter(([, count]) => count < words.length)) {
    const texts = words.map((word) => word.text);
    const cityName = texts.splice(start, wordCount).join(' ');
    const [city] = await orm
      .select({ lat: gazetteerPlaces.lat, lng: gazetteerPlaces.lng })
      .from(gazetteerPlaces)
      .where(and(buildSameNameSql(cityName), eq(gazetteerPlaces.category, 'city')))
      .orderBy(desc(gazetteerPlaces.popularity))
      .limit(1);
    if (city) {
      return { ...city, remainingQuery: texts.join(' ') };
    }
  }
  return null;
}
