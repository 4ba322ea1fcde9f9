import { expect, it } from 'vitest';
import { MAP_URL, POINT } from '../../../test/support/place-files.ts';
import { readTextList } from './read-text-list.ts';

const SHORT_URL = 'https://maps.app.goo.gl/Ab12';

it.each(['- ', '-', '* ', '• ', '12. ', '3) ', '4 - ', '- [x] ', '📍 ', '1️⃣ ', '> '])(
  'removes the marker %j',
  (marker) => {
    expect(readTextList(`${marker}Tasca Azul`).entries).toMatchObject([{ name: 'Tasca Azul' }]);
  },
);

it.each(['100 Maneiras', 'Beira-Rio Market', 'St. Mary & Sons', 'Tram 28', '7-Eleven'])(
  'keeps the name %j whole',
  (name) => {
    expect(readTextList(name).entries).toMatchObject([{ name, note: '' }]);
  },
);

it.each([
  ' - go early',
  ' – go early',
  '—go early',
  ': go early',
  ' (go early)',
  ', go early',
  '\tgo early',
  '\n  go early',
  '\n  - go early',
])('reads the note in %j', (suffix) => {
  expect(readTextList(`- **Tasca Azul**${suffix}`).entries).toMatchObject([
    { name: 'Tasca Azul', note: 'go early' },
  ]);
});

it.each(['Tasca Azul, Porto', 'Tasca Azul in Porto'])('reads the address in %j', (text) => {
  expect(readTextList(text).entries).toMatchObject([{ name: 'Tasca Azul', address: 'Porto' }]);
});

it.each([
  `Tasca Azul ${SHORT_URL}`,
  `Tasca Azul - ${SHORT_URL}.`,
  `Tasca Azul (${SHORT_URL})`,
  `[Tasca Azul](${SHORT_URL})`,
  `Tasca Azul:\n${SHORT_URL}`,
  `Tasca Azul\nRua Nova 1, Lisboa\n${SHORT_URL}`,
])('reads the link in %j', (text) => {
  expect(readTextList(text).entries).toMatchObject([
    { name: 'Tasca Azul', note: '', mapUrl: SHORT_URL },
  ]);
});

it('reads a link that names another place as an entry of its own', () => {
  expect(readTextList(`Kiosk\n${MAP_URL}`).entries).toMatchObject([
    { name: 'Kiosk', mapUrl: null },
    { name: 'Tasca Azul', mapUrl: MAP_URL },
  ]);
});

it('keeps each of several links without a name', () => {
  expect(readTextList(`${SHORT_URL}\n${SHORT_URL}3`).entries).toMatchObject([
    { mapUrl: SHORT_URL },
    { mapUrl: `${SHORT_URL}3` },
  ]);
});

it('reads coordinates beside a name', () => {
  expect(readTextList('Bench (38.7151, -9.1402) - sunset').entries).toMatchObject([
    { name: 'Bench', note: 'sunset', coordinates: POINT },
  ]);
});

it.each(['## Porto', 'Porto:'])('gives the heading %j to the entries below it', (heading) => {
  expect(readTextList(`${heading}\n\nTasca\n---\nKiosk`).entries).toMatchObject([
    { name: 'Tasca', headings: [expect.stringContaining('Porto')] },
    { name: 'Kiosk', headings: [expect.stringContaining('Porto')] },
  ]);
});

it('reads a heading with only prose below it as a place with a note', () => {
  expect(
    readTextList('## 1. Tasca Azul\nWe ate here twice, and the cod was the best of the trip.')
      .entries,
  ).toMatchObject([
    { name: 'Tasca Azul', note: 'We ate here twice, and the cod was the best of the trip.' },
  ]);
});

it.each([
  'Tasca Azul, Kiosk, Old Mill',
  'Tasca Azul; Kiosk; Old Mill\n',
  'Porto: Tasca Azul, Kiosk and Old Mill.',
])('reads each name of the one-line list %j', (text) => {
  expect(readTextList(text).entries.map(({ name }) => name)).toEqual([
    'Tasca Azul',
    'Kiosk',
    'Old Mill',
  ]);
});

it('reads one line with a street address as one place', () => {
  expect(readTextList('Tasca Azul, Rua Nova 1, Porto').entries).toMatchObject([
    { name: 'Tasca Azul', address: 'Rua Nova 1, Porto' },
  ]);
});
