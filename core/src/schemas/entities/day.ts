import { z } from 'zod';
import { MAX_TRIP_DAYS } from '../../limits.ts';
import { dateSchema, noteSchema, optionalIdSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const dayFieldsSchema = z.object({
  date: dateSchema,
  index: z
    .int()
    .min(0)
    .max(MAX_TRIP_DAYS - 1),
  note: noteSchema,
  /** Where the night after this day is planned. */
  destinationPlaceId: optionalIdSchema,
});

export const day = declareEntity({
  fields: dayFieldsSchema,
  derivedFields: ['date', 'index'],
  getName: ({ index }) => String(index + 1),
});
