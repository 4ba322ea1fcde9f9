import {
  findTrip,
  getDestinationCoordinates,
  upsertRecords,
  type Coordinates,
  type Trip,
  type TripState,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { ClimateService } from '../climate/climate.service.ts';
import { PlacesService } from '../places/places.service.ts';
import type { GuideContext, TripClimate } from './guide-model.ts';
import { GuideTools } from './guide-tools.ts';
import { TripGazetteer } from './planning/trip-gazetteer.ts';

const CITY_SEPARATOR = / (?:and|to|then|[-–]) |[&+/→]/i;
const MONTH_FORMAT = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });

@Injectable()
export class GuideContextService {
  constructor(
    private readonly climateService: ClimateService,
    private readonly places: PlacesService,
  ) {}

  async createTools(state: TripState, rejectedPlaceIds: string[] = []): Promise<GuideTools> {
    const gazetteer = new TripGazetteer(
      this.places,
      await this.locateDestination(state),
      rejectedPlaceIds,
    );
    return new GuideTools(this.places, gazetteer);
  }

  async loadContext(state: TripState, rejectedPlaceIds: string[]): Promise<GuideContext> {
    const tools = await this.createTools(state, rejectedPlaceIds);
    const { gazetteer } = tools;
    return {
      plan: gazetteer.plan,
      savedPlaces: gazetteer.savedPlaces,
      climate: await this.listClimate(gazetteer),
      tools,
    };
  }

  /** A destination that was typed offline has no coordinates. */
  private async locateDestination(state: TripState): Promise<TripState> {
    const trip = findTrip(state);
    const city = trip && !getDestinationCoordinates(trip) && (await this.findCity(trip));
    return city
      ? upsertRecords(state, {
          trip: [{ ...trip, destinationLat: city.lat, destinationLng: city.lng }],
        })
      : state;
  }

  private findCity({ destination, title }: Trip): Promise<Coordinates | null> {
    // A title may be any text, so it counts only if it is exactly a city's name.
    return destination
      ? this.searchCity(destination)
      : this.places.resolvePlace({ name: title, categories: ['city'] });
  }

  /** Reads "Paris, Texas" as the destination picker does, and "Tokyo and Kyoto" as its first city. */
  private async searchCity(destination: string): Promise<Coordinates | null> {
    for (const query of new Set([destination, destination.split(CITY_SEPARATOR)[0]])) {
      const [city] = await this.places.searchPlaces({ query, categories: ['city'], limit: 1 });
      if (city) {
        return city;
      }
    }
    return null;
  }

  private async listClimate(gazetteer: TripGazetteer): Promise<TripClimate[]> {
    const climateByKey = new Map<string, TripClimate>();
    const queriedKeys = new Set<string>();
    for (const day of gazetteer.plan.days) {
      const date = new Date(day.date);
      const monthName = MONTH_FORMAT.format(date);
      const location = gazetteer.findLocation(day.index);
      const queryKey = [location?.lat, location?.lng, monthName].join();
      const climate =
        location && !queriedKeys.has(queryKey) && (await this.climateService.findClimate(location));
      queriedKeys.add(queryKey);
      if (climate) {
        const averages = climate.months[date.getUTCMonth()];
        climateByKey.set(climate.name + monthName, {
          cityName: climate.name,
          monthName,
          ...averages,
        });
      }
    }
    return [...climateByKey.values()];
  }
}
