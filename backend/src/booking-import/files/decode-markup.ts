import { decodeText } from '../../media/decode-text.ts';
import { assertWithinLimit, MAX_MARKUP_LENGTH } from '../import-limits.ts';
import { normalizeCharacters } from '../text/normalize-text.ts';

export function decodeMarkup(bytes: Buffer): string {
  const text = decodeText(bytes);
  assertWithinLimit(text.length, MAX_MARKUP_LENGTH, 'characters');
  return normalizeCharacters(text);
}
