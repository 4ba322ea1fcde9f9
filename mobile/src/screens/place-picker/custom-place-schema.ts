import { isLink, parseCoordinates, placeFieldsSchema, attachInputError } from '@daybyday/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const coordinatesTextSchema = z.string().transform((text, context) => {
  const result = parseCoordinates(text);
  if (result.status === 'invalid') {
    context.addIssue({ code: 'custom', ...attachInputError(result.error) });
    return z.NEVER;
  }
  return result.coordinates;
});

export const customPlaceSchema = placeFieldsSchema
  .pick({ name: true, address: true })
  .extend({ coordinates: coordinatesTextSchema });

export type CustomPlaceFormHandle = UseFormReturn<
  z.input<typeof customPlaceSchema>,
  unknown,
  z.output<typeof customPlaceSchema>
>;

/** What the user searched for is the place's name, unless it is coordinates or a map link. */
export function convertQueryToValues(query: string): z.input<typeof customPlaceSchema> {
  return isLink(query) || parseCoordinates(query).status === 'ok'
    ? { name: '', address: '', coordinates: query }
    : { name: query.trim(), address: '', coordinates: '' };
}
