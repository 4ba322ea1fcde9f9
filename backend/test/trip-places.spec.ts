import {
  checkTrip,
  convertGazetteerPlace,
  createId,
  getTotalMinutes,
  runSteps,
  validateProposals,
} from '@daybyday/core';
import { buildTrip, buildTripState } from '@daybyday/core/test/build-trip';
import { afterAll, describe, expect, it } from 'vitest';
import { PlacesService } from '../src/places/places.service.ts';
import { buildFlightReservation, buildHtml } from './support/booking-files.ts';
import { createImporter } from './support/test-booking-import.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const TOKYO_TRIP = {
  destination: 'Tokyo',
  destinationLat: 35.68,
  destinationLng: 139.76,
  timezone: 'Asia/Tokyo',
};
const KYOTO = { lat: expect.closeTo(35.01, 1), lng: expect.closeTo(135.76, 1) };

const server = await startTestServer();
await loadTestGazetteer();
const { importFiles } = await createImporter(server, TOKYO_TRIP);
afterAll(() => server.stopServer());

async function importReservation(reservation) {
  return (await importFiles(buildHtml(reservation))).proposalInputs;
}

function importStay(reservationFor, fields = {}) {
  return importReservation({
    '@type': 'LodgingReservation',
    reservationFor,
    checkinTime: '2027-06-03T15:00',
    checkoutTime: '2027-06-05T11:00',
    ...fields,
  });
}

describe('an imported venue', () => {
  const address = {
    streetAddress: 'Karasuma-dori',
    postalCode: '600-8216',
    addressLocality: 'Kyoto',
    addressCountry: 'Japan',
  };

  it('becomes an approvable approximate place in the town of its address', async () => {
    const inputs = await importStay({ name: 'Ryokan Aoi Tsuki', address });

    const { proposals } = runSteps(
      validateProposals(inputs, {
        state: buildTripState(TOKYO_TRIP),
        gazetteerMatches: new Map(),
        messageId: createId(),
      }),
    );

    expect(proposals).toMatchObject([
      { payload: { place: { ...KYOTO, isApproximate: true } }, warnings: [] },
    ]);
  });

  it('takes its town from its name, and says so', async () => {
    expect(await importStay({ name: 'Hotel Aoi Tsuki Kyoto' })).toMatchObject([
      {
        place: { approximatePlace: KYOTO },
        sourceWarnings: [{ code: 'assumed_town', townName: 'Kyoto' }],
      },
    ]);
  });

  it('stays in the town of its day if it is only named after another', async () => {
    expect(await importStay({ name: 'Hotel Kyoto' })).toMatchObject([
      { place: { approximatePlace: { address: 'Tokyo' } } },
    ]);
  });

  it('is sought in the town of its name', async () => {
    expect(await importStay({ name: 'Hotel Granvia Kyoto' })).toMatchObject([
      { place: { id: 'place:kyoto:hotel-granvia-kyoto' } },
    ]);
  });

  it('is sought in the town of its address', async () => {
    const reservationFor = {
      name: 'Guided tour',
      startDate: '2027-06-04T10:00',
      location: { name: 'Nijo Castle', address },
    };

    expect(await importReservation({ '@type': 'EventReservation', reservationFor })).toMatchObject([
      { place: { id: expect.any(String) } },
    ]);
  });
});

it.each([
  ['Kyoto Hachijo Exit', 'Kyoto'],
  ['Kyoto Street', undefined],
])('puts the unknown stop %s in the town %s', async (name, expectedTown) => {
  const reservationFor = { departureBusStop: { name }, departureTime: '2027-06-03T14:00' };

  const [{ place }] = await importReservation({ '@type': 'BusReservation', reservationFor });

  expect(place?.approximatePlace.address).toBe(expectedTown);
});

describe('an imported booking', () => {
  it('keeps its phone number and price', async () => {
    const inputs = await importStay(
      { name: 'Aoi', telephone: '+81 75-000-0000' },
      { totalPrice: '48000', priceCurrency: 'JPY' },
    );

    expect(inputs).toMatchObject([
      { booking: { phone: '+81 75-000-0000', priceMinor: 48_000, priceCurrency: 'JPY' } },
    ]);
  });

  it("gives a ticket's price to its first leg only", async () => {
    const legs = ['03', '05'].map((day) =>
      buildFlightReservation(
        { departureTime: `2027-06-${day}T07:25`, arrivalTime: `2027-06-${day}T10:05` },
        { totalPrice: '412.50', priceCurrency: 'EUR' },
      ),
    );

    expect((await importReservation(legs)).map(({ booking }) => booking.priceMinor)).toEqual([
      41_250,
      undefined,
    ]);
  });

  it('keeps the whole length of a train journey of several days', async () => {
    const reservationFor = {
      departureStation: { name: 'Chicago Union Station' },
      departureTime: '2027-06-03T14:00-05:00',
      arrivalStation: { name: 'Emeryville' },
      arrivalTime: '2027-06-05T16:10-07:00',
    };

    const [{ event }] = await importReservation({ '@type': 'TrainReservation', reservationFor });

    expect(getTotalMinutes(event)).toBe(52 * 60 + 10);
  });
});

describe("a stored place's hours", () => {
  it.each([
    ['Baths of Caracalla', '2027-01-12', '2027-06-08', 0],
    ['Colosseum', '2027-10-12', '2027-11-09', 1],
  ])('of %s, saved on %s, are those of %s', async (name, date, startDate, expectedIssueCount) => {
    const place = convertGazetteerPlace(
      await server.application.get(PlacesService).resolvePlace({ name, date }),
    );
    const events = [{ place, startTime: '16:45', durationMin: 90 }];

    const issues = checkTrip(buildTrip({ startDate, timezone: 'Europe/Rome', events }));

    expect(issues.filter(({ kind }) => kind === 'closed_place')).toHaveLength(expectedIssueCount);
  });
});
