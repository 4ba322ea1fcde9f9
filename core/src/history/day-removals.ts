import { buildCreateOp, type TripState } from '../change-sets/index.ts';
import type { EditResult } from '../events/index.ts';
import { getNightCount, getTripPlan, type TripPlan } from '../plan/index.ts';
import { buildLayoutOps, type DayLayout, type DaySlot } from '../route/index.ts';
import type { Day, TripEvent, TripRecord } from '../schemas/index.ts';
import { addDaysToDate } from '../time/index.ts';

/** The days that one change set removed, and the events that it deleted with them. */
export interface DayRemoval {
  changeSetId: string;
  /** In their earlier order. A `note` is empty if another day has taken it. */
  days: Day[];
  events: TripEvent[];
}

export function getDayRemoval(state: TripState, changeSetId: string): DayRemoval {
  const isRemoved = ({ isDeleted, isErased, revisionId }: TripRecord): boolean =>
    isDeleted && !isErased && revisionId === changeSetId;
  const liveNotes = getTripPlan(state).days.map(({ note }) => note);
  const days = Array.from(state.day.values())
    .filter(isRemoved)
    .sort((first, second) => first.index - second.index)
    .map((day) => (liveNotes.some((note) => note.includes(day.note)) ? { ...day, note: '' } : day));
  return { changeSetId, days, events: Array.from(state.event.values()).filter(isRemoved) };
}

export function hasLostContent({ days, events }: DayRemoval): boolean {
  return events.length > 0 || days.some(({ note }) => note !== '');
}

/**
 * Returns the `nightIndex` of a slot that is inserted before the day `dayIndex`: a night of the stay
 * that the change set shortened there, or null. A stay that lost its first night also changed its day.
 */
function findShortenedNight(plan: TripPlan, changeSetId: string, dayIndex: number): number | null {
  const wasChanged = (event: TripEvent, fieldName: keyof TripEvent): boolean =>
    event.fieldRevisions?.[fieldName]?.id === changeSetId;
  const checkInDay = plan.days.find(({ index, events }) =>
    events
      .filter((event) => wasChanged(event, 'nightCount'))
      .some((stay) =>
        wasChanged(stay, 'dayId')
          ? index === dayIndex
          : index < dayIndex && dayIndex <= index + getNightCount(stay),
      ),
  );
  return checkInDay?.index ?? null;
}

/** Inserts each day at its earlier index. */
function createRestorationLayout(state: TripState, { changeSetId, days }: DayRemoval): DayLayout {
  const plan = getTripPlan(state);
  const findNight = (dayIndex: number): number | null =>
    findShortenedNight(plan, changeSetId, dayIndex);
  const lastIndex = plan.days.length - 1;
  const slots = plan.days.map((day): DaySlot => ({
    sourceDays: [day],
    nightIndex: day.index === lastIndex ? findNight(lastIndex) : day.index,
    destination: day.destination,
  }));
  days.forEach((day, restoredCount) => {
    const destination = state.place.get(day.destinationPlaceId ?? '') ?? null;
    slots.splice(day.index, 0, {
      sourceDays: [{ ...day, destination, events: [] }],
      nightIndex: findNight(Math.min(day.index - restoredCount, lastIndex)),
      destination,
    });
  });
  const leadingDays = days.filter((day, index) => day.index === index && day.date < plan.startDate);
  return { startDate: addDaysToDate(plan.startDate, -leadingDays.length), slots };
}

/** Makes the trip longer by the days of `removal`, with their notes and events. */
export function buildRestoreDaysOps(state: TripState, removal: DayRemoval): EditResult {
  const result = buildLayoutOps(state, createRestorationLayout(state, removal));
  const eventOps = removal.events.map((event) => buildCreateOp(state, 'event', event.id, event));
  return result.status === 'ok' ? { status: 'ok', ops: [...result.ops, ...eventOps] } : result;
}
