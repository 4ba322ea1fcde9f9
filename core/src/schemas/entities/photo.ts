import { z } from 'zod';
import { createTextSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const photoFieldsSchema = z.object({
  caption: createTextSchema(500).default(''),
});

export const photo = declareEntity({
  fields: photoFieldsSchema,
  protectedFields: z.object({
    /** Null until the file has been uploaded. */
    storageKey: z.string().nullable().default(null),
  }),
  getName: ({ caption }) => caption,
});
