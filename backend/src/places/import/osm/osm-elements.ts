import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';
import { ImportError } from '../../parsing/import-error.ts';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: 'way'; id: number; refs: number[]; tags?: OsmTags }
  | OsmRelation;

/** Streams the blocks of an `.osm.pbf` file, each a few thousand elements. */
export async function* readOsmBlocks(
  filePath: string,
  withTags: OSMOptions['withTags'],
  reportBytesRead: (byteCount: number) => void,
): AsyncGenerator<OsmElement[]> {
  const file = createReadStream(filePath);
  const parser = new OSMTransform({ withTags });
  try {
    // The parser throws from `write` on bad input, which a pipe would turn into an uncaught error.
    for await (const chunk of file) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) {
        yield block;
      }
      reportBytesRead(file.bytesRead);
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new ImportError(`invalid or truncated PBF data before byte ${file.bytesRead}`, error);
  }
}
