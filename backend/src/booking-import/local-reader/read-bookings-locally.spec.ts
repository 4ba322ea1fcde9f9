import { describe, expect, it } from 'vitest';
import { TRIP_DATES } from '../../../test/support/booking-files.ts';
import { buildPdf } from '../../../test/support/build-pdf.ts';
import type { BookingSource } from '../booking-reader.ts';
import { readPdfDocument, readTextDocument } from '../files/read-document.ts';
import { addLocalReading, readBookingsLocally } from './read-bookings-locally.ts';

const FLIGHT = `Booking reference: K7P2QX
Flight TP 1351, Thursday 3 June 2027
London (LHR) 7:25 am to Lisbon (LIS) 10:05 am
Seat 14A
`;
const RETURN_LEG = `
Flight TP 1366, Saturday 5 June 2027
Lisbon (LIS) 8:10 pm to London (LHR) 10:55 pm
`;
const STAY_FIELDS = `Confirmation number: 4021.558.731
Check-in: Thursday 3 June 2027 (from 15:00)
Check-out: Saturday 5 June 2027 (until 11:00)
`;
const STAY = `Your stay at Casa da Gaivota\n${STAY_FIELDS}`;
const TABLE = 'Table for 2 at Luca on 4 June at 19:30. Booking ref R7745.';

function readSources(sources: BookingSource[]) {
  return readBookingsLocally({
    sources: sources.map((source) => addLocalReading(source, TRIP_DATES)),
  });
}

function readTexts(...texts: string[]) {
  return readSources(texts.flatMap((text) => readTextDocument(text, TRIP_DATES).sources));
}

async function listWarningCodes(text: string, unclearWords?: string[]) {
  const [booking] = await readSources([{ kind: 'text', text, unclearWords }]);
  return booking.warnings?.map(({ code }) => code);
}

describe('other dates and times', () => {
  it.each([
    'Booked on 1 June 2027 at 09:12',
    'Payment of £120 is due by 2 June 2027',
    'Free cancellation until 2 June 2027, 23:59',
    'Boarding starts at 06:55',
    'Gate closes\n07:05',
    'Duration 2h40',
    'From: trips@tagus.example\nDate: Tue, 1 Jun 2027 at 09:12',
  ])('ignores %j', async (text) => {
    expect(await readTexts(`Thank you\n${text}\n\n${FLIGHT}`)).toMatchObject([
      { start: { date: '2027-06-03', time: '07:25' }, end: { time: '10:05' }, warnings: [] },
    ]);
  });

  it.each([
    ['until 1 June 2027', '2027-06-01'],
    ['until 1 June 2027 18:00', '2027-05-31'],
    ['before 1 June 2027', '2027-05-31'],
  ])('finds the last whole day of free cancellation %s', async (text, freeCancellationDate) => {
    expect(await readTexts(`${STAY}Free cancellation ${text}`)).toMatchObject([
      { freeCancellationDate },
    ]);
  });
});

describe('warnings', () => {
  it.each([
    ['several_dates', `${TABLE}\n5 June`],
    ['several_times', `${TABLE}\n21:00`],
    ['several_confirmation_codes', `${TABLE}\nReservation 99120`],
    ['assumed_confirmation_code', TABLE.replace('Booking ref R7745', 'Confirmed. ZK4R7P')],
    ['missing_meridiem', TABLE.replace('19:30', '7:30')],
    ['relative_date', TABLE.replace('on 4 June', 'tomorrow')],
    ['weekday_conflict', FLIGHT.replace('Thursday', 'Friday')],
    ['night_count_conflict', `${STAY}3 nights`],
    ['incomplete_booking', FLIGHT.replace(', Thursday 3 June 2027', '')],
    ['ambiguous_seats', `${FLIGHT.replace('Seat 14A\n', '')}${RETURN_LEG}\nSeats: 14A, 9F`],
  ])('gives %s', async (code, text) => {
    expect(await listWarningCodes(text)).toEqual([code]);
  });

  it.each([
    [['55120934'], ['unclear_confirmation_code']],
    [['7:25'], ['unclear_schedule']],
    [['3'], ['unclear_schedule']],
    [['14A'], ['unclear_details']],
    [['London'], []],
  ])('for the unclear OCR words %j are %j', async (unclearWords, codes) => {
    const text = FLIGHT.replace('K7P2QX', '55120934');

    expect(await listWarningCodes(text, unclearWords)).toEqual(codes);
  });

  it.each(['K7P0QX', 'KTP2QX', 'KIPWQX'])('doubts the code %s from OCR', async (code) => {
    expect(await listWarningCodes(FLIGHT.replace('K7P2QX', code), [])).toEqual([
      'unclear_confirmation_code',
    ]);
  });
});

