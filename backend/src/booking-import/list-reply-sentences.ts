import type { FileNotice, FileProblem, ProposalInput, ReplySentence } from '@daybyday/core';
import type { TripDates } from './booking-reader.ts';
import { listDistinct } from './list-distinct.ts';
import type { ImportResult } from './proposals/build-proposal-inputs.ts';
import { countDaysOutside } from './proposals/resolve-dates.ts';

export interface FileOutcome {
  fileName: string;
  hasBookings: boolean;
  hasOcrTimedOut: boolean;
  problems: FileProblem[];
  notices: FileNotice[];
}

/** These files were read, and are not bookings. */
const OTHER_CONTENT_CODES: ReplySentence['code'][] = [
  'place_list',
  'table_without_dates',
  'entries_on_other_dates',
];

function listFileSentences(file: FileOutcome, fileCount: number): ReplySentence[] {
  const { fileName, hasBookings, notices } = file;
  const problem = file.problems.at(0);
  if (hasBookings) {
    return problem ? [...notices, { code: 'attachment_skipped' }, problem] : notices;
  }
  const explanation = [...file.problems, ...notices].find(({ code }) =>
    OTHER_CONTENT_CODES.includes(code),
  );
  if (explanation && fileCount === 1) {
    return [explanation];
  }
  return [
    { code: 'unreadable_booking', fileName: fileCount > 1 && fileName ? fileName : null },
    explanation ?? problem ?? { code: file.hasOcrTimedOut ? 'file_timeout' : 'no_booking_found' },
    ...notices,
  ];
}

function countCards(inputs: readonly ProposalInput[]): ReplySentence {
  const additions = inputs.filter(({ action }) => action === 'add');
  const bookingCount = additions.filter(({ booking }) => booking).length;
  return {
    code: 'import_found',
    bookingCount,
    eventCount: additions.length - bookingCount,
    changeCount: inputs.filter(({ action }) => action === 'update').length,
    cancellationCount: inputs.filter(({ action }) => action === 'remove').length,
  };
}

function listResultSentences(result: ImportResult, trip: TripDates): (ReplySentence | false)[] {
  const { proposalInputs: inputs, unchangedCount, unknownCancellationCount } = result;
  const replacedCount = result.replacedProposalIds.length;
  const withdrawnCount = result.withdrawnProposalIds.length;
  const unchangedCode = inputs.length > 0 ? 'others_in_trip' : 'all_in_trip';
  const hasOutsideDate = inputs.some(({ date }) => date && countDaysOutside(date, trip) > 0);
  return [
    inputs.length > 0 && countCards(inputs),
    unchangedCount > 0 && { code: unchangedCode, count: unchangedCount },
    replacedCount > 0 && { code: 'cards_replaced', count: replacedCount },
    withdrawnCount > 0 && { code: 'cards_withdrawn', count: withdrawnCount },
    unknownCancellationCount > 0 && { code: 'unknown_cancellation' },
    inputs.some(({ candidateDates }) => candidateDates) && { code: 'ambiguous_date' },
    hasOutsideDate && { code: 'date_outside_trip' },
  ];
}

/** Returns the guide's message for an import. */
export function listReplySentences(
  result: ImportResult,
  files: readonly FileOutcome[],
  trip: TripDates,
): ReplySentence[] {
  return listDistinct([
    ...listResultSentences(result, trip).filter((sentence) => sentence !== false),
    ...files.flatMap((file) => listFileSentences(file, files.length)),
  ]);
}
