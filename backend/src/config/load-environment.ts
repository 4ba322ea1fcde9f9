import { existsSync } from 'node:fs';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);

/** Returns the process's environment, with `backend/.env` supplying the variables that are unset. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_URL)) {
    process.loadEnvFile(ENV_FILE_URL);
  }
  return process.env;
}
