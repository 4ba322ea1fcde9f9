import { listDifferentFields, pickValues } from './index.ts';
import type { FieldValues } from '../schemas/index.ts';

/** Returns the entries of `values` that are defined and differ from those of `previousValues`. */
export function pickChanges<Values extends object>(
  values: Values,
  previousValues: object | null,
): Partial<Values> {
  const fieldNames = listDifferentFields(previousValues ?? {}, values as FieldValues);
  return pickValues(values, fieldNames) as Partial<Values>;
}
