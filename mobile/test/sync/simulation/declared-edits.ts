import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  findParent,
  getDeclaration,
  listChildren,
  WRITABLE_ENTITIES,
  type Op,
  type TripRecord,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';
import type { z } from 'zod';
import type { SeededRandom } from './seeded-random';

/** Only a date change creates and deletes these, or writes these fields. */
const CALENDAR_ENTITIES = ['trip', 'day'];
const CALENDAR_FIELDS = ['startDate', 'endDate', 'date', 'index'];

export function isVisibleRecord(state: TripState, entity: WritableEntity, record: TripRecord) {
  return !record.isDeleted && !findParent(state, entity, record)?.record.isDeleted;
}

export function pickRecordId(state: TripState, entity: WritableEntity, random: SeededRandom) {
  const records = [...state[entity].values()].filter((record) =>
    isVisibleRecord(state, entity, record),
  );
  return random.pickItem(records.map(({ id }) => id));
}

function listEnumOptions(schema: z.ZodType): unknown[] {
  const { innerType } = schema.def as { innerType?: z.ZodType };
  return innerType ? listEnumOptions(innerType) : ((schema as z.ZodEnum).options ?? []);
}

/** Returns undefined if no candidate fits the field. A field such as `eventId` takes a record's id. */
function createValue(state: TripState, name: string, schema: z.ZodType, random: SeededRandom) {
  const referencedEntity = WRITABLE_ENTITIES.find((entity) =>
    name.toLowerCase().endsWith(`${entity.toLowerCase()}id`),
  );
  const date = `2027-06-${10 + random.getInteger(20)}`;
  const time = `${10 + random.getInteger(10)}:${10 + random.getInteger(50)}`;
  const candidates = [
    random.createText(),
    referencedEntity && pickRecordId(state, referencedEntity, random),
    random.pickItem(listEnumOptions(schema)),
    ...[1_000_000, 1_000, 20, 4].map((limit) => 1 + random.getInteger(limit)),
    random.pickItem([true, false]),
    date,
    time,
    `${date}T${time}:00.000Z`,
    random.pickItem(['Europe/Lisbon', 'Europe/Madrid', 'Asia/Tokyo']),
    [random.createText()],
  ];
  return candidates.find((value) => value !== undefined && schema.validate(value));
}

function listFieldSchemas(entity: WritableEntity) {
  return Object.entries<z.ZodType>(getDeclaration(entity).fields.shape).filter(
    ([name]) => !CALENDAR_FIELDS.includes(name),
  );
}

/** Fills the required fields, the parent and one other field. */
function buildCreateOps(state: TripState, entity: WritableEntity, random: SeededRandom): Op[] {
  const { fields, parent } = getDeclaration(entity);
  const [optionalName] = random.pickItem(listFieldSchemas(entity));
  const entries = listFieldSchemas(entity)
    .filter(
      ([name, schema]) =>
        !schema.validate(undefined) || [optionalName, parent?.idField].includes(name),
    )
    .map(([name, schema]) => [name, createValue(state, name, schema, random)]);
  const values = Object.fromEntries(entries);
  const parentId = parent && values[parent.idField];
  if (!fields.validate(values) || (parent && !parentId)) {
    return [];
  }
  if (parent?.relation !== 'part') {
    return [buildCreateOp(state, entity, createId(), values)];
  }
  const hasPart = listChildren(state, { entity: parent.entity, id: parentId }, 'part').length > 0;
  return hasPart ? [] : [buildCreateOp(state, entity, parentId, values)];
}

/** Creates, updates or deletes a record of any declared entity. May return no ops. */
export function buildDeclaredOps(state: TripState, random: SeededRandom): Op[] {
  const entity = random.pickItem(WRITABLE_ENTITIES);
  const id = pickRecordId(state, entity, random);
  const opType = CALENDAR_ENTITIES.includes(entity)
    ? 'update'
    : random.pickItem(['create', 'update', 'update', 'update', 'delete']);
  if (!id || opType === 'create') {
    return buildCreateOps(state, entity, random);
  }
  if (opType === 'delete') {
    return [buildDeleteOp(state, entity, id)];
  }
  // Writing half of the fields makes concurrent edits of one record collide often.
  const entries = listFieldSchemas(entity)
    .filter(() => random.pickItem([true, false]))
    .map(([name, schema]) => [name, createValue(state, name, schema, random)]);
  return buildUpdateOps(state, entity, id, Object.fromEntries(entries));
}
