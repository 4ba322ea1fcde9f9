import {
  extractPhrase,
  NUMBER_SOURCE,
  parseNumber,
  type Extraction,
  type PhraseRule,
} from './phrases.ts';

const HOURS = '(?:hours?|hrs?|h)';
const MINUTES = '(?:minutes?|mins?|m)';

function createRule(source: string, parse: PhraseRule<number>['parse']): PhraseRule<number> {
  return { pattern: new RegExp(String.raw`\b(?:(?:for|to|by|last) )?${source}\b`, 'i'), parse };
}

const DURATION_RULES = [
  createRule('half an hour', () => 30),
  createRule('an hour( and a half)?', (half) => (half ? 90 : 60)),
  createRule(`(${NUMBER_SOURCE}) and a half ${HOURS}`, (hours) => parseNumber(hours) * 60 + 30),
  createRule(
    String.raw`(?<!at )(${NUMBER_SOURCE})[ -]?${HOURS}(?: ?(?:and )?(\d{1,2})(?: ?${MINUTES})?)?`,
    (hours, minutes = '0') => Math.round(parseNumber(hours) * 60) + Number(minutes),
  ),
  createRule(`(${NUMBER_SOURCE})[ -]?${MINUTES}`, (minutes) => Math.round(parseNumber(minutes))),
];

/** The value is in minutes. */
export function extractDuration(text: string): Extraction<number> {
  return extractPhrase(text, DURATION_RULES);
}
