import { isLink, parseSharedPlace } from '@daybyday/core';
import { normalizeName } from '../../places/names/normalize-name.ts';
import { isGenericWord } from '../../places/names/synonyms.ts';
import { createEntry, type RawEntry } from './create-entry.ts';
import { NOTE_SEPARATOR, parseListLine } from './parse-list-line.ts';
import {
  assertPlaceCount,
  MAX_HEADING_LENGTH,
  type ListEntry,
  type PlaceList,
} from './place-list.ts';

/** Bullets, numbers, check boxes and emoji. A number needs punctuation, since "100 Maneiras" is a name. */
const MARKERS =
  /^(?:(?:[-–—+](?!\d+\.\d)|\*(?![^*]+\*$)|[#•◦‣⁃·●○■□☐✓→>]|\(?\d{1,4}(?:[.):](?!\d)|\t| -(?= ))|\d\ufe0f?\u20e3|[a-z]\)|\[[ xX]?\]|\p{Extended_Pictographic}\ufe0f?)\s*)+/u;
/** Enough for a title, a town, a day and a topic in a row. */
const MAX_HEADING_COUNT = 4;
const MIN_SENTENCE_WORD_COUNT = 6;
/** Lines for each place that the limit on places allows: a name, an address, a note and a link. */
const MAX_LINES_PER_PLACE = 4;
/** Two names are a place and its town. */
const MIN_INLINE_NAME_COUNT = 3;
const INLINE_SEPARATOR = /[,;] ?(?:and )?| and (?=[^,;]{1,120}$)/;

interface Line {
  /** Without its indentation, markers and bold marks. */
  text: string;
  indentWidth: number;
  hasMarker: boolean;
  /** Markdown's `#`. */
  hasHeadingMark: boolean;
  followsBlankLine: boolean;
}

type Layout = Required<Pick<ListEntry, 'headings' | 'startsParagraph' | 'precedesBullets'>>;

interface Item extends RawEntry {
  line: Line;
  layout: Layout;
}

function hasContent(text = ''): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function isBareLink(line: Line | undefined): boolean {
  return line !== undefined && isLink(line.text) && !/[\s[]/.test(line.text);
}

function isSentence({ text, hasMarker }: Line): boolean {
  const isLong = text.split(' ').length >= MIN_SENTENCE_WORD_COUNT;
  return !hasMarker && isLong && /[.!]$/.test(text) && !NOTE_SEPARATOR.test(text);
}

/** Splits a whole list on one line, such as "Rome: Pantheon, Colosseum and Trevi Fountain". */
function splitInlineList(text: string): string[] | undefined {
  const [, heading = '', body] = /^([^\n:,]+: )?([^\n:()]+)$/.exec(text.trim()) ?? [];
  const names = body?.replace(/\.$/, '').split(INLINE_SEPARATOR) ?? [];
  // A remark starts in lower case, and an address has a number.
  const hasOnlyNames = names.every((name) => /^(?:the )?\p{Lu}\D*$/u.test(name));
  return hasOnlyNames && names.length >= MIN_INLINE_NAME_COUNT ? [heading, ...names] : undefined;
}

function splitLines(markedText: string): Line[] {
  const text = markedText.replaceAll('**', '');
  const rawLines = splitInlineList(text) ?? text.split('\n');
  assertPlaceCount(rawLines.filter(hasContent).length / MAX_LINES_PER_PLACE);
  return rawLines
    .map((rawLine, index) => ({
      text: rawLine.trim().replace(MARKERS, ''),
      indentWidth: rawLine.search(/\S/),
      hasMarker: MARKERS.test(rawLine.trim()),
      hasHeadingMark: /^\s*#+ /.test(rawLine),
      followsBlankLine: !hasContent(rawLines[index - 1]),
    }))
    .filter((line) => hasContent(line.text));
}

function hasHeadingSyntax({ text, hasHeadingMark }: Line): boolean {
  return hasHeadingMark || text.endsWith(':');
}

function appendHeading(headings: readonly string[], { text }: Line): string[] {
  return [...headings, text.slice(0, MAX_HEADING_LENGTH)].slice(-MAX_HEADING_COUNT);
}

/** A heading above a bare link or a sentence, as in an article, is the name of a place. */
function isMarkedHeading(line: Line, nextLine: Line | undefined): boolean {
  const isPlace = !nextLine || isLink(line.text) || isBareLink(nextLine) || isSentence(nextLine);
  return hasHeadingSyntax(line) && !isPlace;
}

/** A note is indented and in lower case, or is an indented line or a sentence below a bullet. */
function isNoteLine(line: Line, item: Item): boolean {
  const isIndented = line.indentWidth > item.line.indentWidth;
  const continuesBullet =
    item.line.hasMarker && !line.hasMarker && (isIndented || isSentence(line));
  return (
    continuesBullet || (isIndented && /^\p{Ll}/u.test(line.text) && !item.layout.precedesBullets)
  );
}

/** A link on a line of its own belongs to the item above it, unless it is that of another place. */
function isLinkLine(line: Line | undefined, item: Item): boolean {
  if (!line || line.followsBlankLine || !isBareLink(line)) {
    return false;
  }
  const { name, mapUrl } = parseSharedPlace(line.text);
  const isSibling =
    line.hasMarker && item.line.hasMarker && line.indentWidth <= item.line.indentWidth;
  const itemWords = normalizeName(item.name).split(' ');
  const linkWords = normalizeName(name)
    .split(' ')
    .filter((word) => !isGenericWord(word));
  const namesOtherPlace =
    linkWords.length > 0 && !linkWords.some((word) => itemWords.includes(word));
  const hasMapLink = item.links.some((link) => parseSharedPlace(link).mapUrl);
  return !isSibling && (mapUrl === null || !(hasMapLink || namesOtherPlace));
}

/** Maps apps share a name, an address and a link on three lines. */
function isAddressLine(line: Line, nextLine: Line | undefined, item: Item): boolean {
  const isPlainLine = !line.hasMarker && !line.followsBlankLine;
  return (
    isPlainLine && /\d/.test(line.text) && line.text.includes(',') && isLinkLine(nextLine, item)
  );
}

function getLayout(line: Line, nextLine: Line | undefined, headings: string[]): Layout {
  const hasSubitems = nextLine !== undefined && nextLine.indentWidth > line.indentWidth;
  const isFirstLine = line.followsBlankLine && nextLine?.followsBlankLine === false;
  const precedesBullets =
    !line.hasMarker && nextLine?.hasMarker === true && !nextLine.hasHeadingMark;
  return {
    headings: precedesBullets || hasHeadingSyntax(line) ? appendHeading(headings, line) : headings,
    startsParagraph: hasSubitems || (isFirstLine && !line.hasMarker),
    precedesBullets,
  };
}

/** Reads a list as people type it in a notes app or a chat: one place on each line. */
export function readTextList(text: string): PlaceList {
  const lines = splitLines(text);
  const items: Item[] = [];
  let headings: string[] = [];
  let item: Item | undefined;
  for (const [index, line] of lines.entries()) {
    const nextLine = lines.at(index + 1);
    if (item && isLinkLine(line, item)) {
      item.links.push(line.text);
    } else if (item && isAddressLine(line, nextLine, item)) {
      item.address = line.text;
    } else if (item && isNoteLine(line, item)) {
      item.notes.push(line.text);
    } else if (isMarkedHeading(line, nextLine)) {
      headings = appendHeading(headings, line);
      item = undefined;
    } else {
      const layout = getLayout(line, nextLine, headings);
      headings = layout.headings;
      item = { ...parseListLine(line.text), line, layout };
      items.push(item);
    }
  }
  const entries = items.flatMap((item) => {
    const entry = createEntry(item);
    return entry ? { ...entry, ...item.layout } : [];
  });
  return { entries, notices: [] };
}
