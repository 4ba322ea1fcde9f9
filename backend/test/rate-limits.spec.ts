import { createId } from '@daybyday/core';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { INVITE_LIMIT } from '../src/rate-limits/limits.ts';
import { RateLimitsService } from '../src/rate-limits/rate-limits.service.ts';
import { rateLimits } from '../src/rate-limits/rate-limits.table.ts';
import { startAccountsServer, type AccountsServer } from './support/accounts-server.ts';
import { createAccount, createEmail, signIn, signUp } from './support/test-accounts.ts';
import { createSharedTrip, redeemCode } from './support/test-members.ts';
import {
  confirmReset,
  NEW_PASSWORD,
  receiveResetCode,
  requestReset,
} from './support/test-password-reset.ts';

const servers = [await startAccountsServer(), await startAccountsServer()];
const [server] = servers;
afterAll(() => Promise.all(servers.map(({ stopServer }) => stopServer())));

/** Sends concurrent requests, offering each server in turn, and counts those that were not limited. */
async function countAdmittedRequests(
  requestCount: number,
  sendRequest: (target: AccountsServer) => PromiseLike<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendRequest(servers[index % servers.length]),
    ),
  );
  return responses.filter(({ status }) => status !== 429).length;
}

function failSignIns(email: string, attemptCount: number) {
  return countAdmittedRequests(attemptCount, (target) => signIn(target, email, 'wrong password'));
}

describe('sign-in limit', () => {
  it('admits 10 attempts across two servers, even for an unknown address', async () => {
    expect(await failSignIns(createEmail(), 12)).toBe(10);
  });

  it('refuses the correct password until the password is reset', async () => {
    const { email } = await createAccount(server);
    await failSignIns(email, 10);
    expect((await signIn(server, email)).body.errorCode).toBe('rate_limited');

    await confirmReset(server, email, await receiveResetCode(server, email));

    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('starts again after a successful sign-in', async () => {
    const { email } = await createAccount(server);
    await failSignIns(email, 9);

    await signIn(server, email).expect(200);

    expect(await failSignIns(email, 2)).toBe(2);
  });

  it('stores neither the email address nor the IP address', async () => {
    await failSignIns(createEmail(), 1);

    const keys = (await server.orm.select().from(rateLimits)).map(({ key }) => key).join();

    expect(keys).toContain('sign-in:');
    expect(keys).not.toMatch(/@|127\.0/);
  });
});

describe('reset limit', () => {
  it('sends 5 emails to an address, across two servers', async () => {
    const { email } = await server.createUser();

    await countAdmittedRequests(7, (target) => requestReset(target, email));
    await Promise.all(servers.map(({ waitForTasks }) => waitForTasks()));

    expect(servers.flatMap(({ listMessages }) => listMessages(email))).toHaveLength(5);
  });
});

describe('invite limits', () => {
  it('admit 10 codes from a user', async () => {
    const user = await server.createUser();

    expect(await countAdmittedRequests(12, () => redeemCode(user, 'AAAAA-AAAAA'))).toBe(10);
  });

  it('let an inviter send 10 emails to one address', async () => {
    const { owner, path, createInvite } = await createSharedTrip(server);
    const { memberId, email } = await createInvite();

    await countAdmittedRequests(12, () => owner.http.post(`${path}/members/${memberId}/resend`));

    expect(server.listMessages(email)).toHaveLength(10);
  });

  it("cap an inviter's emails to all addresses", async () => {
    const { owner, sendInvite } = await createSharedTrip(server);
    for (let attemptCount = 1; attemptCount < INVITE_LIMIT.maxAttempts; attemptCount++) {
      await server.application.get(RateLimitsService).consumeAttempt(INVITE_LIMIT, owner.id);
    }

    expect(await countAdmittedRequests(3, () => sendInvite(createEmail()))).toBe(1);
  });
});

describe('IP address limit', () => {
  it.each([
    ['counts each client behind a trusted proxy on its own', '1', [200, 429, 200]],
    ['ignores X-Forwarded-For without a trusted proxy', '0', [200, 429, 429]],
  ])('%s', async (_description, proxyCount, expectedStatuses) => {
    // A secret of its own gives this server its own keys in the shared table.
    const strictServer = await startAccountsServer({
      JWT_SECRET: createId(),
      AUTH_ATTEMPTS_PER_IP: '1',
      TRUSTED_PROXY_COUNT: proxyCount,
    });
    onTestFinished(strictServer.stopServer);

    const statuses = [];
    for (const clientAddress of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
      statuses.push((await signUp(strictServer).set('X-Forwarded-For', clientAddress)).status);
    }

    expect(statuses).toEqual(expectedStatuses);
  });
});
