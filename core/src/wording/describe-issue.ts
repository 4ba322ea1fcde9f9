import { getEventEnd, getNightCount, isTimedEvent } from '../plan/index.ts';
import { addDaysToDate } from '../time/index.ts';
import { DEFAULT_TEXT_FORMATTERS, type TextFormatters } from './text-formatters.ts';
import type {
  BookingMismatchIssue,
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

const BOOKING_MISMATCH_WORDING = {
  other_date: { preposition: 'for', plannedText: 'Your plan has it on' },
  other_check_out: { preposition: 'until', plannedText: 'Your plan has you check out on' },
  ends_after_trip: { preposition: 'until', plannedText: 'Your trip ends on' },
};

function describeNights(
  { nights, date }: NoLodgingIssue,
  { formatDate, formatWeekday }: TextFormatters,
): string {
  return nights.length === 1
    ? `on ${formatWeekday(date)} night`
    : `for ${nights.length} nights, ${formatDate(date)} to ${formatDate(addDaysToDate(date, nights.length))}`;
}

function suggestStay({ nights, previousStay }: NoLodgingIssue): string {
  if (!previousStay) {
    return `Add a stay for ${nights.length === 1 ? 'that night' : 'those nights'}.`;
  }
  const oneNight = getNightCount(previousStay) === 1 ? 'a second night' : 'another night';
  const extension = nights.length === 1 ? oneNight : `${nights.length} more nights`;
  return `Add a stay, or ${extension} at ${previousStay.title}.`;
}

function describeNoLodging(issue: NoLodgingIssue, formatters: TextFormatters): IssueText {
  const { destination } = issue.nights[0];
  const location = destination ? ` in ${destination.name}` : '';
  const message = `Nowhere to stay${location} ${describeNights(issue, formatters)}`;
  return { message, detail: null, suggestion: suggestStay(issue), shortMessage: message };
}

function describeBookingMismatch(
  issue: BookingMismatchIssue,
  { formatDate }: TextFormatters,
): IssueText {
  const { preposition, plannedText } = BOOKING_MISMATCH_WORDING[issue.reason];
  const bookedText = `${preposition} ${formatDate(issue.bookedDate)}`;
  return {
    message: `${issue.event.title} is booked ${bookedText}`,
    detail: `${plannedText} ${formatDate(issue.plannedDate)}.`,
    suggestion: 'Change the booking with the provider, then update it here.',
    shortMessage: `Booked ${bookedText}`,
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
  { firstEvent, secondEvent, excessMinutes, eventIds, date }: OverlapIssue,
  { formatDuration, formatWeekday }: TextFormatters,
): IssueText {
  if (eventIds.length > 2) {
    const summary = `${eventIds.length} events overlap on ${formatWeekday(date)}`;
    const suggestion = 'Give them times of their own, or move some to other days.';
    return { message: summary, detail: null, suggestion, shortMessage: summary };
  }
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
  const travel = formatDuration(issue.travelMinutes + issue.boardingMinutes);
  if (issue.boardingMinutes > 0) {
    return {
      message: `Not enough time to catch ${issue.secondEvent.title} after ${issue.firstEvent.title}`,
      detail: `You have ${gap} and need at least ${travel} to reach the gate.`,
      suggestion:
        issue.firstEvent.type === 'flight' ? 'Look for a longer connection.' : 'Set off earlier.',
      shortMessage: `${issue.gapMinutes === 0 ? 'No time' : `Only ${gap}`} to catch the flight`,
    };
  }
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
    case 'booking_mismatch':
      return describeBookingMismatch(issue, formatters);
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
