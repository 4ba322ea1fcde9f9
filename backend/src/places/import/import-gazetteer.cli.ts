import { AIRPORTS_SOURCE, CITIES_SOURCE } from '../bundled/place-sources.ts';
import { importGazetteer } from './import-gazetteer.ts';
import { runImportCommand } from './run-import-command.ts';

const USAGE = `npm run gazetteer:import -- [options] <path>...

A path is an .osm.pbf extract, an Overture .parquet file or a directory of them, Wikivoyage's
.xml.bz2 dump, or an .ndjson[.gz] file.

  --country <code>                Only this country's Overture places, such as PT
  --bbox=<west,south,east,north>  Only this area's Overture places
  --name <name>                   The extract's name, if it is not that of the file
  --replace                       Replace the import of that name even if most of it has gone
  --credit <text>                 How the Credits screen names an NDJSON source`;

await runImportCommand(USAGE, importGazetteer, [CITIES_SOURCE, AIRPORTS_SOURCE]);
