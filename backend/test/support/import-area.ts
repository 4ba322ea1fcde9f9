import { PLACE_CATEGORIES } from '@daybyday/core';
import { afterAll, beforeEach } from 'vitest';
import { PlacesService } from '../../src/places/places.service.ts';
import { startTestServer } from './test-server.ts';

/** Starts a server, and moves `point` east along `lat` for each test, so that no two share places. */
export async function setUpImportArea(lat: number) {
  const server = await startTestServer();
  const service = server.application.get(PlacesService);
  const point = { lat, lng: 0 };
  afterAll(() => server.stopServer());
  beforeEach(() => {
    point.lng += 5;
  });
  const listPlaces = () =>
    service.findNearbyPlaces({ near: point, categories: PLACE_CATEGORIES, date: '2027-06-07' });
  const listNames = async () => (await listPlaces()).map((place) => place.name).sort();
  return { user: await server.createUser(), service, point, listPlaces, listNames };
}
