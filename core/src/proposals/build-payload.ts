import { type TripState, pickChanges } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { getPlaceKey } from '../places/index.ts';
import type { PlanEvent } from '../plan/index.ts';
import { eventFieldsSchema } from '../schemas/index.ts';
import { isJourney } from '../travel/index.ts';
import { summarizeEvent } from './event-summary.ts';
import type { ProposalInput, ProposalPayload, ProposedPlace } from './proposal.ts';
import { resolveReference, type GazetteerMatches } from './resolve-reference.ts';

type PayloadPlaces = Pick<ProposalPayload, 'place' | 'endPlace' | 'unresolvedPlaceName'>;

function pickChangedPlace(
  place: ProposedPlace | null,
  currentPlace: ProposedPlace | null | undefined,
): ProposedPlace | null {
  return place && currentPlace && getPlaceKey(place) === getPlaceKey(currentPlace) ? null : place;
}

/** Resolves the places of `proposalInput`, leaving out those that `target` already has. */
export function resolveInputPlaces(
  state: TripState,
  matches: GazetteerMatches,
  proposalInput: ProposalInput,
  target?: PlanEvent,
): PayloadPlaces {
  const type = proposalInput.event?.type ?? target?.type ?? 'activity';
  const references = [
    proposalInput.place,
    isJourney({ type }) ? proposalInput.endPlace : undefined,
  ];
  const places = references.map((reference) =>
    reference ? resolveReference(state, matches, reference) : null,
  );
  const unresolvedReference = references.find((reference, index) => reference && !places[index]);
  return {
    place: pickChangedPlace(places[0], target?.place),
    endPlace: pickChangedPlace(places[1], target?.endPlace),
    ...(unresolvedReference && { unresolvedPlaceName: unresolvedReference.name }),
  };
}

export function buildAdditionPayload(
  proposalInput: ProposalInput,
  places: PayloadPlaces,
): ProposalPayload {
  const { date = null, candidateDates, event = {}, booking } = proposalInput;
  const placeName = places.place?.name ?? places.unresolvedPlaceName;
  const title = event.title ?? eventFieldsSchema.shape.title.safeParse(placeName).data;
  return {
    eventId: proposalInput.newEventId ?? createId(),
    baseRevisionId: null,
    before: null,
    date,
    ...(date === null && candidateDates && { candidateDates }),
    event: pickChanges({ ...event, title }, {}),
    booking: booking ? pickChanges(booking, {}) : null,
    ...places,
  };
}

export function buildRemovalPayload(target: PlanEvent): ProposalPayload {
  return {
    eventId: target.id,
    baseRevisionId: target.revisionId,
    before: summarizeEvent(target),
    date: target.date,
    event: {},
    place: null,
    endPlace: null,
    booking: null,
  };
}

/** Returns null if `proposalInput` would leave `target` as it is. */
export function buildChangePayload(
  proposalInput: ProposalInput,
  places: PayloadPlaces,
  target: PlanEvent,
): ProposalPayload | null {
  const { candidateDates, date = candidateDates ? null : target.date } = proposalInput;
  const event = pickChanges(proposalInput.event ?? {}, {
    ...target,
    startTimezone: target.startZone,
  });
  const booking = pickChanges(proposalInput.booking ?? {}, target.booking);
  const hasBookingChange = Object.keys(booking).length > 0;
  const hasChange =
    date !== target.date ||
    hasBookingChange ||
    Object.keys(event).length > 0 ||
    Object.values(places).some(Boolean);
  if (!hasChange) {
    return null;
  }
  return {
    ...buildRemovalPayload(target),
    date,
    ...(date === null && { candidateDates }),
    event,
    booking: hasBookingChange ? booking : null,
    ...places,
  };
}
