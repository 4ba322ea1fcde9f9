import {
  convertToInstant,
  convertToWallClock,
  SEASON_TAGS,
  shiftTime,
  type GazetteerPlace,
  type LocalDate,
  type LocalTime,
  type PlaceCategory,
  type StartLimits,
} from '@daybyday/core';
import { getTimes } from 'suncalc';
import { getLaterTime } from './compare-times.ts';

const UNLIT_CATEGORIES: PlaceCategory[] = ['park', 'beach', 'viewpoint'];
/** The hours assumed for a place whose own are unknown. */
const USUAL_HOURS = { opening: '10:00', closing: '17:30' };
const USUAL_MARKET_HOURS = { opening: '09:00', closing: '15:30' };
const LATEST_SIGHTSEEING_END = '19:30';
const POLAR_NIGHT_TWILIGHT = { sunrise: '10:00', sunset: '14:00' };
const CAFE_LIMITS: StartLimits = { earliestStart: '14:30', latestStart: '17:30' };
const EVENING_START_RANGE = ['18:00', '20:30'];
const BAR_LIMITS: StartLimits = { earliestStart: '20:00' };

/** Returns the local time of a solar event, or null if it does not happen on `date` at `place`. */
export function findSolarTime(
  place: GazetteerPlace,
  date: LocalDate,
  name: 'sunrise' | 'sunset',
): LocalTime | null {
  const noon = new Date(convertToInstant(date, '12:00', place.timezone));
  const instant = getTimes(noon, place.lat, place.lng)[name]?.getTime();
  const wallClock = instant ? convertToWallClock(instant, place.timezone) : null;
  return wallClock?.date === date ? wallClock.time : null;
}

function getLocalSeason({ lat }: GazetteerPlace, date: LocalDate): (typeof SEASON_TAGS)[number] {
  const monthsSinceSpring = (Number(date.slice(5, 7)) + (lat < 0 ? 3 : 9)) % 12;
  return SEASON_TAGS[Math.floor(monthsSinceSpring / 3)];
}

export function isInSeason(place: GazetteerPlace, date: LocalDate): boolean {
  const seasons = SEASON_TAGS.filter((season) => place.tags.includes(season));
  return seasons.length === 0 || seasons.includes(getLocalSeason(place, date));
}

export function isEveningPlace({ tags, name }: GazetteerPlace): boolean {
  return tags.includes('evening') || /\bnight market\b/i.test(name);
}

function getDaylight(
  place: GazetteerPlace,
  date: LocalDate,
): { sunrise: LocalTime; sunset: LocalTime } {
  const [sunrise, sunset] = [
    findSolarTime(place, date, 'sunrise'),
    findSolarTime(place, date, 'sunset'),
  ];
  return !sunset && getLocalSeason(place, date) !== 'summer' && !sunrise
    ? POLAR_NIGHT_TWILIGHT
    : { sunrise: sunrise ?? '00:00', sunset: sunset ?? '23:59' };
}

function getDaytimeLimits(place: GazetteerPlace, date: LocalDate): Required<StartLimits> {
  const { category, tags, openingHours, visitMinutes } = place;
  const needsDaylight =
    tags.includes('outdoor') || (UNLIT_CATEGORIES.includes(category) && !tags.includes('indoor'));
  let { opening, closing } = category === 'market' ? USUAL_MARKET_HOURS : USUAL_HOURS;
  if (needsDaylight && (openingHours || category !== 'market')) {
    ({ sunrise: opening, sunset: closing } = getDaylight(place, date));
  } else if (openingHours) {
    [opening, closing] = ['00:00', LATEST_SIGHTSEEING_END];
  }
  const [latestEnd] = [closing, LATEST_SIGHTSEEING_END].sort();
  // An all-day visit may outlast a short winter day.
  const latestStart = getLaterTime(shiftTime(latestEnd, -visitMinutes), '10:00');
  return { earliestStart: opening, latestStart };
}

/** Returns when a visit makes sense, whatever the opening hours allow: no park after dark. */
export function getVisitLimits(place: GazetteerPlace, date: LocalDate): StartLimits {
  if (place.category === 'cafe') {
    return CAFE_LIMITS;
  }
  if (place.category === 'bar') {
    return BAR_LIMITS;
  }
  if (isEveningPlace(place)) {
    return { earliestStart: [getDaylight(place, date).sunset, ...EVENING_START_RANGE].sort()[1] };
  }
  return getDaytimeLimits(place, date);
}
