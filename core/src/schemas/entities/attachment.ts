import { z } from 'zod';
import { createTextSchema, idSchema, optionalIdSchema } from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

const attachmentFieldsSchema = z.object({
  mime: createTextSchema(120).default('application/octet-stream'),
  fileName: createTextSchema(255).default(''),
  /** Null keeps the attachment private to its author; an event's id makes it a ticket. */
  eventId: optionalIdSchema,
});

export const attachment = declareEntity({
  fields: attachmentFieldsSchema,
  protectedFields: z.object({
    authorId: idSchema,
    /** Null until the file has been uploaded. */
    storageKey: z.string().nullable().default(null),
    /** Stays true once `eventId` was set, so that companions also pull its return to null. */
    wasShared: z.boolean().default(false),
  }),
  creatorField: 'authorId',
  parent: { entity: 'event', idField: 'eventId', relation: 'child' },
  isShared: ({ eventId }) => eventId !== null,
  canWrite: ({ authorId, eventId }, userId) => authorId === userId || eventId !== null,
  getName: ({ fileName }) => fileName,
});
