import type { TripDates } from '../booking-reader.ts';
import { assertFileCount } from '../import-limits.ts';
import { parsePassStrings } from '../structured/parse-pass-strings.ts';
import { readPass } from '../structured/read-pass.ts';
import { decodeMarkup } from './decode-markup.ts';
import type { FileContent } from './file-content.ts';
import { unzipEntries, type ArchiveEntry } from './unzip-entries.ts';

const PASS_JSON_PATH = /(^|\/)pass\.json$/;
/** Google Calendar exports its calendars as an archive. macOS adds a `._` file for each file. */
const INNER_FILE_PATH = /(^|\/)(?!\._)[^/]+\.(pkpass|ics)$/;
const STRINGS_PATH = /\.lproj\/pass\.strings$/;
const ENGLISH_STRINGS_PATH = /(^|\/)(en|en[-_]\w+|english)\.lproj\//i;

/** Reads the English texts of the pass at `passPath`, or else those of its first language. */
function readTranslations(entries: readonly ArchiveEntry[], passPath: string): Map<string, string> {
  const directory = passPath.slice(0, -'pass.json'.length);
  const files = entries.filter(({ name }) => name.startsWith(directory) && STRINGS_PATH.test(name));
  const file = files.find(({ name }) => ENGLISH_STRINGS_PATH.test(name)) ?? files.at(0);
  return parsePassStrings(file ? decodeMarkup(file.bytes) : '');
}

/** Reads a `.pkpass`, or an archive of passes or calendars. */
export function readArchive(archive: Buffer, trip: TripDates): FileContent {
  const entries = unzipEntries(
    archive,
    (name) => PASS_JSON_PATH.test(name) || STRINGS_PATH.test(name) || INNER_FILE_PATH.test(name),
  );
  const passes = entries.filter(({ name }) => PASS_JSON_PATH.test(name));
  const innerEntries = entries.filter(({ name }) => INNER_FILE_PATH.test(name));
  assertFileCount(passes.length + innerEntries.length);
  return {
    bookings: passes.flatMap(({ name, bytes }) =>
      readPass(decodeMarkup(bytes), trip, readTranslations(entries, name)),
    ),
    sources: [],
    innerFiles: innerEntries.map(({ bytes }) => bytes),
  };
}
