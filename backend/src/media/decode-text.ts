import { decodeBuffer } from 'encoding-sniffer';

/** Decodes `bytes` as UTF-8, unless a byte-order mark or an HTML `meta` tag names an encoding. */
export function decodeText(bytes: Buffer): string {
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
}
