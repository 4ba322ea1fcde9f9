import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  optionalIdSchema,
  timestampSchema,
} from '../primitives.ts';
import { declareEntity } from './declare-entity.ts';

export const bookingFieldsSchema = z.object({
  eventId: idSchema,
  provider: createTextSchema(120).default(''),
  confirmationCode: createTextSchema(120).default(''),
  seat: createTextSchema(120).nullable().default(null),
  checkInTime: timestampSchema.nullable().default(null),
  checkOutTime: timestampSchema.nullable().default(null),
  sourceFileId: optionalIdSchema,
  /** The date that was booked. It does not follow the event to another date. */
  bookedDate: dateSchema.nullable().default(null),
});

export const booking = declareEntity({
  fields: bookingFieldsSchema,
  parent: { entity: 'event', idField: 'eventId', relation: 'part' },
});
