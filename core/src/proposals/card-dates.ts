import type { TripState } from '../change-sets/index.ts';
import { MAX_TRIP_DAYS } from '../limits.ts';
import { getTripPlan } from '../plan/index.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToWallClock,
  getTotalMinutes,
  MS_PER_MINUTE,
  type LocalDate,
} from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { summarizePayload } from './event-summary.ts';
import type { EventSummary, ProposalCard } from './proposal.ts';

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function getCardDate({ proposal, choices }: ProposalCard): LocalDate | null {
  return choices?.date ?? proposal.payload.date;
}

export function includesDate({ startDate, endDate }: DateRange, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the date of the check-out, the return or the arrival of an event that starts on `date`. */
function getLastDate(event: EventSummary, date: LocalDate, tripZone: string): LocalDate {
  const { type, nightCount, startTime, booking } = event;
  const startZone = event.startTimezone ?? tripZone;
  const endZone = event.endTimezone ?? startZone;
  if (type === 'lodging') {
    return addDaysToDate(date, nightCount ?? 1);
  }
  if (booking?.checkOutTime) {
    return convertToWallClock(Date.parse(booking.checkOutTime), endZone).date;
  }
  if (!isJourney(event) || !startTime) {
    return date;
  }
  const startInstant = convertToInstant(date, startTime, startZone);
  return convertToWallClock(startInstant + getTotalMinutes(event) * MS_PER_MINUTE, endZone).date;
}

/** Returns the first and the last date of the card's event; none if it has no date. */
function listCardDates(state: TripState, card: ProposalCard): LocalDate[] {
  const date = getCardDate(card);
  const event = summarizePayload(card.proposal.payload, date);
  return date ? [date, getLastDate(event, date, getTripPlan(state).timezone)] : [];
}

/** Returns `range` with the days of the card's event, as far as the longest trip reaches. */
export function extendRange(state: TripState, card: ProposalCard, range: DateRange): DateRange {
  const dates = [range.startDate, range.endDate, ...listCardDates(state, card)].sort();
  const [endDate] = [dates[dates.length - 1], addDaysToDate(dates[0], MAX_TRIP_DAYS - 1)].sort();
  return { startDate: dates[0], endDate };
}

/** Tells whether the card's event is partly outside the trip, and one trip can hold it and `range`. */
export function canExtendTrip(state: TripState, card: ProposalCard, range: DateRange): boolean {
  const dates = listCardDates(state, card);
  if (dates.every((date) => includesDate(getTripPlan(state), date))) {
    return false;
  }
  const extendedRange = extendRange(state, card, range);
  return [dates[0], range.endDate].every((date) => includesDate(extendedRange, date));
}
