import {
  convertToInstant,
  convertToWallClock,
  shiftTime,
  type GazetteerPlace,
  type LocalDate,
  type LocalTime,
  type PlaceCategory,
  type StartLimits,
  type Stop,
} from '@daybyday/core';
import { getTimes } from 'suncalc';
import { isShowVenue, type Candidate } from './candidate.ts';

export interface GuideStop extends Stop {
  place: Candidate | null;
  /** Set on a stop that is timed for the sunset. */
  sunsetTime?: LocalTime;
}

const OUTDOOR_CATEGORIES: PlaceCategory[] = ['park', 'beach', 'viewpoint'];
/** The hours assumed for a place whose own are unknown. */
const USUAL_HOURS = { opening: '10:00', closing: '18:00' };
const USUAL_MARKET_HOURS = { opening: '10:00', closing: '15:30' };
const LATEST_SIGHTSEEING_END = '19:30';
const CAFE_LIMITS: StartLimits = { earliestStart: '15:00', latestStart: '17:30' };
const EVENING_LIMITS: StartLimits = { earliestStart: '19:00' };
const BAR_LIMITS: StartLimits = { earliestStart: '20:30' };

/** Returns null if the sun does not set on `date` at `place`. */
export function findSunsetTime(place: GazetteerPlace, date: LocalDate): LocalTime | null {
  const noon = new Date(convertToInstant(date, '12:00', place.timezone));
  const instant = getTimes(noon, place.lat, place.lng).sunset?.getTime();
  const sunset = instant ? convertToWallClock(instant, place.timezone) : null;
  return sunset?.date === date ? sunset.time : null;
}

function isEveningPlace(place: GazetteerPlace): boolean {
  const isMarketOrShop = place.category === 'market' || place.category === 'shop';
  return (
    isShowVenue(place) ||
    (place.interests.includes('nightlife') && (isMarketOrShop || /\bnight\b/i.test(place.name)))
  );
}

/** Returns when a visit makes sense, whatever the opening hours allow: no park after dark. */
export function getVisitLimits(place: GazetteerPlace, date: LocalDate): StartLimits {
  if (place.category === 'cafe' || place.category === 'bar') {
    return place.category === 'cafe' ? CAFE_LIMITS : BAR_LIMITS;
  }
  if (isEveningPlace(place)) {
    return EVENING_LIMITS;
  }
  const isOutdoors = OUTDOOR_CATEGORIES.includes(place.category);
  const usualHours = place.category === 'market' ? USUAL_MARKET_HOURS : USUAL_HOURS;
  const assumedHours = place.openingHours || isOutdoors ? undefined : usualHours;
  const [latestEnd] = [
    assumedHours?.closing ?? LATEST_SIGHTSEEING_END,
    (isOutdoors && findSunsetTime(place, date)) || LATEST_SIGHTSEEING_END,
  ].sort();
  return {
    earliestStart: assumedHours?.opening,
    latestStart: shiftTime(latestEnd, -place.visitMinutes),
  };
}

export function createVisitStop(place: Candidate, date: LocalDate): GuideStop {
  return { id: place.id, place, durationMin: place.visitMinutes, ...getVisitLimits(place, date) };
}
