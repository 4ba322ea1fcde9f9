import { buildNameKey } from '../names/name-keys.ts';
import { buildSlug, normalizeName } from '../names/normalize-name.ts';
import type { PlaceRecord } from '../storage/place-record.ts';
import { listCountryNames } from './country-names.ts';
import { TOURIST_AREA_NAMES } from './tourist-areas.ts';

const TOURIST_AREA_POPULARITY = 70;
/** As a share of the main city's popularity. */
const REGION_POPULARITY_FACTOR = 0.85;

export interface City extends PlaceRecord {
  countryCode: string;
  regionCode: string;
  regionName: string;
  isCapital: boolean;
  popularity: number;
}

function getRank(city: City): number {
  return city.isCapital ? Infinity : city.popularity;
}

function containsName(outerName: string, innerName: string): boolean {
  const [outerWords, innerWords] = [outerName, innerName].map((name) =>
    buildNameKey(normalizeName(name), 'city').split(' '),
  );
  return innerWords.every((word) => outerWords.includes(word));
}

function buildArea(id: string, names: string[], mainCity: City, popularity: number): PlaceRecord {
  const [name, ...alternateNames] = names;
  const [countryName] = listCountryNames(mainCity.countryCode);
  const address = name === countryName ? '' : countryName;
  return { ...mainCity, id, name, alternateNames, address, popularity: Math.round(popularity) };
}

function keepMainCity<Key>(mainCities: Map<Key, City>, key: Key, city: City): void {
  const mainCity = mainCities.get(key);
  if (!mainCity || getRank(city) > getRank(mainCity)) {
    mainCities.set(key, city);
  }
}

/**
 * Derives countries, regions and islands from their cities. A trip to one needs a point, a time zone
 * and a currency, so each becomes a place of category `city` at its capital or most popular city.
 */
export class AreaCollector {
  private readonly cityByCountryCode = new Map<string, City>();
  private readonly cityByRegionId = new Map<string, City>();
  private readonly cityByTouristAreaNames = new Map<string[], City>();

  addCity(city: City): void {
    keepMainCity(this.cityByCountryCode, city.countryCode, city);
    if (city.regionName) {
      keepMainCity(this.cityByRegionId, `${city.countryCode}.${city.regionCode}`, city);
    }
    const touristAreaNames = TOURIST_AREA_NAMES[`${city.countryCode} ${city.name}`];
    if (touristAreaNames) {
      keepMainCity(this.cityByTouristAreaNames, touristAreaNames, city);
    }
  }

  /** Leaves out an area that is named after its main city, such as Singapore or Lima Province. */
  *listAreas(): Generator<PlaceRecord> {
    for (const [countryCode, city] of this.cityByCountryCode) {
      const names = listCountryNames(countryCode);
      if (!names.includes(city.name)) {
        yield buildArea(`country:${countryCode}`, names, city, city.popularity);
      }
    }
    for (const [regionId, city] of this.cityByRegionId) {
      if (!containsName(city.regionName, city.name) && !containsName(city.name, city.regionName)) {
        const popularity = city.popularity * REGION_POPULARITY_FACTOR;
        yield buildArea(`region:${regionId}`, [city.regionName], city, popularity);
      }
    }
    for (const [names, city] of this.cityByTouristAreaNames) {
      const id = `region:${buildSlug(names[0])}`;
      yield buildArea(id, names, city, TOURIST_AREA_POPULARITY);
    }
  }
}
