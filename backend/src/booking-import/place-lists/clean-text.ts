import { decodeHTMLStrict } from 'entities';
import { compile } from 'html-to-text';
import { MAX_MARKUP_DEPTH } from '../import-limits.ts';

/** Only known tags count, so that "<3" and "Café <Tom's>" stay as they are. */
const HTML_TAG =
  /<\/?(?:a|b|br|div|em|font|h[1-6]|html|i|iframe|img|li|p|script|span|strong|style|table|u|ul)(?:\s[^<>]*)?\/?>/i;
/** Control and formatting characters, apart from the joiners that emoji and some scripts need. */
const INVISIBLE_CHARACTER = /(?![\n\t]|\p{Join_Control})[\p{Cc}\p{Cf}\p{Cs}]/gu;

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: MAX_MARKUP_DEPTH },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '', suffix: ' ' },
    })),
  ],
});

/** Unifies line ends and spaces. Unlike `normalizeCharacters`, it keeps "º", "½" and emoji as written. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029\f]/g, '\n')
    .replace(/\p{Zs}/gu, ' ')
    .replace(INVISIBLE_CHARACTER, '');
}

/** Returns the text of a name or a note that may be HTML. A link's address follows its text. */
export function convertToPlainText(value: string): string {
  const text = HTML_TAG.test(value) ? convertHtmlToText(value) : decodeHTMLStrict(value);
  return cleanText(text)
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
