import {
  joinNotes,
  parseCoordinates,
  parseSharedPlace,
  shortenText,
  type Coordinates,
} from '@daybyday/core';
import { convertToPlainText } from './clean-text.ts';
import type { ListEntry } from './place-list.ts';

const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 500;
/** A search for words, directions or a custom map. Its coordinates are the centre of the view. */
const VIEW_LINK = /\/maps\/(?:search\/[^/]*[a-z]{2}[^/]*\/@|dir\/[^?]|d\/)/i;

/** An entry as its file has it: of any length, and possibly with HTML. */
export interface RawEntry {
  name: string;
  address: string;
  notes: string[];
  links: string[];
  coordinates: Coordinates | null;
}

/** Exporters write 0,0 for a position that they lack. */
export function isKnownPosition(coordinates?: Coordinates | null): coordinates is Coordinates {
  return Boolean(coordinates?.lat || coordinates?.lng);
}

/** Reads a pair of coordinates, or the pin of a map link. */
export function findPosition(text: string): Coordinates | null {
  const result = parseCoordinates(text);
  return result.status === 'ok' && !VIEW_LINK.test(text) ? result.coordinates : null;
}

/** Requires decimals or a degree sign, since a name such as "7, 11" also parses as coordinates. */
export function findWrittenPosition(text: string): Coordinates | null {
  return /\d\.\d{3}|°/.test(text) ? findPosition(text) : null;
}

function convertToLine(value: string): string {
  return convertToPlainText(value).replace(/\s+/g, ' ');
}

function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/**
 * Returns an entry that a place record can store, or undefined if `rawEntry` is empty. Its map link
 * supplies a missing name or position. Other links, and a name that is too long, go to the note.
 */
export function createEntry(rawEntry: RawEntry): ListEntry | undefined {
  const links = rawEntry.links.map(convertToLine);
  const mapLink = links.find((link) => parseSharedPlace(link).mapUrl) ?? '';
  const { name: linkText, mapUrl } = parseSharedPlace(mapLink);
  const [linkName, ...linkAddressParts] = convertToLine(linkText).split(/, ?/);
  const givenName = convertToLine(rawEntry.name);
  const address = convertToLine(rawEntry.address) || linkAddressParts.join(', ');
  const positions = [
    rawEntry.coordinates,
    ...links.map(findPosition),
    findWrittenPosition(givenName),
  ];
  const coordinates = positions.find(isKnownPosition) ?? null;
  const note = joinNotes([
    ...rawEntry.notes.map(convertToPlainText),
    ...links.filter((link) => link !== mapLink),
  ]);
  const name =
    givenName ||
    linkName ||
    address ||
    (coordinates ? formatPosition(coordinates) : (mapUrl ?? convertToLine(note)));
  if (name === '') {
    return undefined;
  }
  return {
    name: shortenText(name, MAX_NAME_LENGTH),
    address: name.endsWith(`, ${address}`) ? '' : shortenText(address, MAX_ADDRESS_LENGTH),
    note: name.length > MAX_NAME_LENGTH ? joinNotes([name, note]) : note,
    mapUrl,
    coordinates,
  };
}
