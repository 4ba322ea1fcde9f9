import { z } from 'zod';
import { reportRequestSchema } from '../proposals/guide-messages.ts';
import { idSchema } from '../schemas/primitives.ts';

/** `POST /trips/:id/reports`. */
export const contentReportRequestSchema = reportRequestSchema.extend({
  entity: z.enum(['comment', 'photo']),
  recordId: idSchema,
});
export type ContentReportRequest = z.infer<typeof contentReportRequestSchema>;
