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
import { buildDraftOps, isLiveEvent } from './draft-ops.ts';
import {
  createDraft,
  findInsertionIndex,
  getEndTimezone,
  listZoneSources,
  resolveBooking,
  resolveNightCount,
  type EventDraft,
} from './event-draft.ts';
import type { EventChanges, EventPosition, NewEvent } from './event-input.ts';
import { PlaceResolver } from './place-resolver.ts';
import { assignSortOrders } from './sort-order.ts';

/**
 * Collects event edits for one change set. Each edit sees the ones before it, at a cost that
 * depends on the size of its day, and each record gets one op with its net change.
 */
export class EventBatch {
  private readonly state: TripState;
  private readonly plan: TripPlan;
  private readonly places: PlaceResolver;
  private readonly draftsByDayId = new Map<string, EventDraft[]>();
  private readonly editedDraftById = new Map<string, EventDraft>();
  private readonly deletedEventIds = new Set<string>();
  private defaultFields: Fields<'event'> | undefined;

  constructor(state: TripState) {
    this.state = state;
    this.plan = getTripPlan(state);
    this.places = new PlaceResolver(state);
  }

  hasEvent(eventId: string): boolean {
    return this.findDraft(eventId) !== undefined;
  }

  /** Does nothing if the trip already has an event with that id. */
  addEvent({ id = createId(), ...changes }: NewEvent): this {
    if (this.hasEvent(id)) {
      return this;
    }
    const { dayId, title } = changes;
    // Parsed once for its defaults, since `applyChanges` sets the day and the title of each event.
    this.defaultFields ??= eventFieldsSchema.parse({ dayId, title });
    const draft: EventDraft = {
      ...this.defaultFields,
      id,
      date: getPlanDay(this.plan, dayId).date,
      startInstant: null,
      endPlaceTimezone: null,
      booking: null,
    };
    const startTimezone =
      changes.startTimezone ?? changes.place?.timezone ?? this.findInheritedTimezone(changes);
    this.deletedEventIds.delete(id);
    this.applyChanges(draft, { ...changes, startTimezone });
    this.insertDraft(draft);
    return this;
  }

  updateEvent(eventId: string, changes: EventChanges): this {
    const draft = this.getDraft(eventId);
    const { dayId, startInstant } = draft;
    this.applyChanges(draft, changes);
    if (draft.dayId !== dayId || draft.startInstant !== startInstant) {
      const previousIndex = this.removeDraft(draft, dayId);
      this.insertDraft(draft, draft.dayId === dayId ? previousIndex : undefined);
    }
    return this;
  }

  deleteEvent(eventId: string): this {
    const draft = this.getDraft(eventId);
    this.removeDraft(draft, draft.dayId);
    this.editedDraftById.delete(eventId);
    if (isLiveEvent(this.state, eventId)) {
      this.deletedEventIds.add(eventId);
    }
    return this;
  }

  buildOps(): Op[] {
    const { state } = this;
    const drafts = Array.from(this.editedDraftById.values());
    const usedPlaceIds = new Set(drafts.flatMap((draft) => [draft.placeId, draft.endPlaceId]));
    const bookingByEventId = new Map(
      listLiveRecords(state.booking).map((booking) => [booking.eventId, booking]),
    );
    return [
      ...this.places.createOps.filter((op) => usedPlaceIds.has(op.id)),
      ...drafts.flatMap((draft) => buildDraftOps(state, draft, bookingByEventId.get(draft.id))),
      ...Array.from(this.deletedEventIds, (eventId) => buildDeleteOp(state, 'event', eventId)),
    ];
  }

