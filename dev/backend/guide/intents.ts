import type { GuideModelRequest, GuideReply } from '@daybyday/backend/guide/guide-model';
import { addEvent } from './replies/add-event.ts';
import {
  describeEventTime,
  describeOpeningHours,
  describeWeather,
  listAgenda,
  listBookings,
} from './replies/answer-questions.ts';
import {
  addNote,
  removeEvents,
  renameEvent,
  replacePlace,
  resizeEvent,
} from './replies/change-event.ts';
import { draftDayTrip, startDraft } from './replies/draft-days.ts';
import {
  findIndoorAlternatives,
  findMorePlaces,
  findPlaces,
  MORE_REQUEST,
} from './replies/find-places.ts';
import { moveEvent, swapEvents } from './replies/move-event.ts';
import { fixAllIssues, assessDay, reduceDayLoad, optimizeDay } from './replies/review-plan.ts';

interface Intent {
  pattern: RegExp;
  /** Receives the pattern's groups. */
  answer(request: GuideModelRequest, ...groups: string[]): GuideReply | Promise<GuideReply>;
}

const COMMANDS: Intent[] = [
  {
    pattern: /^(?:add )?(?:a )?note (?:to|on|for) (.+?)(?::| saying| that) (.+)/i,
    answer: addNote,
  },
  { pattern: /^rename (.+) (?:to|as) (.+)/i, answer: renameEvent },
  {
    pattern: /\b(?:indoor|rainy[- ]day) (?:alternatives?|options?|plan)\b|\bindoors (?:for|on)\b/i,
    answer: findIndoorAlternatives,
  },
  { pattern: /^(?:replace|swap(?=.+ for )) (.+) (?:with|for) (.+)/i, answer: replacePlace },
  {
    pattern:
      /^(?:(?:i|we)'d rather )?(?:(?:add|do|see|visit|go to|put) )?(.+?) (?:instead of|rather than|(?<=rather .+)than) (.+)/i,
    answer: (request, placeName, name) => replacePlace(request, name, placeName),
  },
  {
    pattern:
      /(?:^|[,.] (?:so )?(?:(?:can|could) (?:we|you) |let's |please )?)(?:swap|switch) (.+) (?:and|with) (.+)/i,
    answer: swapEvents,
  },
  {
    pattern: /^lighten\b|^make .+ (?:lighter|easier|(?:less|more) (?:busy|full|packed|relaxed))$/i,
    answer: reduceDayLoad,
  },
  {
    pattern: /^(?:optimi[sz]e|reorder|rearrange)\b|\b(?:less (?:walking|travel)|best order)\b/i,
    answer: optimizeDay,
  },
  {
    pattern:
      /^(?:shorten|extend|lengthen) |^(?:make|change|set|give|spend|stay|allow|cut|reduce) .*(?:\d ?(?:h|hrs?|m)\d*|hours?|min(?:ute)?s?|longer|shorter|(?:more|less) time)\b(?! later| earlier)/i,
    answer: resizeEvent,
  },
  {
    pattern:
      /^(?:remove|delete|drop|cancel|skip|clear|cut|scrap|take out|get rid of|(?:i|we) don't want(?: to (?:go to|see|visit|do))?) (.+?)(?: any ?more| from (?:the|my|our) (?:plan|trip|itinerary))?$/i,
    answer: removeEvents,
  },
  { pattern: /^take (.+) (?:out|off)\b/i, answer: removeEvents },
  { pattern: /^(?:\S+ ){0,3}day trip to ([^,.]+)/i, answer: draftDayTrip },
  {
    pattern:
      /^(?:re)?(?:plan|draft|fill)\b|^(?:build|create|make|organi[sz]e|suggest|give me) (?:\S+ ){0,4}(?:trip|itinerary|plan|schedule)\b/i,
    answer: startDraft,
  },
  {
    pattern: /^(?:move|reschedule|shift|push|postpone|delay|bring|change|switch|start|make) (.+)/i,
    answer: moveEvent,
  },
  {
    pattern:
      /^(?:add|visit|see|go to|do(?! (?:i|we|you) )|include|schedule|put|book|(?:fit|squeeze)(?: in)?|have(?= \w+ at )|(?=(?:breakfast|lunch|dinner) at ))\b ?(.*)/i,
    answer: addEvent,
  },
];

const QUESTIONS: Intent[] = [
  { pattern: MORE_REQUEST, answer: findMorePlaces },
  {
    pattern: /^(?:fix|check|review)\b|\b(?:problems?|issues?|conflicts?|clash(?:es)?|wrong)\b/i,
    answer: fixAllIssues,
  },
  {
    pattern:
      /\b(?:busy|busiest|too (?:full|much|packed|tight|long)|overloaded|rushed|doable|realistic|load)\b|^how (?:full|packed|does .* look)/i,
    answer: assessDay,
  },
  {
    pattern:
      /\b(?:weather|forecast|temperatures?|climate|umbrella|pack|wear|how (?:hot|cold|warm))\b|^(?:will|does|is) it (?:\w+ ){0,3}(?:rain|snow|hot|cold|warm|sunny)/i,
    answer: describeWeather,
  },
  {
    pattern: /^(?:is|(?:when|what time) (?:does|is)) (?!there )(.+) (?:open|closed?)\b/i,
    answer: describeOpeningHours,
  },
  {
    pattern: /\b(?:opening (?:hours|times)|the hours) (?:of|for|at) (.+)/i,
    answer: describeOpeningHours,
  },
  {
    pattern: /^(?:when|what time)(?:'s| is| are| do we (?:visit|see)) (.+)/i,
    answer: describeEventTime,
  },
  {
    pattern: /\b(?:bookings?|booked|confirmation|reservations?|seat|staying)\b/i,
    answer: listBookings,
  },
  {
    pattern:
      /^what(?:'s| is) (?:on|planned|the plan)\b|^what (?:am i|are we) doing\b|^show (?:me )?(?:day|(?:my|the) (?:plan|itinerary))/i,
    answer: listAgenda,
  },
  {
    pattern:
      /^(?:find|suggest|recommend|show|search|look for|any\w*|some\w+|best|top|where (?:can|should|to))\b|^what (?:else|fits|to|(?:can|should|could) (?:i|we))\b|\b(?:near|nearby|close to|ideas?|things to|must[- ]sees?|worth|recommend\w*|suggestions?)\b/i,
    answer: (request) => findPlaces(request),
  },
  {
    pattern: /^(?:thanks|thank you|great|perfect|cheers)\b/i,
    answer: () => ({
      text: "You're welcome. Ask whenever you want to change something.",
      proposalInputs: [],
    }),
  },
];

/** The first intent whose pattern matches a message answers it. */
export const INTENTS = [...COMMANDS, ...QUESTIONS];
