import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { appleTokens } from '../src/auth/providers/apple-tokens.table.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { startAccountsServer, type AccountsServer } from './support/accounts-server.ts';
import { createClient } from './support/test-accounts.ts';
import { createTestDatabase } from './support/test-database.ts';

// Every server works through its database's revocation queue, so these tests need their own.
const database = await createTestDatabase();
await migrateDatabase(database.url);
afterAll(database.dropDatabase);

async function startServer() {
  const server = await startAccountsServer({ DATABASE_URL: database.url });
  onTestFinished(async () => {
    await server.orm.delete(appleTokens);
    await server.stopServer();
  });
  await server.waitForTasks();
  return server;
}

async function createAppleAccount(server: AccountsServer) {
  const response = await server.http
    .post('/auth/apple')
    .send(await server.buildCredential('apple'));
  return createClient(server, response.body);
}

async function deleteAccountDuringOutage(server: AccountsServer) {
  const account = await createAppleAccount(server);
  server.issuer.isAvailable = false;
  const response = await account.http.delete('/users/me');
  await server.waitForTasks();
  return response;
}

describe('deletion of an Apple account', () => {
  it("revokes and then deletes that account's token only", async () => {
    const server = await startServer();
    const account = await createAppleAccount(server);
    await createAppleAccount(server);

    await account.http.delete('/users/me').expect(204);
    await server.waitForTasks();

    expect(server.issuer.apple.revokedTokens).toEqual([server.issuer.apple.issuedTokens[0]]);
    expect(await server.orm.$count(appleTokens)).toBe(1);
  });

  it('succeeds during an Apple outage', async () => {
    const response = await deleteAccountDuringOutage(await startServer());

    expect(response.status).toBe(204);
  });

  it('logs a failed revocation', async () => {
    const server = await startServer();

    await deleteAccountDuringOutage(server);

    expect(server.logLines.join()).toContain('failed and stays queued');
  });

  it('leaves a failed revocation for the next process', async () => {
    const server = await startServer();
    await deleteAccountDuringOutage(server);

    const nextServer = await startServer();

    expect(nextServer.issuer.apple.revokedTokens).toEqual([server.issuer.apple.issuedTokens[0]]);
  });
});
