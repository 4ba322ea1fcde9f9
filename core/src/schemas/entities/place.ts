import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  openingHoursSchema,
  optionalTimezoneSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const placeFieldsSchema = z.object({
  providerPlaceId: createTextSchema(200).nullable().default(null),
  name: createRequiredTextSchema(200, { code: 'place_name_required' }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema(500).default(''),
  openingHours: openingHoursSchema.nullable().default(null),
  savedByUser: z.boolean().default(false),
  category: createTextSchema(40).nullable().default(null),
  timezone: optionalTimezoneSchema,
});

export const place = declareEntity({ fields: placeFieldsSchema, getName: ({ name }) => name });
