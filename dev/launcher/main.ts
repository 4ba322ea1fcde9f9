import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { prepareDatabase } from '@daybyday/backend/prepare-database';
import { startLocalInbox } from '../backend/local-inbox.ts';
import { startLocalIssuer } from '../backend/local-issuer.ts';
import { seedDatabase } from '../seed/seed-database.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/test-logins.ts';
import { assertPortsFree } from './assert-ports-free.ts';
import { readDevSettings, REPOSITORY_ROOT, type DevSettings } from './dev-settings.ts';
import { ensureDatabase } from './ensure-database.ts';
import { SetupError } from './setup-error.ts';
import { compileBackend, startProcesses } from './start-processes.ts';

const POLL_INTERVAL_MS = 250;

async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

function printSummary({ host, ports, guideEnvironment }: DevSettings): void {
  const guideModel = guideEnvironment.ANTHROPIC_API_KEY
    ? 'AnthropicGuideModel'
    : 'RuleBasedGuideModel (set ANTHROPIC_API_KEY to use the AI model)';
  const loginLines = TEST_LOGINS.map(({ role, email }) => `  ${role.padEnd(9)}${email}`);
  console.log(`
Day By Day Trip is ready. Ctrl-C stops everything.

  Preview  http://${host}:${ports.PREVIEW_PORT}
  API      http://${host}:${ports.PORT} (Swagger at /api)
  Inbox    http://${host}:${ports.INBOX_PORT}
  Metro    http://${host}:${ports.METRO_PORT} (for npm run ios or npm run android)
  Guide    ${guideModel}

Logins, all with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`);
}

async function startServers(settings: DevSettings): Promise<void> {
  const { host, ports } = settings;
  await compileBackend();
  const inbox = await startLocalInbox({ host, httpPort: ports.INBOX_PORT });
  const issuer = await startLocalIssuer({ host });
  const apiUrl = `http://${host}:${ports.PORT}`;
  const previewUrl = `http://${host}:${ports.PREVIEW_PORT}`;
  const { result } = startProcesses(settings, {
    backend: {
      ...settings.guideEnvironment,
      ...issuer.environment,
      DATABASE_URL: settings.databaseUrl,
      HOST: host,
      PORT: String(ports.PORT),
      PUBLIC_URL: apiUrl,
      CORS_ORIGINS: `${previewUrl},http://localhost:${ports.PREVIEW_PORT}`,
      MEDIA_DIRECTORY: join(REPOSITORY_ROOT, '.data/media'),
      SMTP_URL: inbox.smtpUrl,
    },
    preview: { VITE_API_URL: apiUrl, VITE_ISSUER_URL: issuer.url },
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all([waitUntilServing(`${apiUrl}/health`), waitUntilServing(previewUrl)]);
  await seedDatabase(apiUrl, inbox.url).catch((error) => console.error(`Seeding failed: ${error}`));
}

async function runDevEnvironment(): Promise<void> {
  const settings = readDevSettings();
  await assertPortsFree(settings.host, settings.ports);
  await ensureDatabase(settings.databaseUrl);
  // The first load of the gazetteer takes longest, so it does not wait for the backend to compile.
  // If it fails, the backend repeats it and reports the error.
  const preparation = prepareDatabase(settings.databaseUrl).catch(() => undefined);
  await Promise.all([startServers(settings), preparation]);
  printSummary(settings);
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
