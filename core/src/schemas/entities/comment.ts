import { z } from 'zod';
import { createTextSchema, idSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const commentFieldsSchema = z.object({
  eventId: idSchema,
  text: createTextSchema(1_000).min(1, 'Write a comment'),
});

export const comment = declareEntity({
  fields: commentFieldsSchema,
  protectedFields: z.object({ authorId: idSchema }),
  creatorField: 'authorId',
  parent: { entity: 'event', idField: 'eventId', relation: 'child' },
  canWrite: ({ authorId }, userId) => authorId === userId,
});
