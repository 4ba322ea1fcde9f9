import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const commentFieldsSchema = z.object({
  eventId: idSchema,
  text: createRequiredTextSchema(1_000, { code: 'comment_required' }),
});

export const comment = declareEntity({
  fields: commentFieldsSchema,
  protectedFields: z.object({ authorId: idSchema }),
  creatorField: 'authorId',
  erasedValues: { text: '' },
  parent: { entity: 'event', idField: 'eventId', relation: 'child' },
  canWrite: ({ authorId }, userId) => authorId === userId,
});
