import { randomInt } from 'node:crypto';

/** Omits 0, 1, I, L and O, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Returns a random code in the form to which `codeSchema` normalises a typed one. */
export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Splits `code` into two halves for reading: `ABCDE-FGHJK`. */
export function formatCode(code: string): string {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}
