import { createId } from '@daybyday/core';
import type { TripInput } from '@daybyday/core/test/build-trip';
import { afterAll, describe, expect, it } from 'vitest';
import type { ExtractedBooking } from '../src/booking-import/booking-reader.ts';
import { BOARDING_PASS, buildFlightReservation, buildHtml } from './support/booking-files.ts';
import { buildScreenshot } from './support/build-screenshot.ts';
import { buildModelBooking } from './support/loopback-provider.ts';
import { createImporter } from './support/test-booking-import.ts';
import { buildImage } from './support/test-media.ts';
import { insertTestPlaces } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stopServer());

const TOUR: ExtractedBooking = {
  type: 'activity',
  name: 'Kayak tour',
  start: { date: '2027-06-04' },
  end: {},
};

async function importReading(
  booking: Partial<ExtractedBooking>,
  source: string | Buffer = 'text',
  trip: TripInput = {},
) {
  const { importFiles } = await createImporter(server, trip, [{ ...TOUR, ...booking }]);
  return (await importFiles(source)).proposalInputs[0];
}

describe("checking a reader's values", { timeout: 300_000 }, () => {
  it.each(['KT-4410', 'KT-44'])(
    'warns that the code %s is not in the text',
    async (confirmationCode) => {
      const proposalInput = await importReading({ confirmationCode }, 'Voucher KT-4401, seat 14C');

      expect(proposalInput.sourceWarnings).toEqual([
        { code: 'confirmation_code_not_in_source', confirmationCode },
      ]);
    },
  );

  it('warns that a seat is not in the text', async () => {
    const proposalInput = await importReading({ seats: ['4C'] }, 'Voucher KT-4401, seat 14C');

    expect(proposalInput.sourceWarnings).toEqual([{ code: 'seat_not_in_source', seat: '4C' }]);
  });

  it.each(['kt 4401, seat 014c', 'ＫＴ－４４０１　１４番Ｃ席'])(
    'finds the code and seat in "%s"',
    async (text) => {
      const proposalInput = await importReading(
        { confirmationCode: 'KT-4401', seats: ['14C'] },
        text,
      );

      expect(proposalInput.sourceWarnings).toEqual([]);
    },
  );

  it("warns that a code is not in a screenshot's OCR text", async () => {
    const screenshot = await buildScreenshot(['Kayak tour', 'Voucher KT-4482']).png().toBuffer();

    const proposalInput = await importReading({ confirmationCode: 'KT-4428' }, screenshot);

    expect(proposalInput.sourceWarnings).toMatchObject([
      { code: 'confirmation_code_not_in_source' },
    ]);
  });

  it('has nothing to check in a picture without text', async () => {
    const proposalInput = await importReading(
      { confirmationCode: 'KT-4401' },
      await buildImage().png().toBuffer(),
    );

    expect(proposalInput.sourceWarnings).toEqual([]);
  });

  it('reads an empty value as unknown', async () => {
    expect(await importReading(buildModelBooking())).toMatchObject({
      date: '2027-06-04',
      event: { title: 'Taberna Azul', startTime: '20:00', durationMin: 90, note: '' },
      booking: { seat: null },
      sourceWarnings: [],
    });
  });

  it('drops an invalid time and zone', async () => {
    const proposalInput = await importReading({
      start: { date: '2027-06-04', time: '25:00', timezone: 'Lisbon' },
    });

    expect(proposalInput.event).toMatchObject({ startTime: null, startTimezone: undefined });
  });

  it('proposes nothing for an impossible date', async () => {
    expect(await importReading({ start: { date: '2027-02-30' } })).toBeUndefined();
  });

  it('proposes a partly read booking without a date', async () => {
    const warnings = [{ code: 'incomplete_booking' as const }];

    expect(
      await importReading({ confirmationCode: 'KT-4401', start: {}, warnings }, 'KT-4401'),
    ).toMatchObject({ date: undefined, sourceWarnings: warnings });
  });

  it("keeps a hire car's unknown locations in the note", async () => {
    const proposalInput = await importReading({
      type: 'transport',
      isRental: true,
      start: { date: '2027-06-03', locationName: 'Zyx Depot' },
      end: { date: '2027-06-05', locationName: 'Qwv Garage' },
    });

    expect(proposalInput.event.note).toContain('Zyx Depot → Qwv Garage');
  });

  it('attaches a venue that the gazetteer has', async () => {
    const [id] = await insertTestPlaces([{ name: 'Teatro das Marés', lat: 38.71, lng: -9.14 }]);

    expect((await importReading({ venueName: 'TEATRO DAS MARES' })).place?.id).toBe(id);
  });
});

