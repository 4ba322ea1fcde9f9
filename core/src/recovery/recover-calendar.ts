import { getWriteTime } from '../change-sets/field-revisions.ts';
import {
  findTrip,
  listDifferentFields,
  listLiveRecords,
  pickValues,
  type TripState,
} from '../change-sets/index.ts';
import type { MergeTransaction } from '../change-sets/merge-transaction.ts';
import type { Day, Trip } from '../schemas/index.ts';
import { copyFields, hasRecentWrite, listLaterFields } from './merge-later-fields.ts';

/** These fields, and which days are live, must agree, so all of them come from one side. */
export const CALENDAR_FIELDS = { trip: ['startDate', 'endDate'], day: ['date', 'index'] };

interface CalendarContext {
  /** Whether the offered dates and days replace the stored ones. */
  isCalendarLater: boolean;
  recentIds: ReadonlySet<string>;
}

function getCalendarTime(state: TripState): string {
  const times = (['trip', 'day'] as const).flatMap((entity) =>
    listLiveRecords<Trip | Day>(state[entity]).map((record) =>
      getWriteTime(record, CALENDAR_FIELDS[entity]),
    ),
  );
  return times.sort().pop() ?? '';
}

export function getLastWrittenDateField({ fieldUpdatedAt }: Trip): string {
  const { startDate = '', endDate = '' } = fieldUpdatedAt;
  return startDate > endDate ? 'startDate' : 'endDate';
}

/** Follows the rules of `listLaterFields`. */
function hasLaterCalendar(
  offer: TripState,
  state: TripState,
  recentIds: ReadonlySet<string>,
): boolean {
  const [isOfferedRecent, isStoredRecent] = [findTrip(offer), findTrip(state)].map(
    (trip) => trip && hasRecentWrite(trip, [getLastWrittenDateField(trip)], recentIds),
  );
  const offeredTime = getCalendarTime(offer);
  const storedTime = getCalendarTime(state);
  return (
    !isOfferedRecent && (offeredTime === storedTime ? !isStoredRecent : offeredTime > storedTime)
  );
}

function recoverFields(
  transaction: MergeTransaction,
  entity: keyof typeof CALENDAR_FIELDS,
  { stored, offered }: { stored: Trip | Day; offered: Trip | Day },
  { isCalendarLater, recentIds }: CalendarContext,
): void {
  const calendarValues = isCalendarLater ? pickValues(offered, CALENDAR_FIELDS[entity]) : {};
  const fieldNames = listLaterFields(entity, stored, offered, recentIds)
    .filter((name) => !CALENDAR_FIELDS[entity].includes(name))
    .concat(listDifferentFields(stored, calendarValues));
  if (fieldNames.length > 0) {
    transaction.putRecord(entity, copyFields(stored, offered, fieldNames));
  }
}

function clearUnknownDestination(day: Day, states: readonly TripState[]): Day {
  const isKnown = states.some((state) => state.place.has(day.destinationPlaceId ?? ''));
  return isKnown ? day : { ...day, destinationPlaceId: null };
}

function recoverDay(transaction: MergeTransaction, offered: Day, context: CalendarContext): void {
  const { isCalendarLater } = context;
  const stored = transaction.state.day.get(offered.id);
  if (!stored) {
    // An event on a day of the earlier calendar finds the nearest day through this tombstone.
    transaction.putRecord('day', { ...offered, isDeleted: offered.isDeleted || !isCalendarLater });
  } else if (isCalendarLater && stored.isDeleted !== offered.isDeleted) {
    transaction.putRecord('day', offered);
  } else if (!stored.isDeleted && !offered.isErased) {
    recoverFields(transaction, 'day', { stored, offered }, context);
  }
}

/** Merges the trip's own record and its days. `offer` must hold all of the copy's days. */
export function recoverCalendar(
  transaction: MergeTransaction,
  offer: TripState,
  offered: Trip,
  recentIds: ReadonlySet<string>,
): void {
  const stored = transaction.state.trip.get(offered.id);
  const isCalendarLater = hasLaterCalendar(offer, transaction.state, recentIds);
  const context = { isCalendarLater, recentIds };
  if (stored) {
    recoverFields(transaction, 'trip', { stored, offered }, context);
  } else {
    transaction.putRecord('trip', offered);
  }
  for (const day of offer.day.values()) {
    recoverDay(transaction, clearUnknownDestination(day, [offer, transaction.state]), context);
  }
  if (isCalendarLater) {
    listLiveRecords(transaction.state.day)
      .filter((day) => !offer.day.has(day.id))
      .forEach((day) => transaction.reviseRecord('day', day, { isDeleted: true }));
  }
}
