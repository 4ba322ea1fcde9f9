import {
  computeStraightDistanceM,
  type Coordinates,
  type DayLocation,
  type DestinationDetails,
} from '@daybyday/core';
import type { DestinationsService } from '../../destinations/destinations.service.ts';
import { isWithinDestination } from '../../destinations/is-within-destination.ts';
import { rankByValue } from '../planning/candidate.ts';

/** An airport serves the famous city near it rather than the suburb beside it. */
const TERMINAL_METERS_PER_POPULARITY_POINT = 1_500;

/** Reads each catalogue destination once per draft. */
export class DestinationLookup {
  private readonly detailsById = new Map<string, DestinationDetails | null>();
  private readonly idByLocationKey = new Map<string, string | undefined>();

  constructor(readonly service: DestinationsService) {}

  async findById(id: string): Promise<DestinationDetails | null> {
    if (!this.detailsById.has(id)) {
      this.detailsById.set(id, await this.service.findDestinationDetails(id));
    }
    return this.detailsById.get(id) ?? null;
  }

  /** Returns the destination that `location` lies in, or null if the catalogue has none there. */
  async findAt(location: Coordinates & Partial<DayLocation>): Promise<DestinationDetails | null> {
    const key = `${location.lat},${location.lng}`;
    const { isTerminal = false } = location;
    if (!this.idByLocationKey.has(key)) {
      const destinations = await this.service.findNearestDestinations(location);
      const rankedDestinations = rankByValue(
        destinations.filter((destination) =>
          isWithinDestination(location, destination, isTerminal),
        ),
        ({ place }) =>
          (isTerminal ? place.popularity * TERMINAL_METERS_PER_POPULARITY_POINT : 0) -
          computeStraightDistanceM(location, place),
      );
      this.idByLocationKey.set(key, rankedDestinations.at(0)?.id);
    }
    const id = this.idByLocationKey.get(key);
    return id === undefined ? null : this.findById(id);
  }
}
