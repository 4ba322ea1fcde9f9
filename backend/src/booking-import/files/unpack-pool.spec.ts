import { setImmediate } from 'node:timers/promises';
import { afterAll, describe, expect, it } from 'vitest';
import { buildCalendar, buildPdf, TRIP_DATES } from '../../../test/support/booking-files.ts';
import { UnpackPool } from './unpack-pool.ts';

const ENDLESS_TIMEZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:X',
  'BEGIN:STANDARD',
  'DTSTART:19000101T000000',
  'RRULE:FREQ=SECONDLY',
  'TZOFFSETFROM:+0100',
  'TZOFFSETTO:+0100',
  'END:STANDARD',
  'END:VTIMEZONE',
].join('\n');

const pool = new UnpackPool();
afterAll(() => pool.onApplicationShutdown());

describe('UnpackPool', () => {
  it('gives up on an endless time zone, while the event loop keeps running', async () => {
    const calendar = buildCalendar(['DTSTART;TZID=X:20270603T090000']).replace(
      'BEGIN:VEVENT',
      `${ENDLESS_TIMEZONE}\n$&`,
    );

    const file = pool.unpackFile(Buffer.from(calendar), TRIP_DATES);

    expect(await Promise.race([file, setImmediate('next iteration')])).toBe('next iteration');
    expect(await file).toMatchObject({ confirmations: [], problems: [expect.any(String)] });
  });

  it("returns a source's bytes as a Buffer", async () => {
    const bytes = buildPdf(['BT /F1 12 Tf 50 800 Td (Order 55120) Tj ET']);

    const { confirmations } = await pool.unpackFile(bytes, TRIP_DATES);

    expect(confirmations[0].sources).toStrictEqual([{ kind: 'pdf', bytes, text: 'Order 55120' }]);
  });
});
