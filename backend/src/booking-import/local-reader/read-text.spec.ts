import { readFileSync } from 'node:fs';
import { addDaysToDate } from '@daybyday/core';
import { expect, it } from 'vitest';
import type { BookingEndpoint, ExtractedBooking } from '../booking-reader.ts';
import { alignColumns } from '../text/align-columns.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { readText } from './read-text.ts';

function summarizeEndpoint({ date, time, airportCode, locationName }: BookingEndpoint) {
  return [date?.slice(-5), time, airportCode ?? locationName].filter(Boolean).join(' ');
}

function summarizeBooking({
  type,
  confirmationCode,
  name,
  start,
  end,
  seats = [],
}: ExtractedBooking) {
  return [type, confirmationCode, name, ...[start, end].map(summarizeEndpoint), ...seats]
    .filter(Boolean)
    .join(' | ');
}

function readSummaries(text: string, startDate: string) {
  const trip = { startDate, endDate: addDaysToDate(startDate, 14) };
  return readText(normalizeText(alignColumns(text)), trip).map(summarizeBooking);
}

// The fixtures are model-written.
it.each([
  [
    'bus-en-sms',
    '2027-01-15',
    ['transport | MB-7731-KQ | 01-15 23:30 Glasgow | 07:10 London Victoria'],
  ],
  [
    'bus-pt-overnight',
    '2027-01-20',
    [
      'transport | QPL72K | 01-20 22:00 São Paulo (Tietê) | 01-21 04:30 Rio de Janeiro (Novo Rio) | 27',
    ],
  ],
  [
    'car-de-cross-table',
    '2027-05-13',
    ['transport | 9921457803 | 05-13 14:00 München Flughafen | 05-17 11:30 Salzburg Zentrum'],
  ],
  [
    'car-en-opening-hours',
    '2027-05-14',
    [
      'transport | K4417829306 | 05-14 10:30 Denver International Airport | 05-21 09:00 Denver International Airport',
    ],
  ],
  [
    'ferry-en-table',
    '2027-07-24',
    [
      'transport | 48210377 | 07-24 08:15 Portsmouth | 07-24 15:00 Caen',
      'transport | 48210377 | 08-07 16:30 Caen | 08-07 21:15 Portsmouth',
    ],
  ],
  [
    'ferry-nl-return',
    '2027-07-10',
    [
      'transport | 20458813 | 07-10 09:45 Harlingen | 11:45 Terschelling',
      'transport | 20458813 | 07-17 17:30 Terschelling | 19:30 Harlingen',
    ],
  ],
  [
    'flight-de-connection',
    '2027-09-14',
    [
      'flight | WQ4ZRT | 09-14 07:15 HAM | 08:25 FRA',
      'flight | WQ4ZRT | 09-14 10:50 FRA | 13:35 JFK',
    ],
  ],
  [
    'flight-en-fields',
    '2027-06-12',
    [
      'flight | K9XW2LP | 06-12 06:40 London Gatwick | 06-12 10:05 Barcelona | 14C | 14D',
      'flight | K9XW2LP | 06-19 21:50 Barcelona | 06-19 23:10 London Gatwick | 22A | 22B',
    ],
  ],
  [
    'flight-en-overnight',
    '2027-03-26',
    [
      'flight | GHTYUI | 03-26 22:55 SFO | 03-27 07:20 BOS | 18F',
      'flight | GHTYUI | 04-02 17:10 BOS | 20:52 SFO | 21A',
    ],
  ],
  [
    'flight-en-prose',
    '2027-04-09',
    ['flight | HB72KD | 04-09 16:45 Edinburgh | 19:55 Copenhagen | 6C'],
  ],
  ['flight-en-schedule-change', '2027-06-04', ['flight | T5RR2D | 06-04 09:40 LHR | 12:25 LIS']],
  [
    'flight-en-tabs',
    '2027-03-19',
    [
      'flight | UJ5K8D | 03-19 06:10 BUD | 03-19 07:50 LTN | 12F',
      'flight | UJ5K8D | 03-22 20:35 LTN | 03-23 00:05 BUD | 30A',
    ],
  ],
  [
    'flight-es-pasted-columns',
    '2027-08-14',
    [
      'flight | E9KT2B | 08-14 07:05 BCN | 08:00 PMI',
      'flight | E9KT2B | 08-21 22:40 PMI | 23:35 BCN',
    ],
  ],
  [
    'flight-nl-return',
    '2027-10-16',
    [
      'flight | PL3R9W | 10-16 06:55 Amsterdam Schiphol | 09:50 Málaga',
      'flight | PL3R9W | 10-23 10:35 Málaga | 13:35 Amsterdam Schiphol',
    ],
  ],
  [
    'package-en',
    '2027-09-04',
    [
      'flight | H7729104 | 09-04 06:00 MAN | 12:10 HER',
      'flight | H7729104 | 09-11 13:10 HER | 15:25 MAN',
      'lodging | H7729104 | Blue Bay Resort, Agia Pelagia | 09-04 | 09-11',
    ],
  ],
  [
    'stay-de-prose',
    '2027-02-12',
    ['lodging | 2027-4418 | Hotel Alpenrose | 02-12 15:00 | 02-15 10:30'],
  ],
  [
    'stay-en-columns',
    '2027-03-18',
    ['lodging | HMQ8ZP3T4K | Sunny loft by the canal | 03-18 16:00 | 03-22 10:00'],
  ],
  [
    'stay-en-night-count',
    '2027-08-02',
    ['lodging | HW-55120-9921 | Wombat City Hostel | 08-02 | 08-06'],
  ],
  [
    'stay-fr-prose',
    '2027-08-14',
    ['lodging | G-40218 | Mas des Oliviers | 08-14 17:00 | 08-21 10:00'],
  ],
  [
    'stay-pt-labels-above',
    '2027-01-08',
    ['lodging | HB20931 | Pousada Maré Alta | 01-08 14:00 | 01-13 12:00'],
  ],
  ['table-en-sms', '2027-09-18', ['meal | R7745 | Olive & Ash | 09-18 19:45']],
  ['table-fr-sms', '2027-10-15', ['meal | Petit Sommelier | 10-15 20:00']],
  [
    'ticket-en-concert',
    '2027-11-19',
    [
      'activity | 27-48811/LON | The Lantern Parade - Winter Tour | 11-19 20:00 | Section 104, Row F, Seats 12, 13',
    ],
  ],
  [
    'ticket-es-museum',
    '2027-03-09',
    ['activity | MP-2204871 | Museo Nacional de Bellas Artes | 03-09 10:30'],
  ],
  [
    'train-de-table',
    '2027-07-02',
    [
      'transport | 583920174466 | 07-02 08:29 Berlin Hbf | 12:44 Mannheim Hbf | 56',
      'transport | 583920174466 | 07-02 13:36 Mannheim Hbf | 15:01 Freiburg(Breisgau) Hbf',
    ],
  ],
  [
    'train-en-summary',
    '2027-09-03',
    [
      'transport | C4TTX8HL | 09-03 07:30 London Paddington | 09:05 Bristol Temple Meads | 33',
      'transport | C4TTX8HL | 09-03 09:25 Bristol Temple Meads | 10:40 Exeter St Davids',
    ],
  ],
  [
    'train-fr-timeline',
    '2027-08-06',
    [
      'transport | QWHTZB | 08-06 07:38 Paris Gare de Lyon | 10:57 Marseille Saint-Charles | 64',
      'transport | QWHTZB | 08-13 18:02 Marseille Saint-Charles | 21:22 Paris Gare de Lyon | 31',
    ],
  ],
  [
    'train-it-columns',
    '2027-05-08',
    ['transport | HXK5GN | 05-08 09:35 Roma Termini | 05-08 11:11 Firenze S. M. Novella | 11D'],
  ],
])('reads %s', (name, tripStartDate, expected) => {
  const text = readFileSync(new URL(`fixtures/${name}.txt`, import.meta.url), 'utf8');

  expect(readSummaries(text, tripStartDate)).toEqual(expected);
});

