import { WEEKDAYS, type OpeningHours } from '@daybyday/core';
import type { EventInput } from '@daybyday/core/test/build-trip-ops';

function createDailyHours(hours: string): OpeningHours {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, hours]));
}

const HEATHROW = {
  name: 'London Heathrow Airport',
  providerPlaceId: 'airport:LHR',
  category: 'airport',
  lat: 51.4706,
  lng: -0.4619,
  timezone: 'Europe/London',
};
const LISBON_AIRPORT = {
  name: 'Lisbon Airport',
  providerPlaceId: 'airport:LIS',
  category: 'airport',
  lat: 38.7813,
  lng: -9.1359,
  timezone: 'Europe/Lisbon',
};

/** The hotel is booked for one of the two nights, so that Trip check has something to show. */
export const SAMPLE_EVENTS: EventInput[] = [
  {
    type: 'flight',
    title: 'London to Lisbon',
    startTime: '07:10',
    durationMin: 170,
    startTimezone: 'Europe/London',
    endTimezone: 'Europe/Lisbon',
    place: HEATHROW,
    endPlace: LISBON_AIRPORT,
    booking: { provider: 'TAP Air Portugal', confirmationCode: 'K7Q2XM', seat: '14C' },
  },
  {
    type: 'meal',
    title: 'Lunch',
    startTime: '12:30',
    durationMin: 75,
    place: {
      name: 'Time Out Market',
      providerPlaceId: 'place:lisbon:time-out-market',
      address: 'Av. 24 de Julho',
      category: 'restaurant',
      lat: 38.7071,
      lng: -9.1459,
      openingHours: createDailyHours('10:00-00:00'),
    },
  },
  {
    type: 'lodging',
    title: 'Casa do Chiado',
    startTime: '15:00',
    durationMin: 0,
    nightCount: 1,
    place: {
      name: 'Casa do Chiado',
      address: 'Rua Garrett',
      category: 'lodging',
      lat: 38.7107,
      lng: -9.1412,
    },
    booking: { provider: 'Casa do Chiado', confirmationCode: '48213377' },
  },
  {
    title: 'Belém Tower and riverside',
    startTime: '16:00',
    durationMin: 120,
    note: 'Buy tickets ahead',
    place: {
      name: 'Belém Tower',
      providerPlaceId: 'place:lisbon:belem-tower',
      address: 'Av. Brasília',
      category: 'sight',
      lat: 38.6916,
      lng: -9.216,
      openingHours: { ...createDailyHours('09:30-18:00'), mon: 'closed' },
    },
  },
  {
    dayIndex: 1,
    title: 'São Jorge Castle',
    startTime: '10:00',
    durationMin: 90,
    place: {
      name: 'São Jorge Castle',
      providerPlaceId: 'place:lisbon:sao-jorge-castle',
      address: 'Rua de Santa Cruz do Castelo',
      category: 'sight',
      lat: 38.7139,
      lng: -9.1335,
      openingHours: createDailyHours('09:00-18:00'),
    },
  },
  {
    dayIndex: 1,
    title: 'Fado Museum',
    startTime: '16:30',
    durationMin: 60,
    place: {
      name: 'Fado Museum',
      providerPlaceId: 'place:lisbon:fado-museum',
      address: 'Largo do Chafariz de Dentro',
      category: 'museum',
      lat: 38.7112,
      lng: -9.1277,
      openingHours: { ...createDailyHours('10:00-18:00'), mon: 'closed' },
    },
  },
  {
    dayIndex: 1,
    type: 'meal',
    title: 'Seafood dinner',
    startTime: '20:00',
    durationMin: 105,
    place: {
      name: 'Cervejaria Ramiro',
      providerPlaceId: 'place:lisbon:cervejaria-ramiro',
      address: 'Av. Almirante Reis',
      category: 'restaurant',
      lat: 38.7206,
      lng: -9.1357,
    },
    booking: { provider: 'Cervejaria Ramiro', confirmationCode: 'R-2291' },
  },
  {
    dayIndex: 2,
    title: 'National Tile Museum',
    startTime: '10:30',
    durationMin: 90,
    place: {
      name: 'National Tile Museum',
      providerPlaceId: 'place:lisbon:national-tile-museum',
      address: 'Rua da Madre de Deus',
      category: 'museum',
      lat: 38.7249,
      lng: -9.1138,
      openingHours: { ...createDailyHours('10:00-18:00'), mon: 'closed' },
    },
  },
  {
    dayIndex: 2,
    type: 'flight',
    title: 'Lisbon to London',
    startTime: '19:05',
    durationMin: 165,
    startTimezone: 'Europe/Lisbon',
    endTimezone: 'Europe/London',
    place: LISBON_AIRPORT,
    endPlace: HEATHROW,
    booking: { provider: 'TAP Air Portugal', confirmationCode: 'K7Q2XM', seat: '9A' },
  },
];
