import { WEEKDAYS } from '../src/index.ts';

function buildPlace(name: string, lat: number, lng: number, timezone = 'Europe/Lisbon') {
  return { providerPlaceId: `test:${name}`, name, lat, lng, timezone };
}

export const CASTLE = buildPlace('Castle', 38.7139, -9.1335);
/** An 8-minute walk from the castle. */
export const CATHEDRAL = buildPlace('Cathedral', 38.7099, -9.1326);
/** 34 minutes from the castle. */
export const TOWER = buildPlace('Tower', 38.6916, -9.216);
export const LISBON_HOTEL = buildPlace('Lisbon hotel', 38.7107, -9.1421);
export const LISBON_STATION = buildPlace('Lisbon station', 38.7137, -9.1228);
export const LISBON_AIRPORT = buildPlace('Lisbon airport', 38.7742, -9.1342);
export const PORTO_STATION = buildPlace('Porto station', 41.1488, -8.5854);
export const MADRID_AIRPORT = buildPlace('Madrid airport', 40.4719, -3.5626, 'Europe/Madrid');
export const MADRID_HOTEL = buildPlace('Madrid hotel', 40.4168, -3.7038, 'Europe/Madrid');

/** Lands at 10:00 on the next day. */
export const NEW_YORK_FLIGHT = {
  type: 'flight',
  title: 'New York to Lisbon',
  startTime: '22:00',
  durationMin: 420,
  startTimezone: 'America/New_York',
  endPlace: LISBON_AIRPORT,
} as const;

/** Lands at 18:30 on the previous day. */
export const TOKYO_FLIGHT = {
  type: 'flight',
  title: 'Tokyo to Los Angeles',
  startTime: '00:30',
  durationMin: 600,
  startTimezone: 'Asia/Tokyo',
  endTimezone: 'America/Los_Angeles',
} as const;

export function buildDailyHours(dayHours: string) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayHours]));
}
