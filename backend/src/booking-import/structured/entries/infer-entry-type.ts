import type { EventType } from '@daybyday/core';
import { findFlightNumber } from '../../text/find-codes.ts';
import { findLabeledRoute } from '../../text/find-route.ts';
import { inferEventType } from '../../text/infer-event-type.ts';
import { findCoach } from '../find-seats.ts';
import { removeSymbols } from './clean-title.ts';
import { findEntryRoute, FLIGHT_PREFIX, hasArrow, VEHICLE_PREFIX } from './find-entry-route.ts';
import { parseStayTitle, type StayTitle } from './parse-stay-title.ts';
import { findNightCount, isOvernight, type PlanEntry } from './plan-entry.ts';

const FLIGHT_SYMBOL = /[✈🛫🛬🛩]/u;
const VEHICLE_SYMBOL = /[🚂-🚙⛴🛳🚢🚤]/u;
const STAY_SYMBOL = /[🏨🛏🏡🏠🛌🏕⛺]/u;
const MEAL_WORDS =
  /(?<!\p{L})(?:(?<!(?:and|&) )breakfast|supper|frühstück|mittagessen|abendessen|déjeuner|dîner|desayuno|almuerzo|cena|colazione|pranzo|almoço|jantar)(?!\p{L})|[🍽🍴]/iu;
const STAY_WORDS = /\b(?:airbnb|b ?& ?b|bed (?:and|&) breakfast|accommodation|lodging|ryokan)\b/i;
const STAY_PREFIX = /^(?:stay(?:ing)?|sleep|overnight|(?:\d+ )?nights?)(?::| (?:at|in)\b)/i;
/** In "Drinks at the hotel" and "Hotel pick-up", the hotel is only where something happens. */
const STAY_AS_LOCATION =
  /(?<!arriv(?:e|al) )\b(?:at|to|from|near|by|leave|depart) .*\b(?:h[oô]s?tel|apartment|airbnb)\b|\b(?:pick[ -]?up|pool|bar|lobby|shuttle|gym|hotel spa|h[oô]tel de ville)\b/i;
/** A check-in that is not a stay's. */
const OTHER_CHECK_IN =
  /\b(?:flight|online|airline|airport check|at (?:the )?airport$|opens|bag drop|conference|registration|race|cruise|with|call|weekly|daily)\b|[✈🛫]/iu;
/** "Kayak tour check-in" is not a stay's either, whereas "Novotel Tour Eiffel check-in" is. */
const OTHER_CHECK_IN_NAME =
  /(?:athon|\b(?:tour|ferry|boat|ship|train|bus|event|festival|workshop|class|course|dive|rental))$/i;
/** In "Pack for the flight" and "Buy train tickets", nobody travels yet. */
const VEHICLE_AS_TOPIC =
  /^(?:buy|book|pack|print|confirm|collect|prepare|wake|get ready|leave for)\b|\b(?:tasting|simulator)\b/i;
/** In "Benfica - Porto" and "Day trip to Sintra", the two parts are not the ends of a journey. */
const OUTING =
  /^\W*(?:day|trip|walk|hike|excursion|visit|welcome)\b|\b(?:row \w{1,2}\b|kick[ -]?off|stadi|estádio|estadio|arena)/i;
/** Classes of train that look like an airline's code. */
const TRAIN_NUMBER = /^(?:IC|EC|EN|ES|IR|NJ|RB|RE|RJ|RV|AP) /;

/** "Check out the market" is a visit. */
function inferStayTitleType({ kind, name }: StayTitle, title: string): EventType {
  if (kind === 'checkIn') {
    const isOtherCheckIn = OTHER_CHECK_IN.test(title) || OTHER_CHECK_IN_NAME.test(name ?? '');
    return isOtherCheckIn || findFlightNumber(title) ? 'other' : 'lodging';
  }
  const isVisit =
    name && /check out (?!of |from )/i.test(title) && inferEventType(name) !== 'lodging';
  return isVisit ? 'activity' : 'other';
}

function isOuting({ title, description, location }: PlanEntry): boolean {
  return (
    !hasArrow(title) &&
    !findFlightNumber(title) &&
    OUTING.test([title, description, location].join('\n'))
  );
}

