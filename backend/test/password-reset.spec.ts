import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { resetCodes } from '../src/auth/email/reset-codes.table.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import {
  createAccount,
  createClient,
  createEmail,
  refreshSession,
  signIn,
} from './support/test-accounts.ts';
import {
  confirmReset,
  NEW_PASSWORD,
  receiveResetCode,
  requestReset,
} from './support/test-password-reset.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

describe('reset request', () => {
  it('succeeds without mail for an unknown address', async () => {
    const email = createEmail();

    await requestReset(server, email).expect(204);
    await server.waitForTasks();

    expect(server.listMessages(email)).toEqual([]);
  });

  it('sends no code for a Google account', async () => {
    const email = createEmail();
    await server.http
      .post('/auth/google')
      .send(await server.buildCredential('google', { email }))
      .expect(200);

    await requestReset(server, email).expect(204);
    await server.waitForTasks();

    expect(server.listMessages(email)).toEqual([]);
  });

  it('logs a failed send instead of revealing the account through an error', async () => {
    const { email } = await createAccount(server, { email: `${createEmail()}.invalid` });

    await requestReset(server, email).expect(204);
    await server.waitForTasks();

    expect(server.logLines.join()).toContain('password reset mail failed');
  });
});

describe('reset confirmation', () => {
  it('replaces the password', async () => {
    const { email } = await createAccount(server);

    await confirmReset(server, email, await receiveResetCode(server, email)).expect(200);

    expect((await signIn(server, email)).status).toBe(401);
    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('ends every session but the new one', async () => {
    const { email, refreshToken } = await createAccount(server);

    const response = await confirmReset(server, email, await receiveResetCode(server, email));

    expect((await refreshSession(server, refreshToken)).status).toBe(401);
    expect((await refreshSession(server, response.body.refreshToken)).status).toBe(200);
  });

  it('revokes every access token but the new one', async () => {
    const account = await createAccount(server);
    const code = await receiveResetCode(server, account.email);
    await account.http.get('/trips').expect(200);

    const response = await confirmReset(server, account.email, code);

    expect((await account.http.get('/trips')).status).toBe(401);
    expect((await createClient(server, response.body).http.get('/trips')).status).toBe(200);
  });

  it('ignores letter case and spaces in the code', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(server, email);

    const response = await confirmReset(server, email, ` ${code.toLowerCase().replace('-', ' ')} `);

    expect(response.status).toBe(200);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(server, email);

    const responses = await Promise.all([1, 2, 3].map(() => confirmReset(server, email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('accepts either of two requested codes, but not both', async () => {
    const { email } = await server.createUser();
    const firstCode = await receiveResetCode(server, email);
    const secondCode = await receiveResetCode(server, email);

    expect((await confirmReset(server, email, firstCode)).status).toBe(200);
    expect((await confirmReset(server, email, secondCode)).status).toBe(400);
  });

  it('rejects an expired code', async () => {
    const { id, email } = await server.createUser();
    const code = await receiveResetCode(server, email);
    await server.orm
      .update(resetCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(resetCodes.userId, id));

    expect((await confirmReset(server, email, code)).body.errorCode).toBe('invalid_code');
  });

  it("rejects another account's code", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await receiveResetCode(server, user.email);
    const otherCode = await receiveResetCode(server, otherUser.email);

    expect((await confirmReset(server, user.email, otherCode)).body.errorCode).toBe('invalid_code');
  });

  it('answers an unknown address exactly like a wrong code', async () => {
    const { email } = await server.createUser();

    const wrongCode = await confirmReset(server, email, 'AAAA-AAAA').expect(400);
    const unknownAddress = await confirmReset(server, createEmail(), 'AAAA-AAAA');

    expect(unknownAddress.body).toEqual(wrongCode.body);
  });
});
