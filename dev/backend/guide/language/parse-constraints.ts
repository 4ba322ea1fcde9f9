import {
  DEFAULT_CONSTRAINTS,
  type PlanningConstraints,
} from '@daybyday/backend/guide/drafting/planning-constraints';
import { normalizeName } from '@daybyday/backend/places/names/normalize-name';
import type { LocalTime, TripPlan } from '@daybyday/core';
import { findDiet, listSubjects, listTags } from './parse-subject.ts';
import { parseWhen } from './parse-when.ts';
import { NUMBER_SOURCE, parseNumber, trimPhrase } from './phrases.ts';

type Constraints = Partial<PlanningConstraints>;

interface ClauseRule {
  pattern: RegExp;
  /** Receives the pattern's first group. */
  parse(phrase: string, plan: TripPlan): Constraints;
}

const CLAUSE_END =
  /[,;!\n…]|(?<!\b(?:St|Mt))\.(?!\d)| but | (?=(?:no|without|avoid|skip) )| and (?=we |i |leave|fly|depart)/i;
const TIME = String.raw`(\d{1,2}(?:[:.]\d\d)?(?: ?[ap]m)?|noon)`;
const NAME = String.raw`\p{Lu}[\p{L}'-]+(?: (?:de |del |da )?\p{Lu}[\p{L}'-]+)*`;
const COUNTED_STAY = new RegExp(
  String.raw`\b(${NUMBER_SOURCE}|a) (?:nights?|days?) in (${NAME})`,
  'gu',
);
const STAY_SEQUENCE = new RegExp(String.raw`${NAME}(?:,? (?:and )?(?:then|→|->) ${NAME})+`, 'u');
const NEGATION = /\b(?:not|never|less|fewer|enough|tired|sick)\b|n't/i;
const DAYS_REQUEST = /^(?:re)?(?:plan|draft|fill|build|create|make|organi[sz]e|suggest|give me)\b/i;

function parseTime(phrase: string, plan: TripPlan): LocalTime | null {
  return parseWhen(`at ${phrase}`, plan).time ?? null;
}

/** Returns "castle" and "Sintra" for "the castles and Sintra", and never the destination. */
function listNames(phrase: string, { destination }: TripPlan): string[] {
  return phrase
    .split(/ (?:and|or) /i)
    .map((name) =>
      trimPhrase(name).replace(/^(?:(?:to|see|visit|go|the|an?|some|any|more) )+/i, ''),
    )
    .map((name) => (/^\p{Lu}/u.test(name) ? name : name.replace(/(?<=ch)es$|s$/, '')))
    .filter((name) => name !== '' && !normalizeName(destination).includes(normalizeName(name)));
}

/** "Museums" is a kind of place, and "Vatican Museums" is a name. */
function isKind(name: string): boolean {
  return !/.\p{Lu}/u.test(name) && listSubjects(name).length + listTags(name).length > 0;
}

function parseTastes(phrase: string): Constraints {
  return {
    interests: listSubjects(phrase).flatMap(({ interest }) => interest ?? []),
    mustSees: listTags(phrase).map((tag) => tag.replace('_', ' ')),
  };
}

function parseRequest(phrase: string, plan: TripPlan): Constraints {
  const names = listNames(parseWhen(phrase, plan).rest, plan);
  const { interests, mustSees = [] } = parseTastes(names.filter(isKind).join(' '));
  return { interests, mustSees: [...mustSees, ...names.filter((name) => !isKind(name))] };
}

function parseRefusal(phrase: string, plan: TripPlan): Constraints {
  const names = listNames(phrase, plan);
  const kinds = names.filter(isKind).join(' ');
  return {
    excludedNames: names.filter((name) => !isKind(name)),
    excludedTags: listTags(kinds),
    excludedCategories: listSubjects(kinds)
      .flatMap(({ categories = [] }) => categories)
      .filter((category) => category !== 'restaurant' && category !== 'sight'),
  };
}

