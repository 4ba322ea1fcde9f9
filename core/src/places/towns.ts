import { getDestinationCoordinates, type TripPlan } from '../plan/index.ts';
import { placeFieldsSchema, type Coordinates } from '../schemas/index.ts';
import { findNearestLocation, isSameRegion } from '../travel/index.ts';
import type { PlaceInput } from './place-input.ts';

export interface Town extends Coordinates {
  name: string;
  timezone: string | null;
}

type PlaceDetails = Pick<PlaceInput, 'name' | 'address' | 'category' | 'mapUrl'>;

function normalizeWords(text: string): string {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return ` ${unaccentedText.toLowerCase()} `.replace(/[\s,.()-]+/g, ' ');
}

export function mentionsTown(text: string, town: Town): boolean {
  return normalizeWords(text).includes(normalizeWords(town.name));
}

/** Returns the route's destinations, or the trip's destination if it has no route. */
export function listTripTowns(plan: TripPlan): Town[] {
  const routeTowns = new Set(plan.days.flatMap(({ destination }) => destination ?? []));
  const coordinates = getDestinationCoordinates(plan);
  return routeTowns.size > 0 || !coordinates
    ? Array.from(routeTowns)
    : [{ ...coordinates, name: plan.destination.split(',')[0], timezone: plan.timezone }];
}

/** Returns the trip's nearest town in the region of `location`. */
export function findTripTown(plan: TripPlan, location?: Coordinates | null): Town | undefined {
  const town = location && findNearestLocation(location, listTripTowns(plan));
  return town && isSameRegion(town, location) ? town : undefined;
}

/** Returns a place at the centre of `town`. Its address names the town, for directions. */
export function createApproximatePlace(details: PlaceDetails, town: Town): PlaceInput {
  const { address = '' } = details;
  const fullAddress = [address, !mentionsTown(address, town) && town.name]
    .filter(Boolean)
    .join(', ');
  return {
    ...details,
    providerPlaceId: null,
    address: placeFieldsSchema.shape.address.safeParse(fullAddress).data ?? address,
    lat: town.lat,
    lng: town.lng,
    timezone: town.timezone,
    isApproximate: true,
  };
}
