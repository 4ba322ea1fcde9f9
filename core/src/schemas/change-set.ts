import { NIL } from 'uuid';
import { z } from 'zod';
import { MAX_OPS_PER_CHANGE_SET } from '../limits.ts';
import type { LocalDate } from '../time/index.ts';
import { dateSchema, idSchema, timestampSchema } from './primitives.ts';
import { FIELD_SCHEMAS, WRITABLE_ENTITIES, type WritableEntity } from './record-fields.ts';

export type FieldValues = Record<string, unknown>;

export interface Op {
  op: 'create' | 'update' | 'delete';
  entity: WritableEntity;
  id: string;
  /**
   * An update's changed fields, or a delete's whole record, as the author saw them. For an event,
   * a delete adds `booking`, and `childIds` for its comments and tickets.
   */
  before: FieldValues | null;
  after: FieldValues | null;
  /** The date of `after.dayId`. It locates the event if that day has been removed. */
  dayDate?: LocalDate;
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
}

/** Makes every field optional and removes defaults, which would overwrite unchanged fields. */
function createPartialSchema(entity: WritableEntity): z.ZodObject {
  const fieldSchemas = Object.entries<z.ZodType>(FIELD_SCHEMAS[entity].shape).map(
    ([name, schema]) => [
      name,
      z.exactOptional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
    ],
  );
  return z.object(Object.fromEntries(fieldSchemas));
}

function createOpSchema(entity: WritableEntity): z.ZodDiscriminatedUnion<z.ZodObject[]> {
  const target = { entity: z.literal(entity), id: idSchema, dayDate: dateSchema.optional() };
  const noValues = z.null().catch(null).default(null);
  const partialValues = createPartialSchema(entity);
  // A booking or a comment stays on the event that it was created for.
  const changedValues =
    entity === 'booking' || entity === 'comment'
      ? partialValues.omit({ eventId: true })
      : partialValues;
  const deletedValues = partialValues.extend({
    booking: createPartialSchema('booking').nullish(),
    childIds: z.array(idSchema).optional(),
  });
  return z.discriminatedUnion('op', [
    z.object({
      ...target,
      op: z.literal('create'),
      before: noValues,
      after: FIELD_SCHEMAS[entity],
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
});
