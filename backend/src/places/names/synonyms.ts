/** Normalised abbreviations and translations that stand for each other in names. */
const SYNONYM_GROUPS = [
  'st saint sankt street',
  'ste sainte',
  'mt mount',
  'ft fort',
  'avenue ave av avenida',
  'square sq',
  'center centre',
  'theatre theater teatro',
  'harbour harbor',
  'garden gardens jardim jardin',
  'park parque parc parco',
  'museum museu museo musee',
  'castle castelo castillo castello',
  'palace palacio palais palazzo',
  'church igreja iglesia eglise chiesa',
  'cathedral catedral cathedrale cattedrale',
  'monastery mosteiro monasterio',
  'market mercado mercat mercato',
  'national nacional nazionale',
  'airport aeroporto aeropuerto aeroport flughafen',
  'hauptbahnhof hbf',
].map((group) => group.split(' '));

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((word) => [word, group] as const)),
);

/** Articles and linking words, which people add or leave out. */
export const STOP_WORDS = new Set(
  'the of and in de do da dos das del della di du des la le el il'.split(' '),
);

const MIN_DISTINCTIVE_LENGTH = 3;
const MIN_COMPLETED_LENGTH = 5;
const GENERIC_WORDS = new Set([
  ...SYNONYM_GROUPS.flat(),
  ...`abbey art bar basilica bay beach bridge cafe cave central city district falls gallery gate grand great hall hill
  historic history hostel hotel house island lake memorial mosque new night old plaza quarter restaurant river road royal
  san santa shrine station temple tower town trail valley viewpoint village waterfall`.split(/\s+/),
]);

/** Returns the words equivalent to `word`, itself included. The first is the canonical one. */
export function listSynonyms(word: string): string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}

/** Returns the words that a typed `word` matches whole: its synonyms, and "temple" for "temples". */
export function listMatchingWords(word: string): string[] {
  const singular = [
    word.replace(/s$/, ''),
    word.replace(/es$/, ''),
    word.replace(/ies$/, 'y'),
  ].find((form) => form.length > MIN_DISTINCTIVE_LENGTH && GENERIC_WORDS.has(form));
  return [...new Set([word, singular ?? word].flatMap(listSynonyms))];
}

/** Tells whether `word` says what kind of place a name belongs to, rather than which one. */
export function isGenericWord(word: string): boolean {
  return word.length < MIN_DISTINCTIVE_LENGTH || GENERIC_WORDS.has(word);
}

/** Returns the generic words that start with `prefix`, if it is long enough to mean one of them. */
export function listGenericCompletions(prefix: string): string[] {
  return prefix.length < MIN_COMPLETED_LENGTH
    ? []
    : [...GENERIC_WORDS].filter((word) => word.startsWith(prefix));
}
