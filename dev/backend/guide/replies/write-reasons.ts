import type { TripClimate } from '@daybyday/backend/guide/guide-model';
import { MUST_SEE_POPULARITY, type Candidate } from '@daybyday/backend/guide/planning/candidate';
import type { PlannedStop } from '@daybyday/backend/guide/planning/planned-stop';
import type { Interest, PlaceCategory, ProposalInput } from '@daybyday/core';
import { SEAFOOD_KEYWORDS } from '../language/parse-subject.ts';

const NOUN_IN_NAME =
  /\b(castle|fortress|palace|cathedral|basilica|church|chapel|monastery|convent|abbey|temple|shrine|mosque|synagogue|square|bridge|tower|monument|memorial|library|gallery|garden|zoo|aquarium)s?\b/i;
const SQUARE_NAME = /^(praça|plaza|plaça|piazza|place) /i;
const CATEGORY_NOUNS: Partial<Record<PlaceCategory, string>> = {
  sight: 'landmark',
  cafe: 'café',
  shop: 'place to shop',
  entertainment: 'outing',
  other: 'place',
};
const POPULARITY_ADJECTIVES = [
  { minPopularity: MUST_SEE_POPULARITY, adjectives: ['A must-see', 'A famous', 'An unmissable'] },
  { minPopularity: 70, adjectives: ['A much-loved', 'A well-known', 'A classic'] },
  { minPopularity: 55, adjectives: ['A well-liked', 'A popular'] },
  { minPopularity: 0, adjectives: ['A lesser-known', 'A quieter'] },
];
const INTEREST_CLAUSES: Record<Interest, string[]> = {
  food: ['since you travel for the food', 'with something to taste'],
  history: [
    'for your interest in history',
    'with a long story behind it',
    'since you like history',
  ],
  art: ['for your interest in art', 'with art to take in', 'since you like art'],
  views: ['with the views you asked for', 'for a good look around', 'worth it for the view'],
  nature: ['for your interest in nature', 'for a change from the streets'],
  markets: ['since you like to browse', 'with time to look around'],
  nightlife: ['in a lively part of town'],
  kids: ['and good with children', 'with plenty for children'],
};
const RESTAURANT_CLAUSES: Partial<Record<Interest, string>> = {
  markets: 'with stalls for every taste',
  views: 'with a view from the table',
  nightlife: 'where dinner turns into an evening out',
  history: 'with a long history of its own',
};
const SHORT_WALK_MINUTES = 10;
const LONG_VISIT_MINUTES = 120;
const QUICK_MEAL_MINUTES = 45;
const QUICK_VISIT_MINUTES = 25;
export const HOT_DAY_C = 26;
export const WET_MONTH_MM = 90;

type PlacedStop = PlannedStop & { place: Candidate };

function getNoun({ name, category, interests }: Candidate): string {
  if (category === 'restaurant' && interests.includes('markets')) {
    return 'food market';
  }
  const isNamedByKind = category === 'sight' || (category === 'park' && !/\bpark$/i.test(name));
  const noun = SQUARE_NAME.test(name) ? 'square' : NOUN_IN_NAME.exec(name)?.[1].toLowerCase();
  return (isNamedByKind && noun) || (CATEGORY_NOUNS[category] ?? category);
}

function listOpenings(place: Candidate): string[] {
  const level = POPULARITY_ADJECTIVES.find(
    ({ minPopularity }) => place.popularity >= minPopularity,
  );
  return place.isSaved ? ['Your saved'] : (level?.adjectives ?? []);
}

