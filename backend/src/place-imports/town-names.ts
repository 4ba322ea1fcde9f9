import { MAX_HEADING_LENGTH, type ListEntry } from '../booking-import/place-lists/place-list.ts';
import { normalizeName, normalizeNames } from '../places/names/normalize-name.ts';

/** The town, the region and the country end an address. */
const MAX_TOWN_PART_COUNT = 4;

/** Words that surround a town's name in a heading. Some are towns too. */
const HEADING_WORDS = new Set(
  `and bar bars best cafes coffee day days do drink drinks eat eats favorite favorites favourite
  favourites food go good guide hotels ideas in list map museums must my nice our places
  recommendations recs restaurants see shopping sights spots things tips to top trip txt visit want
  weekend`.split(/\s+/),
);

export function removeHeadingWords(text: string): string {
  return normalizeName(text)
    .split(' ')
    .filter((word) => !HEADING_WORDS.has(word) && !/\d/.test(word))
    .join(' ');
}

/** Returns the normalised texts that may be the town in "Day 2: Porto", "Food in Porto" or "Porto tips.csv". */
export function listHeadingTownNames(heading = ''): string[] {
  const text = heading.slice(0, MAX_HEADING_LENGTH).replace(/\.\w{3,4}$/, '');
  const parts = normalizeNames(text.split(/[,:;()/|–—]| - /));
  const namesAfterIn = parts.flatMap((part) => / in (.+)/.exec(part)?.[1] ?? []);
  return normalizeNames([...parts, ...namesAfterIn, ...parts.map(removeHeadingWords)]);
}

/** Returns the normalised parts of an address, without postcodes and state codes. */
export function listAddressTownNames(address: string): string[] {
  const parts = address.split(',').slice(-MAX_TOWN_PART_COUNT);
  return normalizeNames(parts.map((part) => part.replace(/[\w-]*\d[\w-]*| [A-Z]{2}\b/g, '')));
}

/** A capitalised note may be the town, as in "Manteigaria (Porto)". */
export function listNoteTownNames({ note }: ListEntry): string[] {
  const [firstLine] = note.slice(0, MAX_HEADING_LENGTH).split('\n');
  const name = normalizeName(firstLine);
  return /^\p{Lu}/u.test(firstLine) && !HEADING_WORDS.has(name) ? [name] : [];
}
