import { z } from 'zod';
import { createRequiredTextSchema, dateSchema, idSchema, optionalIdSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const todoFieldsSchema = z.object({
  text: createRequiredTextSchema(500, { code: 'todo_text_required' }),
  isDone: z.boolean().default(false),
  dueDate: dateSchema.nullable().default(null),
  assigneeMemberId: optionalIdSchema,
  /** The event that suggested it. It is not a parent: a deleted stay may still need cancelling. */
  eventId: optionalIdSchema,
});

export const todo = declareEntity({
  fields: todoFieldsSchema,
  erasedValues: { text: '' },
  getName: ({ text }) => text,
});

/** Hides from every member the suggestion that would create the to-do `todoId`. */
export const todoDismissal = declareEntity({
  fields: z.object({ todoId: idSchema }),
  isRestorable: () => false,
});
