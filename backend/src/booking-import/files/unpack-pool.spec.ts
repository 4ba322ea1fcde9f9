import { setTimeout } from 'node:timers/promises';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  buildEmail,
  buildFlightReservation,
  buildHtml,
  TRIP_DATES,
} from '../../../test/support/booking-files.ts';
import { buildDeflatedZeros, buildPdf } from '../../../test/support/build-pdf.ts';
import { ENDLESS_CALENDAR } from '../../../test/support/endless-calendar.ts';
import { UnpackPool } from './unpack-pool.ts';

const pool = new UnpackPool({ IMPORT_TIMEOUT_MS: 600_000 });
afterAll(() => pool.onApplicationShutdown());

describe('UnpackPool', { timeout: 300_000 }, () => {
  it('stops a file at the timeout', async () => {
    const shortTimeoutPool = new UnpackPool({ IMPORT_TIMEOUT_MS: 3_000 });
    onTestFinished(() => shortTimeoutPool.onApplicationShutdown());

    const { problems } = await shortTimeoutPool.unpackFile(ENDLESS_CALENDAR, TRIP_DATES);

    expect(problems).toEqual([{ code: 'file_timeout' }]);
  });

  it('reads an email whose attachment passes the memory limit', async () => {
    // The hexadecimal layer hides the size from `assertStreamSizes`.
    const content = buildDeflatedZeros(1_000).toString('hex');
    const pdf = buildPdf([content], '', '/ASCIIHexDecode/FlateDecode');
    const email = buildEmail(buildHtml(buildFlightReservation()), [pdf]);

    expect(await pool.unpackFile(Buffer.from(email), TRIP_DATES)).toMatchObject({
      confirmations: [{ bookings: [{ confirmationCode: 'K7P2QX' }] }],
      problems: [{ code: 'file_too_complex' }],
    });
  });

  it('frees its processes when running and waiting files are cancelled', async () => {
    const controller = new AbortController();
    const outcomes = Promise.allSettled(
      Array.from({ length: 8 }, () =>
        pool.unpackFile(ENDLESS_CALENDAR, TRIP_DATES, controller.signal),
      ),
    );
    await setTimeout(2_000);

    controller.abort();

    expect(await outcomes).toMatchObject(Array(8).fill({ reason: { name: 'AbortError' } }));
    expect((await pool.unpackFile(Buffer.from('Hello'), TRIP_DATES)).problems).toEqual([]);
  });

  it("returns a source's bytes as a Buffer", async () => {
    const bytes = buildPdf(['BT /F1 12 Tf 50 800 Td (Order 55120) Tj ET']);

    const { confirmations } = await pool.unpackFile(bytes, TRIP_DATES);

    expect(confirmations[0].sources).toStrictEqual([{ kind: 'pdf', bytes, text: 'Order 55120' }]);
  });
});
