import { capitalizeText, shiftTime, type EventType } from '@daybyday/core';
import type { BookingEndpoint, ExtractedBooking } from '../../booking-reader.ts';
import { findFlightNumber } from '../../text/find-codes.ts';
import { findEntryRoute, parseStop } from '../entries/find-entry-route.ts';
import { parseStayTitle } from '../entries/parse-stay-title.ts';
import { findCoach, findSeats } from '../find-seats.ts';
import type { ColumnRole } from './infer-columns.ts';
import { parseDurationCell, parseTimeCell } from './parse-time-cell.ts';
import { listCellEntries, splitListedItems, type TableEntry } from './read-cell-entries.ts';
import { formatNoteLine, type Cell, type TableRow } from './table-row.ts';

interface Endpoints {
  start: BookingEndpoint;
  end: BookingEndpoint;
}

const TYPE_NAMES: [EventType, RegExp][] = [
  ['flight', /^(?:flights?|fly|plane|air|flug|vol|vuelo)\b/i],
  ['lodging', /^(?:hotel|hostel|lodging|accomm?odation|stay|airbnb|unterkunft|hébergement)/i],
  ['meal', /^(?:food|meal|restaurant|dining|eat|breakfast|lunch|dinner|essen|repas|comida)/i],
  ['transport', /^(?:trans(?:port|fer|it)|train|rail|bus\b|coach|ferry|driv|car\b|taxi|zug)/i],
  ['activity', /^(?:activit|sight|tour|attraction|museum|culture|shopping|hik)/i],
];
/** A column named "Booking" may also say "Yes" or "to do". */
const CODE = /^#?((?=.*\d)[\w./-]{4,}|(?!BOOKED|NEEDED|PENDING|CONFIRMED)[A-Z]{5,8})$/;
const TOTAL = /^(?:(?:sub|grand )?totals?|summe?|gesamt)(?: \w+)?:?$/i;
const NOTE_ROLES: ColumnRole[] = [
  'title',
  'name',
  'description',
  'note',
  'vehicle',
  'provider',
  'extra',
];

/** A spreadsheet formats a code of digits as a number, such as 4,410,221 or 4410221.0. */
export function readCode(row: TableRow): string | undefined {
  const text = row.getText('code') ?? '';
  const isGrouped = /^\d{1,3}(?:[, ]\d{3})+$/.test(text);
  return CODE.exec(isGrouped ? text.replace(/\D/g, '') : text.replace(/^(\d+)\.0$/, '$1'))?.[1];
}

/** A table with a check-out or a number of nights lists stays. In another, a hotel is that of the row's night. */
export function isStayList(row: TableRow): boolean {
  return row.hasColumn('endDate', 'nights') && !row.hasColumn('title', 'dayPart');
}

/** "Train to Porto" is an entry, whereas "Metro" says how to reach one. */
function listOwnEntryCells(row: TableRow): Cell[] {
  return row
    .listCells('vehicle', 'dayPart', 'meal')
    .filter(
      ({ role, text }) => role !== 'vehicle' || (!row.getText('origin') && findEntryRoute(text)),
    );
}

function findTitleCell(row: TableRow): Cell | undefined {
  const cell = isStayList(row) ? row.findCell('stay', 'name') : row.findCell('title');
  if (cell ?? (row.getText('origin') && row.getText('destination'))) {
    return cell;
  }
  if (row.hasColumn('dayPart') || listOwnEntryCells(row).length > 0) {
    return undefined;
  }
  return row.hasColumn('title', 'stay')
    ? row.findCell('name', 'description', 'location', 'note')
    : row.findCell('name', 'description', 'location', 'destination', 'vehicle', 'note', 'city');
}

function formatJourneyTitle(row: TableRow): string | undefined {
  const [origin, destination] = [row.getText('origin'), row.getText('destination')];
  const vehicle = capitalizeText(row.getText('vehicle', 'type') ?? 'Journey');
  return origin && destination && `${vehicle} from ${origin} to ${destination}`;
}

/** Returns undefined if only the title can tell. */
function readType(
  row: TableRow,
  title: string,
  titleCell: Cell | undefined,
): EventType | undefined {
  const vehicle = row.findCell('vehicle');
  const isJourneyRow = formatJourneyTitle(row) !== undefined;
  const names = [
    row.getText('type'),
    ...(isJourneyRow || vehicle === titleCell ? [vehicle?.text, vehicle?.header] : []),
  ];
  const type = TYPE_NAMES.find(([, pattern]) =>
    names.some((name) => pattern.test(name ?? '')),
  )?.[0];
  // A category such as "Transport" or "Hotel" also covers flights and check-outs.
  if (parseStayTitle(title) ?? (type === 'transport' && /\b(?:flight|fly)\b/i.test(title))) {
    return undefined;
  }
  if (titleCell?.role === 'stay' || (!type && !row.hasColumn('stay') && row.getText('nights'))) {
    return 'lodging';
  }
  const hasAirportCodes = row
    .listCells('origin', 'destination')
    .every(({ text }) => parseStop(text).airportCode);
  return type ?? (isJourneyRow && !titleCell && !hasAirportCodes ? 'transport' : undefined);
}

