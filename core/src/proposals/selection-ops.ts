import { type TripState, buildUpdateOps } from '../change-sets/index.ts';
import { buildDateChangeOps } from '../trip-dates/index.ts';
import { EventBatch, type EventChanges } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { getCardDate, type DateRange } from './card-dates.ts';
import type { CardSelection } from './card-selection.ts';
import { projectOps } from './project-ops.ts';
import { type ProposalCard, type DayMove, type ProposedRoute } from './proposal.ts';
import { buildLayoutOps, buildRouteOps, listRouteStops } from '../route/index.ts';
import { findDayMoveLayout } from './day-move.ts';

function buildExtensionOps(state: TripState, range: DateRange): Op[] {
  const { startDate, endDate } = getTripPlan(state);
  if (range.startDate === startDate && range.endDate === endDate) {
    return [];
  }
  const result = buildDateChangeOps(state, { ...range, mode: 'keep_dates' });
  if (result.status === 'refused') {
    throw new RangeError(
      `range must be a valid trip extension, received reason ${result.error.code}`,
    );
  }
  return result.ops;
}

/** A booking names its source file only if the file is shared, since companions could not open it. */
function buildEventChanges({ proposal: { payload }, choices }: ProposalCard): EventChanges {
  const sourceFileId = choices?.shouldKeepTicket ? payload.booking?.sourceFileId : undefined;
  return {
    ...payload.event,
    place: payload.place ?? undefined,
    endPlace: payload.endPlace ?? undefined,
    booking: payload.booking ? { ...payload.booking, sourceFileId } : undefined,
  };
}

function addCardToBatch(batch: EventBatch, card: ProposalCard, dayId: string): void {
  const { action, payload } = card.proposal;
  if (action === 'add') {
    batch.addEvent({ title: '', ...buildEventChanges(card), id: payload.eventId, dayId });
    return;
  }
  // A card of an earlier reply may have removed the event.
  if (!batch.hasEvent(payload.eventId)) {
    return;
  }
  if (action === 'remove') {
    batch.deleteEvent(payload.eventId);
  } else {
    const isSameDate = getCardDate(card) === payload.before?.date;
    const changes = { ...buildEventChanges(card), dayId: isSameDate ? undefined : dayId };
    batch.updateEvent(payload.eventId, changes);
  }
}

function buildProposedRouteOps(state: TripState, route: ProposedRoute | undefined): Op[] {
  const plan = getTripPlan(state);
  return route && listRouteStops(plan).length === 0
    ? [
        ...buildRouteOps(state, route.stops),
        ...buildUpdateOps(state, 'trip', plan.id, { travelMode: route.travelMode }),
      ]
    : [];
}

export function projectRoute(state: TripState, route: ProposedRoute): TripState {
  return projectOps(state, buildProposedRouteOps(state, route));
}

function buildEventOps(state: TripState, cards: readonly ProposalCard[]): Op[] {
  const dayIdByDate = new Map(getTripPlan(state).days.map((day) => [day.date, day.id]));
  const batch = new EventBatch(state);
  for (const card of cards.filter(({ proposal }) => !proposal.payload.dayMove)) {
    addCardToBatch(batch, card, dayIdByDate.get(getCardDate(card) ?? '') ?? '');
  }
  return batch.buildOps();
}

function buildDayMoveOps(state: TripState, dayMove: DayMove): Op[] {
  const layout = findDayMoveLayout(getTripPlan(state), dayMove);
  const result = layout && buildLayoutOps(state, layout);
  if (result?.status !== 'ok') {
    throw new RangeError(
      `dayMove must name two days of the trip, received ${dayMove.date} and ${dayMove.targetDate}`,
    );
  }
  return result.ops;
}

/** Returns the ops that extend the trip, set its route, edit the cards' events and move whole days. */
export function buildSelectionOps(state: TripState, { cards, range }: CardSelection): Op[] {
  const payloads = cards.map(({ proposal }) => proposal.payload);
  const ops = buildExtensionOps(state, range);
  ops.push(
    ...buildProposedRouteOps(projectOps(state, ops), payloads.find(({ route }) => route)?.route),
  );
  ops.push(...buildEventOps(projectOps(state, ops), cards));
  for (const dayMove of payloads.flatMap((payload) => payload.dayMove ?? [])) {
    ops.push(...buildDayMoveOps(projectOps(state, ops), dayMove));
  }
  return ops;
}