  /**
   * Returns the zone where the event before `startTime` on that day ends; null is the trip's.
   * A stay is where its day ends, even if its check-in opens before the journey to it.
   */
  findInheritedTimezone({ dayId, startTime = null, type }: EventPosition): string | null {
    const siblings = listZoneSources(this.getDayDrafts(dayId));
    const laterIndex = siblings.findIndex(
      (draft) => type !== 'lodging' && startTime !== null && (draft.startTime ?? '') > startTime,
    );
    let previousDraft = laterIndex === -1 ? siblings.at(-1) : siblings[laterIndex - 1];
    const dayIndex = getPlanDay(this.plan, dayId).index;
    for (let index = dayIndex - 1; !previousDraft && index >= 0; index--) {
      previousDraft = listZoneSources(this.getDayDrafts(this.plan.days[index].id)).at(-1);
    }
    // Before the trip's first event, the traveller is where that event starts.
    return previousDraft ? getEndTimezone(previousDraft) : (siblings[0]?.startTimezone ?? null);
  }

  private getDayDrafts(dayId: string): EventDraft[] {
    const drafts =
      this.draftsByDayId.get(dayId) ?? getPlanDay(this.plan, dayId).events.map(createDraft);
    this.draftsByDayId.set(dayId, drafts);
    return drafts;
  }

  private findDraft(eventId: string): EventDraft | undefined {
    const event = this.state.event.get(eventId);
    const storedSiblings = event && !event.isDeleted ? this.getDayDrafts(event.dayId) : [];
    return this.editedDraftById.get(eventId) ?? storedSiblings.find(({ id }) => id === eventId);
  }

  private getDraft(eventId: string): EventDraft {
    const draft = this.findDraft(eventId);
    if (!draft) {
      throw new RangeError(`batch has no live event with id ${eventId}`);
    }
    return draft;
  }

  private applyPlaceChanges(draft: EventDraft, { place, endPlace }: EventChanges): void {
    const placeId = this.places.resolvePlaceId(place, draft.placeId);
    if (placeId !== draft.placeId) {
      draft.placeId = placeId;
      draft.startTimezone = place?.timezone ?? draft.startTimezone;
    }
    const endPlaceId = this.places.resolvePlaceId(endPlace, draft.endPlaceId);
    if (endPlaceId !== draft.endPlaceId) {
      draft.endPlaceId = endPlaceId;
      draft.endPlaceTimezone = endPlace?.timezone ?? null;
      draft.endTimezone = draft.endPlaceTimezone ? null : draft.endTimezone;
    }
  }

  private applyChanges(draft: EventDraft, changes: EventChanges): void {
    const previousDate = draft.date;
    const wasJourney = isJourney(draft);
    this.applyPlaceChanges(draft, changes);
    const { placeId, endPlaceId, sortOrder, ...values } = pickWritableValues('event', changes);
    Object.assign(draft, values);
    if (wasJourney && !isJourney(draft)) {
      Object.assign(draft, { endPlaceId: null, endPlaceTimezone: null, endTimezone: null });
    }

    const timezone = draft.startTimezone ?? this.plan.timezone;
    draft.date = getPlanDay(this.plan, draft.dayId).date;
    draft.startInstant =
      draft.startTime === null ? null : convertToInstant(draft.date, draft.startTime, timezone);
    draft.nightCount = resolveNightCount(draft, changes, timezone);
    draft.booking = resolveBooking(draft, changes, previousDate);
    this.editedDraftById.set(draft.id, draft);
  }

  /** Returns the index that `draft` had. */
  private removeDraft(draft: EventDraft, dayId: string): number {
    const drafts = this.getDayDrafts(dayId);
    const index = drafts.indexOf(draft);
    drafts.splice(index, 1);
    return index;
  }

  private insertDraft(draft: EventDraft, preferredIndex?: number): void {
    const drafts = this.getDayDrafts(draft.dayId);
    const insertionIndex = findInsertionIndex(drafts, draft, preferredIndex ?? drafts.length);
    drafts.splice(insertionIndex, 0, draft);
    const sortOrders = assignSortOrders(
      drafts.map(({ sortOrder }) => sortOrder),
      insertionIndex,
    );
    drafts.forEach((sibling, index) => {
      if (sibling.sortOrder !== sortOrders[index]) {
        sibling.sortOrder = sortOrders[index];
        this.editedDraftById.set(sibling.id, sibling);
      }
    });
  }
}
