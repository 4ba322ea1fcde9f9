import { loadEnvironment } from '../config/load-environment.ts';
import { finishRestore } from './finish-restore.ts';

const databaseUrl = loadEnvironment().DATABASE_URL;
if (databaseUrl) {
  process.stdout.write(
    `Trips to be recovered from the phones: ${await finishRestore(databaseUrl)}\n`,
  );
} else {
  process.stderr.write('DATABASE_URL is required, in the environment or in backend/.env\n');
  process.exitCode = 1;
}
