import { deflateSync } from 'node:zlib';
import type { OsmElement } from '../../src/places/import/osm/osm-elements.ts';

// The field numbers are those of fileformat.proto and osmformat.proto.

type Field = [fieldNumber: number, value: number | Buffer];

function encodeVarints(values: number[]): Buffer {
  const listBytes = (value: number): number[] =>
    value < 128 ? [value] : [128 + (value % 128), ...listBytes(Math.floor(value / 128))];
  return Buffer.from(values.flatMap(listBytes));
}

function encodeZigzag(value: number) {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

function encodeDeltas(ids: number[]) {
  return encodeVarints(ids.map((id, index) => encodeZigzag(id - (ids[index - 1] ?? 0))));
}

function encodeMessage(fields: Field[]) {
  return Buffer.concat(
    fields.flatMap(([fieldNumber, value]) =>
      typeof value === 'number'
        ? [encodeVarints([fieldNumber * 8, value])]
        : [encodeVarints([fieldNumber * 8 + 2, value.length]), value],
    ),
  );
}

function encodeElement(element: OsmElement, strings: string[]): Field {
  const encodeStrings = (texts: string[]) =>
    encodeVarints(texts.map((text) => strings.push(text) - 1));
  const tags: Field[] = [
    [2, encodeStrings(Object.keys(element.tags ?? {}))],
    [3, encodeStrings(Object.values(element.tags ?? {}).map(String))],
  ];
  if (element.type === 'node') {
    const [id, lat, lon] = [element.id, element.lat * 1e7, element.lon * 1e7]
      .map(Math.round)
      .map(encodeZigzag);
    return [1, encodeMessage([[1, id], ...tags, [8, lat], [9, lon]])];
  }
  if (element.type === 'way') {
    return [3, encodeMessage([[1, element.id], ...tags, [8, encodeDeltas(element.refs)]])];
  }
  const roles = encodeStrings(element.members.map(({ role }) => role));
  const ids = encodeDeltas(element.members.map(({ ref }) => ref));
  const types = encodeVarints(
    element.members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type)),
  );
  return [4, encodeMessage([[1, element.id], ...tags, [8, roles], [9, ids], [10, types]])];
}

function encodeBlob(type: string, content: Buffer) {
  const blob = encodeMessage([[3, deflateSync(content)]]);
  const header = encodeMessage([
    [1, Buffer.from(type)],
    [3, blob.length],
  ]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** Returns the bytes of an `.osm.pbf` file that holds `elements`. */
export function buildOsmPbf(elements: OsmElement[]) {
  const strings = [''];
  const groups = elements.map((element): Field => [
    2,
    encodeMessage([encodeElement(element, strings)]),
  ]);
  const stringTable = encodeMessage(strings.map((text) => [1, Buffer.from(text)]));
  return Buffer.concat([
    encodeBlob('OSMHeader', encodeMessage([[4, Buffer.from('OsmSchema-V0.6')]])),
    encodeBlob('OSMData', encodeMessage([[1, stringTable], ...groups])),
  ]);
}
