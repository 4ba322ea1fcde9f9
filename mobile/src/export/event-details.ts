import type { Place, PlanEvent } from '@daybyday/core';
import { formatTimezone, listBookingFacts, listEventBoundaries, type Formatters } from '../format';

/** "Time Out Market, Av. 24 de Julho". */
export function formatPlace(place: Place | null): string {
  return [place?.name, place?.address].filter(Boolean).join(', ');
}

/** "Airline: TAP", "Seat: 14A". The confirmation code is not among them. */
export function listBookingLines(event: PlanEvent, formatters: Formatters): string[] {
  const facts = event.booking ? listBookingFacts(event, event.booking, formatters) : [];
  return facts.map(({ label, text }) => `${label}: ${text}`);
}

/** "Check in: Thu 3 Jun, 15:00", "Check out: Sat 5 Jun". Names the zones if there are two. */
export function listBoundaryLines(event: PlanEvent, formatters: Formatters): string[] {
  return listEventBoundaries(event).map(({ label, date, time, timezone }) => {
    const parts = [
      formatters.formatDayAndDate(date),
      time && formatters.formatTime(time),
      event.startZone !== event.endZone && formatTimezone(timezone),
    ];
    return `${label}: ${parts.filter(Boolean).join(', ')}`;
  });
}
