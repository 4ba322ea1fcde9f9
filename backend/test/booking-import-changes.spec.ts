import { createId } from '@daybyday/core';
import type { EventInput } from '@daybyday/core/test/build-trip';
import { afterAll, describe, expect, it } from 'vitest';
import { BOARDING_PASS, buildFlightReservation, buildHtml } from './support/booking-files.ts';
import { createImporter } from './support/test-booking-import.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
await loadTestGazetteer();
afterAll(() => server.stopServer());

const OUTBOUND: EventInput = {
  id: createId(),
  type: 'flight',
  title: 'Flight TP 1351 from LHR to LIS',
  startTime: '07:25',
  durationMin: 160,
  startTimezone: 'Europe/London',
  endTimezone: 'Europe/Lisbon',
  booking: { confirmationCode: 'K7P2QX', seat: '14A', bookedDate: '2027-06-03' },
};
const INBOUND: EventInput = {
  id: createId(),
  dayIndex: 2,
  type: 'flight',
  title: 'Flight TP 1366 from LIS to LHR',
  booking: { confirmationCode: 'K7P2QX' },
};
const CANCELLATION = buildHtml(
  buildFlightReservation({}, { reservationStatus: 'https://schema.org/ReservationCancelled' }),
);

async function importInto(events: EventInput[], content: string) {
  return (await createImporter(server, { events })).importFiles(content);
}

describe('importing a booking again', () => {
  it.each([
    ['is unchanged', OUTBOUND],
    [
      'was renamed',
      {
        ...OUTBOUND,
        title: 'Off we go',
        booking: { ...OUTBOUND.booking, serviceNumber: 'TP 1351' },
      },
    ],
    ['was put on another day', { ...OUTBOUND, dayIndex: 1 }],
  ])('adds nothing when its event %s', async (_name, event) => {
    const result = await importInto([event], buildHtml(buildFlightReservation()));

    expect(result).toEqual({ text: 'This booking is already in your trip.', proposalInputs: [] });
  });

  it('updates only the seat from a boarding pass', async () => {
    const { proposalInputs } = await importInto([OUTBOUND], BOARDING_PASS.replace('014A', '002F'));

    expect(proposalInputs).toMatchObject([
      { action: 'update', eventId: OUTBOUND.id, booking: { seat: '2F' } },
    ]);
    expect(proposalInputs[0].event).toEqual({});
  });

  it('proposes the new date, time and flight number of a schedule change', async () => {
    const flight = {
      flightNumber: '1357',
      departureTime: '2027-06-04T12:00',
      arrivalTime: '2027-06-04T14:40',
    };

    const { proposalInputs } = await importInto(
      [INBOUND, OUTBOUND],
      buildHtml(buildFlightReservation(flight)),
    );

    expect(proposalInputs).toMatchObject([
      {
        action: 'update',
        eventId: OUTBOUND.id,
        date: '2027-06-04',
        event: { startTime: '12:00', title: 'Flight TP 1357 from LHR to LIS' },
        booking: { bookedDate: '2027-06-04' },
      },
    ]);
  });

  it('adds a leg that only shares its code and day with an event', async () => {
    const { proposalInputs } = await importInto([{ ...INBOUND, dayIndex: 0 }], BOARDING_PASS);

    expect(proposalInputs).toMatchObject([{ action: 'add' }]);
  });

  it('puts the booking on the same flight when it was planned by hand', async () => {
    const event: EventInput = { type: 'flight', title: 'Fly to Lisbon', startTime: '07:25' };

    const { proposalInputs } = await importInto([event], buildHtml(buildFlightReservation()));

    expect(proposalInputs).toMatchObject([
      { action: 'update', booking: { confirmationCode: 'K7P2QX' } },
    ]);
  });

  it("does not overwrite a companion's separate booking of the same flight", async () => {
    const event = { ...OUTBOUND, booking: { confirmationCode: 'ZZ99ZZ' } };

    expect((await importInto([event], BOARDING_PASS)).proposalInputs).toMatchObject([
      { action: 'add' },
    ]);
  });
});

describe('importing a cancellation', () => {
  it('proposes removing only the cancelled leg', async () => {
    const { proposalInputs } = await importInto([OUTBOUND, INBOUND], CANCELLATION);

    expect(proposalInputs).toMatchObject([{ action: 'remove', eventId: OUTBOUND.id }]);
  });

  it('proposes removing every leg when it gives only the code', async () => {
    const reservation = {
      '@type': 'FlightReservation',
      reservationNumber: 'k7p2qx',
      reservationStatus: 'Cancelled',
    };

    const { proposalInputs } = await importInto([OUTBOUND, INBOUND], buildHtml(reservation));

    expect(proposalInputs).toMatchObject(
      [OUTBOUND, INBOUND].map(({ id }) => ({ action: 'remove', eventId: id })),
    );
  });

  it('warns when the event has been rebooked for another date', async () => {
    const event = { ...OUTBOUND, dayIndex: 1, booking: { confirmationCode: 'K7P2QX' } };

    const { proposalInputs } = await importInto([event], CANCELLATION);

    expect(proposalInputs[0].sourceWarnings).toEqual([{ code: 'cancellation_date_conflict' }]);
  });

  it('does not add a booking that arrives together with its cancellation', async () => {
    const { importFiles } = await createImporter(server);

    expect(
      (await importFiles(buildHtml(buildFlightReservation()), CANCELLATION)).proposalInputs,
    ).toEqual([]);
  });

  it('says so when the trip does not have the booking', async () => {
    expect(await importInto([], CANCELLATION)).toEqual({
      text: expect.stringContaining("isn't in your trip"),
      proposalInputs: [],
    });
  });
});
