import { z } from 'zod';
import { idSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

/**
 * `overwritten`: a concurrent edit won. `deleted`: a delete of the record or its parent won.
 * `moved`: a change of the trip's dates put an event on another date than its author chose.
 */
const CONFLICT_KINDS = ['overwritten', 'deleted', 'moved'] as const;
export type ConflictKind = (typeof CONFLICT_KINDS)[number];

const valuesSchema = z.record(z.string(), z.unknown());

/** A value that lost a merge. Only the server creates one, and its author dismisses it. */
export const lostValue = declareEntity({
  fields: z.object({
    kind: z.enum(CONFLICT_KINDS),
    recordEntity: z.string(),
    recordId: idSchema,
    lostValues: valuesSchema.default({}),
    /** Abbreviated, because the record itself holds them. Null if a delete won. */
    keptValues: valuesSchema.nullable().default(null),
    /** The user whose edit won. */
    winnerId: idSchema,
  }),
  protectedFields: z.object({ authorId: idSchema }),
  enumFallbacks: { kind: 'overwritten' },
  isPrivate: true,
});
