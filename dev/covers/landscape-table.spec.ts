import { readCatalogue } from '@daybyday/backend/places/catalogue/read-catalogue';
import { expect, it } from 'vitest';

const TABLE_PATH = '../../mobile/src/screens/trips/landscape-table.json';

function formatRows(rows: unknown[][]) {
  const lines = rows.map((row) => `    [${row.map((cell) => JSON.stringify(cell)).join(', ')}]`);
  return `[\n${lines.join(',\n')}\n  ]`;
}

/** An area has the landscape in which its routes spend the most nights. */
function listAreaRows({ destinations, routes }) {
  const landscapeBySlug = new Map(destinations.map(({ slug, landscape }) => [slug, landscape]));
  return Array.from(new Set(routes.map(({ area }) => area)), (area) => {
    const nightCounts = new Map();
    for (const stop of routes
      .filter((route) => route.area === area)
      .flatMap(({ stops }) => stops)) {
      const landscape = landscapeBySlug.get(stop.slug);
      nightCounts.set(landscape, (nightCounts.get(landscape) ?? 0) + stop.nightCount);
    }
    const [[landscape]] = [...nightCounts].sort((first, second) => second[1] - first[1]);
    return [area, landscape];
  });
}

// `npm test --workspace dev -- landscape-table --update` rewrites the table.
it("keeps the app's table of landscapes equal to the catalogue", async () => {
  const catalogue = await readCatalogue();
  const destinationRows = catalogue.destinations.map(({ name, landscape, lat, lng }) => [
    name,
    landscape,
    ...[lat, lng].map((degrees) => Number(degrees.toFixed(2))),
  ]);

  const json = `{
  "areas": ${formatRows(listAreaRows(catalogue))},
  "destinations": ${formatRows(destinationRows)}
}
`;

  await expect(json).toMatchFileSnapshot(TABLE_PATH);
});
