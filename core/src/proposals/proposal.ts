import type { CardNotice, Fields, ReasonCode, TravelMode } from '../schemas/index.ts';
import type { LocalDate } from '../time/index.ts';
import type { RouteStop } from '../route/index.ts';

export const PROPOSAL_ACTIONS = ['add', 'move', 'remove', 'update'] as const;
export type ProposalAction = (typeof PROPOSAL_ACTIONS)[number];

type EventDetails = Pick<
  Fields<'event'>,
  | 'type'
  | 'title'
  | 'startTime'
  | 'durationMin'
  | 'extraDayCount'
  | 'note'
  | 'startTimezone'
  | 'endTimezone'
  | 'nightCount'
>;

/** The event fields that a proposal sets. For a move or an update, only those that change. */
export type ProposedEvent = Partial<EventDetails>;

export type ProposedBooking = Partial<Omit<Fields<'booking'>, 'eventId'>>;

export interface PlaceReference {
  /** The id of a gazetteer place or of a place in the trip. */
  id?: string;
  name: string;
  /** A venue from the user's document that the gazetteer lacks. No model's schema has this field. */
  approximatePlace?: Fields<'place'>;
}

/** A route that a draft chose. Applying its card sets it on a trip that has none. */
export interface ProposedRoute {
  stops: RouteStop[];
  travelMode: TravelMode;
}

/** Swaps two days, or puts one on `targetDate` and shifts those in between. */
export interface DayMove {
  kind: 'swap' | 'move';
  date: LocalDate;
  targetDate: LocalDate;
}

/** A change that a guide model or the booking import asks for, before it has been verified. */
export interface ProposalInput {
  action: ProposalAction;
  /** The event to move, remove or update. */
  eventId?: string;
  /** The id of an addition's event; by default a new one. Cards with one id add one event. */
  newEventId?: string;
  /** A booking's date may lie outside the trip. */
  date?: LocalDate;
  /** Set instead of `date` when a booking's date can be read in several ways. The user chooses. */
  candidateDates?: LocalDate[];
  event?: ProposedEvent;
  place?: PlaceReference;
  endPlace?: PlaceReference;
  booking?: ProposedBooking;
  route?: ProposedRoute;
  /** Set instead of `eventId` on a `move` of a whole day. */
  dayMove?: DayMove;
  reason: string;
  /** Set by an import, in place of `reason`. */
  reasonCode?: ReasonCode;
  /** Parse warnings from a booking's source. */
  sourceWarnings?: CardNotice[];
  /** True for each of several proposals of which the user is to approve one. */
  isAlternative?: boolean;
}

export type ProposedPlace = Omit<Fields<'place'>, 'savedByUser'>;

/** An event as a card shows it, before or after the change. */
export interface EventSummary extends EventDetails {
  date: LocalDate | null;
  place: ProposedPlace | null;
  endPlace: ProposedPlace | null;
  booking: ProposedBooking | null;
}

export interface ProposalPayload {
  /** The server chooses an addition's id, so a repeated Apply makes no duplicate. */
  eventId: string;
  /** The target event's `revisionId` when the proposal was made; null for an addition. */
  baseRevisionId: string | null;
  /** The target event when the proposal was made; null for an addition. */
  before: EventSummary | null;
  /** Null if the user has to choose the date, among `candidateDates` if there are any. */
  date: LocalDate | null;
  /** The day with which an addition moves. A booking, stay or journey has none. */
  dayId?: string;
  candidateDates?: LocalDate[];
  event: ProposedEvent;
  /** In `place`, `endPlace` and `booking`, null keeps what the target event has. */
  place: ProposedPlace | null;
  endPlace: ProposedPlace | null;
  booking: ProposedBooking | null;
  /** The name of a place that neither the gazetteer nor the trip has. It prevents approval. */
  unresolvedPlaceName?: string;
  route?: ProposedRoute;
  /** `eventsKey` identifies the events of both days when the proposal was made. */
  dayMove?: DayMove & { eventsKey: string };
}

export type ProposalStatus = 'pending' | 'approved' | 'rejected' | 'applied' | 'stale';

export interface Proposal {
  id: string;
  messageId: string;
  /** Shared by the proposals that were planned together: one reply, or all replies of a draft. */
  groupId: string;
  /** The user approves at most one of a group's alternatives. */
  isAlternative?: boolean;
  action: ProposalAction;
  payload: ProposalPayload;
  /** Route distance from the previous stop. */
  distanceM: number | null;
  /** The model's sentence, or `reasonCode` in English. */
  reason: string;
  /** Only an imported card has one. */
  reasonCode?: ReasonCode;
  /** Absent from a proposal that version 1 stored. */
  noticeCodes?: CardNotice[];
  /** `noticeCodes` in English, for an app that does not know them. */
  notices: string[];
  /** The notices, what prevents approval, and the issues that approving the whole group creates. */
  warnings: string[];
  status: ProposalStatus;
}

export interface CardChoices {
  /** Replaces the proposal's date. */
  date?: LocalDate;
  /** Extends the trip to hold the event from its first day to its last. */
  shouldExtendTrip?: boolean;
  /** Shares the booking's source file with the trip, as the event's ticket. */
  shouldKeepTicket?: boolean;
}

/** A proposal with what the user decided about it. Staleness is computed, never stored. */
export interface ProposalCard {
  proposal: Proposal;
  status: Exclude<ProposalStatus, 'stale'>;
  choices?: CardChoices;
}
