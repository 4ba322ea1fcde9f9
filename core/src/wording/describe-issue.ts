import { getEventEnd, getNightCount, isTimedEvent } from '../plan/index.ts';
import { DEFAULT_TEXT_FORMATTERS, type TextFormatters } from './text-formatters.ts';
import type {
  ClosedPlaceIssue,
  DanglingFlightIssue,
  NoLodgingIssue,
  OverlapIssue,
  OverloadedDayIssue,
  TravelGapIssue,
  TripIssue,
} from '../trip-check/trip-issue.ts';

export interface IssueText {
  message: string;
  /** A sentence with the figures that `message` leaves out, shown before the suggestion. */
  detail: string | null;
  suggestion: string;
  /** The warning on a guide card. */
  shortMessage: string;
}

function describeNoLodging(
  { date, previousStay }: NoLodgingIssue,
  { formatWeekday }: TextFormatters,
): IssueText {
  const message = `Nowhere to stay on ${formatWeekday(date)} night`;
  const extension =
    previousStay && getNightCount(previousStay) === 1 ? 'a second night' : 'another night';
  return {
    message,
    detail: null,
    suggestion: previousStay
      ? `Add a stay, or ${extension} at ${previousStay.title}.`
      : 'Add a stay for that night.',
    shortMessage: message,
  };
}

function describeOverloadedDay(
  issue: OverloadedDayIssue,
  { formatDuration, formatWeekday }: TextFormatters,
): IssueText {
  const excess = formatDuration(issue.excessMinutes);
  return {
    message: `${formatWeekday(issue.date)} is too full for a ${issue.pace} pace`,
    detail: `You have ${formatDuration(issue.plannedMinutes)} planned, ${excess} too much.`,
    suggestion: 'Shorten a stop or move one to another day.',
    shortMessage: `Day is ${excess} over your pace`,
  };
}

function describeOverlap(
  { firstEvent, secondEvent, excessMinutes }: OverlapIssue,
  { formatDuration }: TextFormatters,
): IssueText {
  const amount = excessMinutes > 0 ? ` by ${formatDuration(excessMinutes)}` : '';
  const message = `${firstEvent.title} overlaps ${secondEvent.title}${amount}`;
  return {
    message,
    detail: null,
    suggestion:
      firstEvent.booking && secondEvent.booking
        ? 'Both are booked, so one booking needs to change.'
        : 'Move or shorten one of them.',
    shortMessage: message,
  };
}

function describeTravelGap(issue: TravelGapIssue, { formatDuration }: TextFormatters): IssueText {
  const gap = formatDuration(issue.gapMinutes);
  const travel = formatDuration(issue.travelMinutes);
  return {
    message: `Not enough time to get from ${issue.firstEvent.title} to ${issue.secondEvent.title}`,
    detail: `You have ${gap} and it takes about ${travel}.`,
    suggestion: `Leave ${formatDuration(issue.excessMinutes)} more between them.`,
    shortMessage: `${issue.gapMinutes === 0 ? 'No' : gap} gap, ${travel} to get there`,
  };
}

function describeClosedPlace(
  { event, placeName, closure }: ClosedPlaceIssue,
  { formatTime, formatWeekday }: TextFormatters,
): IssueText {
  if (closure.reason === 'closed_all_day' || !isTimedEvent(event)) {
    const weekday = formatWeekday(event.date);
    return {
      message: `${placeName} is closed on ${weekday}`,
      detail: null,
      suggestion: 'Go on another day.',
      shortMessage: `Closed on ${weekday}`,
    };
  }
  const time = formatTime(closure.time);
  if (closure.reason === 'opens_later') {
    return {
      message: `${placeName} opens at ${time}`,
      detail: `Your visit starts at ${formatTime(event.startTime)}.`,
      suggestion: 'Go later.',
      shortMessage: `Doesn't open until ${time}`,
    };
  }
  const endTime = formatTime(getEventEnd(event).time);
  return {
    message: `${placeName} closes at ${time}`,
    detail: `Your visit runs until ${endTime}.`,
    suggestion: 'Go earlier or on another day.',
    shortMessage: `Closes at ${time}, visit runs until ${endTime}`,
  };
}

function describeDanglingFlight({ event }: DanglingFlightIssue): IssueText {
  return {
    message: `Nothing planned after ${event.title}`,
    detail: null,
    suggestion: "Add a transfer or a stay for when you land, unless you're flying home.",
    shortMessage: 'Nothing planned after landing',
  };
}

/** Returns the text of `issue` in the user's words. */
export function describeIssue(
  issue: TripIssue,
  formatters: TextFormatters = DEFAULT_TEXT_FORMATTERS,
): IssueText {
  switch (issue.kind) {
    case 'no_lodging':
      return describeNoLodging(issue, formatters);
    case 'overloaded_day':
      return describeOverloadedDay(issue, formatters);
    case 'overlap':
      return describeOverlap(issue, formatters);
    case 'travel_gap':
      return describeTravelGap(issue, formatters);
    case 'closed_place':
      return describeClosedPlace(issue, formatters);
    case 'dangling_flight':
      return describeDanglingFlight(issue);
  }
}
