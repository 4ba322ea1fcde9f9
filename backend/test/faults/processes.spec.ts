import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { loadBundledSources } from '../../src/places/bundled/load-bundled-sources.ts';
import { listBundledSources } from '../../src/prepare-database.ts';
import { startServerProcess, type ServerProcess } from '../support/server-process.ts';
import { createClient, signUp } from '../support/test-accounts.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createAttachment, downloadFile } from '../support/test-media.ts';
import { redeemCode } from '../support/test-members.ts';
import { createTrip, pushChangeSets } from '../support/test-trips.ts';
import { blockPush, POLL_OPTIONS } from './support/database-locks.ts';
import { buildItemEdit, pullItemTexts, pushItem } from './support/packing-edits.ts';

const database = await createTestDatabase();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'daybyday-media-'));
const startedProcesses: ServerProcess[] = [];
afterAll(async () => {
  await Promise.all(startedProcesses.map((server) => server.stopProcess('SIGKILL')));
  await database.dropDatabase();
  await rm(mediaDirectory, { recursive: true });
});

async function startProcess() {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    DATABASE_LOCK_TIMEOUT_MS: '30000',
  });
  startedProcesses.push(server);
  return { ...server, http: supertest.agent(server.url) };
}

// Marks the bundled sources as loaded, because loading them is slow.
await migrateDatabase(database.url);
await loadBundledSources(
  database.url,
  listBundledSources().map((source) => ({ ...source, replaceRows: async () => undefined })),
);
const servers = await Promise.all([startProcess(), startProcess()]);
const { body: session } = await signUp(servers[0]).expect(200);
const clients = servers.map((server) => createClient(server, session));

describe('two processes', () => {
  it('keep every concurrent edit of one trip', async () => {
    const { tripId } = await createTrip(clients[0]);
    const texts = [...'ABCDEFGHIJKLMNOP'];

    await Promise.all(texts.map((text, index) => pushItem(clients[index % 2], tripId, text)));

    expect(await pullItemTexts(clients[0], tripId)).toEqual(texts);
    expect(await pullItemTexts(clients[1], tripId)).toEqual(texts);
  });

  it('apply a change set once when both receive it', async () => {
    const { tripId } = await createTrip(clients[0]);
    const edit = buildItemEdit(tripId, 'Hat');

    await Promise.all(clients.map((client) => pushChangeSets(client, [edit]).expect(200)));

    expect((await clients[0].http.get(`/trips/${tripId}`)).body.version).toBe(2);
  });

  it("serve each other's uploads", async () => {
    const { tripId } = await createTrip(clients[0]);

    const attachmentId = await createAttachment(clients[0], tripId, 'Ticket');

    expect(String((await downloadFile(clients[1], tripId, attachmentId)).body)).toBe('Ticket');
  });

  it('share attempt limits', async () => {
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
      await redeemCode(clients[attemptIndex % 2], 'AAAAA-AAAAA').expect(400);
    }

    const response = await redeemCode(clients[0], 'AAAAA-AAAAA');

    expect(response.body.errorCode).toBe('rate_limited');
  });
});

describe('a process that is killed during a sync', () => {
  it('keeps the acknowledged edit, and applies the interrupted one on its retry', async () => {
    const server = await startProcess();
    const client = createClient(server, session);
    const { tripId } = await createTrip(client);
    await pushItem(client, tripId, 'Acknowledged').expect(200);
    const edit = buildItemEdit(tripId, 'Interrupted');
    const { outcome, unblockPush } = await blockPush(database.url, pushChangeSets(client, [edit]));

    await server.stopProcess('SIGKILL');
    await unblockPush();
    const nextClient = createClient(await startProcess(), session);
    await pushChangeSets(nextClient, [edit]).expect(200);

    expect(await outcome).toMatchObject({ code: 'ECONNRESET' });
    expect(await pullItemTexts(nextClient, tripId)).toEqual(['Acknowledged', 'Interrupted']);
  });
});

describe('a process that receives SIGTERM', () => {
  it('refuses new connections, answers the running request and exits', async () => {
    const server = await startProcess();
    const client = createClient(server, session);
    const { tripId } = await createTrip(client);
    const { outcome, unblockPush } = await blockPush(database.url, pushItem(client, tripId, 'Hat'));

    const exitCode = server.stopProcess('SIGTERM');
    await vi.waitFor(() => expect(server.http.get('/health')).rejects.toThrow(), POLL_OPTIONS);
    await unblockPush();

    expect(await outcome).toMatchObject({ body: { results: [{ status: 'applied' }] } });
    expect(await exitCode).toBe(0);
  });
});
