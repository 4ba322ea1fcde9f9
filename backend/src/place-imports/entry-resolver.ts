import {
  convertGazetteerPlace,
  joinNotes,
  mergeRepeatedPlaces,
  type GazetteerPlace,
  type LocalDate,
  type PlaceImportResponse,
  type PlaceInput,
  type TripPlan,
  type UnresolvedName,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import lookUpTimezone from '@photostructure/tz-lookup';
import type { ListEntry } from '../booking-import/place-lists/place-list.ts';
import { DatabaseService } from '../database/database.service.ts';
import { PlacesService } from '../places/places.service.ts';
import { assignTowns } from './assign-towns.ts';
import { findNamedRows } from './gazetteer-queries.ts';
import { mapInBatches } from './map-in-batches.ts';
import { createLookup, matchEntry, type LocatedEntry } from './match-entry.ts';

/** A point keeps its own name and position. Returns null for a name without a match. */
function createPlace(entry: LocatedEntry, match: GazetteerPlace | undefined): PlaceInput | null {
  const { name, address, note, mapUrl, coordinates } = entry;
  const knownPlace = match && convertGazetteerPlace(match);
  if (coordinates) {
    const timezone = lookUpTimezone(coordinates.lat, coordinates.lng);
    const details = { name, address: address || (match?.address ?? ''), note, mapUrl };
    return { providerPlaceId: null, timezone, ...knownPlace, ...details, ...coordinates };
  }
  if (!knownPlace) {
    return null;
  }
  // Text after a comma that names no town may be a remark.
  const isAddressUsed = entry.hasTownInAddress || knownPlace.name.includes(address);
  return { ...knownPlace, mapUrl, note: isAddressUsed ? note : joinNotes([address, note]) };
}

function listUnresolvedNames(entries: readonly LocatedEntry[]): UnresolvedName[] {
  const nameByKey = new Map<string, UnresolvedName>();
  for (const { name, address, note, mapUrl, town } of entries) {
    const key = JSON.stringify([name, address, mapUrl, town?.name]);
    const joinedNote = joinNotes([nameByKey.get(key)?.note, note]);
    nameByKey.set(key, { name, address, note: joinedNote, mapUrl, town });
  }
  return [...nameByKey.values()];
}

/** A comma can also be part of a name, as in "Museum of Art, Architecture and Technology". */
function listReadings(entry: LocatedEntry): LocatedEntry[] {
  const { name, address, coordinates } = entry;
  return address && !coordinates
    ? [{ ...entry, name: `${name}, ${address}`, address: '' }, entry]
    : [entry];
}

/** Turns the entries of a list into places, through the gazetteer. */
@Injectable()
export class EntryResolver {
  constructor(
    private readonly database: DatabaseService,
    private readonly placesService: PlacesService,
  ) {}

  async resolveEntries(
    plan: TripPlan,
    listEntries: readonly ListEntry[],
  ): Promise<Omit<PlaceImportResponse, 'notices'>> {
    const entries = await assignTowns(this.database.orm, plan, listEntries);
    const places = await mapInBatches(entries, (batch) => this.resolveBatch(batch, plan.startDate));
    return {
      places: mergeRepeatedPlaces(places.filter((place) => place !== null)),
      unresolvedNames: listUnresolvedNames(entries.filter((_, index) => places[index] === null)),
    };
  }

  private async resolveBatch(
    entries: LocatedEntry[],
    date: LocalDate,
  ): Promise<(PlaceInput | null)[]> {
    const readingsByEntry = entries.map(listReadings);
    const matchByReading = await this.findMatches(readingsByEntry.flat(), date);
    return entries.map((entry, index) => {
      const matches = readingsByEntry[index].map((reading) => matchByReading.get(reading));
      return createPlace(entry, matches.find(Boolean));
    });
  }

  private async findMatches(
    entries: LocatedEntry[],
    date: LocalDate,
  ): Promise<Map<LocatedEntry, GazetteerPlace | undefined>> {
    const rowsByEntry = await findNamedRows(this.database.orm, entries.map(createLookup));
    const matches = entries.flatMap((entry, index) => {
      const row = matchEntry(entry, rowsByEntry[index]);
      return row ? { entry, id: row.groupId } : [];
    });
    const placeById = await this.placesService.findPlacesByIds(
      matches.map(({ id }) => id),
      date,
    );
    return new Map(matches.map(({ entry, id }) => [entry, placeById.get(id)]));
  }
}
