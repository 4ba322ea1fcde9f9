import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');

export interface DevSettings {
  databaseUrl: string;
  host: string;
  /** Keyed by the environment variable that overrides the port. */
  ports: Record<'PORT' | 'PREVIEW_PORT' | 'INBOX_PORT' | 'METRO_PORT', number>;
  /** The `ANTHROPIC_` and `GUIDE_` variables. */
  guideEnvironment: NodeJS.ProcessEnv;
}

/** Only these come from `backend/.env`, so test logins never reach a production database. */
function readGuideEnvironment(): NodeJS.ProcessEnv {
  const envFilePath = join(REPOSITORY_ROOT, 'backend/.env');
  const fileVariables = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const variables = Object.entries({ ...fileVariables, ...process.env });
  return Object.fromEntries(variables.filter(([name]) => /^(ANTHROPIC|GUIDE)_/.test(name)));
}

export function readDevSettings(): DevSettings {
  const { env } = process;
  return {
    databaseUrl:
      env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/daybyday_dev`,
    host: env.DEV_HOST || '127.0.0.1',
    ports: {
      PORT: Number(env.PORT || 3001),
      PREVIEW_PORT: Number(env.PREVIEW_PORT || 5173),
      INBOX_PORT: Number(env.INBOX_PORT || 1080),
      METRO_PORT: Number(env.METRO_PORT || 8081),
    },
    guideEnvironment: readGuideEnvironment(),
  };
}
