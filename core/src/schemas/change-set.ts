import { NIL } from 'uuid';
import { z } from 'zod';
import { MAX_OPS_PER_CHANGE_SET, MAX_RECORDS_PER_TRIP } from '../limits.ts';
import type { LocalDate } from '../time/index.ts';
import type { OpType } from './entities/declare-entity.ts';
import {
  getDeclaration,
  listChildEntities,
  WRITABLE_ENTITIES,
  type WritableEntity,
} from './entities/index.ts';
import { createSparseObjectSchema } from './sparse-object.ts';
import { dateSchema, idSchema, seenIdsSchema, timestampSchema } from './primitives.ts';
import type { FieldValues } from './records.ts';

export interface Op {
  op: OpType;
  entity: WritableEntity;
  id: string;
  /**
   * An update's changed fields, or a delete's whole record, as the author saw them. A parent's
   * delete adds the values of each part under its entity's name, `childIds`, and
   * `childRevisionIds`: the change sets that wrote the children's values.
   */
  before: FieldValues | null;
  after: FieldValues | null;
  /** The date that the author chose for `after.dayId`. It counts if the day is removed or moves. */
  dayDate?: LocalDate;
  /** If the op changes a day's date, the events that its author saw on that day. */
  seenEventIds?: string[];
  /**
   * Per field, the id of the last write that the author had seen; null if it had no revision. For a
   * field that is absent, the merge compares values.
   */
  baseRevisionIds?: Record<string, string | null>;
}

export const CHANGE_SET_SOURCES = ['user', 'guide'] as const;
export type ChangeSetSource = (typeof CHANGE_SET_SOURCES)[number];

export interface ChangeSet {
  id: string;
  tripId: string;
  source: ChangeSetSource;
  ops: Op[];
  /** On the author's clock. */
  appliedAt: string;
  /** Makes this set an undo of that set. An undo restores saved records and ignores `ops`. */
  undoneChangeSetId: string | null;
  /** The author's `lostValue` records that this set removes. */
  dismissedIds?: string[];
}

/** Removes the defaults, which would overwrite unchanged fields. */
function getFieldSchemas(entity: WritableEntity): Record<string, z.ZodType> {
  return Object.fromEntries(
    Object.entries<z.ZodType>(getDeclaration(entity).fields.shape).map(([name, schema]) => [
      name,
      schema instanceof z.ZodDefault ? (schema.unwrap() as z.ZodType) : schema,
    ]),
  );
}

function createOpSchema(entity: WritableEntity): z.ZodDiscriminatedUnion<z.ZodObject[]> {
  const { fields, parent } = getDeclaration(entity);
  const fieldSchemas = getFieldSchemas(entity);
  const revisionIds = Object.keys(fieldSchemas).map((name) => [name, idSchema.nullable()]);
  const target = {
    entity: z.literal(entity),
    id: idSchema,
    dayDate: dateSchema.optional(),
    ...(entity === 'day' && { seenEventIds: seenIdsSchema.optional() }),
    baseRevisionIds: createSparseObjectSchema(Object.fromEntries(revisionIds)).optional(),
  };
  const noValues = z.null().catch(null).default(null);
  const changeableFields = Object.entries(fieldSchemas).filter(
    ([name, schema]) => name !== parent?.idField || schema.safeParse(null).success,
  );
  const changedValues = createSparseObjectSchema(Object.fromEntries(changeableFields));
  const partSchemas = listChildEntities(entity, 'part').map((partEntity) => [
    partEntity,
    createSparseObjectSchema(getFieldSchemas(partEntity)).nullish(),
  ]);
  const deletedValues = createSparseObjectSchema({
    ...fieldSchemas,
    ...Object.fromEntries(partSchemas),
    childIds: seenIdsSchema.optional(),
    childRevisionIds: seenIdsSchema.optional(),
  });
  return z.discriminatedUnion('op', [
    z.object({
      ...target,
      op: z.literal('create'),
      before: noValues,
      after: fields,
    }),
    z.object({ ...target, op: z.literal('update'), before: changedValues, after: changedValues }),
    z.object({
      ...target,
      op: z.literal('delete'),
      before: deletedValues.nullable().default(null),
      after: noValues,
    }),
  ]);
}

const [firstOpSchema, ...otherOpSchemas] = WRITABLE_ENTITIES.map(createOpSchema);
const opSchema = z.discriminatedUnion('entity', [
  firstOpSchema,
  ...otherOpSchemas,
]) as z.ZodType as z.ZodType<Op>;

export const changeSetSchema: z.ZodType<ChangeSet> = z.object({
  // As a `revisionId`, the nil UUID marks an upload placeholder, which a create op overwrites.
  id: idSchema.refine((id) => id !== NIL),
  tripId: idSchema,
  source: z.enum(CHANGE_SET_SOURCES).default('user'),
  ops: z.array(z.unknown()).max(MAX_OPS_PER_CHANGE_SET).pipe(z.array(opSchema)),
  appliedAt: timestampSchema,
  undoneChangeSetId: idSchema.nullable().default(null),
  dismissedIds: z.array(idSchema).max(MAX_RECORDS_PER_TRIP).optional(),
});
