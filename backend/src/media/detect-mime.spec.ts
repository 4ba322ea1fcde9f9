import { describe, expect, it } from 'vitest';
import { buildCalendar, buildEmail, buildZip } from '../../test/support/booking-files.ts';
import { buildImage } from '../../test/support/test-media.ts';
import { detectMime } from './detect-mime.ts';

describe('detectMime', async () => {
  it.each([
    ['an image', 'image/webp', await buildImage().webp().toBuffer()],
    ['a PDF after a blank line', 'application/pdf', '\r\n%PDF-1.7'],
    ['a pass', 'application/vnd.apple.pkpass', buildZip({ 'pass.json': '{}' })],
    ['an email', 'message/rfc822', buildEmail('<p>Hello</p>')],
    ['a calendar with a byte-order mark', 'text/calendar', `\ufeff${buildCalendar()}`],
    ['an HTML fragment', 'text/html', 'Hello <div>there</div>'],
    ['a pasted email', 'text/plain', 'From: Desk <desk@example.com>\nSubject: Hello\n\nText'],
    ['text that starts like a bitmap', 'text/plain', 'BM 1234 departs at noon'],
    ['UTF-16 text', 'text/plain', Buffer.from('\ufeffHello', 'utf16le')],
    ['unknown bytes', 'application/octet-stream', Buffer.from([1, 0, 2])],
  ])('detects %s as %s', async (_name, expectedMime, content) => {
    expect(await detectMime(Buffer.from(content))).toBe(expectedMime);
  });
});