/** The first rule that matches a clause reads it. */
const CLAUSE_RULES: ClauseRule[] = [
  {
    pattern: new RegExp(String.raw`\b(?:land|arriv)\w* .*?(?:at|around|by) ${TIME}`, 'i'),
    parse: (time, plan) => ({ arrivalTime: parseTime(time, plan) }),
  },
  {
    pattern: new RegExp(
      String.raw`\b(?:nothing before|not before|start\w* (?:at|after|from|around)) ${TIME}`,
      'i',
    ),
    parse: (time, plan) => ({ earliestStart: parseTime(time, plan) }),
  },
  {
    pattern: new RegExp(
      String.raw`\b(?:leav|depart|fly|flight)\w* .*?(?:at|around|by) ${TIME}`,
      'i',
    ),
    parse: (time, plan) => ({ departureTime: parseTime(time, plan) }),
  },
  {
    pattern:
      /\b(?:(?:late|slow|lazy) (?:start|morning)|start(?:ing)? late|sleep(?:ing)? in|lie[- ]in|no early|not (?:a )?morning)/i,
    parse: () => ({ earliestStart: '10:30' }),
  },
  {
    pattern: /\b(?:early (?:start|morning|bird|riser)|start(?:ing)? early)/i,
    parse: () => ({ earliestStart: '08:00' }),
  },
  {
    pattern: /\b(?:early (?:night|evening|to bed)|no late night|bed early)/i,
    parse: () => ({ latestEnd: '21:00' }),
  },
  { pattern: /\b(vegetarian|veggie|vegan)/i, parse: (word) => ({ diet: findDiet(word) }) },
  {
    pattern: /\b(?:wheelchair|mobility|bad (?:knee|hip)|can(?:'t|not) walk|no (?:stairs|hik))/i,
    parse: () => ({ hasLimitedMobility: true }),
  },
  {
    pattern: /(?:\b(?:no|not|without)|n't) (?:\w+ ){0,2}(?:car|driv\w+)\b|\bpublic trans/i,
    parse: () => ({ travelMode: 'transit' }),
  },
  {
    pattern: /\b(?:(?:a|by|our|rental|hire) car|driving|road trip)\b/i,
    parse: () => ({ travelMode: 'car' }),
  },
  { pattern: /(?:n't|not|never)(?: want to)? miss (.+)/i, parse: parseRequest },
  {
    pattern:
      /\b(?:no|avoid|skip|without|hate|dislike|not (?:into|keen on|interested in)|already (?:seen|visited|been to)|(?:don't|do not) (?:like|want|need)) (.+)/i,
    parse: parseRefusal,
  },
  {
    pattern:
      /\b(?:kids?|child|children|toddlers?|baby|year[- ]olds?)\b|^(?:age[ds] )?\d\d?(?: and \d\d?)?$/i,
    parse: () => ({ hasChildren: true }),
  },
  { pattern: /\bsunsets?\b/i, parse: () => ({ shouldIncludeSunset: true }) },
  {
    pattern: /\b(?:see|visit|trip to|go to|day in|include|including|love|like):? (.+)/i,
    parse: parseRequest,
  },
  { pattern: DAYS_REQUEST, parse: () => ({}) },
];

function parseClause(clause: string, plan: TripPlan): Constraints {
  for (const { pattern, parse } of CLAUSE_RULES) {
    const match = pattern.exec(clause);
    if (match) {
      return parse(match[1], plan);
    }
  }
  return isKind(clause) && !NEGATION.test(clause) ? parseTastes(clause) : { unmetWishes: [clause] };
}

/** Reads "3 nights in Tokyo and 2 nights in Kyoto", or "Tokyo, then Kyoto". */
function extractRoute(text: string): { route: PlanningConstraints['route']; rest: string } {
  const stays = [...text.matchAll(COUNTED_STAY)];
  if (stays.length > 1) {
    const route = stays.map(([, count, name]) => ({ name, nightCount: parseNumber(count) || 1 }));
    return { route, rest: text.replace(COUNTED_STAY, ',') };
  }
  const names = STAY_SEQUENCE.exec(text)?.[0].match(new RegExp(NAME, 'gu')) ?? [];
  return {
    route: names.map((name) => ({ name, nightCount: null })),
    rest: text.replace(STAY_SEQUENCE, ','),
  };
}

/** Reads plain wishes such as "Late starts, seafood, no museums, one sunset spot". */
export function parseConstraints(wishes: string, plan: TripPlan): PlanningConstraints {
  const { route, rest } = extractRoute(wishes.replaceAll('’', "'"));
  const parts = rest
    .split(CLAUSE_END)
    .map((clause) => trimPhrase(clause).replace(/^(?:(?:and|then|please)\b ?)+/i, ''))
    .filter(Boolean)
    .map((clause) => parseClause(clause, plan));
  return Object.assign({}, DEFAULT_CONSTRAINTS, ...parts, {
    route,
    interests: parts.flatMap((part) => part.interests ?? []),
    mustSees: parts.flatMap((part) => part.mustSees ?? []),
    excludedNames: parts.flatMap((part) => part.excludedNames ?? []),
    excludedCategories: parts.flatMap((part) => part.excludedCategories ?? []),
    excludedTags: parts.flatMap((part) => part.excludedTags ?? []),
    unmetWishes: parts.flatMap((part) => part.unmetWishes ?? []),
  });
}