describe('locating a town', async () => {
  await insertTestPlaces([
    { name: 'Vale Sereno', category: 'city', lat: 39.2, lng: -8.7 },
    { name: 'Vale Sereno Station', category: 'station', lat: 39.21, lng: -8.69 },
  ]);

  it.each([
    ['Train 61', 'Vale Sereno Station'],
    ['Bus 61', 'Vale Sereno'],
  ])('ends %s at %s', async (serviceNumber, expectedName) => {
    const end = { locationName: 'Vale Sereno' };

    const proposalInput = await importReading({ type: 'transport', serviceNumber, end });

    expect(proposalInput.endPlace.name).toBe(expectedName);
  });

  it('ignores the province code in an address', async () => {
    const address = 'Rua Nova 8, 53037 Vale Sereno (SI)';

    expect((await importReading({ type: 'lodging', address })).sourceWarnings).toEqual([]);
  });
});

describe("completing a reader's dates", () => {
  it.each([
    ['12-30', '2027-12-30'],
    ['01-02', '2028-01-02'],
  ])('takes the year of %s from a trip over New Year', async (date, expectedDate) => {
    const proposalInput = await importReading({ start: { date } }, 'text', {
      startDate: '2027-12-29',
      dayCount: 7,
    });

    expect(proposalInput).toMatchObject({ date: expectedDate, sourceWarnings: [] });
  });

  it('chooses the reading of an ambiguous date that fits the trip', async () => {
    const proposalInput = await importReading({
      start: { date: '2027-04-06', isDateOrderAmbiguous: true },
    });

    expect(proposalInput).toMatchObject({ date: '2027-06-04', candidateDates: undefined });
  });

  it('offers both readings when both fit the trip', async () => {
    const start = { date: '2027-06-05', isDateOrderAmbiguous: true };

    const proposalInput = await importReading({ start }, 'text', {
      startDate: '2027-05-01',
      dayCount: 45,
    });

    expect(proposalInput).toMatchObject({
      date: undefined,
      candidateDates: ['2027-05-06', '2027-06-05'],
    });
  });
});

describe('calling the reader', () => {
  it('is skipped when the markup is complete', async () => {
    const { importFiles, readBookings } = await createImporter(server);

    await importFiles(buildHtml(buildFlightReservation(), 'Your flight'));

    expect(readBookings).not.toHaveBeenCalled();
  });

  it("adds the time to a barcode's flight without replacing its code", async () => {
    const start = { date: '2027-06-03', time: '07:25', airportCode: 'LHR' };

    const proposalInput = await importReading(
      { type: 'flight', confirmationCode: '55120', start },
      `${BOARDING_PASS}\nOrder 55120`,
    );

    expect(proposalInput).toMatchObject({
      event: { startTime: '07:25' },
      booking: { confirmationCode: 'K7P2QX' },
    });
  });

  it('reports the guide as unavailable when the reader fails', async () => {
    const { importFiles, readBookings } = await createImporter(server);
    readBookings.mockRejectedValue(new Error('timeout'));

    await expect(importFiles('text')).rejects.toMatchObject({ errorCode: 'guide_unavailable' });
  });

  it('uses the local reading when the reader fails', async () => {
    const { importFiles, readBookings } = await createImporter(server);
    readBookings.mockRejectedValue(new Error('timeout'));

    const result = await importFiles('Table for 2 at Luca on 4 June at 19:30. Booking ref R7745.');

    expect(result.proposalInputs).toMatchObject([{ booking: { confirmationCode: 'R7745' } }]);
  });

  it("keeps a barcode's flight when the reader fails", async () => {
    const { importFiles, readBookings } = await createImporter(server);
    readBookings.mockRejectedValue(new Error('timeout'));

    expect((await importFiles(BOARDING_PASS)).proposalInputs).toHaveLength(1);
  });

  it('refuses an attachment that the trip does not have', async () => {
    const { importMessage } = await createImporter(server);

    await expect(importMessage('', [createId()])).rejects.toMatchObject({ errorCode: 'not_found' });
  });
});

describe('a message without attachments', () => {
  it('is imported when it has a code and a date', async () => {
    const { importMessage } = await createImporter(server, {}, [TOUR]);

    const result = await importMessage('Kayak tour on 4 June, booking ref KT-4401');

    expect(result?.proposalInputs).toMatchObject([{ booking: { sourceFileId: null } }]);
  });

  it('is left to the guide when it is a question', async () => {
    const { importMessage } = await createImporter(server, {}, [TOUR]);

    expect(
      await importMessage('Do I need a booking number for the castle on 4 June?'),
    ).toBeUndefined();
  });

  it('is reported as unreadable when the reader finds no booking in a confirmation', async () => {
    const { importMessage } = await createImporter(server);

    const result = await importMessage('Buchungscode: K7P2QX, Abflug am 4. Juni');

    expect(result?.text).toContain("Couldn't read this booking");
  });

  it('is left to the guide when it is an instruction', async () => {
    const { importMessage } = await createImporter(server);

    expect(await importMessage('Move booking KT-4401 to 5 June')).toBeUndefined();
  });
});
