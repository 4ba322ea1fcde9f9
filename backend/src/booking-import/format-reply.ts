import { formatCount, MAX_PROPOSALS_PER_REPLY, type ProposalAction } from '@daybyday/core';
import type { TripDates } from './booking-reader.ts';
import type { ImportResult } from './proposals/build-proposal-inputs.ts';
import { countDaysOutside } from './proposals/resolve-dates.ts';

export interface FileOutcome {
  fileName: string;
  hasBookings: boolean;
  problems: string[];
}

const NOUN_BY_ACTION: [ProposalAction, string][] = [
  ['add', 'booking'],
  ['update', 'booking change'],
  ['remove', 'cancellation'],
];

function describeFile({ fileName, hasBookings, problems }: FileOutcome, fileCount: number): string {
  const [problem] = problems;
  if (hasBookings) {
    return problem ? `I skipped an attachment. ${problem}` : '';
  }
  const name = fileCount > 1 && fileName ? ` (${fileName})` : '';
  return `Couldn't read this booking${name}. ${problem ?? 'Try the confirmation email or its PDF, or add it yourself.'}`;
}

function describeImportResult(
  { proposalInputs, unchangedCount, unknownCancellationCount }: ImportResult,
  trip: TripDates,
): (string | false)[] {
  const counts = NOUN_BY_ACTION.flatMap(([action, noun]) => {
    const count = proposalInputs.filter((proposalInput) => proposalInput.action === action).length;
    return count > 0 ? [formatCount(count, noun)] : [];
  });
  const unchangedSubject =
    proposalInputs.length === 0
      ? 'This booking is'
      : `${formatCount(unchangedCount, 'other')} ${unchangedCount === 1 ? 'is' : 'are'}`;
  return [
    counts.length > 0 && `I found ${new Intl.ListFormat('en-GB').format(counts)}.`,
    unchangedCount > 0 && `${unchangedSubject} already in your trip.`,
    unknownCancellationCount > 0 &&
      "This cancels a booking that isn't in your trip, so there is nothing to remove.",
    proposalInputs.some(({ candidateDates }) => candidateDates) &&
      'A date can be read in two ways, so choose the right one.',
    proposalInputs.some(({ date }) => date && countDaysOutside(date, trip) > 0) &&
      'A date is outside your trip: extend the trip or choose a day.',
    proposalInputs.length > MAX_PROPOSALS_PER_REPLY &&
      `Here are the first ${MAX_PROPOSALS_PER_REPLY}. Apply them, then send the booking again for the rest.`,
  ];
}

/** Returns the guide's message for an import. */
export function formatReply(
  result: ImportResult,
  files: readonly FileOutcome[],
  trip: TripDates,
): string {
  const sentences = [
    ...describeImportResult(result, trip),
    ...files.map((file) => describeFile(file, files.length)),
  ];
  return [...new Set(sentences)].filter(Boolean).join(' ');
}
