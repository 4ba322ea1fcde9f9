import { isLink, type Coordinates } from '@daybyday/core';
import { coordinatesTextSchema } from '../../places/parsing/coordinate-schemas.ts';
import { findPosition, findWrittenPosition, type RawEntry } from './create-entry.ts';
import { findFieldRole, type FieldRole } from './field-roles.ts';

const WKT_POINT = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i;

/** A cell of a table, or a property of a map feature. */
export interface Field {
  label: string;
  role: FieldRole | undefined;
  value: string;
}

export function createField(label: string, value: string): Field {
  return { label, role: findFieldRole(label), value: value.trim() };
}

export function isWktShape({ role, value }: Field): boolean {
  return role === 'wkt' && value !== '' && !WKT_POINT.test(value);
}

/** Reads decimal degrees, or angles with a degree sign or a hemisphere. */
export function parsePosition(lat = '', lng = ''): Coordinates | null {
  return /[°NS]/.test(lat)
    ? findPosition(`${lat}; ${lng}`)
    : (coordinatesTextSchema.safeParse({ lat, lng }).data ?? null);
}

/** A column such as "Location" can hold an address, a link or coordinates. */
function inferRole({ role, value }: Field): FieldRole | undefined {
  if (role !== 'note' && !/\s/.test(value) && isLink(value)) {
    return 'link';
  }
  return role === 'address' && findWrittenPosition(value) ? 'position' : role;
}

/** A field without a role becomes a line of the note, unless the note already has its value. */
export function readFields(allFields: readonly Field[]): RawEntry {
  const fields = allFields
    .filter(({ value }) => value !== '')
    .map((field) => ({ ...field, role: inferRole(field) }));
  const listValues = (role: FieldRole): string[] =>
    fields.filter((field) => field.role === role).map(({ value }) => value);

  const [name = '', ...otherNames] = new Set(listValues('name'));
  const notes = listValues('note');
  const otherLines = fields
    .filter(({ role, value }) => !role && !notes.some((note) => note.includes(value)))
    .map(({ label, value }) => (label ? `${label}: ${value}` : value));
  const [, wktLng, wktLat] = WKT_POINT.exec(listValues('wkt').join()) ?? [];
  const [lat = wktLat] = listValues('lat');
  const [lng = wktLng] = listValues('lng');
  return {
    name,
    address: listValues('address').join(', '),
    notes: [...notes, ...otherNames, otherLines.join('\n')],
    links: listValues('link'),
    coordinates: lat && lng ? parsePosition(lat, lng) : findPosition(listValues('position').join()),
  };
}
