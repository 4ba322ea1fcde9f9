import type { PlanEvent } from '@daybyday/core';
import { listBookingFacts, type Formatters } from '../format';

/** "Airline: TAP", "Seat: 14A". The confirmation code is not among them. */
export function listBookingLines(event: PlanEvent, formatters: Formatters): string[] {
  const facts = event.booking ? listBookingFacts(event, event.booking, formatters) : [];
  return facts.map(({ label, text }) => `${label}: ${text}`);
}
