import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { buildUpdateOps } from '@daybyday/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createEmail } from './support/test-accounts.ts';
import { createSharedTrip } from './support/test-members.ts';
import { pushOps } from './support/test-trips.ts';

async function startServer(environment?: Record<string, string>) {
  const server = await startAccountsServer(environment);
  onTestFinished(server.stopServer);
  return server;
}

/** Starts a server whose SMTP host accepts connections and never answers. */
async function startServerWithStalledSmtp(timeoutMs: number) {
  const smtpListener = createServer().listen(0, '127.0.0.1');
  await once(smtpListener, 'listening');
  onTestFinished(() => void smtpListener.close());
  const { port } = smtpListener.address() as AddressInfo;
  const server = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    SMTP_TIMEOUT_MS: String(timeoutMs),
  });
  return { server, smtpListener };
}

describe('invite with a failing mail server', () => {
  it('reports a refused recipient and leaves no pending member', async () => {
    const trip = await createSharedTrip(await startServer());

    const response = await trip.sendInvite('sam@example.invalid');

    expect(response.body).toMatchObject({ statusCode: 502, errorCode: 'mail_failed' });
    expect(await trip.listCompanions()).toEqual([]);
  });

  it('logs the SMTP status without the address', async () => {
    const server = await startServer();

    await (await createSharedTrip(server)).sendInvite('sam@example.invalid');

    expect(server.logLines.join()).toContain('responseCode 550');
    expect(server.logLines.join()).not.toContain('sam@');
  });

  it('sends no password to a server without TLS', async () => {
    const { inbox } = await startServer();
    const server = await startServer({ SMTP_URL: inbox.smtpUrl.replace('//', '//user:password@') });

    const response = await (await createSharedTrip(server)).sendInvite(createEmail());

    expect(response.body.errorCode).toBe('mail_failed');
  });

  it('times out', async () => {
    const { server } = await startServerWithStalledSmtp(50);

    const response = await (await createSharedTrip(server)).sendInvite(createEmail());

    expect(response.body.errorCode).toBe('mail_failed');
  });

  it('lets the trip be edited while the send is in progress', async () => {
    const { server, smtpListener } = await startServerWithStalledSmtp(600_000);
    const { owner, tripId, state, eventId, sendInvite } = await createSharedTrip(server);
    const inviteResponse = Promise.resolve(sendInvite(createEmail()));
    const [socket] = await once(smtpListener, 'connection');

    const response = await pushOps(
      owner,
      tripId,
      buildUpdateOps(state, 'event', eventId, { title: 'Castle' }),
    );
    socket.destroy();
    await inviteResponse;

    expect(response.body.results).toMatchObject([{ status: 'applied' }]);
  });
});
