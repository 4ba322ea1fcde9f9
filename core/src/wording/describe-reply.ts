import { formatCount } from '../format-text.ts';
import {
  applyWording,
  type ReasonCode,
  type ReplySentence,
  type ReplySentenceParameters,
  type Wording,
} from '../schemas/index.ts';
import { FILE_WORDING } from './file-wording.ts';

function describeFoundCounts(counts: ReplySentenceParameters['import_found']): string {
  const phrases = Object.entries({
    booking: counts.bookingCount,
    event: counts.eventCount,
    change: counts.changeCount,
    cancellation: counts.cancellationCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return `I found ${phrases.join(', ').replace(/, ([^,]+)$/, ' and $1')}.`;
}

const REPLY_WORDING: Wording<ReplySentenceParameters> = {
  ...FILE_WORDING,
  text: ({ text }) => text,
  cards_discarded: ({ count }) =>
    `I left out ${count === 1 ? 'one suggestion' : `${count} suggestions`} that your trip already has or can't take.`,
  import_found: describeFoundCounts,
  import_page: ({ firstNumber, lastNumber, cardCount }) =>
    `Cards ${firstNumber} to ${lastNumber} of ${cardCount}.`,
  all_in_trip: ({ count }) =>
    `${count === 1 ? 'This booking is' : 'All of this is'} already in your trip.`,
  others_in_trip: ({ count }) =>
    `${formatCount(count, 'other is', 'others are')} already in your trip.`,
  cards_replaced: ({ count }) =>
    `This replaces ${formatCount(count, 'earlier card')}, so nothing is added twice.`,
  cards_withdrawn: ({ count }) =>
    `This booking was cancelled, so I withdrew ${formatCount(count, 'earlier card')}.`,
  unknown_cancellation:
    "This cancels a booking that isn't in your trip, so there is nothing to remove.",
  ambiguous_date: 'A date can be read in two ways, so choose the right one.',
  date_outside_trip: 'A date is outside your trip: extend the trip or choose a day.',
  unreadable_booking: ({ fileName }) =>
    `Couldn't read this booking${fileName === null ? '' : ` (${fileName})`}.`,
  no_booking_found: 'Try the confirmation email or its PDF, or add it yourself.',
  attachment_skipped: 'I skipped an attachment.',
  request_unanswered: "I couldn't answer your message just now. Send it again, without the file.",
};

const PARAGRAPH_CODES: ReplySentence['code'][] = ['text', 'cards_discarded', 'request_unanswered'];

const REASON_WORDING: Record<ReasonCode, string> = {
  read_from_booking: 'Read from your booking.',
  read_from_itinerary: 'Read from your itinerary.',
  booking_rescheduled: 'Your booking has a new date or time.',
  booking_changed: 'Your booking has new details for this.',
  booking_cancelled: 'This booking was cancelled.',
  itinerary_changed: 'Your itinerary has new details for this.',
};

export function describeSentences(sentences: readonly ReplySentence[]): string {
  return sentences
    .flatMap((sentence) => [
      PARAGRAPH_CODES.includes(sentence.code) ? '\n\n' : ' ',
      applyWording(REPLY_WORDING, sentence),
    ])
    .slice(1)
    .join('');
}

/** Words a guide message. The server's text stands in if a code is missing or unknown. */
export function describeMessage({
  text,
  sentences,
}: {
  text: string;
  sentences?: ReplySentence[];
}): string {
  return sentences?.every(({ code }) => code in REPLY_WORDING)
    ? describeSentences(sentences)
    : text;
}

/** Words why a card is proposed. `reason` stands in for a missing or unknown code. */
export function describeReason({
  reason,
  reasonCode,
}: {
  reason: string;
  reasonCode?: ReasonCode;
}): string {
  return (reasonCode && REASON_WORDING[reasonCode]) ?? reason;
}
