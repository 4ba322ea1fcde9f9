import {
  countDaysBetween,
  dateSchema,
  findPlanEvent,
  getReferenceKey,
  type GazetteerPlace,
  type LocalDate,
  type PlaceReference,
  type ProposalDraft,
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

/** Returns the gazetteer's answer to each place that `drafts` name, for `validateProposals`. */
export async function matchDraftPlaces(
  places: PlacesService,
  gazetteer: TripGazetteer,
  drafts: readonly ProposalDraft[],
): Promise<Map<string, GazetteerPlace>> {
  const { plan } = gazetteer;
  const matches = new Map<string, GazetteerPlace>();
  for (const draft of drafts) {
    const date =
      dateSchema.safeParse(draft.date).data ??
      findPlanEvent(plan, draft.eventId ?? '')?.date ??
      plan.startDate;
    for (const reference of [draft.place, draft.endPlace]) {
      const place = reference && (await matchPlace(places, gazetteer, reference, date));
      if (place) {
        matches.set(getReferenceKey(reference), place);
      }
    }
  }
  return matches;
}
