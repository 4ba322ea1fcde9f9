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
import { dateSchema, idSchema, timestampSchema } from './primitives.ts';
import type { FieldValues } from './records.ts';

export interface Op {
  op: OpType;
  entity: WritableEntity;
  id: string;
  /**
   * An update's changed fields, or a delete's whole record, as the author saw them. A parent's
   * delete adds the values of each part under its entity's name, and `childIds`.
   */
  before: FieldValues | null;
  after: FieldValues | null;
  /** The date of `after.dayId`. It locates the event if that day has been removed. */
  dayDate?: LocalDate;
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

/** Makes every field optional and removes defaults, which would overwrite unchanged fields. */
function createPartialSchema(entity: WritableEntity): z.ZodObject {
  const fieldSchemas = Object.entries<z.ZodType>(getDeclaration(entity).fields.shape).map(
    ([name, schema]) => [
      name,
      z.exactOptional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
    ],
  );
  return z.object(Object.fromEntries(fieldSchemas));
}

function createOpSchema(entity: WritableEntity): z.ZodDiscriminatedUnion<z.ZodObject[]> {
  const { fields, parent } = getDeclaration(entity);
  const revisionIds = Object.keys(fields.shape).map((name) => [
    name,
    z.exactOptional(idSchema.nullable()),
  ]);
  const target = {
    entity: z.literal(entity),
    id: idSchema,
    dayDate: dateSchema.optional(),
    baseRevisionIds: z.object(Object.fromEntries(revisionIds)).optional(),
  };
  const noValues = z.null().catch(null).default(null);
  const partialValues = createPartialSchema(entity);
  const hasFixedParent = parent && !fields.shape[parent.idField].safeParse(null).success;
  const fixedFields: Record<string, true> = hasFixedParent ? { [parent.idField]: true } : {};
  const changedValues = partialValues.omit(fixedFields);
  const partSchemas = listChildEntities(entity, 'part').map((partEntity) => [
    partEntity,
    createPartialSchema(partEntity).nullish(),
  ]);
  const deletedValues = partialValues.extend({
    ...Object.fromEntries(partSchemas),
    childIds: z.array(idSchema).optional(),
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
