import { resolve } from 'node:path';
import { ConfigError, parseStorageConfig, type StorageConfig } from '../config/app-config.ts';
import { loadEnvironment } from '../config/load-environment.ts';
import { BackupError, type BackupSummary } from './backup-files.ts';

const EXIT_CODES = { failure: 1, missingFiles: 2 };

function parseBackupDirectory(commandName: string): string {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1 || !/^[^-]/.test(commandArguments[0])) {
    throw new BackupError(`Usage: npm run ${commandName} -- <backup directory>`);
  }
  // npm runs a script in its package's directory, and puts the caller's in INIT_CWD.
  return resolve(process.env.INIT_CWD ?? '', commandArguments[0]);
}

function printSummary(
  commandName: string,
  { manifest, missingPaths, warning }: BackupSummary,
): void {
  const { users, trips } = manifest.rowCountsByTable;
  const fileCount = Object.keys(manifest.checksumsByMediaPath).length;
  process.stdout.write(
    `Verified ${commandName} of ${manifest.createdAt}. Accounts: ${users}, trips: ${trips}, files: ${fileCount}\n`,
  );
  if (warning) {
    process.stderr.write(`${warning}\n`);
  }
  for (const path of missingPaths) {
    process.stderr.write(`Missing from MEDIA_DIRECTORY: ${path}\n`);
    process.exitCode = EXIT_CODES.missingFiles;
  }
}

/** Runs `work` with the server's settings and the directory in the process's arguments. */
export async function runBackupCommand(
  commandName: 'backup' | 'restore',
  work: (config: StorageConfig, backupDirectory: string) => Promise<BackupSummary>,
): Promise<void> {
  try {
    const backupDirectory = parseBackupDirectory(commandName);
    printSummary(commandName, await work(parseStorageConfig(loadEnvironment()), backupDirectory));
  } catch (error) {
    if (!(error instanceof BackupError || error instanceof ConfigError)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n`);
    process.exitCode = EXIT_CODES.failure;
  }
}
