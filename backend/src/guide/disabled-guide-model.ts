import { readBookingsLocally } from '../booking-import/local-reader/read-bookings-locally.ts';
import { LoggableError } from '../common/loggable-error.ts';
import type { ConstraintsRequest, GuideModel } from './guide-model.ts';
import { DEFAULT_CONSTRAINTS, type PlanningConstraints } from './drafting/planning-constraints.ts';

function rejectRequest(): Promise<never> {
  return Promise.reject(new LoggableError('ANTHROPIC_API_KEY must be set to use the guide'));
}

/** Lets a server without a key run everything else, drafts and booking imports included. */
export class DisabledGuideModel implements GuideModel {
  readonly name = 'DisabledGuideModel';
  readonly generateReply = rejectRequest;
  readonly readBookings = readBookingsLocally;

  /** Without a model, a draft follows the form's fields, and says that it ignored the description. */
  async readConstraints({ plan, text }: ConstraintsRequest): Promise<PlanningConstraints> {
    return { ...DEFAULT_CONSTRAINTS, unmetWishes: [plan.description, text].filter(Boolean) };
  }
}
