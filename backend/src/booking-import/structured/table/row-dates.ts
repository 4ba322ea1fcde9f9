import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  listDates,
  type LocalDate,
} from '@daybyday/core';
import type { BookingEndpoint, TripDates } from '../../booking-reader.ts';
import { completeDate, isYearMissing } from '../../proposals/resolve-dates.ts';
import { parseDateTime } from '../../text/parse-date-time.ts';
import { parseDateCell, type DateCell, type DateOrder } from './parse-date-cell.ts';

export interface RowDates {
  start: BookingEndpoint & { date: LocalDate };
  /** Has a date if the cell holds a range. */
  end: BookingEndpoint;
}

/** A cell that means "as above". */
export const DITTO = /^(?:["“”〃]|''|ditto|same(?: as above)?)$/i;
const MAX_MONTH_DAYS = 31;

/** Follows the dates of a sheet from top to bottom, because a row may rely on those above it. */
export class RowDateReader {
  private readonly trip: TripDates;
  private readonly order: DateOrder;
  /** The date of "Day 1". A row with both a date and a day number corrects it. */
  private firstDate: LocalDate;
  private previous: RowDates | undefined;
  private hasDaysOfMonth: boolean | undefined;

  constructor(trip: TripDates, order: DateOrder) {
    this.trip = trip;
    this.order = order;
    this.firstDate = trip.startDate;
  }

  /** Empty cells continue the row above. Returns undefined if the cells, or those above, give no date. */
  readRowDates(texts: readonly string[]): RowDates | undefined {
    const filledTexts = texts.filter((text) => text && !DITTO.test(text));
    if (filledTexts.length === 0) {
      const { date, isDateOrderAmbiguous, isYearInferred } = this.previous?.start ?? {};
      return date ? { start: { date, isDateOrderAmbiguous, isYearInferred }, end: {} } : undefined;
    }
    const cells = filledTexts.map((text) => parseDateCell(text, this.order));
    const datedIndex = cells.findIndex(({ dates }) => dates.length > 0);
    if (datedIndex < 0) {
      const date = this.findRelativeDate(cells);
      this.previous = date ? { start: { date, time: cells[0].time }, end: {} } : undefined;
      return this.previous;
    }
    const [start, end = {}] = this.readEndpoints(filledTexts[datedIndex]);
    const dayNumber = cells.find((cell) => cell.dayNumber !== undefined)?.dayNumber;
    if (start.date && dayNumber !== undefined) {
      this.firstDate = addDaysToDate(start.date, 1 - dayNumber);
      this.hasDaysOfMonth = false;
    }
    this.previous = start.date ? { start: { ...start, date: start.date }, end } : undefined;
    return this.previous;
  }

  /** Reads each date in a cell, without reference to other rows. */
  readEndpoints(text: string): BookingEndpoint[] {
    const { dates, time, isOrderAmbiguous } = parseDateCell(text, this.order);
    const timestamp = parseDateTime(text);
    if (
      timestamp.time !== '00:00' &&
      (timestamp.isUtc || timestamp.utcOffsetMinutes !== undefined)
    ) {
      return [timestamp];
    }
    return dates.map((date, index) => ({
      date: completeDate(date, this.trip),
      time: index === 0 ? time : undefined,
      isDateOrderAmbiguous: isOrderAmbiguous,
      isYearInferred: isYearMissing(date),
    }));
  }

  private findRelativeDate(cells: readonly DateCell[]): LocalDate | undefined {
    const { dayNumber, hasDayLabel } = cells.find((cell) => cell.dayNumber !== undefined) ?? {};
    const weekday = cells.find((cell) => cell.weekday)?.weekday;
    const earliestDate = this.previous?.start.date ?? this.trip.startDate;
    const dates = listDates(earliestDate, addDaysToDate(earliestDate, MAX_MONTH_DAYS));
    if (dayNumber === undefined) {
      return dates.find((date) => getWeekday(date) === weekday);
    }
    this.hasDaysOfMonth ??= !hasDayLabel && this.isDayOfMonth(dayNumber);
    return this.hasDaysOfMonth
      ? dates.find((date) => Number(date.slice(-2)) === dayNumber)
      : addDaysToDate(this.firstDate, dayNumber - 1);
  }

  /** A column of numbers that starts with 21 does not count the days of the trip. */
  private isDayOfMonth(firstNumber: number): boolean {
    const { startDate, endDate } = this.trip;
    return (
      firstNumber === Number(startDate.slice(-2)) ||
      firstNumber > countDaysBetween(startDate, endDate) + 1
    );
  }
}
