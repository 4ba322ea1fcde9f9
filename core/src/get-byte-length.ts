// Node and Hermes have TextEncoder, but the standard library's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Returns the length of `text` as UTF-8. */
export function getByteLength(text: string): number {
  return /[\u0080-\uffff]/.test(text) ? new TextEncoder().encode(text).length : text.length;
}
