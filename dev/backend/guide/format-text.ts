import {
  countDaysBetween,
  DEFAULT_TEXT_FORMATTERS,
  type LocalDate,
  type PlanEvent,
  type Trip,
} from '@daybyday/core';

export const { formatDuration, formatWeekday } = DEFAULT_TEXT_FORMATTERS;

export function formatList(items: readonly string[], type?: Intl.ListFormatType): string {
  return new Intl.ListFormat('en-GB', { type }).format(items);
}

function getDayNumber(trip: Trip, date: LocalDate): number {
  return countDaysBetween(trip.startDate, date) + 1;
}

/** Returns "Friday (day 2)". */
export function formatDay(trip: Trip, date: LocalDate): string {
  return `${formatWeekday(date)} (day ${getDayNumber(trip, date)})`;
}

export function formatPosition(
  trip: Trip,
  { date, startTime }: Pick<PlanEvent, 'date' | 'startTime'>,
): string {
  return startTime ? `${formatDay(trip, date)} at ${startTime}` : formatDay(trip, date);
}

/** Joins the sentences that apply. */
export function joinSentences(sentences: readonly (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
