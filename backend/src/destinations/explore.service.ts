import {
  isSameRegion,
  type Coordinates,
  type DayTripPlaces,
  type Destination,
  type GazetteerPlace,
  type LocalDate,
  type PlaceCategory,
  type TownPlaces,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { PlacesService } from '../places/places.service.ts';
import { DestinationsService } from './destinations.service.ts';
import { isWithinDestination } from './is-within-destination.ts';

const NEARBY_RADIUS_M = 15_000;
const PLACES_PER_GROUP = 50;
/** Each is read on its own, so that sights do not crowd out places to eat. Empty means all. */
const CATEGORY_GROUPS: PlaceCategory[][] = [[], ['restaurant'], ['cafe']];
const MAX_NEAREST_DAY_TRIPS = 3;

function sortUniquePlaces(places: GazetteerPlace[]): GazetteerPlace[] {
  const placeById = new Map(places.map((place) => [place.id, place]));
  return [...placeById.values()].sort((first, second) => second.popularity - first.popularity);
}

@Injectable()
export class ExploreService {
  constructor(
    private readonly destinationsService: DestinationsService,
    private readonly placesService: PlacesService,
  ) {}

  /** A town outside the catalogue gets the places around it, and its neighbours as day trips. */
  async findTownPlaces(center: Coordinates, date?: LocalDate): Promise<TownPlaces> {
    const destinations = await this.destinationsService.findNearestDestinations(center);
    const id = destinations.find((destination) => isWithinDestination(center, destination))?.id;
    const details = id ? await this.destinationsService.findDestinationDetails(id, date) : null;
    const places = details ? [...details.places, ...details.airports] : [];
    const query = { near: center, radiusM: NEARBY_RADIUS_M, limit: PLACES_PER_GROUP, date };
    for (const categories of CATEGORY_GROUPS) {
      places.push(...(await this.placesService.findTopPlaces({ ...query, categories })));
    }
    const dayTrips =
      details?.dayTrips ??
      destinations
        .filter(({ place }) => isSameRegion(center, place))
        .slice(0, MAX_NEAREST_DAY_TRIPS);
    return { places: sortUniquePlaces(places), dayTrips: await this.readDayTrips(dayTrips, date) };
  }

  private async readDayTrips(
    destinations: Destination[],
    date?: LocalDate,
  ): Promise<DayTripPlaces[]> {
    const dayTrips: DayTripPlaces[] = [];
    for (const { id, place } of destinations) {
      const places = sortUniquePlaces(await this.placesService.listDestinationPlaces(id, date));
      dayTrips.push({ name: place.name, lat: place.lat, lng: place.lng, places });
    }
    return dayTrips;
  }
}
