import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { computeExpiry } from '../src/common/expiry.ts';
import { REVOCATION_CACHE_TTL_MS } from '../src/auth/sessions/revoked-session-cache.ts';
import { sessions } from '../src/auth/sessions/sessions.table.ts';
import { DatabaseService } from '../src/database/database.service.ts';
import { createAccount, createClient, refreshSession, signIn } from './support/test-accounts.ts';
import { startAccountsServer } from './support/accounts-server.ts';

const YEAR_MS = 365 * 24 * 60 * 60_000;

const server = await startAccountsServer();
const { orm } = server.application.get(DatabaseService);
afterAll(() => server.stopServer());

async function rotateToken(refreshToken: string) {
  return (await refreshSession(server, refreshToken).expect(200)).body.refreshToken;
}

function setRemainingDays(userId: string, dayCount: number) {
  return orm
    .update(sessions)
    .set({ expiresAt: computeExpiry(dayCount, 'days') })
    .where(eq(sessions.userId, userId));
}

async function readSession(userId: string) {
  const [session] = await orm.select().from(sessions).where(eq(sessions.userId, userId));
  return session;
}

function signOut(refreshToken: string) {
  return server.http.post('/auth/sign-out').send({ refreshToken });
}

describe('refresh', () => {
  it('returns a working access token', async () => {
    const account = await createAccount(server);

    const response = await refreshSession(server, account.refreshToken);

    const profile = await createClient(server, response.body).http.get('/users/me');
    expect(profile.body.id).toBe(account.id);
  });

  it('rotates the refresh token', async () => {
    const { refreshToken } = await createAccount(server);

    expect(await rotateToken(refreshToken)).not.toBe(refreshToken);
  });

  it('gives every retry the token that the lost response held', async () => {
    const { refreshToken } = await createAccount(server);
    const lostToken = await rotateToken(refreshToken);

    const retriedTokens = await Promise.all([rotateToken(refreshToken), rotateToken(refreshToken)]);

    expect(retriedTokens).toEqual([lostToken, lostToken]);
  });

  it('ends the session when a token is presented after its successor was used', async () => {
    const { refreshToken } = await createAccount(server);
    const currentToken = await rotateToken(await rotateToken(refreshToken));

    await refreshSession(server, refreshToken).expect(401);

    expect((await refreshSession(server, currentToken)).status).toBe(401);
  });

  it('extends the session by more than a year', async () => {
    const account = await createAccount(server);
    await setRemainingDays(account.id, 1);

    await rotateToken(account.refreshToken);

    const { expiresAt } = await readSession(account.id);
    expect(expiresAt.getTime()).toBeGreaterThan(Date.now() + YEAR_MS);
  });

  it('rejects an expired session', async () => {
    const account = await createAccount(server);
    await setRemainingDays(account.id, 0);

    expect((await refreshSession(server, account.refreshToken)).status).toBe(401);
  });

  it('does not report a session that a restored backup lacks as a deleted account', async () => {
    const account = await createAccount(server);
    await orm.delete(sessions).where(eq(sessions.userId, account.id));

    const response = await refreshSession(server, account.refreshToken);

    expect(response.body.errorCode).toBe('unauthorized');
  });

  it('rejects an access token', async () => {
    const { accessToken } = await server.createUser();

    const response = await refreshSession(server, accessToken);

    expect(response.body).toMatchObject({ statusCode: 401, errorCode: 'unauthorized' });
  });

  it("stores no token's secret", async () => {
    const account = await createAccount(server);
    const nextToken = await rotateToken(account.refreshToken);

    const storedText = JSON.stringify(await readSession(account.id));

    expect(storedText).not.toContain(account.refreshToken.split('.')[1]);
    expect(storedText).not.toContain(nextToken.split('.')[1]);
  });
});

describe('sign-out', () => {
  it('ends the session, even with the token from before a lost refresh', async () => {
    const { refreshToken } = await createAccount(server);
    const lostToken = await rotateToken(refreshToken);

    await signOut(refreshToken).expect(204);

    expect((await refreshSession(server, lostToken)).status).toBe(401);
  });

  it('revokes the access token', async () => {
    const account = await createAccount(server);
    await account.http.get('/trips').expect(200);

    await signOut(account.refreshToken).expect(204);

    expect((await account.http.get('/trips')).status).toBe(401);
  });

  it("revokes the access token on another server once that server's cache expires", async () => {
    const otherServer = await startAccountsServer();
    onTestFinished(otherServer.stopServer);
    const account = await createAccount(otherServer);
    await account.http.get('/trips').expect(200);
    await signOut(account.refreshToken).expect(204);

    const expiryTime = performance.now() + REVOCATION_CACHE_TTL_MS;
    const clockSpy = vi.spyOn(performance, 'now').mockReturnValue(expiryTime);
    onTestFinished(() => clockSpy.mockRestore());

    expect((await account.http.get('/trips')).status).toBe(401);
  });

  it("keeps the user's other devices signed in", async () => {
    const account = await createAccount(server);
    const secondDevice = await signIn(server, account.email);

    await signOut(account.refreshToken).expect(204);

    expect((await refreshSession(server, secondDevice.body.refreshToken)).status).toBe(200);
  });

  it('succeeds for an unknown token', async () => {
    expect((await signOut('unknown')).status).toBe(204);
  });
});
