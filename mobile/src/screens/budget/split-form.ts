import {
  parseExactShare,
  SPLIT_METHODS,
  sumValues,
  type DecimalSeparator,
  type InputError,
  type Money,
  type Split,
} from '@daybyday/core';
import { z } from 'zod';

/** Holds the inputs of every method, so that switching between methods loses nothing. */
export const splitValuesSchema = z.object({
  method: z.enum(SPLIT_METHODS),
  /** An equal split is between those whose count is above zero. */
  shareCountById: z.record(z.string(), z.number()),
  amountTextById: z.record(z.string(), z.string()),
});
export type SplitValues = z.infer<typeof splitValuesSchema>;

export interface SplitReading {
  split: Split;
  /** The exact amounts that cannot be read. */
  errorById: Map<string, InputError>;
  /** The part of the total that no exact amount covers; negative if they exceed it. */
  unassignedMinor: number;
}

export function readSplitValues(
  { method, shareCountById, amountTextById }: SplitValues,
  total: Money,
  decimalSeparator: DecimalSeparator,
): SplitReading {
  const weightById = new Map<string, number>();
  const errorById = new Map<string, InputError>();
  const split = { method, weightById };
  if (method !== 'exact') {
    Object.entries(shareCountById)
      .filter(([, shareCount]) => shareCount > 0)
      .forEach(([id, shareCount]) => weightById.set(id, method === 'equal' ? 1 : shareCount));
    return { split, errorById, unassignedMinor: 0 };
  }
  for (const [id, text] of Object.entries(amountTextById)) {
    const amount = parseExactShare(text, total, decimalSeparator);
    if (amount.status === 'invalid') {
      errorById.set(id, amount.error);
    } else if (amount.value > 0) {
      weightById.set(id, amount.value);
    }
  }
  return { split, errorById, unassignedMinor: Math.abs(total.amountMinor) - sumValues(weightById) };
}

export function convertToSplitValues(
  { method, weightById }: Split,
  formatAmountInput: (amountMinor: number) => string,
): SplitValues {
  const values: SplitValues = { method, shareCountById: {}, amountTextById: {} };
  for (const [id, weight] of weightById) {
    values.shareCountById[id] = method === 'shares' ? weight : 1;
    if (method === 'exact') {
      values.amountTextById[id] = formatAmountInput(weight);
    }
  }
  return values;
}
