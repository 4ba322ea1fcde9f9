import { createComparisonKey } from '../text/normalize-text.ts';
import { isOnSameLine, type TextFragment } from './arrange-text.ts';

export interface OcrWord extends TextFragment {
  /** From 0 to 100. */
  confidence: number;
}

const MIN_CLEAR_CONFIDENCE = 80;

export function isClear({ confidence }: OcrWord): boolean {
  return confidence >= MIN_CLEAR_CONFIDENCE;
}

function listOverlapping(word: OcrWord, others: readonly OcrWord[]): OcrWord[] {
  return others.filter(
    (other) => other.left < word.right && word.left < other.right && isOnSameLine(word, other),
  );
}

/** Takes the more confident of two readings of a number or a code, and marks it unclear. */
function reconcileWord(word: OcrWord, other: OcrWord): OcrWord {
  const [key, otherKey] = [word.text, other.text].map(createComparisonKey);
  if (!/\d|^[A-Z]{5,}$/.test(word.text) || key === otherKey) {
    return word;
  }
  // A much shorter or longer reading is of a part of the word, or of more than it.
  const isOtherBetter =
    other.confidence > word.confidence && Math.abs(key.length - otherKey.length) <= 1;
  return {
    ...word,
    text: isOtherBetter ? other.text : word.text,
    confidence: 0,
  };
}

/** Checks `words` against `otherWords` of the same image, and adds the clear words that they lack. */
export function mergeOcrPasses(
  words: readonly OcrWord[],
  otherWords: readonly OcrWord[],
): OcrWord[] {
  const checkedWords = words.map((word) => {
    const others = listOverlapping(word, otherWords);
    const isOneToOne = others.length === 1 && listOverlapping(others[0], words).length === 1;
    return isOneToOne ? reconcileWord(word, others[0]) : word;
  });
  const missingWords = otherWords.filter(
    (other) =>
      isClear(other) &&
      createComparisonKey(other.text) &&
      listOverlapping(other, words).length === 0,
  );
  return [...checkedWords, ...missingWords];
}
