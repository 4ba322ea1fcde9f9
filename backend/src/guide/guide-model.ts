import type { GuideResponse, MonthlyClimate, Place, ProposalInput, TripPlan } from '@daybyday/core';
import type { BookingReader } from '../booking-import/booking-reader.ts';
import type { GuideTools } from './guide-tools.ts';

/** The averages of one city in one month of the trip. */
export interface TripClimate extends MonthlyClimate {
  cityName: string;
  monthName: string;
}

export interface GuideContext {
  /** While a draft continues, this includes the cards of its earlier replies. */
  plan: TripPlan;
  savedPlaces: Place[];
  climate: TripClimate[];
  tools: GuideTools;
}

export interface GuideModelRequest extends GuideContext {
  text: string;
  draftFromDayIndex?: number;
  /** The latest replies of this conversation, oldest first. */
  history: GuideResponse[];
  /** Aborts when the client disconnects or time runs out. */
  signal: AbortSignal;
}

export interface GuideReply {
  text: string;
  proposalInputs: ProposalInput[];
  /** Set if the reply is part of a draft that has days left. */
  nextDayIndex?: number | null;
}

export interface GuideModel extends BookingReader {
  /** Names the model in reports. */
  readonly name: string;
  /** Any rejection reaches the user as "Guide unavailable". */
  generateReply(request: GuideModelRequest): Promise<GuideReply>;
}

/** Injection token of the `GuideModel`. */
export const GUIDE_MODEL = Symbol('GUIDE_MODEL');
