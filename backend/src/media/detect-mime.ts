import { fileTypeFromBuffer } from 'file-type';
import { decodeText } from './decode-text.ts';

export const PASS_MIME = 'application/vnd.apple.pkpass';
export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SNIFFED_BYTE_COUNT = 65_536;
const HEADER_BLOCK = /^(?:From .*\n)?(?:[\w.-]+:.*\n(?:[ \t].*\n)*)+/;
// "From:" and "Subject:" do not count, because an email that is pasted as text has them too.
const TRANSPORT_HEADER =
  /^(mime-version|content-type|content-transfer-encoding|message-id|received):/im;
const HTML_TAG = /<(!doctype html|html|head|body|div|table|script|meta|span|p|br)[\s/>]/i;

function detectTextMime(text: string): string {
  if (/^BEGIN:VCALENDAR/i.test(text)) {
    return 'text/calendar';
  }
  if (TRANSPORT_HEADER.test(HEADER_BLOCK.exec(text)?.[0] ?? '')) {
    return 'message/rfc822';
  }
  return HTML_TAG.test(text) ? 'text/html' : 'text/plain';
}

/** Returns the media type of `bytes`. A file's name and its declared type are never trusted. */
export async function detectMime(bytes: Buffer): Promise<string> {
  const text = decodeText(bytes.subarray(0, SNIFFED_BYTE_COUNT)).trimStart();
  if (text.startsWith('%PDF-')) {
    return 'application/pdf';
  }
  // Text is ruled out first, because some signatures are plain letters, such as "BM".
  if (!text.includes('\0')) {
    return detectTextMime(text.replaceAll('\r\n', '\n'));
  }
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (mime === 'application/zip' && bytes.includes('pass.json')) {
    return PASS_MIME;
  }
  // Whatever the order of its entries, and with or without macros.
  if (/zip|sheet|excel/.test(mime ?? '') && bytes.includes('xl/workbook.xml')) {
    return XLSX_MIME;
  }
  return mime ?? 'application/octet-stream';
}
