import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../primitives.ts';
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
