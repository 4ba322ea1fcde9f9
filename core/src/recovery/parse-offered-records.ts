import { z } from 'zod';
import { EMPTY_TRIP_STATE, upsertRecords, type TripState } from '../change-sets/index.ts';
import { getErasedValues } from '../retention/index.ts';
import {
  createTextSchema,
  ENTITIES,
  getDeclaration,
  idSchema,
  timestampSchema,
  type Entity,
  type TripRecord,
} from '../schemas/index.ts';
import type { RecoveryRequest } from './recovery-request.ts';

const fieldRevisionSchema = z.object({ id: idSchema, authorId: idSchema });
/** No op writes a member, so its declaration does not limit these. */
const MEMBER_TEXT_SHAPE = {
  inviteEmail: createTextSchema(254),
  displayName: createTextSchema(254),
};

function createRecordSchema(entity: Entity): z.ZodType {
  const { fields, protectedFields, erasedValues = {} } = getDeclaration(entity);
  const fieldNameSchema = z.enum(['createdAt', 'isDeleted', ...Object.keys(fields.shape)]);
  const shape = {
    ...fields.shape,
    ...protectedFields?.shape,
    ...(entity === 'tripMember' && MEMBER_TEXT_SHAPE),
    id: idSchema,
    revisionId: idSchema,
    isDeleted: z.boolean(),
    isErased: z.literal(false).default(false),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    updatedBy: idSchema,
    fieldUpdatedAt: z.partialRecord(fieldNameSchema, timestampSchema),
    fieldRevisions: z.partialRecord(fieldNameSchema, fieldRevisionSchema).nullish(),
  };
  const keptEntries = Object.entries(shape).filter(([name]) => !(name in erasedValues));
  const erasedSchema = z
    .object({ ...Object.fromEntries(keptEntries), isErased: z.literal(true) })
    .transform((record) => ({ ...record, ...getErasedValues(entity) }));
  return z.union([z.object(shape), erasedSchema]);
}

const RECORD_SCHEMAS = ENTITIES.map(
  (entity) => [entity, z.lazy(() => createRecordSchema(entity))] as const,
);

/** A future write time would win against every later edit. */
function isFromFuture(record: TripRecord, serverTime: string): boolean {
  const times = [record.createdAt, record.updatedAt, ...Object.values(record.fieldUpdatedAt)];
  return times.some((time) => time > serverTime);
}

/** Returns the request's valid records. The retention of a deleted one starts again. */
export function parseOfferedRecords(
  { tripId, records }: RecoveryRequest,
  serverTime: string,
): TripState {
  const entries = RECORD_SCHEMAS.map(([entity, schema]) => {
    const validRecords = (records[entity] ?? [])
      .filter((record) => schema.validate(record))
      .map((record) => ({ ...(schema.parse(record) as TripRecord), tripId, hiddenAt: null }))
      .filter((record) => !isFromFuture(record, serverTime));
    return [entity, validRecords];
  });
  return upsertRecords(EMPTY_TRIP_STATE, Object.fromEntries(entries));
}
