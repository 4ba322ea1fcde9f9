import { readCatalogue } from './read-catalogue.ts';
import { validateCatalogue } from './validate-catalogue.ts';

const regionNames = process.argv.slice(2);

function isInSelectedRegion(location: string): boolean {
  return regionNames.length === 0 || regionNames.some((name) => location.includes(`/${name}/`));
}

const catalogue = await readCatalogue();
const errors = validateCatalogue(catalogue).filter(isInSelectedRegion);
const counts = (['destinations', 'places', 'routes', 'connections'] as const).map(
  (kind) => `${catalogue[kind].filter((row) => isInSelectedRegion(row.location)).length} ${kind}`,
);
process.stdout.write([...errors, `${counts.join(', ')}, ${errors.length} errors\n`].join('\n'));
process.exitCode = errors.length > 0 ? 1 : 0;
