import { runWithClient } from '@daybyday/backend/database/run-with-client';
import { SetupError } from './setup-error.ts';

const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/daybyday_dev';
const UNKNOWN_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const AUTHORIZATION_CODE_CLASS = '28';

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

function getDatabaseName(url: URL): string {
  return decodeURIComponent(url.pathname.slice(1));
}

function describeFailure(error: unknown, url: URL): string {
  const code = getErrorCode(error);
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    const databaseName = getDatabaseName(url);
    return `PostgreSQL user "${url.username}" may not create the database "${databaseName}". As an administrator, run: createdb --owner=${url.username} ${databaseName}`;
  }
  // pg reports a missing password as a SASL error without a code.
  if (code.startsWith(AUTHORIZATION_CODE_CLASS) || String(error).includes('SASL')) {
    return `PostgreSQL refused the login of "${url.username}". Set DATABASE_URL to a user and password that it accepts, such as ${EXAMPLE_URL}`;
  }
  return `PostgreSQL is not reachable at ${url.host}. Start it, or set DATABASE_URL to its address, such as ${EXAMPLE_URL}`;
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await runWithClient(url.href, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    const maintenanceUrl = new URL(`/postgres${url.search}`, url);
    await runWithClient(maintenanceUrl.href, (client) =>
      client.query(
        `CREATE DATABASE ${client.escapeIdentifier(getDatabaseName(url))} TEMPLATE template0 ENCODING 'UTF8'`,
      ),
    );
  }
}

/** Creates the database of `databaseUrl` if it is missing. Throws a `SetupError` on failure. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const url = URL.canParse(databaseUrl) ? new URL(databaseUrl) : undefined;
  if (!url?.protocol.startsWith('postgres') || getDatabaseName(url) === '') {
    throw new SetupError(`DATABASE_URL must look like ${EXAMPLE_URL}`);
  }
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    throw new SetupError(describeFailure(error, url), { cause: error });
  }
}
