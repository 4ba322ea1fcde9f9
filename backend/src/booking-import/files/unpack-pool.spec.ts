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
  it('gives up on an endless time zone, and leaves the event loop idle meanwhile', async () => {
    const calendar = buildCalendar(['DTSTART;TZID=X:20270603T090000']).replace(
      'BEGIN:VEVENT',
      `${ENDLESS_TIMEZONE}\n$&`,
    );
    const initialUtilization = performance.eventLoopUtilization();

    const file = await pool.unpackFile(Buffer.from(calendar), TRIP_DATES);

    expect(file).toMatchObject({ confirmations: [], problems: [expect.any(String)] });
    expect(performance.eventLoopUtilization(initialUtilization).utilization).toBeLessThan(0.5);
  });

  it("returns a source's bytes as a Buffer", async () => {
    const bytes = buildPdf(['BT /F1 12 Tf 50 800 Td (Order 55120) Tj ET']);

    const { confirmations } = await pool.unpackFile(bytes, TRIP_DATES);

    expect(confirmations[0].sources).toStrictEqual([{ kind: 'pdf', bytes, text: 'Order 55120' }]);
  });
});
