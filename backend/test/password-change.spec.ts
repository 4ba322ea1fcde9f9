import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount, PASSWORD, refreshSession, signIn } from './support/test-accounts.ts';
import { confirmReset, NEW_PASSWORD, receiveResetCode } from './support/test-password-reset.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

function changePassword({ http }, currentPassword = PASSWORD) {
  return http.put('/users/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

describe('password change', () => {
  it('replaces the password', async () => {
    const account = await createAccount(server);

    await changePassword(account).expect(204);

    expect((await signIn(server, account.email)).status).toBe(401);
    expect((await signIn(server, account.email, NEW_PASSWORD)).status).toBe(200);
  });

  it("ends every session but the caller's", async () => {
    const account = await createAccount(server);
    const { body: otherSession } = await signIn(server, account.email);

    await changePassword(account);

    expect((await refreshSession(server, otherSession.refreshToken)).status).toBe(401);
    expect((await refreshSession(server, account.refreshToken)).status).toBe(200);
  });

  it('ends earlier reset codes', async () => {
    const account = await createAccount(server);
    const code = await receiveResetCode(server, account.email);

    await changePassword(account);

    expect((await confirmReset(server, account.email, code)).status).toBe(400);
  });

  it('admits 10 wrong current passwords', async () => {
    const account = await createAccount(server);
    await Promise.all(
      Array.from({ length: 10 }, () => changePassword(account, 'wrong password').expect(403)),
    );

    expect((await changePassword(account)).status).toBe(429);
  });
});
