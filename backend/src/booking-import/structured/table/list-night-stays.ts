import { addDaysToDate, type LocalDate } from '@daybyday/core';
import type { TripDates } from '../../booking-reader.ts';
import { createComparisonKey } from '../../text/normalize-text.ts';
import type { PlanEntry } from '../entries/plan-entry.ts';
import { DITTO, type RowDates } from './row-dates.ts';
import { isEmptyValue } from './table-row.ts';

/** A filled cell of a column that says where each night is spent. */
export interface NightCell {
  text: string;
  start: RowDates['start'];
  location: string;
  details: PlanEntry['details'];
}

const NO_STAY =
  /^(?:home|tb[acd]|fly home)$|\b(?:(?:night|overnight|sleeper) (?:train|bus|ferry)|flight|plane|on board)\b|^check[ -]?out/i;

function groupRepeatedCells(cells: readonly NightCell[]): NightCell[][] {
  const groups: NightCell[][] = [];
  for (const cell of cells) {
    const group = groups.at(-1);
    if (
      group &&
      (DITTO.test(cell.text) ||
        createComparisonKey(cell.text) === createComparisonKey(group[0].text))
    ) {
      group.push(cell);
    } else {
      groups.push([cell]);
    }
  }
  return groups;
}

/**
 * Makes one stay of each run of a name. A name on a single date is a merged cell, or is not repeated,
 * and lasts until the next name or `lastDate`, the table's last.
 */
export function listNightStays(
  cells: readonly NightCell[],
  lastDate: LocalDate,
  trip: TripDates,
): PlanEntry[] {
  const groups = groupRepeatedCells(cells);
  return groups.flatMap((group, index) => {
    const [{ text, start, location, details }] = group;
    const lastListedDate = group[group.length - 1].start.date;
    const nextDate = groups[index + 1]?.[0].start.date;
    const isListedAtCheckOut = [nextDate, trip.endDate].includes(lastListedDate);
    const endDate =
      lastListedDate === start.date
        ? (nextDate ?? lastDate)
        : addDaysToDate(lastListedDate, isListedAtCheckOut ? 0 : 1);
    const stay: PlanEntry = {
      title: text,
      description: '',
      location,
      start: { ...start, time: undefined },
      end: { date: endDate },
      details: { ...details, type: 'lodging' },
    };
    return isEmptyValue(text) || NO_STAY.test(text) ? [] : [stay];
  });
}
