import type { Preferences } from '@daybyday/backend/guide/planning/candidate';
import { normalizeName } from '@daybyday/backend/places/names/normalize-name';
import { convertMinutesToTime, type LocalTime } from '@daybyday/core';
import { listSubjects } from './parse-subject.ts';

const NEGATION = /\b(?:no|not|don't|never|avoid|skip|without|hate|dislike)\b/i;
const REQUESTED_PLACE_PHRASE =
  /\b(?:see|visit|trip to|go to|day in|include|including|love|like) (.+)/i;
const REFUSAL_OBJECT = /\b(?:no|avoid|skip|without|hate|dislike|see|visit|like) (.+)/i;
const START_HOUR =
  /\b(?:nothing before|not before|start(?:ing|s)? (?:at|after|from|around)) (\d{1,2})(?:[:.]([0-5]\d))?/i;
const LATE_START =
  /\b(?:(?:late|slow|lazy) (?:start|morning)|start(?:ing)? late|sleep(?:ing)? in|lie[- ]in|no early|not (?:a )?morning)/i;
const EARLY_START = /\b(?:early (?:start|morning|bird|riser)|start(?:ing)? early)/i;
const EARLY_END = /\b(?:early (?:night|evening|to bed)|no late night|bed early)/i;
const MIN_KEYWORD_LENGTH = 4;

function findEarliestStart(text: string): LocalTime | undefined {
  const [, hours, minutes = '0'] = START_HOUR.exec(text) ?? [];
  if (Number(hours) >= 6 && Number(hours) <= 14) {
    return convertMinutesToTime(Number(hours) * 60 + Number(minutes));
  }
  if (LATE_START.test(text)) {
    return '10:30';
  }
  return EARLY_START.test(text) ? '08:00' : undefined;
}

/** Returns "castle" and "sintra" for "we love castles and Sintra", and never the destination. */
function listKeywords(clauses: string[], objectPattern: RegExp, destination: string): string[] {
  return clauses
    .flatMap((clause) => objectPattern.exec(clause)?.[1].split(/ (?:and|or) /i) ?? [])
    .map((phrase) => normalizeName(objectPattern.exec(phrase)?.[1] ?? phrase))
    .map((phrase) => phrase.replace(/^(?:the|an?|some) |(?<=ch)es$|s$/g, ''))
    .filter((keyword) => keyword.length >= MIN_KEYWORD_LENGTH)
    .filter((keyword) => !normalizeName(destination).includes(keyword));
}

/** Reads plain wishes such as "Late starts, seafood, no museums, one sunset spot". */
export function parsePreferences(wishes: string, destination: string): Preferences {
  const text = wishes.replaceAll('’', "'");
  const clauses = text.split(/[,.;!\n]| but | (?=(?:no|without|avoid|skip) )/i);
  const refusals = clauses.filter((clause) => NEGATION.test(clause));
  const requests = clauses.filter((clause) => !NEGATION.test(clause));
  const subjects = requests.flatMap(listSubjects);
  return {
    earliestStart: findEarliestStart(text),
    latestEnd: EARLY_END.test(text) ? '21:00' : undefined,
    interests: subjects.flatMap(({ interest }) => interest ?? []),
    keywords: [
      ...subjects.flatMap(({ keywords }) => keywords ?? []),
      ...listKeywords(requests, REQUESTED_PLACE_PHRASE, destination),
    ],
    excludedKeywords: listKeywords(refusals, REFUSAL_OBJECT, destination),
    excludedCategories: refusals
      .flatMap(listSubjects)
      .flatMap(({ categories = [] }) => categories)
      .filter((category) => category !== 'restaurant' && category !== 'sight'),
    shouldIncludeSunset: requests.some((clause) => /\bsunsets?\b/i.test(clause)),
  };
}
