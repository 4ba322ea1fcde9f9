import { findTimes } from '../../text/find-times.ts';

export function removeSymbols(text: string): string {
  return text
    .replace(
      /\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\u200d|\ufe0f/gu,
      ' ',
    )
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes each clock time with its preposition. */
export function removeTimes(text: string): string {
  return findTimes(text).reduceRight(
    (result, { index, endIndex }) =>
      result.slice(0, index).replace(/ ?(?:\b(?:at|from|by|until|after|before)|@)? ?$/i, '') +
      result.slice(endIndex),
    text,
  );
}
