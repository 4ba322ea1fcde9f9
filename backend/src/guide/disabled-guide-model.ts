import { LoggableError } from '../common/loggable-error.ts';
import type { GuideModel } from './guide-model.ts';

function rejectRequest(): Promise<never> {
  return Promise.reject(new LoggableError('ANTHROPIC_API_KEY must be set to use the guide'));
}

/** Lets a server without a key run everything else, structured booking imports included. */
export class DisabledGuideModel implements GuideModel {
  readonly name = 'DisabledGuideModel';
  readonly generateReply = rejectRequest;
  readonly readBookings = rejectRequest;
}
