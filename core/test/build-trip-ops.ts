import {
  addDaysToDate,
  buildCreateOp,
  buildCreateTripOps,
  createId,
  EMPTY_TRIP_STATE,
  type FieldsInput,
  type Op,
} from '../src/index.ts';

export interface EventInput extends Partial<FieldsInput<'event'>> {
  id?: string;
  /** Zero-based; the first day by default. */
  dayIndex?: number;
  place?: Partial<FieldsInput<'place'>>;
  endPlace?: Partial<FieldsInput<'place'>>;
  booking?: Partial<FieldsInput<'booking'>>;
}

export interface TripInput extends Partial<Omit<FieldsInput<'trip'>, 'endDate'>> {
  id?: string;
  dayCount?: number;
  /** In `sortOrder`. Each lasts 60 minutes by default. */
  events?: EventInput[];
}

function buildPlaceOps(place: EventInput['place']): Op[] {
  const defaults = { name: 'Place', lat: 38.7139, lng: -9.1335 };
  return place
    ? [buildCreateOp(EMPTY_TRIP_STATE, 'place', createId(), { ...defaults, ...place })]
    : [];
}

function buildEventOps(event: EventInput, eventIndex: number, dayOps: Op[]): Op[] {
  const { id = createId(), dayIndex = 0, place, endPlace, booking, ...fields } = event;
  const placeOps = buildPlaceOps(place);
  const endPlaceOps = buildPlaceOps(endPlace);
  const eventOp = buildCreateOp(EMPTY_TRIP_STATE, 'event', id, {
    dayId: dayOps[dayIndex].id,
    title: `Event ${eventIndex + 1}`,
    durationMin: 60,
    sortOrder: (eventIndex + 1) * 1024,
    placeId: placeOps[0]?.id,
    endPlaceId: endPlaceOps[0]?.id,
    ...fields,
  });
  const bookingOps = booking
    ? [buildCreateOp(EMPTY_TRIP_STATE, 'booking', createId(), { ...booking, eventId: id })]
    : [];
  return [...placeOps, ...endPlaceOps, eventOp, ...bookingOps];
}

/** Returns the ops that create a trip; by default Lisbon, Thursday 3 to Saturday 5 June 2027. */
export function buildTripOps(input: TripInput = {}): { tripId: string; ops: Op[] } {
  const {
    id: tripId = createId(),
    dayCount = 3,
    startDate = '2027-06-03',
    events = [],
    ...fields
  } = input;
  const [tripOp, ...dayOps] = buildCreateTripOps(tripId, {
    title: 'Lisbon',
    destination: 'Lisbon, Portugal',
    destinationLat: 38.7251,
    destinationLng: -9.1498,
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    startDate,
    endDate: addDaysToDate(startDate, dayCount - 1),
    ...fields,
  });
  const eventOps = events.flatMap((event, eventIndex) => buildEventOps(event, eventIndex, dayOps));
  return { tripId, ops: [tripOp, ...dayOps, ...eventOps] };
}
