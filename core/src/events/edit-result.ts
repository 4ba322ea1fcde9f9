import type { Op } from '../schemas/index.ts';

export type RefusalReason =
  | 'event_is_booked'
  | 'booked_event_collision'
  | 'past_midnight'
  | 'invalid_dates'
  | 'notes_too_long';

export interface EditRefusal {
  status: 'refused';
  reason: RefusalReason;
  /** In the user's words. */
  message: string;
}

/** `ops` is empty when the edit changes nothing. */
export type EditResult = { status: 'ok'; ops: Op[] } | EditRefusal;
