import { loadEnvironment } from '../config/load-environment.ts';

/** Runs a command that needs only `DATABASE_URL`, and prints the text that it returns. */
export async function runDatabaseCommand(
  command: (databaseUrl: string) => Promise<string>,
): Promise<void> {
  const databaseUrl = loadEnvironment().DATABASE_URL;
  if (databaseUrl) {
    process.stdout.write(`${await command(databaseUrl)}\n`);
  } else {
    process.stderr.write('DATABASE_URL is required, in the environment or in backend/.env\n');
    process.exitCode = 1;
  }
}
