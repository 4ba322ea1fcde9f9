import { finishRestore } from './finish-restore.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(
  async (databaseUrl) =>
    `Trips to be recovered from the phones: ${await finishRestore(databaseUrl)}`,
);