function readDetails(row: TableRow, type: EventType | undefined): Partial<ExtractedBooking> {
  const seatText = row.getText('seat');
  const seats = seatText ? findSeats(/seat/i.test(seatText) ? seatText : `Seat ${seatText}`) : [];
  return {
    type,
    provider: row.getText('provider'),
    confirmationCode: readCode(row),
    serviceNumber: type === 'flight' ? findFlightNumber(row.getText('vehicle') ?? '') : undefined,
    nightCount: Number.parseInt(row.getText('nights') ?? '', 10) || undefined,
    ...(seatText && { seats: seats.length > 0 ? seats : [seatText], coach: findCoach(seatText) }),
  };
}

function readEndpoints(
  row: TableRow,
  dates: Endpoints,
): Endpoints & { isClockAmbiguous?: boolean } {
  const times = parseTimeCell(row.getText('time') ?? '');
  const startTime = times?.startTime ?? dates.start.time;
  const duration = row.findCell('duration');
  const minutes = duration && parseDurationCell(duration.text, duration.header);
  const endTime =
    parseTimeCell(row.getText('endTime') ?? '')?.startTime ??
    dates.end.time ??
    times?.endTime ??
    (startTime && minutes ? shiftTime(startTime, minutes) : undefined);
  const [origin, destination] = (['origin', 'destination'] as const).map((role) =>
    formatJourneyTitle(row) ? parseStop(row.getText(role) ?? '') : {},
  );
  return {
    start: { ...dates.start, ...origin, time: startTime },
    end: { ...dates.end, ...destination, time: endTime },
    isClockAmbiguous: times?.isClockAmbiguous,
  };
}

function isPlainTime(text: string): boolean {
  const times = parseTimeCell(text);
  return times !== undefined && !times.hasRemark;
}

/** Returns the cells whose text no field of the entry holds, such as the time "after lunch". */
function listNoteCells(row: TableRow, usedCells: readonly (Cell | undefined)[]): Cell[] {
  const hasStartTime = row.listCells('time').some(({ text }) => parseTimeCell(text));
  return [
    ...row.listCells('time', 'endTime').filter(({ text }) => !hasStartTime || !isPlainTime(text)),
    ...row
      .listCells('duration')
      .filter(({ text, header }) => !hasStartTime || !parseDurationCell(text, header)),
    ...row.listCells(...NOTE_ROLES),
    ...row.listCells('code').slice(readCode(row) ? 1 : 0),
  ].filter((cell) => !usedCells.includes(cell));
}

/** Returns a row's own entry, and those in its columns for meals, journeys and parts of the day. */
export function readRow(row: TableRow, dates: Endpoints): TableEntry[] {
  const titleCell = findTitleCell(row);
  const title = titleCell?.text ?? formatJourneyTitle(row);
  const entryCells = listOwnEntryCells(row);
  const townName = row.getText('city');
  const cellEntries = entryCells.flatMap((cell) => listCellEntries(cell, dates.start, townName));
  const usedCells = [
    title ? (titleCell ?? row.findCell('vehicle')) : undefined,
    readCode(row) ? row.findCell('provider') : undefined,
    ...entryCells,
  ];
  const description = listNoteCells(row, usedCells).map(formatNoteLine).join('\n');
  if (!title) {
    const hasOwnTime = cellEntries.length === 1 && row.getText('time') !== undefined;
    return cellEntries.map((entry, index) =>
      index > 0
        ? entry
        : {
            ...entry,
            ...(hasOwnTime && readEndpoints(row, dates)),
            description: `${entry.description}\n${description}`.trim(),
          },
    );
  }
  if (TOTAL.test(title)) {
    return [];
  }
  const location = [
    row.getText('location') ??
      (formatJourneyTitle(row) ? undefined : row.getText('destination', 'origin')),
    row.getText('address'),
  ];
  const entry: TableEntry = {
    title,
    description,
    location: location.filter(Boolean).join(', '),
    details: { ...readDetails(row, readType(row, title, titleCell)), townName },
    ...readEndpoints(row, dates),
  };
  return [...splitListedItems(entry), ...cellEntries];
}
