import { listDistinctiveWords } from '../../proposals/is-same-subject.ts';
import { removeSymbols, removeTimes } from './clean-title.ts';

export interface StayTitle {
  kind: 'checkIn' | 'checkOut';
  /** Undefined if the title names no particular place, as in "Check out of the hotel". */
  name: string | undefined;
  /** True if the title also says something else, as in "Breakfast and check out". */
  isCompound: boolean;
}

const CHECK_IN = /\bcheck[ -]?in(?:to)?\b|\beinchecken\b/i;
const CHECK_OUT = /\bcheck[ -]?out\b|\bauschecken\b/i;
const CONJUNCTION = String.raw`[,;&+/]|\b(?:and|then|before|after)\b`;
const LEADING_CONJUNCTION = new RegExp(String.raw`^\s*(?:${CONJUNCTION})`, 'i');
const TRAILING_CONJUNCTION = new RegExp(String.raw`(?:${CONJUNCTION})\s*$`, 'i');

function extractName(text: string): string | undefined {
  const name = text
    .replace(/^[\s:@)\]|·–—-]*(?:(?:at|to|of|from|for) )?/i, '')
    .replace(/[\s:([|·–—-]+$/, '');
  return listDistinctiveWords(name).length > 0 ? name : undefined;
}

/** Reads a title such as "Check in at Casa Azul" or "Casa Azul check-out". */
export function parseStayTitle(title: string): StayTitle | undefined {
  const text = removeTimes(removeSymbols(title));
  const isCheckIn = CHECK_IN.test(text);
  const [textBefore, textAfter] = text.split(isCheckIn ? CHECK_IN : CHECK_OUT);
  if (textAfter === undefined) {
    return undefined;
  }
  const hasClauseBefore = TRAILING_CONJUNCTION.test(textBefore);
  const hasClauseAfter = LEADING_CONJUNCTION.test(textAfter);
  const nameBefore = hasClauseBefore ? '' : textBefore;
  const nameAfter = hasClauseAfter ? '' : textAfter;
  // In "Casa Azul check-in (ring twice)", the parentheses hold a remark.
  const names = nameAfter.startsWith(' (')
    ? [nameBefore, nameBefore.trim() + nameAfter]
    : [nameAfter, nameBefore];
  return {
    kind: isCheckIn ? 'checkIn' : 'checkOut',
    name: names.map(extractName).find(Boolean),
    isCompound: hasClauseBefore || hasClauseAfter,
  };
}
