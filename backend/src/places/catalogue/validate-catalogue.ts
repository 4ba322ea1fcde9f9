import type { DestinationRow } from './catalogue-rows.ts';
import type { Catalogue } from './read-catalogue.ts';
import { validateJourneys } from './validate-journeys.ts';
import { validatePlaces } from './validate-places.ts';

function* validateDestination(row: DestinationRow, catalogue: Catalogue): Generator<string> {
  if (catalogue.destinations.find(({ slug }) => slug === row.slug) !== row) {
    yield 'duplicate slug';
  }
  if (row.min_nights > row.typical_nights) {
    yield 'min_nights exceeds typical_nights';
  }
  if (row.low_c.some((lowC, monthIndex) => lowC >= row.high_c[monthIndex])) {
    yield 'low_c must be below high_c in every month';
  }
  if (!catalogue.places.some(({ destinationSlug }) => destinationSlug === row.slug)) {
    yield 'has no places';
  }
}

/** Returns a message, with its file and line, for each fault in `catalogue`. */
export function validateCatalogue(catalogue: Catalogue): string[] {
  return [
    ...catalogue.formatErrors,
    ...catalogue.destinations.flatMap((row) =>
      [...validateDestination(row, catalogue)].map(
        (message) => `${row.location}: ${row.slug}: ${message}`,
      ),
    ),
    ...validatePlaces(catalogue),
    ...validateJourneys(catalogue),
  ];
}
