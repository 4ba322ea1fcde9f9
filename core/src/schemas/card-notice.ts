import type { BookingWarningParameters } from './booking-warning.ts';
import type { Coded } from './coded.ts';

/** Cards are stored on the server and on phones, so a released code is never removed or renamed. */
export interface CardNoticeParameters extends BookingWarningParameters {
  /** A sentence that the model wrote, or that version 1 stored. */
  text: { text: string };
  event_is_booked: unknown;
  other_region: unknown;
  keeps_date: { title: string };
}

/** A caution on a card that holds whatever else is approved. */
export type CardNotice = Coded<CardNoticeParameters>;
