import {
  listTripCenters,
  listTripTowns,
  mentionsTown,
  type Coordinates,
  type Town,
  type TripPlan,
} from '@daybyday/core';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { ListEntry } from '../booking-import/place-lists/place-list.ts';
import { TimeSlicer } from '../common/time-slicer.ts';
import { normalizeName } from '../places/names/normalize-name.ts';
import { findTowns } from './find-towns.ts';
import type { LocatedEntry } from './match-entry.ts';
import {
  listAddressTownNames,
  listHeadingTownNames,
  listNoteTownNames,
  removeHeadingWords,
} from './town-names.ts';

function listEntryTownNames(entry: ListEntry, previousEntry: ListEntry | undefined): string[] {
  const { name, address, listName, headings = [], startsParagraph } = entry;
  return [
    ...[listName, ...headings].flatMap((heading) => listHeadingTownNames(heading)),
    ...listAddressTownNames(address),
    ...listNoteTownNames(entry),
    ...(startsParagraph || previousEntry?.startsParagraph ? [normalizeName(name)] : []),
  ];
}

/** Returns every text of `entries` that may name a town. An entry with coordinates needs none. */
async function listTownNames(allEntries: readonly ListEntry[]): Promise<string[]> {
  const entries = allEntries.filter(({ coordinates }) => coordinates === null);
  const slicer = new TimeSlicer();
  const names: string[] = [];
  for (const [index, entry] of entries.entries()) {
    names.push(...(await slicer.runStep(() => listEntryTownNames(entry, entries[index - 1]))));
  }
  return names;
}

/** Walks through a list, and remembers the town that its name or its latest heading gave. */
class TownTracker {
  private readonly tripTowns: Town[];
  private readonly tripCenters: Coordinates[];
  private previousEntry: ListEntry | undefined;
  private sectionTown: Town | undefined;

  constructor(
    plan: TripPlan,
    private readonly townByName: ReadonlyMap<string, Town | undefined>,
  ) {
    this.tripTowns = listTripTowns(plan);
    this.tripCenters = listTripCenters(plan);
  }

  /** Returns undefined for an entry that is a heading, as the bare name of one of the trip's towns is. */
  locateEntry(entry: ListEntry, nextEntry: ListEntry | undefined): LocatedEntry | undefined {
    if (entry.coordinates) {
      return { ...entry, town: null, centers: [entry.coordinates] };
    }
    this.readHeadings(entry);
    if (entry.precedesBullets && !entry.mapUrl && this.namesNoPlace(entry.name)) {
      return undefined;
    }
    const ownTown = this.findTown([normalizeName(entry.name)]);
    if (!ownTown || !nextEntry || entry.note || entry.mapUrl) {
      return this.addTown(entry);
    }
    const isTripTown = this.tripTowns.some(({ name }) => name === ownTown.name);
    if (isTripTown || (entry.startsParagraph && !this.findTown([normalizeName(nextEntry.name)]))) {
      this.sectionTown = ownTown;
    }
    return isTripTown ? undefined : { ...entry, town: ownTown, centers: [ownTown] };
  }

  /** A heading without a town, such as "Food", stays in the town of the heading before it. */
  private readHeadings(entry: ListEntry): void {
    if (entry.listName !== this.previousEntry?.listName) {
      this.sectionTown = this.findHeadingTown(entry.listName);
    }
    if (entry.headings?.join() !== this.previousEntry?.headings?.join()) {
      const towns = entry.headings?.map((heading) => this.findHeadingTown(heading));
      this.sectionTown = towns?.findLast(Boolean) ?? this.sectionTown;
    }
    this.previousEntry = entry;
  }

  private namesNoPlace(heading: string): boolean {
    const remainder = removeHeadingWords(heading);
    return remainder === '' || this.findTown([remainder]) !== undefined;
  }

  private addTown(entry: ListEntry): LocatedEntry {
    const addressTown = this.findTown(listAddressTownNames(entry.address));
    if (!addressTown && entry.address.includes(',')) {
      // The address is in a small town, which is not near the trip.
      return { ...entry, town: null, centers: [] };
    }
    const town = addressTown ?? this.findTown(listNoteTownNames(entry)) ?? this.sectionTown;
    const onlyTown = this.tripTowns.length === 1 ? this.findTripTown(this.tripTowns[0]) : undefined;
    return {
      ...entry,
      town: town ?? onlyTown ?? null,
      centers: town ? [town] : this.tripCenters,
      hasTownInAddress: addressTown !== undefined,
    };
  }

  /** A heading that mentions several of the trip's towns has no single one. */
  private findHeadingTown(heading = ''): Town | undefined {
    const towns = this.tripTowns.filter((town) => mentionsTown(normalizeName(heading), town));
    if (towns.length > 1) {
      return undefined;
    }
    return (
      this.findTown(listHeadingTownNames(heading)) ?? (towns[0] && this.findTripTown(towns[0]))
    );
  }

  private findTripTown({ name }: Town): Town | undefined {
    return this.findTown([normalizeName(name)]);
  }

  private findTown(names: readonly string[]): Town | undefined {
    return names.map((name) => this.townByName.get(name)).find(Boolean);
  }
}

/** Decides where each entry is sought: in the town of its address, heading or list, else near the trip. */
export async function assignTowns(
  orm: NodePgDatabase,
  plan: TripPlan,
  entries: readonly ListEntry[],
): Promise<LocatedEntry[]> {
  const tracker = new TownTracker(plan, await findTowns(orm, plan, await listTownNames(entries)));
  const slicer = new TimeSlicer();
  const locatedEntries: (LocatedEntry | undefined)[] = [];
  for (const [index, entry] of entries.entries()) {
    locatedEntries.push(
      await slicer.runStep(() => tracker.locateEntry(entry, entries.at(index + 1))),
    );
  }
  return locatedEntries.filter((entry) => entry !== undefined);
}
