import { readBookingsLocally } from '@daybyday/backend/booking-import/local-reader/read-bookings-locally';
import type { PlanningConstraints } from '@daybyday/backend/guide/drafting/planning-constraints';
import type {
  ConstraintsRequest,
  GuideModel,
  GuideModelRequest,
  GuideReply,
} from '@daybyday/backend/guide/guide-model';
import { findPromptIssue, listSuggestedPrompts, type TripPlan } from '@daybyday/core';
import { CHOICE_QUESTION, ClarificationError } from './clarification.ts';
import { INTENTS } from './intents.ts';
import { correctSpelling } from './language/correct-spelling.ts';
import { findMeal, listSubjects } from './language/parse-subject.ts';
import { normalizeMessage } from './language/phrases.ts';
import type { ChoiceRequest } from './language/match-events.ts';
import { parseConstraints } from './language/parse-constraints.ts';
import { findPlaces } from './replies/find-places.ts';
import { fixIssue } from './replies/review-plan.ts';
import { formatList } from './format-text.ts';

/** A longer message without a verb that the rules know is not read as a search for its nouns. */
const MAX_BARE_SUBJECT_WORDS = 8;
/** A request whose own words end up in the trip. */
const VERBATIM_REQUEST = /^rename |\bnote\b/i;

function describeAbilities(plan: TripPlan): GuideReply {
  const examples = listSuggestedPrompts(plan)
    .slice(0, 3)
    .map((prompt) => `“${prompt}”`);
  return {
    text: `I can plan your days, find places near a stop, add, move, shorten or remove an event, tell you if a day is too busy, and read a booking that you paste or attach. Try ${formatList(examples, 'disjunction')}.`,
    proposalInputs: [],
  };
}

async function answerMessage(originalRequest: ChoiceRequest): Promise<GuideReply> {
  const issue = findPromptIssue(originalRequest.plan, originalRequest.text);
  if (issue) {
    return fixIssue(originalRequest, issue);
  }
  const message = normalizeMessage(originalRequest.text);
  const text = VERBATIM_REQUEST.test(message) ? message : correctSpelling(message);
  const request = { ...originalRequest, text };
  for (const { pattern, answer } of INTENTS) {
    const match = pattern.exec(text);
    if (match) {
      return answer(request, ...match.slice(1));
    }
  }
  const { userMessage, message: lastReply } = request.history.at(-1) ?? {};
  if (userMessage && lastReply?.text.startsWith(CHOICE_QUESTION)) {
    return answerMessage({
      ...request,
      text: userMessage.text,
      choiceText: text,
      history: request.history.slice(0, -1),
    });
  }
  const hasSubject = findMeal(text) !== undefined || listSubjects(text).length > 0;
  return hasSubject && text.split(' ').length <= MAX_BARE_SUBJECT_WORDS
    ? findPlaces(request)
    : describeAbilities(request.plan);
}

/** Maps plain English requests to the guide's tools, so that the app plans trips without a key. */
export class RuleBasedGuideModel implements GuideModel {
  readonly name = 'RuleBasedGuideModel';
  readonly readBookings = readBookingsLocally;

  async generateReply(request: GuideModelRequest): Promise<GuideReply> {
    try {
      return await answerMessage(request);
    } catch (error) {
      if (error instanceof ClarificationError) {
        return { text: error.message, proposalInputs: [] };
      }
      throw error;
    }
  }

  async readConstraints({ text, plan }: ConstraintsRequest): Promise<PlanningConstraints> {
    return parseConstraints(`${plan.description}\n${normalizeMessage(text)}`, plan);
  }
}
