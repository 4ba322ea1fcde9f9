import { findWrittenPosition, type RawEntry } from './create-entry.ts';

const LINK = /[<(]?\b(?:https?:\/\/|geo:|www\.|maps\.app\.goo\.gl\/|goo\.gl\/maps\/)\S+/gi;
const MARKDOWN_LINK = /\[([^[\]]*)\]\((https?:\S+)\)/g;
const DECIMAL_POSITION = /\(?-?\b\d{1,2}\.\d{3,}, ?-?\d{1,3}\.\d{3,}\)?/;
/** A dash or an arrow beside a space, a long dash, a colon, a semicolon, a bar or a tab. */
export const NOTE_SEPARATOR = / (?:[-–]+>?|=>|→) ?|[-–] |—|[:;] |\t|\|/;
/** A comma, an opening parenthesis, or "in" before a capital. */
const REMARK_START = /,|(?= \()| in (?=\p{Lu})/u;
const EDGE_PUNCTUATION = /^[-–—:;,| \t]+|[-–—:;,| \t]+$/g;
/** An address has no long word in lower case, whereas a remark has. */
const LOWER_CASE_WORD = /^\p{Ll}|(?:^| )\p{Ll}{4}/u;

/** Returns the text before and after the first `separator` that is outside parentheses. */
function splitOnce(text: string, separator: RegExp): [string, string] {
  const maskedText = text.replace(/(?<=\()[^()]*(?=\))/g, ({ length }) => '_'.repeat(length));
  const match = separator.exec(maskedText);
  return match
    ? [text.slice(0, match.index).trim(), text.slice(match.index + match[0].length).trim()]
    : [text, ''];
}

function removeEnclosure(text: string): string {
  return text.replace(/^\(([^()]*)\)$|^["“]([^"“”]*)["”]$/, '$1$2');
}

/** Splits a line such as "Name, Town (remark) - note https://…", which has no bullet. */
export function parseListLine(line: string): RawEntry {
  const linkedText = line.replace(MARKDOWN_LINK, '$1 $2');
  const links = (linkedText.match(LINK) ?? []).map((link) =>
    link.replace(/[.,;"]+$/, '').replace(/^[<(](.*?)[>)]?$/, '$1'),
  );
  const text = linkedText.replace(LINK, '');
  const wholePosition = findWrittenPosition(text);
  if (wholePosition) {
    return { name: '', address: '', notes: [], links, coordinates: wholePosition };
  }
  const words = text
    .replace(DECIMAL_POSITION, '')
    .replace(/ +/g, ' ')
    .replace(EDGE_PUNCTUATION, '');
  const [title, note] = splitOnce(words, NOTE_SEPARATOR);
  const [name, remark] = splitOnce(title, REMARK_START);
  const [address, addressRemark] = splitOnce(remark, /(?=\()/);
  const isAddress = !LOWER_CASE_WORD.test(address);
  return {
    name: removeEnclosure(name),
    address: isAddress ? address : '',
    notes: [isAddress ? addressRemark : remark, note].map(removeEnclosure),
    links,
    coordinates: findWrittenPosition(DECIMAL_POSITION.exec(text)?.[0] ?? ''),
  };
}
