import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';

const BYTE_ORDER_MARK = /^(?:\xff\xfe|\xfe\xff|\xef\xbb\xbf)/;
/** HTML's `meta` tag, iCalendar's `CHARSET` parameter and XML's declaration. */
const LEGACY_CHARSET = /(?:charset|<\?xml[^>]{1,40}encoding) ?= ?["']?(?!utf)([\w-]+)/i;

/** Returns undefined if `bytes` are not UTF-8, and have neither a byte-order mark nor a declaration. */
export function findCharset(bytes: Buffer): string | undefined {
  const text = bytes.toString('latin1');
  return isUtf8(bytes) || BYTE_ORDER_MARK.test(text) ? 'utf-8' : LEGACY_CHARSET.exec(text)?.[1];
}

/** Decodes by the byte-order mark, else by `findCharset`, else as Windows-1252, which Excel and Outlook write. */
export function decodeText(bytes: Buffer): string {
  return decodeBuffer(bytes, { transportLayerEncodingLabel: findCharset(bytes) ?? 'windows-1252' });
}
