import { ApiException } from './api-exception.ts';

/** One per 6 bytes of the largest change set that the app sends. */
const MAX_JSON_VALUES = 250_000;
const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[');

/** Throws before `json` is parsed, because a million tiny values block the server for a second. */
export function assertJsonValueCount(json: Buffer): void {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === BACKSLASH) {
      index += 1;
    } else if (byte === QUOTE) {
      isInString = !isInString;
    } else if (!isInString && (byte === COMMA || byte === BRACE || byte === BRACKET)) {
      valueCount += 1;
    }
  }
  if (valueCount > MAX_JSON_VALUES) {
    throw new ApiException('too_large', `body must have at most ${MAX_JSON_VALUES} JSON values`);
  }
}
