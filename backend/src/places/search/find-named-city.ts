import type { GazetteerPlace } from '@daybyday/core';
import { and, desc, eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { joinWords, parseQueryWords, type QueryWord } from '../names/query-words.ts';
import { buildSameNameSql } from '../storage/place-conditions.ts';
import { gazetteerPlaces } from '../storage/places.table.ts';

/** Where a city's name can be, as `[start, wordCount]`: at the end, else at the start. */
const CITY_POSITIONS = [
  [-3, 3],
  [-2, 2],
  [-1, 1],
  [0, 2],
  [0, 1],
];

type City = Pick<GazetteerPlace, 'lat' | 'lng' | 'category' | 'popularity'>;

/** Returns the most popular city whose name is `words`. */
export async function findCity(orm: NodePgDatabase, words: QueryWord[]): Promise<City | undefined> {
  const { lat, lng, category, popularity } = gazetteerPlaces;
  const [city] = await orm
    .select({ lat, lng, category, popularity })
    .from(gazetteerPlaces)
    .where(and(buildSameNameSql(joinWords(words)), eq(category, 'city')))
    .orderBy(desc(popularity))
    .limit(1);
  return city;
}

/** Returns the city that the last or first words of a query name, with the other words. */
export async function findNamedCity(
  orm: NodePgDatabase,
  words: QueryWord[],
): Promise<(City & { remainingWords: QueryWord[] }) | null> {
  for (const [start, wordCount] of CITY_POSITIONS.filter(([, count]) => count < words.length)) {
    const otherWords = [...words];
    const city = await findCity(orm, otherWords.splice(start, wordCount));
    if (city) {
      return { ...city, remainingWords: parseQueryWords(joinWords(otherWords)) };
    }
  }
  return null;
}