describe('cancellations', () => {
  it('reads one that gives only the code', async () => {
    expect(await readTexts('Booking K7P2QX has been cancelled.')).toMatchObject([
      { isCancelled: true, confirmationCode: 'K7P2QX' },
    ]);
  });

  it.each([
    'A booking cancelled less than 48 hours before arrival is charged.',
    'If your stay is cancelled, we will refund you.',
    'Your room has not been cancelled.',
    'Has it been cancelled?',
  ])('does not take "%s" for one', async (sentence) => {
    expect((await readTexts(STAY + sentence))[0].isCancelled).toBeUndefined();
  });

  it('reads the flight that replaces a cancelled one', async () => {
    const text =
      'PNR K7P2QX. Flight BA500 at 09:00 has been cancelled. We have rebooked you on flight BA502 LHR-LIS, 3 June 15:10.';

    const bookings = await readTexts(text);

    expect(bookings).toMatchObject([{ serviceNumber: 'BA502', start: { time: '15:10' } }]);
    expect(bookings[0].isCancelled).toBeUndefined();
  });
});

it('gives each leg its own code', async () => {
  const bookings = await readTexts(`${FLIGHT}${RETURN_LEG}Booking reference: R4TT8B`);

  expect(bookings.map(({ confirmationCode }) => confirmationCode)).toEqual(['K7P2QX', 'R4TT8B']);
});

it('reads a booking once if two sources repeat it', async () => {
  expect(await readTexts(FLIGHT, FLIGHT + RETURN_LEG)).toHaveLength(2);
});

it.each([
  ['Total: € 1.284,60', '1284.60', 'EUR'],
  ['Total paid £96', '96', 'GBP'],
])('reads the price in "%s"', async (text, price, currency) => {
  expect(await readTexts(STAY + text)).toMatchObject([{ price, currency }]);
});

it("reads the name and times of a PDF that is headed with the hotel's name", async () => {
  const lines = [
    'Casa do Largo',
    'Reservation no. 88213',
    'Arrival: 3 June 2027',
    'Departure: 5 June 2027',
    'Check-in from 2 pm. Check-out by 11 am.',
    'Hotel city tax of EUR 7.50',
  ];
  const pdf = buildPdf([
    `BT /F1 12 Tf 16 TL 50 800 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`,
  ]);
  const { sources } = await readPdfDocument(pdf, TRIP_DATES);

  expect(await readSources(sources)).toMatchObject([
    { name: 'Casa do Largo', start: { time: '14:00' }, end: { time: '11:00' } },
  ]);
});

describe.each([
  ['flight', FLIGHT + RETURN_LEG],
  ['stay', STAY],
])('for a %s', (_kind, text) => {
  it.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['quoting', `See below\n\n${text.replace(/^/gm, '> > ')}`],
    ['double spacing', text.replaceAll('\n', '\n\n')],
    ['upper case', text.toUpperCase()],
    ['lower case', text.toLowerCase()],
  ])('reads the same code and schedule with %s', async (_name, variant) => {
    const expected = (await readTexts(text)).map(({ confirmationCode, start, end }) => ({
      confirmationCode,
      start,
      end,
    }));

    expect(await readTexts(variant)).toMatchObject(expected);
  });
});

