import type { Fields } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';

export const PROPOSAL_ACTIONS = ['add', 'move', 'remove', 'update'] as const;
export type ProposalAction = (typeof PROPOSAL_ACTIONS)[number];

/** The event fields that a proposal sets. For a move or an update, only those that change. */
export type ProposedEvent = Partial<
  Pick<
    Fields<'event'>,
    | 'type'
    | 'title'
    | 'startTime'
    | 'durationMin'
    | 'note'
    | 'startTimezone'
    | 'endTimezone'
    | 'nightCount'
  >
>;

export type ProposedBooking = Partial<Omit<Fields<'booking'>, 'eventId'>>;

export interface PlaceReference {
  /** The id of a gazetteer place or of a place in the trip. */
  id?: string;
  name: string;
}

/** A change that a guide model or the booking import asks for, before it has been verified. */
export interface ProposalDraft {
  action: ProposalAction;
  /** The event to move, remove or update. */
  eventId?: string;
  /** A booking's date may lie outside the trip. */
  date?: LocalDate;
  /** Set instead of `date` when a booking's date can be read in several ways. The user chooses. */
  candidateDates?: LocalDate[];
  event?: ProposedEvent;
  place?: PlaceReference;
  endPlace?: PlaceReference;
  booking?: ProposedBooking;
  reason: string;
  /** Doubts about what was read from a booking's source, in the user's words. */
  sourceWarnings?: string[];
}

export type ProposedPlace = Omit<Fields<'place'>, 'savedByUser'>;

export interface ProposalPayload {
  /** The server chooses an addition's id, so a repeated Apply makes no duplicate. */
  eventId: string;
  /** The target event's `revisionId` when the proposal was made; null for an addition. */
  baseRevisionId: string | null;
  /** Null while the user has to choose among `candidateDates`. */
  date: LocalDate | null;
  candidateDates?: LocalDate[];
  event: ProposedEvent;
  place: ProposedPlace | null;
  endPlace: ProposedPlace | null;
  booking: ProposedBooking | null;
  /** The name of a place that neither the gazetteer nor the trip has. It prevents approval. */
  unresolvedPlaceName?: string;
}

export type ProposalStatus = 'pending' | 'approved' | 'rejected' | 'applied' | 'stale';

export interface Proposal {
  id: string;
  messageId: string;
  action: ProposalAction;
  payload: ProposalPayload;
  /** Route distance from the previous stop. */
  distanceM: number | null;
  reason: string;
  warnings: string[];
  status: ProposalStatus;
}
