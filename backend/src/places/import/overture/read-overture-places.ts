import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  placeFieldsSchema,
} from '@daybyday/core';
import {
  asyncBufferFromFile,
  parquetMetadataAsync,
  parquetReadObjects,
  parquetSchema,
  type FileMetaData,
} from 'hyparquet';
import { compressors } from 'hyparquet-compressors';
import { z } from 'zod';
import { listFoodTags } from '../../names/tag-words.ts';
import { ImportError, parseRecord } from '../../parsing/import-error.ts';
import type { ReportShare } from '../../parsing/read-text.ts';
import type { PlaceRecord } from '../../storage/place-record.ts';
import { isInArea, mayOverlapArea, type ImportArea } from './import-area.ts';
import { findOvertureCategory } from './overture-categories.ts';

/** Overture's estimate that a place exists. Rows below this are mostly stray social media pages. */
const MIN_CONFIDENCE = 0.3;
const DEFAULT_CONFIDENCE = 0.5;
/** Overture has no popularity, so its confidence ranks its places, below any notable place. */
const MAX_POPULARITY = 10;
/** Bounds the memory for a file with very large row groups. */
const MAX_ROWS_PER_READ = 65_536;

const rowSchema = z.object({
  id: createTextSchema(100).min(1),
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
  names: z
    .object({
      primary: z.string().nullish(),
      common: z.record(z.string(), z.string().nullish()).nullish(),
      rules: z.array(z.object({ value: z.string().nullish() })).nullish(),
    })
    .nullish(),
  taxonomy: z.object({ hierarchy: z.array(z.string()).nullish() }).nullish(),
  basic_category: z.string().nullish(),
  addresses: z
    .array(
      z.object({
        freeform: z.string().nullish(),
        locality: z.string().nullish(),
        country: z.string().nullish(),
      }),
    )
    .nullish(),
  confidence: z.number().min(0).max(1).nullish(),
  operating_status: z.string().nullish(),
});
const REQUIRED_COLUMNS = ['id', 'geometry', 'names', 'taxonomy'];

function convertRow(row: z.output<typeof rowSchema>): PlaceRecord | null {
  const { primary, common, rules } = row.names ?? {};
  const hierarchy = row.taxonomy?.hierarchy ?? [row.basic_category ?? ''];
  const category = findOvertureCategory(hierarchy);
  const confidence = row.confidence ?? DEFAULT_CONFIDENCE;
  if (!category || confidence < MIN_CONFIDENCE || row.operating_status === 'permanently_closed') {
    return null;
  }
  const [name, ...alternateNames] = [
    primary,
    ...Object.values(common ?? {}),
    ...(rules ?? []).map((rule) => rule.value),
  ].flatMap((text) => placeFieldsSchema.shape.name.safeParse(text).data ?? []);
  const { freeform, locality, country } = row.addresses?.[0] ?? {};
  const address = [freeform, locality].filter(Boolean).join(', ');
  const [lng, lat] = row.geometry.coordinates;
  if (!name) {
    return null;
  }
  return {
    id: `overture:${row.id}`,
    name,
    alternateNames,
    category,
    lat,
    lng,
    address: placeFieldsSchema.shape.address.safeParse(address).data,
    countryCode: country?.match(/^[A-Z]{2}$/)?.[0],
    popularity: Math.round(confidence * MAX_POPULARITY),
    tags: listFoodTags(hierarchy),
  };
}

function listColumns(metadata: FileMetaData): string[] {
  const names = parquetSchema(metadata).children.map((column) => column.element.name);
  const missingNames = REQUIRED_COLUMNS.filter((name) => !names.includes(name));
  if (missingNames.length > 0) {
    throw new ImportError(`the columns ${missingNames.join(', ')} are missing`);
  }
  return names.filter((name) => name in rowSchema.shape);
}

async function* readFilePlaces(
  filePath: string,
  area: ImportArea,
  reportShare: ReportShare,
): AsyncGenerator<PlaceRecord> {
  const file = await asyncBufferFromFile(filePath);
  const metadata = await parquetMetadataAsync(file);
  const options = { file, metadata, compressors, columns: listColumns(metadata) };
  let groupEnd = 0;
  for (const rowGroup of metadata.row_groups) {
    let rowStart = groupEnd;
    groupEnd += Number(rowGroup.num_rows);
    while (rowStart < groupEnd && mayOverlapArea(rowGroup, area)) {
      const rowEnd = Math.min(groupEnd, rowStart + MAX_ROWS_PER_READ);
      const rows = await parquetReadObjects({ ...options, rowStart, rowEnd });
      for (const [index, row] of rows.entries()) {
        const record = convertRow(parseRecord(rowSchema, row, `row ${rowStart + index + 1}`));
        if (record && isInArea(record, area)) {
          yield record;
        }
      }
      rowStart = rowEnd;
      reportShare(rowEnd / Number(metadata.num_rows));
    }
  }
}

function listParquetFiles(directory: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(geo)?parquet$/i.test(path))
    .sort();
  if (paths.length === 0) {
    throw new ImportError('the directory has no .parquet file');
  }
  return paths.map((path) => join(directory, path));
}

/** Streams the travel-related places of a Parquet file, or of all those under a directory. */
export async function* readOverturePlaces(
  path: string,
  area: ImportArea,
  reportShare: ReportShare,
): AsyncGenerator<PlaceRecord> {
  const filePaths = statSync(path).isDirectory() ? listParquetFiles(path) : [path];
  for (const [index, filePath] of filePaths.entries()) {
    try {
      yield* readFilePlaces(filePath, area, (share) =>
        reportShare((index + share) / filePaths.length),
      );
    } catch (error) {
      throw new ImportError(`${filePath} is not a whole Parquet file of Overture places`, error);
    }
  }
}
