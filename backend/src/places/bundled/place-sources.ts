import { replacePlaces } from '../storage/write-places.ts';
import type { BundledSource } from './load-bundled-sources.ts';
import { AIRPORT_FILE_PATHS, readAirports } from './read-airports.ts';
import { CITIES_FILE_PATH, readCities, REGIONS_FILE_PATH } from './read-cities.ts';

export const CITIES_SOURCE: BundledSource = {
  name: 'cities',
  filePaths: [CITIES_FILE_PATH, REGIONS_FILE_PATH],
  replaceRows: (client) => replacePlaces(client, CITIES_SOURCE.name, readCities()),
};

export const AIRPORTS_SOURCE: BundledSource = {
  name: 'airports',
  filePaths: AIRPORT_FILE_PATHS,
  replaceRows: async (client) => replacePlaces(client, AIRPORTS_SOURCE.name, await readAirports()),
};
