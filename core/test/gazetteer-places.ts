import { DEFAULT_PLACE_DETAILS, type GazetteerPlace } from '../src/index.ts';
import { buildDailyHours, CASTLE } from './places.ts';

/** By default a sight beside the castle that takes 45 minutes and is open from 09:00 to 22:00. */
export function buildGazetteerPlace(
  name: string,
  fields: Partial<GazetteerPlace> = {},
): GazetteerPlace {
  return {
    ...DEFAULT_PLACE_DETAILS,
    id: `test:${name}`,
    lat: CASTLE.lat,
    lng: CASTLE.lng,
    timezone: CASTLE.timezone,
    address: '',
    category: 'sight',
    openingHours: buildDailyHours('09:00-22:00'),
    currency: null,
    interests: [],
    visitMinutes: 45,
    popularity: 50,
    ...fields,
    name,
  };
}
