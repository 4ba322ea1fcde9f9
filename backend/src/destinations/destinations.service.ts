import type {
  CatalogueRoute,
  Connection,
  Coordinates,
  Destination,
  DestinationDetails,
  LocalDate,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { ClimateService } from '../climate/climate.service.ts';
import { DatabaseService } from '../database/database.service.ts';
import { buildSlug } from '../places/names/normalize-name.ts';
import { PlacesService } from '../places/places.service.ts';
import { buildDistanceSql } from '../places/storage/geography.ts';
import { destinationConnections, destinations } from './storage/destinations.table.ts';
import { selectRoutes, type StoredRoute } from './storage/select-routes.ts';

const NEAREST_RADIUS_M = 200_000;
const NEAREST_LIMIT = 10;

@Injectable()
export class DestinationsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly placesService: PlacesService,
    private readonly climateService: ClimateService,
  ) {}

  /** Returns up to 10 destinations within 200 km, the nearest first. */
  async findNearestDestinations(point: Coordinates): Promise<Destination[]> {
    const rows = await this.database.orm
      .select({ id: destinations.id })
      .from(destinations)
      .where(lte(buildDistanceSql(point), NEAREST_RADIUS_M))
      .orderBy(buildDistanceSql(point))
      .limit(NEAREST_LIMIT);
    return this.findDestinations(rows.map((row) => row.id));
  }

  /** Returns the destinations in the order of `ids`, without the unknown ones. */
  async findDestinations(ids: string[]): Promise<Destination[]> {
    const rows = await this.database.orm
      .select()
      .from(destinations)
      .where(inArray(destinations.id, ids));
    const places = await this.placesService.findPlacesByIds(rows.map((row) => row.placeId));
    return rows
      .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
      .flatMap(({ placeId, lat, lng, airportPlaceIds, dayTripIds, ...fields }) => {
        const place = places.get(placeId);
        return place ? { ...fields, place } : [];
      });
  }

  /** The places have their hours for the week from `date`, by default today. */
  async findDestinationDetails(id: string, date?: LocalDate): Promise<DestinationDetails | null> {
    const [row] = await this.database.orm
      .select()
      .from(destinations)
      .where(eq(destinations.id, id));
    if (!row) {
      return null;
    }
    const [destination, ...dayTrips] = await this.findDestinations([id, ...row.dayTripIds]);
    const airportsById = await this.placesService.findPlacesByIds(row.airportPlaceIds);
    return {
      ...destination,
      airports: row.airportPlaceIds.flatMap((placeId) => airportsById.get(placeId) ?? []),
      dayTrips,
      connections: await this.selectConnections(eq(destinationConnections.fromDestinationId, id)),
      climate: await this.climateService.findClimate(row),
      places: await this.placesService.listDestinationPlaces(id, date),
    };
  }

  /** Returns the connections between any two of the destinations, in both directions. */
  listConnections(destinationIds: string[]): Promise<Connection[]> {
    return this.selectConnections(
      and(
        inArray(destinationConnections.fromDestinationId, destinationIds),
        inArray(destinationConnections.toDestinationId, destinationIds),
      ),
    );
  }

  /** Returns a country's or region's routes, its default first, else those through a destination. */
  async listRoutes(placeId: string): Promise<CatalogueRoute[]> {
    const place = (await this.placesService.findPlacesByIds([placeId])).get(placeId);
    const routes: CatalogueRoute[] = [];
    for (const row of place ? await selectRoutes(this.database.orm, place) : []) {
      routes.push(await this.resolveRoute(row));
    }
    return routes;
  }

  private async resolveRoute({
    area,
    name,
    travelMode,
    stops,
  }: StoredRoute): Promise<CatalogueRoute> {
    const stopIds = stops.map((stop) => stop.destinationId);
    const stopDestinations = await this.findDestinations(stopIds);
    return {
      id: `${buildSlug(area)}:${buildSlug(name)}`,
      area,
      name,
      travelMode,
      stops: stops.flatMap(({ destinationId, nightCount, priority }) => {
        const destination = stopDestinations.find(({ id }) => id === destinationId);
        return destination ? { destination, nightCount, priority } : [];
      }),
      connections: await this.listConnections(stopIds),
    };
  }

  private async selectConnections(condition: SQL | undefined): Promise<Connection[]> {
    const rows = await this.database.orm
      .select()
      .from(destinationConnections)
      .where(condition)
      .orderBy(destinationConnections.rowIndex);
    const terminals = await this.placesService.findPlacesByIds(
      rows.flatMap((row) => [row.fromPlaceId, row.toPlaceId]).filter((id) => id !== null),
    );
    return rows.map(({ rowIndex, fromPlaceId, toPlaceId, ...fields }) => ({
      ...fields,
      fromTerminal: terminals.get(fromPlaceId ?? '') ?? null,
      toTerminal: terminals.get(toPlaceId ?? '') ?? null,
    }));
  }
}
