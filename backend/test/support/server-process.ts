import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { startLocalInbox } from '../../../dev/backend/local-inbox.ts';

const MAIN_PATH = join(import.meta.dirname, '../../dist/main.js');

const DEFAULT_ENVIRONMENT = {
  NODE_ENV: 'production',
  HOST: '127.0.0.1',
  PORT: '0',
  JWT_SECRET: randomBytes(32).toString('hex'),
  ACCESS_TOKEN_TTL_SECONDS: '86400',
  PUBLIC_URL: 'https://api.example.com',
  MAIL_FROM: 'Day By Day Trip <hello@example.com>',
  // Set, so that a key in backend/.env is not used.
  ANTHROPIC_API_KEY: '',
};

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code, which is null if `signal` killed the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

async function readListeningUrl(logStream: Readable): Promise<string> {
  let lastLine = '';
  for await (lastLine of createInterface(logStream)) {
    const { msg, url } = JSON.parse(lastLine) as { msg: string; url: string };
    if (msg === 'server listening') {
      return url;
    }
  }
  throw new Error(`The server exited before listening. Last log line: ${lastLine}`);
}

/** Starts the production build (`npm run build`) as a process of its own. */
export async function startServerProcess(
  environment: { DATABASE_URL: string; MEDIA_DIRECTORY: string } & NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const inbox = await startLocalInbox();
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...DEFAULT_ENVIRONMENT, SMTP_URL: inbox.smtpUrl, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit').finally(inbox.stopInbox);
  const url = await readListeningUrl(child.stdout);
  child.stdout.resume();
  return {
    url,
    pid: child.pid,
    stopProcess: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exitPromise;
      return child.exitCode;
    },
  };
}
