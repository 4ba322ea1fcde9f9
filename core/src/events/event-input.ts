import type { PlaceInput } from '../places/place-input.ts';
import type { Fields } from '../schemas/index.ts';

export type BookingInput = Partial<Omit<Fields<'booking'>, 'eventId'>>;

/** An absent or undefined field stays as it is; null removes the place or the booking. */
export interface EventChanges extends Partial<
  Omit<Fields<'event'>, 'placeId' | 'endPlaceId' | 'sortOrder'>
> {
  place?: PlaceInput | null;
  endPlace?: PlaceInput | null;
  booking?: BookingInput | null;
}

/** The fields that decide from which event another inherits its zone. */
export type EventPosition = Pick<NewEvent, 'dayId' | 'startTime' | 'type'>;

export interface NewEvent extends EventChanges {
  /** A new id by default. */
  id?: string;
  dayId: string;
  title: string;
}