it.each([
  'Sale! London (LGW) to Lisbon (LIS) on 3 June 2027 at 07:25 with code SUN27X',
  'Your order #112-4471902 has shipped. Arriving June 3 by 9pm',
])('finds no booking in "%s"', (text) => {
  expect(readSummaries(text, '2027-06-03')).toEqual([]);
});

it.each([
  [
    'legs that give only their departures',
    'Ferry booking 882104, 3 June 2027\n09:00 Oban - Craignure\n17:05 Craignure - Oban',
    [
      'transport | 882104 | 06-03 09:00 Oban | Craignure',
      'transport | 882104 | 06-03 17:05 Craignure | Oban',
    ],
  ],
  [
    'labels below their times',
    'PNR K4M7QP\nBA117 LHR → JFK\n3 June 2027\n13:25\nBoarding\n14:05\nDeparture',
    ['flight | K4M7QP | 06-03 14:05 LHR | JFK'],
  ],
  [
    'a code with spaces',
    'Train booking reference: ABC 123 456\n4 June 2027, York 10:00 to Leeds 12:00',
    ['transport | ABC 123 456 | 06-04 10:00 York | 12:00 Leeds'],
  ],
])('reads %s', (_name, text, expected) => {
  expect(readSummaries(text, '2027-06-03')).toEqual(expected);
});
