const QUOTED_TEXT = String.raw`"((?:[^"\\]|\\.)*)"`;
/** A comment matches too, so that an assignment inside it is skipped. */
const ASSIGNMENT = new RegExp(
  String.raw`/\*.*?\*/|//[^\n]*|(?:${QUOTED_TEXT}|\b([\w.-]+))\s*=\s*${QUOTED_TEXT}`,
  'gs',
);
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\n', t: ' ' };

function unescapeText(text: string): string {
  return text.replace(/\\(?:u([\da-f]{4})|(.))/gi, (_, hexCode, character) =>
    hexCode
      ? String.fromCharCode(Number.parseInt(hexCode, 16))
      : (ESCAPED_CHARACTERS[character] ?? character),
  );
}

/** Reads a `pass.strings` file, which gives the texts for the keys in `pass.json`. */
export function parsePassStrings(text: string): Map<string, string> {
  return new Map(
    [...text.matchAll(ASSIGNMENT)]
      .filter((match) => match[3] !== undefined)
      .map(([, quotedKey, key = quotedKey, value]) => [unescapeText(key), unescapeText(value)]),
  );
}
