import type {
  DestinationDetails,
  GuideResponse,
  MonthlyClimate,
  Proposal,
  ProposalInput,
  TripPlan,
} from '@daybyday/core';
import type { BookingReader } from '../booking-import/booking-reader.ts';
import type { GuideTools } from './guide-tools.ts';
import type { DayRange } from './drafting/draft.service.ts';
import type { PlanningConstraints } from './drafting/planning-constraints.ts';
import type { SavedPlace } from './planning/trip-gazetteer.ts';

/** The averages of one city in one month of the trip. */
export interface TripClimate extends MonthlyClimate {
  cityName: string;
  monthName: string;
}

export interface GuideContext {
  /** As it would be with the conversation's open cards applied, apart from removals. */
  plan: TripPlan;
  savedPlaces: SavedPlace[];
  climate: TripClimate[];
  tools: GuideTools;
}

export interface GuideModelRequest extends GuideContext {
  text: string;
  /** The latest replies of this conversation, oldest first. */
  history: GuideResponse[];
  /** The import's reply to the files that came with `text`. All of its cards are in `plan`. */
  importReply?: { text: string; proposals: Proposal[] };
  /** Aborts when the client disconnects or time runs out. */
  signal: AbortSignal;
}

export interface GuideReply {
  text: string;
  proposalInputs: ProposalInput[];
  /** Set if the message asks for whole days. A draft of them then replaces this reply. */
  draftRange?: DayRange;
}

export interface ConstraintsRequest extends GuideModelRequest {
  /** Those of the route so far. */
  destinations: DestinationDetails[];
}

export interface GuideModel extends BookingReader {
  /** Names the model in reports. */
  readonly name: string;
  /** Any rejection reaches the user as "Guide unavailable". */
  generateReply(request: GuideModelRequest): Promise<GuideReply>;
  readConstraints(request: ConstraintsRequest): Promise<PlanningConstraints>;
}

/** Injection token of the `GuideModel`. */
export const GUIDE_MODEL = Symbol('GUIDE_MODEL');