function inferJourneyType({ title, description }: PlanEntry): EventType | undefined {
  const route = findEntryRoute(title) ?? findLabeledRoute(description);
  const flightNumber = findFlightNumber(title);
  if (FLIGHT_SYMBOL.test(title) && (route ?? flightNumber)) {
    return 'flight';
  }
  if (!route) {
    return undefined;
  }
  // A description also says how to get to a venue, so its words count only beside a whole route.
  const descriptionType = route[0].locationName && inferEventType(description);
  if (VEHICLE_SYMBOL.test(title) || (!flightNumber && findCoach(description))) {
    return 'transport';
  }
  if (flightNumber && route[0].airportCode) {
    return 'flight';
  }
  const hasProperNames = route.every(({ locationName = '' }) => /^\p{Lu}/u.test(locationName));
  if (hasProperNames && flightNumber) {
    const isTrain =
      TRAIN_NUMBER.test(flightNumber) ||
      /\b(?:coach|carriage|platform) \w{1,2}\b/i.test(description);
    return isTrain && descriptionType !== 'flight' ? 'transport' : 'flight';
  }
  if (hasProperNames && (descriptionType === 'flight' || descriptionType === 'transport')) {
    return descriptionType;
  }
  if (route.every(({ airportCode }) => airportCode)) {
    return 'flight';
  }
  const hasTrainNumber = hasProperNames && /\b[A-Z]{3} ?\d{2,5}\b/.test(title);
  return hasArrow(title) || hasTrainNumber ? 'transport' : undefined;
}

function inferKeywordType(title: string): EventType | undefined {
  const text = removeSymbols(title);
  if (FLIGHT_PREFIX.test(text)) {
    return 'flight';
  }
  if (VEHICLE_PREFIX.test(text)) {
    return 'transport';
  }
  if (STAY_PREFIX.test(text)) {
    return 'lodging';
  }
  const type = inferEventType(text.replace(/check[ -]?(?:in|out)/gi, ''));
  if (VEHICLE_AS_TOPIC.test(text) && type !== 'meal') {
    return 'activity';
  }
  if (type && type !== 'lodging') {
    return type;
  }
  if (MEAL_WORDS.test(title)) {
    return 'meal';
  }
  return (type ?? STAY_WORDS.test(text)) && !STAY_AS_LOCATION.test(text) ? 'lodging' : undefined;
}

/** Any entry can mention that day's check-out, so a stay must also last overnight or have a check-in. */
function isDescribedAsStay(entry: PlanEntry): boolean {
  const { title, description, start } = entry;
  const hasCheckOut = /check[ -]?out\b(?! (?:the|our|this)\b)/i.test(description);
  const hasCheckIn = /check[ -]?in\b/i.test(description);
  // A night train lasts overnight too.
  const hasLength =
    (hasCheckOut && (hasCheckIn || !start.time)) || findNightCount(entry) !== undefined;
  if (isOvernight(entry)) {
    return (
      hasLength ||
      STAY_SYMBOL.test(title) ||
      /\b(?:inn|lodge|resort|h[oô]s?tel|suites|villa)\b/i.test(title)
    );
  }
  return STAY_SYMBOL.test(title)
    ? hasLength || !start.time
    : hasCheckOut && /^check[ -]?in\b/im.test(description);
}

/** Returns the type that an entry's title suggests, or else its description. */
export function inferEntryType(entry: PlanEntry): EventType {
  const { title } = entry;
  const stayTitle = parseStayTitle(title);
  const keywordType = inferKeywordType(title);
  if (stayTitle && (!stayTitle.isCompound || !keywordType || keywordType === 'lodging')) {
    return inferStayTitleType(stayTitle, title);
  }
  const journeyType = isOuting(entry) ? undefined : inferJourneyType(entry);
  const isJourneyTitle = keywordType === 'flight' || keywordType === 'transport';
  if (!journeyType && !isJourneyTitle && isDescribedAsStay(entry)) {
    return 'lodging';
  }
  // The ends of "Hotel Azul → Tile Museum" do not tell its type.
  const type = hasArrow(title) && !isJourneyTitle ? journeyType : (keywordType ?? journeyType);
  return type ?? 'activity';
}

/** Returns the two names in a title that may be a journey's, if it does not say how one travels. */
export function findPossibleRoute(entry: PlanEntry): string[] | undefined {
  const { title } = entry;
  const hasTypeHint =
    inferKeywordType(title) ??
    findFlightNumber(title) ??
    (FLIGHT_SYMBOL.test(title) || VEHICLE_SYMBOL.test(title));
  const names = findEntryRoute(title)?.flatMap(({ locationName }) => locationName ?? []);
  return !hasTypeHint && !isOuting(entry) && names?.length === 2 ? names : undefined;
}
