import {
  computeStraightDistanceM,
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
  private readonly detailsById = new Map<string, Promise<DestinationDetails | null>>();
  private readonly detailsByLocationKey = new Map<string, Promise<DestinationDetails | null>>();

  constructor(readonly service: DestinationsService) {}

  findById(id: string): Promise<DestinationDetails | null> {
    const details = this.detailsById.get(id) ?? this.service.findDestinationDetails(id);
    this.detailsById.set(id, details);
    return details;
  }

  /** Returns the destination that `location` lies in, or null if the catalogue has none there. */
  findAt(location: DayLocation): Promise<DestinationDetails | null> {
    const key = `${location.lat},${location.lng}`;
    const details = this.detailsByLocationKey.get(key) ?? this.readAt(location);
    this.detailsByLocationKey.set(key, details);
    return details;
  }

  private async readAt(location: DayLocation): Promise<DestinationDetails | null> {
    const { isTerminal } = location;
    const destinations = await this.service.findNearestDestinations(location);
    const destination = rankByValue(
      destinations.filter((other) => isWithinDestination(location, other, isTerminal)),
      ({ place }) =>
        (isTerminal ? place.popularity * TERMINAL_METERS_PER_POPULARITY_POINT : 0) -
        computeStraightDistanceM(location, place),
    ).at(0);
    return destination ? this.findById(destination.id) : null;
  }
}
