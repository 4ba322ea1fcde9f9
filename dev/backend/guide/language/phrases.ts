export interface PhraseRule<Value> {
  pattern: RegExp;
  /** Receives the pattern's groups in lower case. */
  parse(...groups: string[]): Value;
}

export interface Extraction<Value> {
  value?: Value;
  /** The text without the phrase. */
  rest: string;
}

const POLITE_OPENING =
  /^(?:(?:please|pls|hey|hi|hello|ok|okay|so|now|also|and|then|actually|just|(?:can|could|would|will|shall) (?:you|we|i)|let'?s|help me|(?:i|we)(?: want| need|'d like| would like|'d love)(?: you)? to)[,!]?\s+)+/i;
const POLITE_ENDING = /(?:[, ]+(?:please|thanks|thank you|for me|for us|instead))+$/i;

export function trimPhrase(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/^[ ,:"]+|[ ,.?!"]+$/g, '');
}

/** Returns the request in a message, without courtesies, curly quotes or closing punctuation. */
export function normalizeMessage(text: string): string {
  const plainText = trimPhrase(text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"'));
  return plainText.replace(POLITE_OPENING, '').replace(POLITE_ENDING, '');
}

/** Applies the first of `rules` that matches `text`. */
export function extractPhrase<Value>(text: string, rules: PhraseRule<Value>[]): Extraction<Value> {
  for (const { pattern, parse } of rules) {
    const match = pattern.exec(text);
    if (match) {
      const groups = match.slice(1).map((group) => group?.toLowerCase());
      return { value: parse(...groups), rest: trimPhrase(text.replace(pattern, ' ')) };
    }
  }
  return { rest: trimPhrase(text) };
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const NUMBER_SOURCE = String.raw`\d+(?:[.,]\d+)?|${NUMBER_WORDS.join('|')}`;

export function parseNumber(word: string): number {
  return NUMBER_WORDS.indexOf(word) + 1 || Number(word.replace(',', '.'));
}
