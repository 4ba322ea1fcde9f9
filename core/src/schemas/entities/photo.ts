import { z } from 'zod';
import { createTextSchema, optionalIdSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const photoFieldsSchema = z.object({
  caption: createTextSchema(500).default(''),
});

export const photo = declareEntity({
  fields: photoFieldsSchema,
  protectedFields: z.object({
    /** Null in a copy that was pulled from a version 1 server. */
    authorId: optionalIdSchema,
    /** Null until the file has been uploaded. */
    storageKey: z.string().nullable().default(null),
  }),
  creatorField: 'authorId',
  getName: ({ caption }) => caption,
});
