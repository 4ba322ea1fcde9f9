import { basename } from 'node:path';
import { decodeText, findCharset } from '../../media/decode-text.ts';
import { detectMime, XLSX_MIME } from '../../media/detect-mime.ts';
import { convertToFailure, type FileFailure } from '../files/file-content.ts';
import { unzipEntries, type ArchiveEntry } from '../files/unzip-entries.ts';
import { assertWithinLimit, MAX_MARKUP_LENGTH, UnreadableFileError } from '../import-limits.ts';
import { parseCsv } from '../structured/table/parse-csv.ts';
import { parseWorkbook } from '../structured/table/parse-workbook.ts';
import { cleanText } from './clean-text.ts';
import { assertPlaceCount, combineLists, type PlaceList } from './place-list.ts';
import { readGeoJson } from './read-geojson.ts';
import { readGpx, readKml } from './read-map-xml.ts';
import { hasTableHeader, readTable } from './read-table.ts';
import { readTextList } from './read-text-list.ts';

const MAX_LISTED_FILE_NAMES = 5;
/** The length of all entries as JSON, which bounds the server's work and its response. */
const MAX_RESULT_LENGTH = 2 * MAX_MARKUP_LENGTH;
const LIST_FILE_NAME = /^(?!__MACOSX).*\.(?:csv|json|geojson|kml|kmz|gpx)$/i;
const MARKDOWN_FENCE = /^```\w*$/gm;
const JSON_CONTENT = /^(?:\[\s*)?\{|"FeatureCollection"/;
const XML_ROOT_NAME = /<(?:\w+:)?(\w+)/;
/** The rating in Takeout's file of reviews, whose name depends on the account's language. */
const REVIEW_PROPERTY = /"(?:five_star_rating_published|Star Rating)"/;

function throwUnsupportedFile(): never {
  throw new UnreadableFileError({ code: 'unsupported_file' });
}

function readXml(text: string): PlaceList {
  switch (XML_ROOT_NAME.exec(text.replace(/<!--[^]*?-->/, ''))?.[1]) {
    case 'kml':
      return readKml(text);
    case 'gpx':
      return readGpx(text);
    default:
      return throwUnsupportedFile();
  }
}

function readText(fencedText: string): PlaceList {
  const text = fencedText.replace(MARKDOWN_FENCE, '');
  const content = text.trim();
  if (/^<(?!https?:)/.test(content)) {
    return readXml(content);
  }
  if (JSON_CONTENT.test(content)) {
    return readGeoJson(content);
  }
  return hasTableHeader(content) ? readTable(parseCsv(text)) : readTextList(text);
}

function readTextFile(bytes: Buffer): PlaceList {
  const { entries, notices } = readText(cleanText(decodeText(bytes)));
  return {
    entries,
    notices: findCharset(bytes) ? notices : [...notices, { code: 'assumed_charset' }],
  };
}

function nameList({ entries, notices }: PlaceList, listName: string): PlaceList {
  return { entries: entries.map((entry) => ({ ...entry, listName })), notices };
}

/** A Takeout archive also has JSON files of settings, photos and reviews. */
function isListFile({ name, bytes }: ArchiveEntry): boolean {
  return (
    !/\.json$/i.test(name) ||
    (bytes.includes('"FeatureCollection"') && !REVIEW_PROPERTY.test(bytes.toString()))
  );
}

/** Takeout holds each map of My Maps as a KMZ file. */
function readArchiveEntry({ name, bytes }: ArchiveEntry): PlaceList {
  const files = /\.kmz$/i.test(name)
    ? unzipEntries(bytes, (innerName) => /\.kml$/i.test(innerName))
    : [{ bytes }];
  return nameList(combineLists(files.map((file) => readTextFile(file.bytes))), basename(name));
}

/** Reads a KMZ file or a Takeout archive. A damaged file among several is skipped, with a notice. */
function readArchive(bytes: Buffer): PlaceList {
  const files = unzipEntries(bytes, (name) => LIST_FILE_NAME.test(name)).filter(isListFile);
  const lists: PlaceList[] = [];
  const skippedNames: string[] = [];
  for (const file of files) {
    try {
      lists.push(readArchiveEntry(file));
    } catch (error) {
      if (files.length === 1 || convertToFailure(error).problem.code === 'over_limit') {
        throw error;
      }
      skippedNames.push(basename(file.name));
    }
    assertPlaceCount(lists.reduce((total, { entries }) => total + entries.length, 0));
  }
  const { entries, notices } = files.length > 0 ? combineLists(lists) : throwUnsupportedFile();
  if (skippedNames.length > 0) {
    const fileNames = skippedNames.slice(0, MAX_LISTED_FILE_NAMES);
    notices.push({ code: 'skipped_files', fileNames, count: skippedNames.length });
  }
  return { entries, notices };
}

async function readFile(bytes: Buffer): Promise<PlaceList> {
  switch (await detectMime(bytes)) {
    case 'application/zip':
    case 'application/vnd.google-earth.kmz':
      return readArchive(bytes);
    case XLSX_MIME: {
      const sheets = await parseWorkbook(bytes);
      return combineLists(sheets.map(({ name, rows }) => nameList(readTable(rows), name)));
    }
    // Any list is detected as HTML if one of its notes has a tag.
    case 'text/html':
    case 'text/plain':
      return readTextFile(bytes);
    default:
      return throwUnsupportedFile();
  }
}

/** Reads a place list of any format. Never rejects. Like `openFile`, it runs only in `UnpackPool`. */
export async function readPlaceList(bytes: Buffer): Promise<PlaceList | FileFailure> {
  try {
    const list = await readFile(bytes);
    assertPlaceCount(list.entries.length);
    assertWithinLimit(JSON.stringify(list).length, MAX_RESULT_LENGTH, 'characters');
    return list;
  } catch (error) {
    return convertToFailure(error);
  }
}
