import { formatCount } from '../format-text.ts';
import type {
  FileNotice,
  FileProblem,
  LimitUnit,
  ReplySentenceParameters,
  Wording,
} from '../schemas/index.ts';

type FileWording = Wording<Pick<ReplySentenceParameters, (FileProblem | FileNotice)['code']>>;

const UNIT_NAMES: Record<LimitUnit, string> = {
  bookings: 'bookings',
  characters: 'characters',
  edge_pixels: 'pixels on one side',
  emails: 'emails',
  files: 'files inside it',
  html_tags: 'HTML tags',
  megapixels: 'megapixels',
  nesting_levels: 'levels of attachments',
  pages: 'pages',
  parts: 'parts',
  places: 'places',
  repetitions: 'repeats of one entry',
  rows: 'rows',
  unpacked_megabytes: 'MB of unpacked content',
};

export const FILE_WORDING: FileWording = {
  over_limit: ({ limit, unit }) =>
    `It has more than ${limit.toLocaleString('en-US')} ${UNIT_NAMES[unit] ?? unit}.`,
  damaged_file: 'The file is damaged.',
  damaged_pdf: 'The PDF is damaged.',
  encrypted_pdf: 'The PDF is protected by a password.',
  unsupported_file: "This kind of file isn't supported.",
  unsupported_spreadsheet:
    "This kind of spreadsheet isn't supported. Save it as XLSX or CSV, without a password.",
  file_timeout: 'It took too long to open.',
  file_too_complex: 'The file is too complex to open.',
  place_list: 'This is a list of places. To save them, import it in Saved places, under More.',
  table_without_dates:
    'I found no dates in this table. Give it a Date or Day column, or import a list of places in Saved places, under More.',
  assumed_charset:
    "This file doesn't name its character encoding, so I read it as Windows-1252. If letters look wrong, save it as UTF-8.",
  entries_on_other_dates: ({ count }) =>
    `I left out ${formatCount(count, 'calendar entry', 'calendar entries')} outside this trip's dates.`,
  undated_rows: ({ sheetName, rowNumbers, count }) => {
    const otherCount = count - rowNumbers.length;
    const rows = `${count === 1 ? 'row' : 'rows'} ${rowNumbers.join(', ')}`;
    const otherRows = otherCount > 0 ? ` and ${otherCount} more` : '';
    const sheet = sheetName === null ? '' : ` of the sheet ${sheetName}`;
    return `I left out ${rows}${otherRows}${sheet}, because I couldn't read the date.`;
  },
  skipped_sheets: ({ sheetNames }) =>
    `I found no itinerary in the ${sheetNames.length === 1 ? 'sheet' : 'sheets'} ${sheetNames.join(', ')}.`,
};
