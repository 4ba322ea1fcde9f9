import { dequal } from 'dequal/lite';
import { FIELD_SCHEMAS, type FieldValues, type WritableEntity } from '../schemas/index.ts';

/** Returns the entries of `source` that `fieldNames` lists, without those that are undefined. */
export function pickValues(source: object, fieldNames: readonly string[]): FieldValues {
  const values: FieldValues = {};
  for (const name of fieldNames) {
    const value = (source as FieldValues)[name];
    if (value !== undefined) {
      values[name] = value;
    }
  }
  return values;
}

/** Returns the entries of `source` that an op on `entity` may write. */
export function pickWritableValues(entity: WritableEntity, source: object): FieldValues {
  return pickValues(source, Object.keys(FIELD_SCHEMAS[entity].shape));
}

/** Returns the names in `values` whose value differs from the one in `record`. */
export function listDifferentFields(record: object, values: FieldValues): string[] {
  return Object.keys(values).filter((name) => !dequal((record as FieldValues)[name], values[name]));
}

export function hasValues(record: object, values: FieldValues): boolean {
  return listDifferentFields(record, values).length === 0;
}

/** An event's position is written and merged as one unit, so that it is never half of each edit. */
const EVENT_POSITION_FIELDS: readonly string[] = ['dayId', 'startTime', 'sortOrder'];

/** An expense's amounts and rate are derived from each other, so they are one unit too. */
const EXPENSE_AMOUNT_FIELDS: readonly string[] = [
  'amountMinor',
  'amountCurrency',
  'originalAmountMinor',
  'originalCurrency',
  'exchangeRate',
];

/** Per entity, the fields that are written and merged together. */
export const FIELD_GROUPS: Partial<Record<WritableEntity, readonly string[]>> = {
  trip: ['currency', 'budgetLimitMinor'],
  event: EVENT_POSITION_FIELDS,
  expense: EXPENSE_AMOUNT_FIELDS,
};