function listTimingClauses({ place, proposalInput }: PlacedStop, climate?: TripClimate): string[] {
  const time = proposalInput.event?.startTime ?? '';
  const isIndoors = place.category === 'museum';
  const closedDays = Object.values(place.openingHours ?? {}).filter((hours) => hours === 'closed');
  const isHot = (climate?.highC ?? 0) >= HOT_DAY_C && time >= '12:30' && time < '16:00';
  return [
    closedDays.length >= 4 && 'on one of the few days it opens',
    place.popularity >= 80 && time <= '10:15' && 'early, before it gets busy',
    isIndoors && isHot && 'indoors for the warmest part of the day',
    isIndoors && (climate?.rainMm ?? 0) >= WET_MONTH_MM && 'and under cover in a rainy month',
    place.category === 'viewpoint' && time >= '16:30' && 'in the late-afternoon light',
    place.category === 'cafe' && 'for a break off your feet',
    place.category === 'bar' && 'to round off the evening',
  ].filter((clause) => clause !== false);
}

/** Varies the wording from place to place, and keeps it the same for one place. */
function pickVariant(variants: string[], { name }: Candidate): string {
  return variants[name.length % variants.length];
}

function findPreferenceClause({ sunsetTime, matchedKeyword }: PlacedStop): string | undefined {
  if (sunsetTime) {
    return `timed for the sunset at ${sunsetTime}`;
  }
  const isSeafood = SEAFOOD_KEYWORDS.includes(matchedKeyword ?? '');
  return matchedKeyword && (isSeafood ? 'for the seafood you asked for' : 'to match your wishes');
}

function listMealClauses({ place, meal }: PlacedStop): (string | false | undefined)[] {
  return [
    ...place.interests.map((interest) => RESTAURANT_CLAUSES[interest]),
    place.visitMinutes >= LONG_VISIT_MINUTES && 'for a long, unhurried meal',
    place.visitMinutes <= QUICK_MEAL_MINUTES && 'for something quick and casual',
    meal === 'dinner'
      ? pickVariant(['to end the day', 'for your evening in town'], place)
      : pickVariant(['with hardly a detour', 'handy for your other stops'], place),
  ];
}

/** Returns what can be said for the stop, the most telling first. */
function listClauses(stop: PlacedStop, climate?: TripClimate): string[] {
  const { place, previousStop, sharedInterests } = stop;
  const walkMinutes = previousStop?.travel.minutes ?? Infinity;
  const visitClauses = [
    ...listTimingClauses(stop, climate),
    place.visitMinutes >= LONG_VISIT_MINUTES && 'with time to see it properly',
    ...sharedInterests.map((interest) => pickVariant(INTEREST_CLAUSES[interest], place)),
    previousStop && place.visitMinutes <= QUICK_VISIT_MINUTES && 'as a quick stop on the way',
    walkMinutes <= SHORT_WALK_MINUTES && `a short walk from ${previousStop?.name}`,
    previousStop ? `an easy next stop after ${previousStop.name}` : 'to start the day',
  ];
  return [findPreferenceClause(stop), ...(stop.meal ? listMealClauses(stop) : visitClauses)].filter(
    (clause) => typeof clause === 'string',
  );
}

function writePlacelessReason({ meal }: PlannedStop): string {
  return meal === 'dinner'
    ? 'Time kept for dinner, wherever the evening takes you.'
    : 'I have no restaurant to suggest nearby, so this keeps the hour free.';
}

/** Gives each stop a one-line reason, and avoids saying the same thing twice in a reply. */
export function addReasons(stops: PlannedStop[], climate: TripClimate[]): ProposalInput[] {
  const usedPhrases = new Set<string>();
  const choosePhrase = (phrases: string[]): string => {
    const phrase =
      phrases.find((option) => !usedPhrases.has(option)) ?? phrases[phrases.length - 1];
    usedPhrases.add(phrase);
    return phrase;
  };
  // With several cities or months, no one climate holds for every stop.
  const commonClimate = climate.length === 1 ? climate[0] : undefined;
  return stops.map((stop) => {
    const { place, proposalInput } = stop;
    if (!place) {
      return { ...proposalInput, reason: writePlacelessReason(stop) };
    }
    const clause = choosePhrase(listClauses({ ...stop, place }, commonClimate));
    return {
      ...proposalInput,
      reason: `${pickVariant(listOpenings(place), place)} ${getNoun(place)}, ${clause}.`,
    };
  });
}
