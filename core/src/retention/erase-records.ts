import { upsertRecords, type TripState } from '../change-sets/index.ts';
import {
  applyDefaults,
  ENTITIES,
  getDeclaration,
  type Entity,
  type FieldValues,
  type TripRecord,
} from '../schemas/index.ts';

/** How long deleted content can be restored, and a change set undone. */
export const RETENTION_DAYS = 30;

/** A deleted trip is erased whole and at once, and a removed member loses the address at once. */
export const ERASABLE_ENTITIES = ENTITIES.filter(
  (entity) => entity !== 'trip' && entity !== 'tripMember',
);

/** Returns the values that turn a record of `entity` into a tombstone with only ids and metadata. */
export function getErasedValues(entity: Entity): FieldValues {
  const { fields, parent, erasedValues } = getDeclaration(entity);
  const defaultEntries = Object.entries(applyDefaults(entity, {})).filter(
    ([name]) => name === 'storageKey' || (name in fields.shape && name !== parent?.idField),
  );
  return {
    ...Object.fromEntries(defaultEntries),
    ...erasedValues,
    isDeleted: true,
    isErased: true,
  };
}

export interface Erasure {
  state: TripState;
  /** The records as they were before the erasure. */
  erasedRecords: TripRecord[];
}

/** Erases the content of each deleted or hidden record for which `isDue` holds. */
export function eraseHiddenRecords(
  initialState: TripState,
  isDue: (record: TripRecord, hiddenAt: string) => boolean,
): Erasure {
  let state = initialState;
  const erasedRecords = ERASABLE_ENTITIES.flatMap((entity) => {
    const records = Array.from<TripRecord>(state[entity].values()).filter(
      (record) => record.hiddenAt && !record.isErased && isDue(record, record.hiddenAt),
    );
    const erasedValues = getErasedValues(entity);
    state = upsertRecords(state, {
      [entity]: records.map((record) => ({ ...record, ...erasedValues })),
    });
    return records;
  });
  return { state, erasedRecords };
}
