import { z } from 'zod';
import {
  bookingFieldsSchema,
  createTextSchema,
  dateSchema,
  eventFieldsSchema,
  idSchema,
  placeFieldsSchema,
  REASON_CODES,
  type CardNotice,
} from '../schemas/index.ts';
import { PROPOSAL_ACTIONS, type ProposalInput, type ProposedRoute } from './proposal.ts';

const MAX_REASON_LENGTH = 500;

const event = eventFieldsSchema.shape;
const booking = bookingFieldsSchema.shape;

// `unwrap` removes a field's default, which would overwrite the value that an update leaves alone.
const proposedEventSchema = z.object({
  type: event.type.unwrap(),
  title: event.title,
  startTime: event.startTime.unwrap(),
  durationMin: event.durationMin.unwrap(),
  extraDayCount: event.extraDayCount.unwrap(),
  note: event.note.unwrap(),
  startTimezone: event.startTimezone.unwrap(),
  endTimezone: event.endTimezone.unwrap(),
  nightCount: event.nightCount.unwrap(),
});

const proposedBookingSchema = z.object({
  provider: booking.provider.unwrap(),
  confirmationCode: booking.confirmationCode.unwrap(),
  seat: booking.seat.unwrap(),
  checkInTime: booking.checkInTime.unwrap(),
  checkOutTime: booking.checkOutTime.unwrap(),
  sourceFileId: booking.sourceFileId.unwrap(),
  bookedDate: booking.bookedDate.unwrap(),
  serviceNumber: booking.serviceNumber.unwrap(),
  terminal: booking.terminal.unwrap(),
  coach: booking.coach.unwrap(),
  phone: booking.phone.unwrap(),
  priceMinor: booking.priceMinor.unwrap(),
  priceCurrency: booking.priceCurrency.unwrap(),
  freeCancellationDate: booking.freeCancellationDate.unwrap(),
});

const placeReferenceSchema = z.object({
  id: z.string().optional(),
  name: placeFieldsSchema.shape.name,
  approximatePlace: placeFieldsSchema.optional(),
});

export const proposalInputSchema: z.ZodType<ProposalInput> = z.object({
  action: z.enum(PROPOSAL_ACTIONS),
  eventId: z.string().optional(),
  newEventId: idSchema.optional(),
  date: dateSchema.optional(),
  candidateDates: z.array(dateSchema).optional(),
  event: proposedEventSchema.partial().optional(),
  place: placeReferenceSchema.optional(),
  endPlace: placeReferenceSchema.optional(),
  booking: proposedBookingSchema.partial().optional(),
  route: z.custom<ProposedRoute>().optional(),
  dayMove: z
    .object({ kind: z.enum(['swap', 'move']), date: dateSchema, targetDate: dateSchema })
    .optional(),
  reason: createTextSchema(MAX_REASON_LENGTH).catch(''),
  reasonCode: z.enum(REASON_CODES).optional(),
  sourceWarnings: z.array(z.custom<CardNotice>()).optional(),
  isAlternative: z.boolean().optional(),
});
