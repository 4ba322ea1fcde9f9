import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { build, preview } from 'vite';
import { createTestDatabase } from '../../backend/test/support/test-database.ts';
import { startBackend } from './start-backend.ts';

const teardownSteps: (() => Promise<unknown>)[] = [];

async function runTeardown() {
  for (const runStep of teardownSteps.toReversed()) {
    await runStep();
  }
}

async function startServers() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'daybyday-e2e-'));
  teardownSteps.push(() => rm(outputDirectory, { recursive: true }));
  const database = await createTestDatabase();
  teardownSteps.push(database.dropDatabase);

  const previewPort = await getPort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const backend = await startBackend({
    databaseUrl: database.url,
    mediaDirectory: join(outputDirectory, 'media'),
    previewUrl,
  });
  teardownSteps.push(backend.stopBackend);
  Object.assign(process.env, {
    VITE_API_URL: backend.apiUrl,
    VITE_ISSUER_URL: backend.issuerUrl,
    E2E_PREVIEW_URL: previewUrl,
    E2E_API_URL: backend.apiUrl,
    E2E_INBOX_URL: backend.inboxUrl,
  });

  const viteConfig = {
    root: join(import.meta.dirname, '../../dev/preview'),
    logLevel: 'error' as const,
    build: { outDir: join(outputDirectory, 'preview') },
    preview: { host: '127.0.0.1', port: previewPort, strictPort: true },
  };
  await build(viteConfig);
  const previewServer = await preview(viteConfig);
  teardownSteps.push(() => previewServer.close());
}

/** Serves a build of the preview against a backend with a database of its own. */
export default async function setUpServers() {
  // With these set to the addresses that `npm run dev` prints, the tests use those servers.
  if (process.env.E2E_PREVIEW_URL && process.env.E2E_API_URL && process.env.E2E_INBOX_URL) {
    return undefined;
  }
  try {
    await startServers();
  } catch (error) {
    await runTeardown();
    throw error;
  }
  return runTeardown;
}
