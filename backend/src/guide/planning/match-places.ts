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
  const lookups = proposalInputs.flatMap(({ date: inputDate, eventId = '', place, endPlace }) => {
    const date =
      dateSchema.safeParse(inputDate).data ?? findPlanEvent(plan, eventId)?.date ?? plan.startDate;
    return [place, endPlace].flatMap((reference) => (reference ? { reference, date } : []));
  });
  const matches = new Map<string, GazetteerPlace>();
  for (const date of new Set(lookups.map((lookup) => lookup.date))) {
    const references = lookups.flatMap((lookup) => (lookup.date === date ? lookup.reference : []));
    const placeById = await places.findPlacesByIds(
      references.flatMap(({ id }) => id ?? []),
      date,
    );
    for (const reference of references) {
      const { id = '', name } = reference;
      const place = placeById.get(id) ?? (await matchPlace(places, gazetteer, { name }, date));
      if (place) {
        matches.set(getReferenceKey(reference), place);
      }
    }
  }
  return matches;
}
