import {
  DEFAULT_PLACE_DETAILS,
  WEEKDAYS,
  type DestinationDetails,
  type GazetteerPlace,
  type TripState,
  type Weekday,
} from '@daybyday/core';
import { buildTripState, type TripInput } from '@daybyday/core/test/build-trip';
import { DraftService } from '../../src/guide/drafting/draft.service.ts';
import {
  DEFAULT_CONSTRAINTS,
  type PlanningConstraints,
} from '../../src/guide/drafting/planning-constraints.ts';
import { TripGazetteer } from '../../src/guide/planning/trip-gazetteer.ts';

/** That of the default trip, which starts on Thursday 3 June 2027. */
const CENTER = { lat: 38.7251, lng: -9.1498 };
const KM_PER_DEGREE = { lat: 111.2, lng: 86.7 };

interface PlaceInput extends Partial<GazetteerPlace> {
  northKm?: number;
  eastKm?: number;
  hours?: string;
  closedDays?: Weekday[];
}

/** By default an hour's sight at the centre. */
export function buildPlace(name: string, input: PlaceInput = {}): GazetteerPlace {
  const { northKm = 0.1, eastKm = 0, hours = '09:00-18:00', closedDays = [], ...fields } = input;
  return {
    ...DEFAULT_PLACE_DETAILS,
    id: name,
    name,
    lat: CENTER.lat + northKm / KM_PER_DEGREE.lat,
    lng: CENTER.lng + eastKm / KM_PER_DEGREE.lng,
    address: '',
    timezone: 'Europe/Lisbon',
    currency: null,
    openingHours: Object.fromEntries(
      WEEKDAYS.map((day) => [day, closedDays.includes(day) ? 'closed' : hours]),
    ),
    category: 'sight',
    interests: [],
    visitMinutes: 60,
    popularity: 50,
    ...fields,
  };
}

export function buildRestaurant(name: string, input: PlaceInput = {}) {
  return buildPlace(name, { category: 'restaurant', hours: '11:00-23:00', ...input });
}

export function buildDestination(
  places: GazetteerPlace[],
  { place = buildPlace('Town'), ...fields }: Partial<DestinationDetails> = {},
) {
  return {
    id: place.name,
    place: { ...place, category: 'city', destinationId: place.name },
    places,
    kind: 'town',
    countryCode: 'PT',
    lunchTime: '12:30',
    dinnerTime: '19:00',
    airports: [],
    connections: [],
    dayTrips: [],
    climate: null,
    ...fields,
  } as DestinationDetails;
}

function createPlacesService(destinations: DestinationDetails[]) {
  const places = destinations.flatMap((destination) => destination.places);
  return {
    findPlacesByIds: async () => new Map(places.map((place) => [place.id, place])),
    findTopPlaces: async () => [],
    resolvePlace: async () => null,
    searchPlaces: async ({ query }: { query: string }) =>
      destinations.map(({ place }) => place).filter(({ name }) => name === query),
  } as never;
}

export function createGazetteer(places: GazetteerPlace[], state: TripState) {
  return new TripGazetteer(createPlacesService([buildDestination(places)]), state);
}

interface DraftInput extends TripInput {
  constraints?: Partial<PlanningConstraints>;
  state?: TripState;
}

/** Runs the planner on a catalogue of `destinations` alone, by default for one day. */
export async function draftRoute(
  destinations: DestinationDetails[],
  { constraints, state, ...trip }: DraftInput = {},
) {
  const places = createPlacesService(destinations);
  const destinationsService = {
    findNearestDestinations: async () => destinations,
    findDestinationDetails: async (id: string) => destinations.find((other) => other.id === id),
  } as never;
  const { text, days } = await new DraftService(destinationsService, places).createDraft({
    gazetteer: new TripGazetteer(places, state ?? buildTripState({ dayCount: 1, ...trip })),
    readConstraints: async () => ({ ...DEFAULT_CONSTRAINTS, ...constraints }),
    firstIndex: 0,
  });
  const cards = days.flatMap(({ dayIndex, proposalInputs }) =>
    proposalInputs.map(({ event, reason }) => ({ ...event, dayIndex, reason })),
  );
  return {
    text,
    days,
    titles: cards.map(({ title }) => title),
    findCard: (title: string) => cards.findLast((card) => card.title === title),
  };
}

export function draftStay(places: GazetteerPlace[], input?: DraftInput) {
  return draftRoute([buildDestination(places)], input);
}
