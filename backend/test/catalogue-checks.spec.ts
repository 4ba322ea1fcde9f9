import { describe, expect, it } from 'vitest';
import { compareClimate } from '../src/destinations/comparison/compare-climate.ts';
import { compareCoordinates } from '../src/destinations/comparison/compare-coordinates.ts';
import { readAirports } from '../src/places/bundled/read-airports.ts';
import { readCatalogue } from '../src/places/catalogue/read-catalogue.ts';
import { validateCatalogue } from '../src/places/catalogue/validate-catalogue.ts';
import { buildAirportId } from '../src/places/storage/place-record.ts';
import { runWithCatalogue, type TestCatalogue } from './support/test-catalogue.ts';

const KILOMETERS_PER_DEGREE = 111.2;

describe('the bundled catalogue', async () => {
  const catalogue = await readCatalogue();

  it('is valid', () => {
    expect(validateCatalogue(catalogue)).toEqual([]);
  });

  it('names only airports that exist', async () => {
    const airportIds = new Set((await readAirports()).map((airport) => airport.id));
    const flights = catalogue.connections.filter(({ mode }) => mode === 'flight');
    const codes = [
      ...catalogue.destinations.flatMap((row) => row.airports),
      ...flights.flatMap((row) => [row.from_terminal, row.to_terminal]),
    ];

    expect(codes.filter((code) => !airportIds.has(buildAirportId(code)))).toEqual([]);
  });
});

describe('validateCatalogue', () => {
  it.each<[string, TestCatalogue]>([
    ['line 2: tags.0', { places: { alba: [{ tags: 'cosy' }] } }],
    ['is 111 km from Alba', { places: { alba: [{ lat: 41 }] } }],
    ['opening_hours cannot be evaluated', { places: { alba: [{ opening_hours: 'mornings' }] } }],
    ['shares a name with', { places: { alba: [{}, { name: 'The Clock Tower' }] } }],
    [
      'no connection between alba and brava',
      { routes: ['Portugal,PT,Classic,car,alba:1:1|brava:1:1'] },
    ],
    [
      'alba has no station named "Central"',
      { connections: ['alba,alba,train,30,Central,Central'] },
    ],
  ])('reports "%s"', async (expected, files) => {
    const errors = validateCatalogue(await runWithCatalogue(files, readCatalogue));

    expect(errors).toContainEqual(expect.stringContaining(expected));
  });
});

describe('compareCoordinates', () => {
  function buildReference(distanceKm: number, fields = {}) {
    const lat = 40 + distanceKm / KILOMETERS_PER_DEGREE;
    return { id: 'a', name: 'Clock Tower', category: 'sight', lat, lng: -8, ...fields };
  }

  async function compareWithReferences(place: object, references: object[]) {
    const { places } = await runWithCatalogue({ places: { alba: [place] } }, readCatalogue);
    return compareCoordinates(places, references);
  }

  it('reports the line, name and distance of a contradicted place', async () => {
    const { contradictions } = await compareWithReferences({}, [buildReference(2)]);

    expect(contradictions).toEqual([
      expect.stringMatching(/alba\.csv: line 2: Clock Tower: 2\.0 km from the reference$/),
    ]);
  });

  it('confirms a place that any reference is close to', async () => {
    expect(await compareWithReferences({}, [buildReference(1), buildReference(0.1)])).toMatchObject(
      {
        confirmedCount: 1,
      },
    );
  });

  const cafe = { category: 'cafe' };
  it.each([
    ['an absent place', {}, []],
    ['a distant homonym', {}, [buildReference(60)]],
    ['a common name', {}, [buildReference(4), buildReference(300)]],
    ['a station of the same name', {}, [buildReference(1, { category: 'station' })]],
    ['a temple of the same deity', { tags: 'indoor|religious' }, [buildReference(4)]],
    ['a chain', cafe, [buildReference(1, cafe), buildReference(9, cafe)]],
    [
      'a branch on another street',
      { ...cafe, address: 'Mill Lane' },
      [buildReference(1, { ...cafe, address: 'Dock Lane' })],
    ],
    ["a park's centre", { category: 'park' }, [buildReference(8, { category: 'park' })]],
    ["a district's centre", { tags: 'outdoor', visit_minutes: 120 }, [buildReference(4)]],
    ["a street's other end", { name: 'Long Street' }, [buildReference(4, { name: 'Long Street' })]],
  ])('takes %s for no evidence', async (_kind, place, references) => {
    expect(await compareWithReferences(place, references)).toMatchObject({ uncheckedCount: 1 });
  });
});

describe('compareClimate', () => {
  it.each([
    ['confirms a small difference', 40, 21, { confirmedCount: 1 }],
    [
      'reports a large difference',
      40,
      25,
      { contradictions: [expect.stringContaining('high_c by 5.0 °C')] },
    ],
    ['ignores a distant city', 41, 25, { uncheckedCount: 1 }],
  ])('%s', async (_title, lat, highC, expected) => {
    const { destinations } = await runWithCatalogue({}, readCatalogue);
    const months = Array(12).fill({ highC, lowC: 10, rainMm: 55 });

    expect(compareClimate(destinations, [{ name: 'Alba', lat, lng: -8, months }])).toMatchObject(
      expected,
    );
  });
});
