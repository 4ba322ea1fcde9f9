import type { Coded } from './coded.ts';

/** What a limit on an imported file counts. */
export type LimitUnit =
  | 'bookings'
  | 'characters'
  | 'edge_pixels'
  | 'emails'
  | 'files'
  | 'html_tags'
  | 'megapixels'
  | 'nesting_levels'
  | 'pages'
  | 'parts'
  | 'places'
  | 'repetitions'
  | 'rows'
  | 'unpacked_megabytes';

interface FileProblemParameters {
  over_limit: { limit: number; unit: LimitUnit };
  damaged_file: unknown;
  damaged_pdf: unknown;
  encrypted_pdf: unknown;
  unsupported_file: unknown;
  unsupported_spreadsheet: unknown;
  file_timeout: unknown;
  file_too_complex: unknown;
  place_list: unknown;
  table_without_dates: unknown;
}

/** Why an imported file was refused. */
export type FileProblem = Coded<FileProblemParameters>;

interface FileNoticeParameters {
  assumed_charset: unknown;
  entries_on_other_dates: { count: number };
  /** `sheetName` is null for a file with one table. `rowNumbers` holds the first few of `count`. */
  undated_rows: { sheetName: string | null; rowNumbers: number[]; count: number };
  skipped_sheets: { sheetNames: string[] };
}

/** What was assumed about an imported file, or omitted from it. */
export type FileNotice = Coded<FileNoticeParameters>;

/** Replies are stored on the server and on phones, so a released code is never removed or renamed. */
export interface ReplySentenceParameters extends FileProblemParameters, FileNoticeParameters {
  /** A paragraph that the model wrote. */
  text: { text: string };
  cards_discarded: { count: number };
  import_found: {
    bookingCount: number;
    eventCount: number;
    changeCount: number;
    cancellationCount: number;
  };
  /** The numbers start at 1. */
  import_page: { firstNumber: number; lastNumber: number; cardCount: number };
  all_in_trip: { count: number };
  others_in_trip: { count: number };
  cards_replaced: { count: number };
  cards_withdrawn: { count: number };
  unknown_cancellation: unknown;
  ambiguous_date: unknown;
  date_outside_trip: unknown;
  /** `fileName` is null if the message has one file. */
  unreadable_booking: { fileName: string | null };
  no_booking_found: unknown;
  attachment_skipped: unknown;
  request_unanswered: unknown;
}

/** A part of a guide message that code wrote. */
export type ReplySentence = Coded<ReplySentenceParameters>;

/** Why an import proposes a card. These are stored too. */
export const REASON_CODES = [
  'read_from_booking',
  'read_from_itinerary',
  'booking_rescheduled',
  'booking_changed',
  'booking_cancelled',
  'itinerary_changed',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];
