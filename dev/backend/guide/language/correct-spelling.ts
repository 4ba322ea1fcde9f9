import { collapseDoubleLetters } from '@daybyday/backend/places/names/normalize-name';
import { listEdits } from '@daybyday/backend/places/search/correct-words';

/** These are long enough that a word one typo away is rarely another word. */
const KEYWORDS = [
  'monday tuesday wednesday thursday friday saturday sunday tomorrow tonight morning afternoon',
  'evening breakfast restaurant restaurants something weather remove cancel suggest',
].flatMap((line) => line.split(' '));

const KEYWORD_BY_TYPO = new Map([
  ...KEYWORDS.flatMap((keyword) =>
    listEdits(collapseDoubleLetters(keyword))
      .filter((typo) => typo[0] === keyword[0] && !typo.startsWith(keyword))
      .map((typo) => [typo, keyword] as const),
  ),
  ...Object.entries({
    dont: "don't",
    mvoe: 'move',
    tmr: 'tomorrow',
    tmrw: 'tomorrow',
    tonite: 'tonight',
    whats: "what's",
    whens: "when's",
  }),
]);

/** Corrects the words that the rules look for. The gazetteer corrects the names of places. */
export function correctSpelling(text: string): string {
  return text.replace(/\p{L}+/gu, (word) => {
    const lowerCaseWord = word.toLowerCase();
    return KEYWORDS.includes(lowerCaseWord)
      ? word
      : (KEYWORD_BY_TYPO.get(collapseDoubleLetters(lowerCaseWord)) ?? word);
  });
}
