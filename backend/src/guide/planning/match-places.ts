import {
  countDaysBetween,
  dateSchema,
  findPlanEvent,
  getReferenceKey,
  type GazetteerPlace,
  type LocalDate,
  type PlaceReference,
  type ProposalInput,
} from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

/** Finds a place by its id, else by its exact name near where the traveller is on `date`. */
export async function matchPlace(
  places: PlacesService,
  gazetteer: TripGazetteer,
  { id, name }: PlaceReference,
  date: LocalDate,
): Promise<GazetteerPlace | null> {
  const place = id ? (await places.findPlacesByIds([id], date)).get(id) : undefined;
  const near = gazetteer.findLocation(countDaysBetween(gazetteer.plan.startDate, date));
  return place ?? places.resolvePlace({ name, near, date });
}

/** Returns the gazetteer's answer to each place that `proposalInputs` name, for `validateProposals`. */
export async function matchInputPlaces(
  places: PlacesService,
  gazetteer: TripGazetteer,
  proposalInputs: readonly ProposalInput[],
): Promise<Map<string, GazetteerPlace>> {
  const { plan } = gazetteer;
  const matches = new Map<string, GazetteerPlace>();
  for (const proposalInput of proposalInputs) {
    const date =
      dateSchema.safeParse(proposalInput.date).data ??
      findPlanEvent(plan, proposalInput.eventId ?? '')?.date ??
      plan.startDate;
    for (const reference of [proposalInput.place, proposalInput.endPlace]) {
      const place = reference && (await matchPlace(places, gazetteer, reference, date));
      if (place) {
        matches.set(getReferenceKey(reference), place);
      }
    }
  }
  return matches;
}
