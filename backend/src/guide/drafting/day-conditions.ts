import {
  getOpeningHours,
  getWeekday,
  shiftTime,
  type DestinationDetails,
  type GazetteerPlace,
  type LocalDate,
  type PlaceCategory,
  type StartLimits,
} from '@daybyday/core';
import { SIGHT_CATEGORIES, type Candidate } from '../planning/candidate.ts';
import { getEarlierTime } from '../planning/compare-times.ts';
import { findSolarTime, getVisitLimits, isEveningPlace } from '../planning/visit-times.ts';

/** Sights close for Christmas and New Year in these zones, with the exceptions below. */
const CLOSING_ZONE_PATTERN = /^(Europe|America|Atlantic|Arctic|Australia|Pacific)\//;
const CLOSING_HOLIDAYS: Record<string, { open: string[]; closed: string[] } | undefined> = {
  '12-25': { open: ['BA', 'ME', 'RS', 'RU', 'TR'], closed: ['CY', 'NA', 'PH', 'ZA'] },
  '01-01': { open: ['AU', 'NZ', 'TR'], closed: ['CY', 'JP', 'PH'] },
};
const CHRISTMAS_EVE_CLOSING_TIME = '15:00';
const RETAIL_CATEGORIES: PlaceCategory[] = ['market', 'shop'];

/** A theme park this popular is open on every holiday. */
const THEME_PARK = { minPopularity: 80, minVisitMinutes: 360 };

const COLD_BEACH = { maxHighC: 19, visitMinutes: 45 };
const LATEST_MORNING_START = '11:00';
const LATEST_SUNSET_VISIT = { adults: '21:45', children: '19:00' };
const HEAT = {
  minHighC: 37,
  minVisitMinutes: 45,
  latestMorningStart: '10:30',
  earliestAfternoonStart: '16:00',
};

/** What decides when a place can be visited on one day, besides its own hours. */
export interface DayConditions {
  date: LocalDate;
  /** Null for a town that the catalogue lacks. */
  destination: DestinationDetails | null;
  preferences: { hasChildren?: boolean };
}

/** Tells whether nearly everything with a ticket office closes, whatever its listed hours say. */
export function isClosingHoliday(date: LocalDate, destination: DestinationDetails | null): boolean {
  const countries = CLOSING_HOLIDAYS[date.slice(5)];
  if (!countries || !destination) {
    return false;
  }
  return CLOSING_ZONE_PATTERN.test(destination.place.timezone)
    ? !countries.open.includes(destination.countryCode)
    : countries.closed.includes(destination.countryCode);
}

/** The fourth Thursday of November closes most museums of the United States. */
function isThanksgiving(date: LocalDate, destination: DestinationDetails | null): boolean {
  return (
    destination?.countryCode === 'US' && /-11-2[2-8]$/.test(date) && getWeekday(date) === 'thu'
  );
}

function closesOnHolidays(place: GazetteerPlace): boolean {
  const { category, priceLevel, tags, popularity, visitMinutes } = place;
  const isFreeToEnter = !priceLevel && (tags.includes('outdoor') || tags.includes('religious'));
  const isThemePark =
    category === 'entertainment' &&
    place.interests.includes('kids') &&
    popularity >= THEME_PARK.minPopularity &&
    visitMinutes >= THEME_PARK.minVisitMinutes;
  return (
    RETAIL_CATEGORIES.includes(category) ||
    (SIGHT_CATEGORIES.includes(category) && !isFreeToEnter && !isThemePark)
  );
}

function findHighC(date: LocalDate, destination: DestinationDetails | null): number | undefined {
  return destination?.climate?.months[Number(date.slice(5, 7)) - 1].highC;
}

/** In a month that is too cold for swimming, a beach is only a walk. */
export function shortenColdBeachVisit(
  place: Candidate,
  date: LocalDate,
  destination: DestinationDetails | null,
): Candidate {
  const isCold = (findHighC(date, destination) ?? Infinity) <= COLD_BEACH.maxHighC;
  return isCold && place.category === 'beach'
    ? { ...place, visitMinutes: Math.min(place.visitMinutes, COLD_BEACH.visitMinutes) }
    : place;
}

export function isClosedAllDay(
  place: GazetteerPlace,
  date: LocalDate,
  destination: DestinationDetails | null,
): boolean {
  return (
    getOpeningHours(place, date)?.[getWeekday(date)] === 'closed' ||
    (isClosingHoliday(date, destination) && closesOnHolidays(place)) ||
    (place.category === 'museum' && isThanksgiving(date, destination))
  );
}

/** Returns every start at which a visit makes sense. */
export function getPossibleLimits(
  place: GazetteerPlace,
  { date, destination }: DayConditions,
): StartLimits {
  const limits = getVisitLimits(place, date);
  const closesEarly =
    date.endsWith('12-24') &&
    isClosingHoliday(date.replace(/24$/, '25'), destination) &&
    closesOnHolidays(place);
  if (!closesEarly) {
    return limits;
  }
  const latestStart = shiftTime(CHRISTMAS_EVE_CLOSING_TIME, -place.visitMinutes);
  return { ...limits, latestStart: getEarlierTime(latestStart, limits.latestStart) };
}

/**
 * Returns the parts of the day that suit the place best: the sunset or the morning where its tags
 * say so, and outdoors in a hot month any time but midday. Empty if any possible start will do.
 */
export function listBestLimits(place: GazetteerPlace, conditions: DayConditions): StartLimits[] {
  const { date, destination, preferences } = conditions;
  const { tags, visitMinutes } = place;
  const limits = getPossibleLimits(place, conditions);
  const sunset = tags.includes('sunset') && findSolarTime(place, date, 'sunset');
  if (sunset && sunset <= LATEST_SUNSET_VISIT[preferences.hasChildren ? 'children' : 'adults']) {
    const start = shiftTime(sunset, -visitMinutes);
    return [{ earliestStart: shiftTime(start, -30), latestStart: shiftTime(start, 15) }];
  }
  const limitStart = (latestStart: string): StartLimits => ({
    ...limits,
    latestStart: getEarlierTime(latestStart, limits.latestStart),
  });
  if (tags.includes('morning')) {
    return [limitStart(LATEST_MORNING_START)];
  }
  const isInHeat =
    (findHighC(date, destination) ?? 0) >= HEAT.minHighC &&
    visitMinutes >= HEAT.minVisitMinutes &&
    tags.includes('outdoor') &&
    !isEveningPlace(place);
  return isInHeat
    ? [
        limitStart(HEAT.latestMorningStart),
        { ...limits, earliestStart: HEAT.earliestAfternoonStart },
      ]
    : [];
}
