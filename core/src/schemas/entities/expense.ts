import { z } from 'zod';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  optionalIdSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const expenseFieldsSchema = z.object({
  amountMinor: amountMinorSchema,
  /** The trip's currency when `amountMinor` was written. It exposes a concurrent currency change. */
  amountCurrency: currencySchema.nullable().default(null),
  category: createTextSchema(40).default(''),
  dayId: optionalIdSchema,
  note: createTextSchema(500).default(''),
  originalAmountMinor: amountMinorSchema.nullable().default(null),
  originalCurrency: currencySchema.nullable().default(null),
  /** Major units of the trip's currency per major unit of `originalCurrency`. */
  exchangeRate: z.number().min(1e-9).max(1e9).nullable().default(null),
  paidByMemberId: optionalIdSchema,
  splitMemberIds: z.array(idSchema).max(100).default([]),
  /** Numbers the repayments from one member to another. Concurrent ones get the same number. */
  settlementIndex: z.int32().min(0).nullable().default(null),
});

export const expense = declareEntity({
  fields: expenseFieldsSchema,
  erasedValues: { amountMinor: 0 },
  // The amounts and the rate are derived from each other.
  mergeUnits: [
    ['amountMinor', 'amountCurrency', 'originalAmountMinor', 'originalCurrency', 'exchangeRate'],
  ],
  getName: ({ note }) => note,
});
