import { z } from 'zod';
import { createTextSchema, optionalIdSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const namedTravellerFieldsSchema = z.object({
  /** Empty for a revoked invite that nobody has named. Its record takes the invite's id. */
  name: createTextSchema(60).default(''),
  /** The member who took this name over. Expenses keep the name's id, so a claim can be undone. */
  claimedByMemberId: optionalIdSchema,
  /** A removed traveller keeps their record, because a companion's queued expense may name them. */
  isRemoved: z.boolean().default(false),
});

/** Somebody without an account who shares expenses. */
export const namedTraveller = declareEntity({
  fields: namedTravellerFieldsSchema,
  softDeletion: { field: 'isRemoved', value: true },
  isRestorable: ({ name }) => name !== '',
  getName: ({ name }) => name,
});
