import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type pg from 'pg';
import { BackupError } from './backup-files.ts';

/** Passes the password in the environment, because other users can read a process's arguments. */
export async function runPostgresTool(
  toolName: 'pg_dump' | 'pg_restore',
  toolArguments: string[],
  databaseUrl?: string,
): Promise<void> {
  const env = { ...process.env };
  const url = databaseUrl ? new URL(databaseUrl) : undefined;
  if (url?.password) {
    env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
  }
  const connectionArguments = url ? ['--no-password', `--dbname=${url.href}`] : [];
  try {
    await promisify(execFile)(toolName, [...connectionArguments, ...toolArguments], { env });
  } catch (error) {
    throw new BackupError(`${toolName} failed. ${(error as Error).message}`);
  }
}

export async function countRowsByTable(client: pg.Client): Promise<Record<string, number>> {
  const { rows: tables } = await client.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const rowCountsByTable: Record<string, number> = {};
  for (const { name } of tables) {
    const { rows } = await client.query<{ count: string }>(
      `SELECT count(*) FROM ${client.escapeIdentifier(name)}`,
    );
    rowCountsByTable[name] = Number(rows[0].count);
  }
  return rowCountsByTable;
}
