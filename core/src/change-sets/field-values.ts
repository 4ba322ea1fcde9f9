import { dequal } from 'dequal/lite';
import { getDeclaration, type FieldValues, type WritableEntity } from '../schemas/index.ts';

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
  return pickValues(source, Object.keys(getDeclaration(entity).fields.shape));
}

/** Returns the names in `values` whose value differs from the one in `record`. */
export function listDifferentFields(record: object, values: FieldValues): string[] {
  const names: string[] = [];
  for (const name in values) {
    const storedValue = (record as FieldValues)[name];
    if (storedValue !== values[name] && !dequal(storedValue, values[name])) {
      names.push(name);
    }
  }
  return names;
}

export function hasValues(record: object, values: FieldValues): boolean {
  return listDifferentFields(record, values).length === 0;
}

/** Returns the fields that are written and merged together with `fieldName`, itself included. */
export function getMergeUnit(entity: WritableEntity, fieldName: string): readonly string[] {
  return getDeclaration(entity).mergeUnits?.find((unit) => unit.includes(fieldName)) ?? [fieldName];
}

/** Returns the entries of `source` for `fieldNames` and for the rest of their merge units. */
export function pickMergeUnits(
  entity: WritableEntity,
  source: object,
  fieldNames: readonly string[],
): FieldValues {
  return pickValues(
    source,
    fieldNames.flatMap((name) => getMergeUnit(entity, name)),
  );
}

/** Whether `values` has a field that the entity's `derivedFields` does not list. */
export function hasReportableValues(entity: WritableEntity, values: FieldValues): boolean {
  const { derivedFields = [] } = getDeclaration(entity);
  return Object.keys(values).some((name) => !derivedFields.includes(name));
}
