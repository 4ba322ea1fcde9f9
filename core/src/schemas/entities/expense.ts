import { z } from 'zod';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  optionalIdSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const MAX_SPLIT_SIZE = 100;

export const SPLIT_METHODS = ['equal', 'shares', 'exact'] as const;
export type SplitMethod = (typeof SPLIT_METHODS)[number];

export const expenseFieldsSchema = z.object({
  /** Negative for a refund. */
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
  /** Like each of `splitMemberIds`, the id of a member or of a named traveller. */
  paidByMemberId: optionalIdSchema,
  splitMemberIds: z.array(idSchema).max(MAX_SPLIT_SIZE).default([]),
  splitMethod: z.enum(SPLIT_METHODS).default('equal'),
  /**
   * Empty for an equal split. A weight is a number of shares, or an exact amount in minor units of
   * the currency that was paid. Either is read as a proportion, so the shares add up to any amount.
   */
  splitWeights: z
    .array(z.object({ id: idSchema, weight: amountMinorSchema.min(1) }))
    .max(MAX_SPLIT_SIZE)
    .default([]),
  /** Null for spending, and for a repayment that version 1 recorded. */
  settlementKind: z.enum(['repayment', 'exchange_difference']).nullable().default(null),
  /** Numbers the repayments from one member to another. Concurrent ones get the same number. */
  settlementIndex: z.int32().min(0).nullable().default(null),
});

export const expense = declareEntity({
  fields: expenseFieldsSchema,
  enumFallbacks: { splitMethod: 'shares', settlementKind: 'repayment' },
  erasedValues: { amountMinor: 0 },
  mergeUnits: [
    // The amounts and the rate are derived from each other.
    ['amountMinor', 'amountCurrency', 'originalAmountMinor', 'originalCurrency', 'exchangeRate'],
    ['splitMemberIds', 'splitMethod', 'splitWeights'],
  ],
  isRestorable: ({ settlementKind }) => settlementKind !== 'exchange_difference',
  getName: ({ note }) => note,
});
