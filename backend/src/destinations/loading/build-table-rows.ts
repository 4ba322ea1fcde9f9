import type { ConnectionMode } from '@daybyday/core';
import type {
  ConnectionRow,
  DestinationRow,
  RouteRow,
} from '../../places/catalogue/catalogue-rows.ts';
import { buildPlaceId } from '../../places/catalogue/read-catalogue.ts';
import { buildAirportId, type PlaceRecord } from '../../places/storage/place-record.ts';
import type {
  destinationConnections,
  destinationRoutes,
  destinations,
} from '../storage/destinations.table.ts';

export function buildDestinationRow(
  row: DestinationRow,
  place: PlaceRecord,
): typeof destinations.$inferInsert {
  return {
    id: row.slug,
    placeId: place.id,
    lat: row.lat,
    lng: row.lng,
    kind: row.kind,
    landscape: row.landscape,
    countryCode: row.country,
    summary: row.summary,
    minNightCount: row.min_nights,
    typicalNightCount: row.typical_nights,
    isCarUsual: row.car_usual,
    lunchTime: row.lunch_time,
    dinnerTime: row.dinner_time,
    airportPlaceIds: row.airports.map(buildAirportId),
    dayTripIds: row.day_trips,
  };
}

export function buildRouteRow(
  row: RouteRow,
  rowIndex: number,
  area: PlaceRecord,
): typeof destinationRoutes.$inferInsert {
  return {
    rowIndex,
    area: row.area,
    areaPlaceId: area.groupId ?? area.id,
    countryPlaceIds: row.countries.map((countryCode) => `country:${countryCode}`),
    name: row.name,
    travelMode: row.travel_mode,
    stops: row.stops.map(({ slug, ...stop }) => ({ destinationId: slug, ...stop })),
  };
}

function buildTerminalId(mode: ConnectionMode, slug: string, terminal: string): string | null {
  if (!terminal) {
    return null;
  }
  return mode === 'flight' ? buildAirportId(terminal) : buildPlaceId(slug, terminal);
}

function reverseConnection(row: ConnectionRow): ConnectionRow {
  const { from, to, from_terminal, to_terminal } = row;
  return { ...row, from: to, to: from, from_terminal: to_terminal, to_terminal: from_terminal };
}

export function buildConnectionRows(
  rows: ConnectionRow[],
): (typeof destinationConnections.$inferInsert)[] {
  return rows
    .flatMap((row) => [row, reverseConnection(row)])
    .map(({ from, to, mode, minutes, from_terminal, to_terminal }, rowIndex) => ({
      rowIndex,
      fromDestinationId: from,
      toDestinationId: to,
      mode,
      minutes,
      fromPlaceId: buildTerminalId(mode, from, from_terminal),
      toPlaceId: buildTerminalId(mode, to, to_terminal),
    }));
}
