import { z } from 'zod';
import { createTextSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const packingItemFieldsSchema = z.object({
  text: createTextSchema(200).min(1, 'Name the item'),
  category: createTextSchema(40).default(''),
  checked: z.boolean().default(false),
});

export const packingItem = declareEntity({
  fields: packingItemFieldsSchema,
  getName: ({ text }) => text,
});
