import {
  convertToInstant,
  formatAmountInput,
  getTotalMinutes,
  describeCardNotices,
  describeIssue,
  isJourney,
  isRental,
  MS_PER_MINUTE,
  type CardReview,
  type EventSummary,
  type LocalDate,
  type TripPlan,
} from '@daybyday/core';
import {
  describeDayHours,
  describeLength,
  EVENT_LABELS,
  formatTimezone,
  getUntimedLabel,
  joinDetails,
  type Formatters,
} from '../../../format';
import type { CardContentProps } from './card-props';

/** One value of a card's event. */
export interface CardField {
  label: string;
  /** Empty if the card clears the value. */
  text: string;
  /** The value that the card replaces; empty if it replaces none. */
  previousText: string;
}

export interface CardText {
  title: CardField;
  /** The day, the time and the length. */
  schedule: CardField[];
  /** Undefined for a journey, and if the title names the place. */
  place: CardField | undefined;
  /** "370 m from São Jorge Castle". */
  distance: string | null;
  /** "Open 10:00–18:00". */
  hours: string | null;
  /** The journey, the booking and the note. */
  details: CardField[];
  warnings: string[];
}

interface TextContext extends Formatters {
  plan: TripPlan;
}

type TextByLabel = Record<string, string | false | null | undefined>;

function describeDate(date: LocalDate, { plan, formatDayAndDate }: TextContext): string {
  const day = plan.days.find((planDay) => planDay.date === date);
  return day ? `Day ${day.index + 1}` : formatDayAndDate(date);
}

function describeSchedule(event: EventSummary, context: TextContext): TextByLabel {
  return {
    Day: event.date && describeDate(event.date, context),
    Time: event.startTime ? context.formatTime(event.startTime) : getUntimedLabel(event),
    Length: describeLength(event, context),
  };
}

/** Names both zones if the journey leaves the trip's zone at either end. */
function describeJourney(event: EventSummary, { plan, formatInstant }: TextContext): TextByLabel {
  const places = { From: event.place?.name, To: event.endPlace?.name };
  if (!event.date || !event.startTime || isRental(event)) {
    return places;
  }
  const startZone = event.startTimezone ?? plan.timezone;
  const endZone = event.endTimezone ?? startZone;
  const hasOtherZone = startZone !== plan.timezone || endZone !== plan.timezone;
  const describeInstant = (instant: number, zone: string): string =>
    joinDetails(formatInstant(instant, zone), hasOtherZone && formatTimezone(zone));
  const startInstant = convertToInstant(event.date, event.startTime, startZone);
  const endInstant = startInstant + getTotalMinutes(event) * MS_PER_MINUTE;
  return {
    ...places,
    Departs: describeInstant(startInstant, startZone),
    Arrives: endInstant > startInstant && describeInstant(endInstant, endZone),
  };
}

function describeDetails(event: EventSummary, context: TextContext): TextByLabel {
  const { booking, startTimezone } = event;
  const { serviceNumber, priceMinor, priceCurrency, freeCancellationDate } = booking ?? {};
  const zone = startTimezone ?? context.plan.timezone;
  const describeTimestamp = (timestamp: string | null | undefined, timezone: string): string =>
    timestamp ? context.formatInstant(Date.parse(timestamp), timezone) : '';
  return {
    Type: EVENT_LABELS[event.type].type,
    ...(isJourney(event)
      ? describeJourney(event, context)
      : { Clock: zone !== context.plan.timezone && formatTimezone(zone) }),
    'Booked with': booking?.provider,
    Code: booking?.confirmationCode,
    Number: !event.title.includes(serviceNumber ?? '') && serviceNumber,
    [event.type === 'flight' ? 'Terminal' : 'Platform']: booking?.terminal,
    Coach: booking?.coach,
    Seat: booking?.seat,
    [isRental(event) ? 'Pick up' : 'Check-in']: describeTimestamp(booking?.checkInTime, zone),
    [isRental(event) ? 'Return' : 'Check-out']: describeTimestamp(
      booking?.checkOutTime,
      event.endTimezone ?? zone,
    ),
    Phone: booking?.phone,
    Price:
      priceCurrency && `${formatAmountInput(priceMinor ?? 0, priceCurrency, '.')} ${priceCurrency}`,
    'Free cancellation':
      freeCancellationDate && `Until ${context.formatDayAndDate(freeCancellationDate)}`,
    Note: event.note,
  };
}

function describeHours({ after, dayHours }: CardReview, formatters: Formatters): string | null {
  if (!after?.place || isJourney(after) || after.type === 'lodging') {
    return null;
  }
  return dayHours === null ? 'Hours unknown' : describeDayHours(dayHours, after.place, formatters);
}

function describeDistance(
  { previousStop }: CardReview,
  { formatDistance }: Formatters,
): string | null {
  return (
    previousStop && `${formatDistance(previousStop.travel.distanceM)} from ${previousStop.title}`
  );
}

function compareTexts(previousTexts: TextByLabel, texts: TextByLabel): CardField[] {
  return Object.keys({ ...texts, ...previousTexts })
    .map((label) => {
      const text = texts[label] || '';
      const previousText = previousTexts[label] || '';
      return { label, text, previousText: previousText === text ? '' : previousText };
    })
    .filter(({ text, previousText }) => text !== '' || previousText !== '');
}

function describePlace(
  before: EventSummary,
  after: EventSummary,
  unresolvedName?: string,
): CardField | undefined {
  const [field] = compareTexts(
    { Place: before.place?.name },
    { Place: unresolvedName ?? after.place?.name },
  );
  const isInTitle = field?.previousText === '' && after.title.includes(field.text);
  return isInTitle || isJourney(after) ? undefined : field;
}

export function describeCard(
  { plan, card, review }: CardContentProps,
  formatters: Formatters,
): CardText {
  const context = { ...formatters, plan };
  const [before, after = before] = [review.before, review.after].filter((event) => event !== null);
  const details = compareTexts(describeDetails(before, context), describeDetails(after, context));
  const issueTexts = review.issues.map((issue) => describeIssue(issue, formatters).shortMessage);
  return {
    warnings: Array.from(new Set([...describeCardNotices(card.proposal), ...issueTexts])),
    title: compareTexts({ Title: before.title }, { Title: after.title })[0],
    schedule: card.proposal.payload.dayMove
      ? []
      : compareTexts(describeSchedule(before, context), describeSchedule(after, context)),
    place: describePlace(before, after, card.proposal.payload.unresolvedPlaceName),
    distance: describeDistance(review, formatters),
    hours: describeHours(review, formatters),
    details: details.filter(({ label, previousText }) => label !== 'Type' || previousText !== ''),
  };
}
