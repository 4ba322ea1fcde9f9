import { z } from 'zod';
import { createTextSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const issueDismissalFieldsSchema = z.object({
  /** One of the results of `listIssueKeys`. */
  issueKey: createTextSchema(200),
  /** The issue returns when its own `excessMinutes` exceeds this. */
  excessMinutes: z.number().min(0).default(0),
});

export const issueDismissal = declareEntity({
  fields: issueDismissalFieldsSchema,
  isRestorable: () => false,
});
