import {
  buildDeleteOp,
  listLiveRecords,
  pickWritableValues,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { getPlanDay, getTripPlan, type TripPlan } from '../plan/index.ts';
import { eventFieldsSchema, type Fields, type Op } from '../schemas/index.ts';
import { convertToInstant } from '../time/index.ts';
import { isJourney } from '../travel/index.ts';
import { buildMutableEventOps, isLiveEvent } from './mutable-event-ops.ts';
import {
  createMutableEvent,
  findInsertionIndex,
  getDefaultIndex,
  getEndTimezone,
  listZoneSources,
  resolveBooking,
  resolveNightCount,
  type MutableEvent,
} from './mutable-event.ts';
import type { EventChanges, EventPosition, NewEvent } from './event-input.ts';
import { PlaceResolver } from '../places/place-resolver.ts';
import { suggestFlightReminderMinutes } from './flight-reminder.ts';
import { assignSortOrders } from './sort-order.ts';

/**
 * Collects event edits for one change set. Each edit sees the ones before it, at a cost that
 * depends on the size of its day, and each record gets one op with its net change.
 */
export class EventBatch {
  private readonly state: TripState;
  private readonly plan: TripPlan;
  private readonly places: PlaceResolver;
  private readonly eventsByDayId = new Map<string, MutableEvent[]>();
  private readonly editedEventById = new Map<string, MutableEvent>();
  private readonly deletedEventIds = new Set<string>();
  private defaultFields: Fields<'event'> | undefined;

  constructor(state: TripState) {
    this.state = state;
    this.plan = getTripPlan(state);
    this.places = new PlaceResolver(state);
  }

  hasEvent(eventId: string): boolean {
    return this.findEvent(eventId) !== undefined;
  }

  /** Does nothing if the trip already has an event with that id. */
  addEvent({ id = createId(), ...changes }: NewEvent): this {
    if (this.hasEvent(id)) {
      return this;
    }
    const { dayId, title } = changes;
    // Parsed once for its defaults, since `applyChanges` sets the day and the title of each event.
    this.defaultFields ??= eventFieldsSchema.parse({ dayId, title });
    const day = getPlanDay(this.plan, dayId);
    const event: MutableEvent = {
      ...this.defaultFields,
      id,
      date: day.date,
      reminderOffsetMin:
        changes.type === 'flight'
          ? suggestFlightReminderMinutes(this.plan, day, changes.place)
          : null,
      startInstant: null,
      endPlaceTimezone: null,
      booking: null,
    };
    const startTimezone =
      changes.startTimezone ?? changes.place?.timezone ?? this.findInheritedTimezone(changes);
    this.deletedEventIds.delete(id);
    this.applyChanges(event, { ...changes, startTimezone });
    this.insertIntoDay(event);
    return this;
  }

  updateEvent(eventId: string, changes: EventChanges): this {
    const event = this.getEvent(eventId);
    const { dayId, startInstant } = event;
    this.applyChanges(event, changes);
    if (event.dayId !== dayId || event.startInstant !== startInstant) {
      const previousIndex = this.removeFromDay(event, dayId);
      this.insertIntoDay(event, event.dayId === dayId ? previousIndex : undefined);
    }
    return this;
  }

  deleteEvent(eventId: string): this {
    const event = this.getEvent(eventId);
    this.removeFromDay(event, event.dayId);
    this.editedEventById.delete(eventId);
    if (isLiveEvent(this.state, eventId)) {
      this.deletedEventIds.add(eventId);
    }
    return this;
  }

  buildOps(): Op[] {
    const { state } = this;
    const events = Array.from(this.editedEventById.values());
    const usedPlaceIds = new Set(events.flatMap((event) => [event.placeId, event.endPlaceId]));
    const bookingByEventId = new Map(
      listLiveRecords(state.booking).map((booking) => [booking.eventId, booking]),
    );
    return [
      ...this.places.createOps.filter((op) => usedPlaceIds.has(op.id)),
      ...events.flatMap((event) =>
        buildMutableEventOps(state, event, bookingByEventId.get(event.id)),
      ),
      ...Array.from(this.deletedEventIds, (eventId) => buildDeleteOp(state, 'event', eventId)),
    ];
  }

  /**
   * Returns the zone where the event before `startTime` on that day ends; null is the trip's.
   * A stay is where its day ends, even if its check-in opens before the journey to it.
   */
  findInheritedTimezone({ dayId, startTime = null, type }: EventPosition): string | null {
    const siblings = listZoneSources(this.getDayEvents(dayId));
    const laterIndex = siblings.findIndex(
      (event) => type !== 'lodging' && startTime !== null && (event.startTime ?? '') > startTime,
    );
    let previousEvent = laterIndex === -1 ? siblings.at(-1) : siblings[laterIndex - 1];
    const { index: dayIndex, destination } = getPlanDay(this.plan, dayId);
    if (!previousEvent && destination?.timezone) {
      return siblings.length > 0 ? siblings[0].startTimezone : destination.timezone;
    }
    for (let index = dayIndex - 1; !previousEvent && index >= 0; index--) {
      previousEvent = listZoneSources(this.getDayEvents(this.plan.days[index].id)).at(-1);
    }
    // Before the trip's first event, the traveller is where that event starts.
    return previousEvent ? getEndTimezone(previousEvent) : (siblings[0]?.startTimezone ?? null);
  }

  private getDayEvents(dayId: string): MutableEvent[] {
    const events =
      this.eventsByDayId.get(dayId) ?? getPlanDay(this.plan, dayId).events.map(createMutableEvent);
    this.eventsByDayId.set(dayId, events);
    return events;
  }

  private findEvent(eventId: string): MutableEvent | undefined {
    const event = this.state.event.get(eventId);
    const storedSiblings = event && !event.isDeleted ? this.getDayEvents(event.dayId) : [];
    return this.editedEventById.get(eventId) ?? storedSiblings.find(({ id }) => id === eventId);
  }

  private getEvent(eventId: string): MutableEvent {
    const event = this.findEvent(eventId);
    if (!event) {
      throw new RangeError(`batch has no live event with id ${eventId}`);
    }
    return event;
  }

  private applyPlaceChanges(event: MutableEvent, { place, endPlace }: EventChanges): void {
    const placeId = this.places.resolvePlaceId(place, event.placeId);
    if (placeId !== event.placeId) {
      event.placeId = placeId;
      event.startTimezone = place?.timezone ?? event.startTimezone;
    }
    const endPlaceId = this.places.resolvePlaceId(endPlace, event.endPlaceId);
    if (endPlaceId !== event.endPlaceId) {
      event.endPlaceId = endPlaceId;
      event.endPlaceTimezone = endPlace?.timezone ?? null;
      event.endTimezone = event.endPlaceTimezone ? null : event.endTimezone;
    }
  }

  private applyChanges(event: MutableEvent, changes: EventChanges): void {
    const previousDate = event.date;
    const wasJourney = isJourney(event);
    this.applyPlaceChanges(event, changes);
    const { placeId, endPlaceId, sortOrder, ...values } = pickWritableValues('event', changes);
    Object.assign(event, values);
    if (wasJourney && !isJourney(event)) {
      Object.assign(event, { endPlaceId: null, endPlaceTimezone: null, endTimezone: null });
    }

    const timezone = event.startTimezone ?? this.plan.timezone;
    event.date = getPlanDay(this.plan, event.dayId).date;
    event.startInstant =
      event.startTime === null ? null : convertToInstant(event.date, event.startTime, timezone);
    event.nightCount = resolveNightCount(event, changes, timezone);
    event.booking = resolveBooking(event, changes, previousDate);
    this.editedEventById.set(event.id, event);
  }

  /** Returns the index that `event` had. */
  private removeFromDay(event: MutableEvent, dayId: string): number {
    const events = this.getDayEvents(dayId);
    const index = events.indexOf(event);
    events.splice(index, 1);
    return index;
  }

  private insertIntoDay(event: MutableEvent, preferredIndex?: number): void {
    const events = this.getDayEvents(event.dayId);
    const insertionIndex = findInsertionIndex(
      events,
      event,
      preferredIndex ?? getDefaultIndex(events, event),
    );
    events.splice(insertionIndex, 0, event);
    const sortOrders = assignSortOrders(
      events.map(({ sortOrder }) => sortOrder),
      insertionIndex,
    );
    events.forEach((sibling, index) => {
      if (sibling.sortOrder !== sortOrders[index]) {
        sibling.sortOrder = sortOrders[index];
        this.editedEventById.set(sibling.id, sibling);
      }
    });
  }
}
