import { collectHiddenIds, listLiveRecords, type TripState } from '../change-sets/index.ts';
import {
  ENTITIES,
  getDeclaration,
  type Attachment,
  type Entity,
  type FieldValues,
  type Photo,
  type TripRecord,
} from '../schemas/index.ts';

type ExportedRecord<Values = FieldValues> = { id: string } & Partial<Values>;

/** A trip's own fields, and one array per entity: `days`, `events`, `bookings` and so on. */
export interface ExportedTrip extends FieldValues {
  id: string;
  title?: string;
  photos: ExportedRecord<Photo>[];
  attachments: ExportedRecord<Attachment>[];
}

/** Returns those of `fieldNames` that may be exported. A record with none is left out. */
export type FieldSelector = (entity: Entity, record: TripRecord, fieldNames: string[]) => string[];

function listVisibleRecords(state: TripState, entity: Entity): (TripRecord & FieldValues)[] {
  const hiddenIds = collectHiddenIds(state, entity);
  return listLiveRecords<TripRecord & FieldValues>(state[entity]).filter(
    ({ id }) => !hiddenIds.has(id),
  );
}

function exportRecords(
  state: TripState,
  entity: Entity,
  selectFields?: FieldSelector,
): ExportedRecord[] {
  const { fields, protectedFields } = getDeclaration(entity);
  const fieldNames = Object.keys({ ...fields.shape, ...protectedFields?.shape });
  return listVisibleRecords(state, entity).flatMap((record) => {
    const selectedNames = selectFields?.(entity, record, fieldNames) ?? [
      ...fieldNames,
      'updatedAt',
      'updatedBy',
    ];
    const values = Object.fromEntries(selectedNames.map((name) => [name, record[name]]));
    return selectedNames.length > 0
      ? [{ id: record.id, ...values, createdAt: record.createdAt }]
      : [];
  });
}

/** Returns a trip as people read it: without deleted content, and without the fields that only sync uses. */
export function exportTrip(state: TripState, selectFields?: FieldSelector): ExportedTrip {
  const [id] = state.trip.keys();
  const [trip] = exportRecords(state, 'trip', selectFields);
  const lists = ENTITIES.filter((entity) => entity !== 'trip').map((entity) => [
    `${entity}s`,
    exportRecords(state, entity, selectFields),
  ]);
  return { ...trip, id, ...Object.fromEntries(lists) };
}
