import {
  computeStraightDistanceM,
  type DayLocation,
  type DestinationDetails,
} from '@daybyday/core';
import { LRUCache } from 'lru-cache';
import type { DestinationsService } from '../../destinations/destinations.service.ts';
import { isWithinDestination } from '../../destinations/is-within-destination.ts';
import { rankByValue } from '../planning/candidate.ts';

/** An airport serves the famous city near it rather than the suburb beside it. */
const TERMINAL_METERS_PER_POPULARITY_POINT = 1_500;

const MAX_CACHED_DESTINATION_COUNT = 100;
/** An import can change a place's hours while the server runs. */
const CACHE_TTL_MS = 5 * 60_000;

export type DestinationCache = LRUCache<string, DestinationDetails>;

/** The cache is shared by all drafts. */
export function createDestinationCache(service: DestinationsService): DestinationCache {
  return new LRUCache<string, DestinationDetails>({
    max: MAX_CACHED_DESTINATION_COUNT,
    ttl: CACHE_TTL_MS,
    // An entry that is evicted while it loads still answers its draft.
    ignoreFetchAbort: true,
    fetchMethod: async (id) => (await service.findDestinationDetails(id)) ?? undefined,
  });
}

/** Returns one object per catalogue destination throughout a draft. */
export class DestinationLookup {
  private readonly detailsById = new Map<string, Promise<DestinationDetails | null>>();
  private readonly detailsByLocationKey = new Map<string, Promise<DestinationDetails | null>>();

  constructor(
    readonly service: DestinationsService,
    private readonly cache: DestinationCache,
  ) {}

  findById(id: string): Promise<DestinationDetails | null> {
    const details = this.detailsById.get(id) ?? this.cache.fetch(id).then((entry) => entry ?? null);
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
