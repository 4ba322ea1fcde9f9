import { z } from 'zod';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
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
  /** The flight or train number. */
  serviceNumber: createTextSchema(40).nullable().default(null),
  /** The terminal or platform of departure. */
  terminal: createTextSchema(40).nullable().default(null),
  coach: createTextSchema(40).nullable().default(null),
  phone: createTextSchema(40).nullable().default(null),
  priceMinor: amountMinorSchema.nullable().default(null),
  priceCurrency: currencySchema.nullable().default(null),
  /** The last date on which cancelling costs nothing. */
  freeCancellationDate: dateSchema.nullable().default(null),
});

export const booking = declareEntity({
  fields: bookingFieldsSchema,
  mergeUnits: [['priceMinor', 'priceCurrency']],
  parent: { entity: 'event', idField: 'eventId', relation: 'part' },
});
