import { DEFAULT_PLACE_DETAILS } from '@daybyday/core';
import { CITIES } from '@daybyday/core/test/routes';
import { FakeBackend } from '../fake-backend';

function buildPlace(
  { providerPlaceId, ...city }: typeof CITIES.Tokyo,
  destinationId: string | null,
) {
  const details = {
    address: 'Japan',
    currency: 'JPY',
    popularity: 90,
    openingHours: null,
    interests: [],
  };
  return { ...DEFAULT_PLACE_DETAILS, ...city, ...details, id: providerPlaceId, destinationId };
}

const JAPAN = { ...buildPlace(CITIES.Tokyo, null), id: 'country:JP', name: 'Japan', address: '' };
const PLACES = [JAPAN, ...Object.values(CITIES).map((city) => buildPlace(city, city.name))];

function buildRoute(name: string, travelMode: string, stopNames: (keyof typeof CITIES)[]) {
  const stops = stopNames.map((id) => ({
    destination: { id, place: buildPlace(CITIES[id], id), minNightCount: 1, typicalNightCount: 2 },
    nightCount: 2,
    priority: 1,
  }));
  const connections = [
    { fromDestinationId: 'Tokyo', toDestinationId: 'Kyoto', mode: 'train', minutes: 135 },
  ];
  return { id: name, area: 'Japan', name, travelMode, stops, connections };
}

/** A backend that knows Japan, the cities of `CITIES` and two routes. */
export function createCatalogueBackend() {
  const backend = new FakeBackend();
  backend.addRoute('GET /places', ({ query }) =>
    PLACES.filter(({ name }) => query.q.startsWith(name)),
  );
  backend.addRoute('GET /routes', () => [
    buildRoute('Classic', 'transit', ['Tokyo', 'Kyoto']),
    buildRoute('West', 'car', ['Kyoto', 'Hiroshima']),
  ]);
  return backend;
}
