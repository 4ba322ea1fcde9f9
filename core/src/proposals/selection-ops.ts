import type { TripState } from '../change-sets/index.ts';
import { buildDateChangeOps } from '../trip-dates/index.ts';
import { EventBatch, type EventChanges } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { getCardDate, type DateRange } from './card-blocker.ts';
import type { CardSelection } from './card-selection.ts';
import { projectOps } from './project-ops.ts';
import type { ProposalCard } from './proposal.ts';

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

/** Returns the ops that extend the trip to the selection's range and edit its cards' events. */
export function buildSelectionOps(state: TripState, { cards, range }: CardSelection): Op[] {
  const extensionOps = buildExtensionOps(state, range);
  const extendedState = projectOps(state, extensionOps);
  const dayIdByDate = new Map(getTripPlan(extendedState).days.map((day) => [day.date, day.id]));
  const batch = new EventBatch(extendedState);
  for (const card of cards) {
    addCardToBatch(batch, card, dayIdByDate.get(getCardDate(card) ?? '') ?? '');
  }
  return [...extensionOps, ...batch.buildOps()];
}
