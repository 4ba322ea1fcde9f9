import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { startAccountsServer } from '../support/accounts-server.ts';
import { createAccount } from '../support/test-accounts.ts';
import { POLL_OPTIONS } from './support/database-locks.ts';

describe('shutdown', () => {
  it('waits for the mail of a request that finishes while it drains', async () => {
    const server = await startAccountsServer();
    const { email } = await createAccount(server);
    const httpServer = server.application.getHttpServer();
    const resetRequest = request(`${server.url}/auth/password-reset/request`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
    });
    resetRequest.flushHeaders();
    await once(httpServer, 'request');

    const shutdown = server.stopServer();
    await vi.waitUntil(() => !httpServer.listening, POLL_OPTIONS);
    resetRequest.end(JSON.stringify({ email }));
    await shutdown;

    expect(
      server.listMessages(email).filter(({ subject }) => /password|reset/i.test(subject)),
    ).toHaveLength(1);
  });
});
