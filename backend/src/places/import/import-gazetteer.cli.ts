import { importGazetteer } from './import-gazetteer.ts';
import { runImportCommand } from './run-import-command.ts';

await runImportCommand(
  'npm run gazetteer:import -- <file.osm.pbf | file.ndjson[.gz]>...',
  importGazetteer,
);
