import {
  getEventEnd,
  isRental,
  isTimedEvent,
  type PlanDay,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import type { Place } from '../schemas/index.ts';
import { isJourney } from '../travel/index.ts';

/** "Time Out Market, Av. 24 de Julho". */
export function formatPlace(place: Place | null): string {
  return [place?.name, place?.address].filter(Boolean).join(', ');
}

/** Says where a journey ends or a hire car is returned; '' for any other event. */
export function describeEndPlace(event: PlanEvent): string {
  if (isRental(event)) {
    return event.returnPlace ? `Return at: ${formatPlace(event.returnPlace)}` : '';
  }
  return isJourney(event) && event.endPlace ? `To: ${formatPlace(event.endPlace)}` : '';
}

/** Returns the addresses that the event's title and subtitle do not give. */
export function listPlaceLines(event: PlanEvent): (string | null)[] {
  const { title, place, endPlace } = event;
  if (isRental(event)) {
    return [place?.address ?? null];
  }
  if (isJourney(event)) {
    const addsDetail = [place, endPlace].some((stop) => !title.includes(formatPlace(stop)));
    return addsDetail
      ? [place && `From ${formatPlace(place)}`, endPlace && `To ${formatPlace(endPlace)}`]
      : [];
  }
  return [place && title.includes(place.name) ? place.address : formatPlace(place)];
}

export function formatRoute(stopNames: readonly string[]): string {
  return stopNames.join(' → ');
}

function isSpentOnBoard(days: readonly PlanDay[], { index, date }: PlanDay): boolean {
  const endsLater = (event: PlanEvent): boolean =>
    isJourney(event) && isTimedEvent(event) && getEventEnd(event).date > date;
  return days.slice(0, index).some(({ events }) => events.some(endsLater));
}

/**
 * "Kyoto", "Tokyo → Kyoto" on the day of the journey, or "On the way to Kyoto" on a day on board.
 * Empty if the day has no destination.
 */
export function describeDayDestination({ days }: Pick<TripPlan, 'days'>, day: PlanDay): string {
  const { index, destination } = day;
  if (!destination) {
    return '';
  }
  const previousName = days[index - 1]?.destination?.name ?? destination.name;
  if (previousName !== destination.name) {
    return formatRoute([previousName, destination.name]);
  }
  return isSpentOnBoard(days, day) ? `On the way to ${destination.name}` : destination.name;
}
