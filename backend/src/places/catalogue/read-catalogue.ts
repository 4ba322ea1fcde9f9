import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import { ImportError, parseRecord } from '../parsing/import-error.ts';
import { readCsvCells } from '../parsing/read-csv.ts';
import { buildSlug } from '../names/normalize-name.ts';
import {
  connectionRowSchema,
  destinationRowSchema,
  placeRowSchema,
  routeRowSchema,
  type ConnectionRow,
  type DestinationRow,
  type PlaceRow,
  type RouteRow,
} from './catalogue-rows.ts';

export const CATALOGUE_DIRECTORY = fileURLToPath(
  new URL('../../../data/catalogue', import.meta.url),
);

/** A row with its `<file path>: line <number>`, for error messages. */
export type LocatedRow<Row> = Row & { location: string };

export type CataloguePlace = LocatedRow<PlaceRow> & { id: string; destinationSlug: string };

export interface Catalogue {
  destinations: LocatedRow<DestinationRow>[];
  places: CataloguePlace[];
  routes: LocatedRow<RouteRow>[];
  connections: LocatedRow<ConnectionRow>[];
  /** One message for each row or file that does not match its schema, and is left out. */
  formatErrors: string[];
}

export function listCatalogueFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.csv'))
    .sort()
    .map((path) => join(directory, path));
}

export function buildPlaceId(destinationSlug: string, placeName: string): string {
  return `place:${destinationSlug}:${buildSlug(placeName)}`;
}

async function readRows<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
  formatErrors: string[],
): Promise<LocatedRow<z.output<Schema>>[]> {
  const rows: LocatedRow<z.output<Schema>>[] = [];
  try {
    for await (const { cells, lineNumber } of readCsvCells(filePath, Object.keys(schema.shape))) {
      try {
        const row = parseRecord(schema, cells, `line ${lineNumber}`);
        rows.push({ ...row, location: `${filePath}: line ${lineNumber}` });
      } catch (error) {
        formatErrors.push(new ImportError(filePath, error).message);
      }
    }
  } catch (error) {
    formatErrors.push(new ImportError(filePath, error).message);
  }
  return rows;
}

/** Reads every region under `directory`. `backend/data/README.md` describes the files. */
export async function readCatalogue(directory = CATALOGUE_DIRECTORY): Promise<Catalogue> {
  const catalogue: Catalogue = {
    destinations: [],
    places: [],
    routes: [],
    connections: [],
    formatErrors: [],
  };
  const { destinations, places, routes, connections, formatErrors } = catalogue;
  for (const filePath of listCatalogueFiles(directory)) {
    const fileName = basename(filePath, '.csv');
    if (basename(dirname(filePath)) === 'places') {
      for (const row of await readRows(filePath, placeRowSchema, formatErrors)) {
        places.push({ ...row, id: buildPlaceId(fileName, row.name), destinationSlug: fileName });
      }
    } else if (fileName === 'destinations') {
      destinations.push(...(await readRows(filePath, destinationRowSchema, formatErrors)));
    } else if (fileName === 'routes') {
      routes.push(...(await readRows(filePath, routeRowSchema, formatErrors)));
    } else if (fileName === 'connections') {
      connections.push(...(await readRows(filePath, connectionRowSchema, formatErrors)));
    } else {
      formatErrors.push(`${filePath}: is not a catalogue file`);
    }
  }
  return catalogue;
}
