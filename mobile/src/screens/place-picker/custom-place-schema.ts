import {
  attachInputError,
  createApproximatePlace,
  isLink,
  parseCoordinates,
  parseSharedPlace,
  placeFieldsSchema,
  type Coordinates,
  type InputError,
  type Place,
  type PlaceInput,
  type Town,
} from '@daybyday/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const formFieldsSchema = z.object({
  name: placeFieldsSchema.shape.name,
  address: placeFieldsSchema.shape.address.unwrap(),
  /** A map link or coordinates. */
  locationText: z.string().trim(),
  /** Dropped on the map, or read from `locationText`. */
  pin: z.custom<Coordinates | null>(),
  /** Locates a place that has no pin. */
  town: z.custom<Town | null>(),
});

type CustomPlaceValues = z.input<typeof formFieldsSchema>;
export type CustomPlaceFormHandle = UseFormReturn<CustomPlaceValues, unknown, PlaceInput>;

export function findCoordinates(text: string): Coordinates | null {
  const result = parseCoordinates(text);
  return result.status === 'ok' ? result.coordinates : null;
}

function findLocationError(locationText: string): InputError | null {
  const result = parseCoordinates(locationText);
  if (locationText === '' || result.status === 'ok' || parseSharedPlace(locationText).mapUrl) {
    return null;
  }
  return result.error;
}

export const customPlaceSchema = formFieldsSchema.transform((values, context): PlaceInput => {
  const { name, address, locationText, pin, town } = values;
  const details = { name, address, mapUrl: parseSharedPlace(locationText).mapUrl };
  const locationError = findLocationError(locationText);
  if (locationError) {
    context.addIssue({
      code: 'custom',
      path: ['locationText'],
      ...attachInputError(locationError),
    });
  }
  if (pin) {
    return { ...details, ...pin, providerPlaceId: null, isApproximate: false };
  }
  if (town) {
    return createApproximatePlace(details, town);
  }
  context.addIssue({
    code: 'custom',
    path: ['town'],
    ...attachInputError({ code: 'town_required' }),
  });
  return z.NEVER;
});

/** What the user searched for is the place's name, unless it is coordinates or a map link. */
export function convertQueryToValues(query: string, town: Town | null): CustomPlaceValues {
  const pin = findCoordinates(query);
  const values = { name: '', address: '', locationText: query, pin, town };
  if (isLink(query)) {
    return { ...values, name: parseSharedPlace(query).name };
  }
  const [name, ...addressParts] = query.split(',').map((part) => part.trim());
  return pin ? values : { ...values, name, address: addressParts.join(', '), locationText: '' };
}

/** Takes the town out of an approximate place's address, so that choosing another replaces it. */
export function convertPlaceToValues(place: Place): CustomPlaceValues {
  const { name, address, mapUrl, lat, lng, timezone } = place;
  const values = { name, address, locationText: mapUrl ?? '', pin: { lat, lng }, town: null };
  const addressParts = address.split(', ');
  const town = { name: addressParts.pop() ?? '', lat, lng, timezone };
  return place.isApproximate
    ? { ...values, address: addressParts.join(', '), pin: null, town }
    : values;
}
