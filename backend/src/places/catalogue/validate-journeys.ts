import type { ConnectionRow, RouteRow } from './catalogue-rows.ts';
import { buildPlaceId, type Catalogue } from './read-catalogue.ts';

const ROUTE_PRIORITIES = [1, 2, 3];

function buildPairKey(firstSlug: string, secondSlug: string): string {
  return [firstSlug, secondSlug].sort().join(' and ');
}

function* validateTerminal(
  { mode }: ConnectionRow,
  slug: string,
  terminal: string,
  stationIds: Set<string>,
): Generator<string> {
  if (mode === 'flight') {
    if (!/^[A-Z]{3}$/.test(terminal)) {
      yield `the terminal in ${slug} must be an IATA code`;
    }
  } else if (terminal || mode === 'train' || mode === 'ferry') {
    if (!stationIds.has(buildPlaceId(slug, terminal))) {
      yield `${slug} has no station named "${terminal}"`;
    }
  }
}

function* validateConnections({ connections, destinations, places }: Catalogue): Generator<string> {
  const slugs = new Set(destinations.map(({ slug }) => slug));
  const stationIds = new Set(
    places.filter(({ category }) => category === 'station').map(({ id }) => id),
  );
  const seenKeys = new Set<string>();
  for (const connection of connections) {
    const { from, to, mode, location } = connection;
    const key = `${buildPairKey(from, to)} by ${mode}`;
    const messages = [
      ...[from, to].filter((slug) => !slugs.has(slug)).map((slug) => `unknown destination ${slug}`),
      ...validateTerminal(connection, from, connection.from_terminal, stationIds),
      ...validateTerminal(connection, to, connection.to_terminal, stationIds),
      ...(seenKeys.has(key) ? [`duplicate connection of ${key}`] : []),
    ];
    seenKeys.add(key);
    yield* messages.map((message) => `${location}: ${message}`);
  }
}

/** Returns the consecutive stops of the whole route, and of the route cut to each priority. */
function listLegKeys({ stops }: RouteRow): Set<string> {
  return new Set(
    ROUTE_PRIORITIES.flatMap((maxPriority) => {
      const slugs = stops.filter(({ priority }) => priority <= maxPriority).map(({ slug }) => slug);
      return slugs
        .slice(1)
        .flatMap((slug, index) => (slug === slugs[index] ? [] : buildPairKey(slugs[index], slug)));
    }),
  );
}

/** Checks the connections, and that every route leg and day trip has one. */
export function* validateJourneys(catalogue: Catalogue): Generator<string> {
  yield* validateConnections(catalogue);
  const connectedKeys = new Set(catalogue.connections.map((row) => buildPairKey(row.from, row.to)));
  const requiredPairs = [
    ...catalogue.routes.flatMap((route) =>
      [...listLegKeys(route)].map((key) => ({ key, location: route.location })),
    ),
    ...catalogue.destinations.flatMap(({ slug, day_trips, location }) =>
      day_trips.map((dayTripSlug) => ({ key: buildPairKey(slug, dayTripSlug), location })),
    ),
  ];
  for (const { key, location } of requiredPairs) {
    if (!connectedKeys.has(key)) {
      yield `${location}: no connection between ${key}`;
    }
  }
}
