import { parseArgs } from 'node:util';
import { readMonthlyClimate } from '../../climate/read-monthly-climate.ts';
import { readCatalogue } from '../../places/catalogue/read-catalogue.ts';
import { openPlaceFile } from '../../places/import/open-place-file.ts';
import { ImportError } from '../../places/parsing/import-error.ts';
import { resolveInputPaths, runCommand } from '../../places/parsing/run-command.ts';
import type { PlaceRecord } from '../../places/storage/place-record.ts';
import type { CityClimate } from '../../places/storage/write-climate.ts';
import { compareClimate } from './compare-climate.ts';
import { compareCoordinates } from './compare-coordinates.ts';
import type { Comparison } from './comparison.ts';

const USAGE = 'npm run catalogue:compare -- <file of places or climate averages>...';
const CLIMATE_FILE_NAME = /\.(csv|tsv|txt)(\.gz)?$/i;

/** Streams the places of the files, and appends their climate entries to `cities`. */
async function* readReferences(
  paths: string[],
  cities: CityClimate[],
): AsyncGenerator<PlaceRecord> {
  for (const path of paths) {
    try {
      if (CLIMATE_FILE_NAME.test(path)) {
        for await (const city of readMonthlyClimate(path)) {
          cities.push(city);
        }
      } else {
        const file = openPlaceFile(path);
        yield* file.records;
        cities.push(...file.cities);
      }
    } catch (error) {
      throw new ImportError(path, error);
    }
  }
}

function formatTotals(label: string, comparison: Comparison): string {
  const { confirmedCount, contradictions, uncheckedCount } = comparison;
  return `${label}: ${confirmedCount} confirmed, ${contradictions.length} contradicted, ${uncheckedCount} without evidence`;
}

await runCommand(USAGE, async () => {
  const paths = resolveInputPaths(parseArgs({ allowPositionals: true }).positionals, USAGE);
  const { places, destinations } = await readCatalogue();
  const cities: CityClimate[] = [];
  const coordinates = await compareCoordinates(places, readReferences(paths, cities));
  const climate = compareClimate(destinations, cities);
  const contradictions = [...coordinates.contradictions, ...climate.contradictions];
  const totals = [formatTotals('Coordinates', coordinates), formatTotals('Climate', climate)];
  process.stdout.write(`${[...contradictions, ...totals].join('\n')}\n`);
  process.exitCode = contradictions.length > 0 ? 1 : 0;
});
