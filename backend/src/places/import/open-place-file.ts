import { statSync } from 'node:fs';
import { ImportError } from '../parsing/import-error.ts';
import type { ReportShare } from '../parsing/read-text.ts';
import type { ImportFormat } from '../storage/imports.table.ts';
import type { PlaceRecord } from '../storage/place-record.ts';
import type { CityClimate } from '../storage/write-climate.ts';
import { readOsmPlaces } from './osm/read-osm-places.ts';
import type { ImportArea } from './overture/import-area.ts';
import { readOverturePlaces } from './overture/read-overture-places.ts';
import { readNdjsonPlaces } from './read-ndjson-places.ts';
import { readWikivoyagePlaces } from './wikivoyage/read-wikivoyage-places.ts';

interface PlaceFile {
  format: ImportFormat;
  records: AsyncIterable<PlaceRecord>;
  /** The file's climate entries, complete once `records` has been read. */
  cities: CityClimate[];
}

/** Chooses a reader by the extension of `path`. A directory holds Overture's Parquet files. */
export function openPlaceFile(
  path: string,
  area: ImportArea = {},
  reportShare: ReportShare = () => undefined,
): PlaceFile {
  const cities: CityClimate[] = [];
  if (/parquet$/i.test(path) || statSync(path).isDirectory()) {
    return { format: 'overture', records: readOverturePlaces(path, area, reportShare), cities };
  }
  if (area.country || area.bbox) {
    throw new ImportError('--country and --bbox apply only to Overture files');
  }
  if (/\.pbf$/i.test(path)) {
    return { format: 'osm', records: readOsmPlaces(path, reportShare), cities };
  }
  if (/\.xml(\.bz2|\.gz)?$/i.test(path)) {
    const records = readWikivoyagePlaces(path, (city) => cities.push(city), reportShare);
    return { format: 'wikivoyage', records, cities };
  }
  return { format: 'ndjson', records: readNdjsonPlaces(path, reportShare), cities };
}