it("does not take a vessel's name for the end of a route", async () => {
  const text = `Booking code: FH38QX
Piraeus → Naxos
Blue Wave Ferries, BLUE WAVE DELOS
Departure: 3 June 2027 07:25
Arrival: 3 June 2027 12:40`;

  expect(await readTexts(text)).toMatchObject([{ end: { locationName: 'Naxos' } }]);
});

it("does not take minutes for a train's number", async () => {
  const text = `Localizador: T8NW4C
Salida: Madrid 03/06/2027 09:00
Llegada: Sevilla 03/06/2027 11:41
Cierre del acceso al tren 2 minutos antes.`;

  expect(await readTexts(text)).toMatchObject([{ serviceNumber: undefined }]);
});

it.each([
  [
    'Hotel Adler',
    'Gerne bestätigen wir Ihren Aufenthalt im Hotel Adler:\nAnreise: 03.06.2027\nAbreise: 05.06.2027',
  ],
  [
    'Hamilton',
    'My tickets\nHamilton\n3 June 2027 19:30\nPalace Theatre, London\nOrder number 51927',
  ],
  ['Casa Sol', `Casa Sol\n\nRua Nova 4, Lisboa\n${STAY_FIELDS}Hotel parking costs EUR\n12.30.`],
  ['Casa Sol', `Casa Sol\n${STAY_FIELDS}Hotel Policies\nNo pets.`],
  ['Casa Sol', `Casa Sol\n${STAY_FIELDS}Hotel Terms & Conditions\nHotel breakfast is served daily`],
  ['Hotel Sol', `Dear Alex,\n${STAY_FIELDS}Kind regards\nHotel Sol`],
  ['Casa Sol', `Sleepwell.com\nCasa Sol\n${STAY_FIELDS}`],
  ['Apartamento Mirador del Carmen', `Apartamento Mirador del\nCarmen\n${STAY_FIELDS}`],
  ['The Larder', 'TableNow\n\nThe Larder\nTable for 4 on 4 June at 19:45\nBooking ref R7745'],
])('names a booking %s', async (name, text) => {
  expect(await readTexts(text)).toMatchObject([{ name }]);
});

it.each([
  ['Summit', 'Summit'],
  ['Your Summit reservation', 'Summit'],
  ['Thanks for renting with Summit Rent A Car', 'Summit Rent A Car'],
  ['Supplier: Summit', 'Summit'],
  ['Your car hire in Faro', undefined],
  ['Thanks Alex, your car hire is booked', undefined],
  ['VW Polo or similar', undefined],
])('reads the rental company of "%s" as %s', async (heading, provider) => {
  const text = `${heading}
Booking number: 74920385
Fiat Panda or similar
Pick-up: Faro Airport, 3 June 2027 12:00
Drop-off: Faro Airport, 5 June 2027 10:30`;

  expect(await readTexts(text)).toMatchObject([{ isRental: true, provider }]);
});

it.each([
  ['Dorfstraße 12 · 6580 St. Anton', 'Dorfstraße 12, 6580 St. Anton'],
  ['Király u. 20, Budapest 1061', 'Király u. 20, Budapest 1061'],
  ['Garage on the street 22,00 €', undefined],
])('reads the address in "%s" as %s', async (text, address) => {
  expect(await readTexts(STAY + text)).toMatchObject([{ address }]);
});

it('does not take a baggage allowance for a seat', async () => {
  expect(await readTexts(`${FLIGHT}BAGGAGE ALLOWANCE: 30K`)).toMatchObject([{ seats: ['14A'] }]);
});

it('keeps the vehicle of a service that has only a number', async () => {
  const text = 'Booking ref R7745\nBus: 61\n3 June 2027\n15:30 Lisboa\n19:15 Lagos';

  expect(await readTexts(text)).toMatchObject([{ serviceNumber: 'Bus 61' }]);
});

it('reads airport codes that follow their cities, far from the time', async () => {
  const text =
    'London LHR\nAthens ATH\nPNR K7P2QX\nFlight BA634\nSeat 23A\n3 June 2027\nDeparts 14:25';

  expect(await readTexts(text)).toMatchObject([
    { start: { airportCode: 'LHR' }, end: { airportCode: 'ATH' } },
  ]);
});
