import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const packingItemFieldsSchema = z.object({
  text: createRequiredTextSchema(200, { code: 'item_name_required' }),
  category: createTextSchema(40).default(''),
  checked: z.boolean().default(false),
});

export const packingItem = declareEntity({
  fields: packingItemFieldsSchema,
  erasedValues: { text: '' },
  getName: ({ text }) => text,
});

/** An entity of its own, so that no edit or merge can change who reads an item. */
export const personalPackingItem = declareEntity({
  fields: packingItemFieldsSchema,
  protectedFields: z.object({ authorId: idSchema }),
  creatorField: 'authorId',
  isPrivate: true,
  canWrite: ({ authorId }, userId) => authorId === userId,
  erasedValues: { text: '' },
  getName: ({ text }) => text,
});
