import { runImportCommand } from '../places/import/run-import-command.ts';
import { importClimate } from './import-climate.ts';

await runImportCommand(
  'npm run climate:import -- [--credit <text>] [--replace] <file.csv[.gz]>...',
  importClimate,
);
