import { JwtService } from '@nestjs/jwt';
import { afterAll, describe, expect, it } from 'vitest';
import { finishRestore } from '../../src/database/finish-restore.ts';
import { startAccountsServer } from '../support/accounts-server.ts';
import {
  backUpServer,
  startRestorableServer,
  startRestoredServer,
} from '../support/restorable-server.ts';
import { createAccount, createEmail, PASSWORD, signIn } from '../support/test-accounts.ts';
import { createTestDatabase } from '../support/test-database.ts';

// The restored database has none of the accounts of `server`.
const database = await createTestDatabase();
await finishRestore(database.url);
const server = await startAccountsServer();
const restoredServer = await startAccountsServer({ DATABASE_URL: database.url });
afterAll(async () => {
  await Promise.all([server.stopServer(), restoredServer.stopServer()]);
  await database.dropDatabase();
});

function signWithOtherSecret(accessToken: string) {
  const jwtService = new JwtService({ secret: 'another secret' });
  return jwtService.sign(jwtService.decode(accessToken));
}

describe('an account that is created again after a restore', () => {
  it("gets its earlier id with the earlier account's token", async () => {
    const { id, email, accessToken } = await createAccount(server);

    const account = await createAccount(restoredServer, {
      email,
      earlierAccessTokens: [accessToken],
    });

    expect(account.id).toBe(id);
  });

  it.each(['apple', 'google'] as const)('gets its earlier id through %s', async (provider) => {
    const email = createEmail();
    const path = `/auth/${provider}`;
    const { body: auth } = await server.http
      .post(path)
      .send(await server.buildCredential(provider, { email }));

    const { body } = await restoredServer.http.post(path).send({
      ...(await restoredServer.buildCredential(provider, { email })),
      earlierAccessTokens: [auth.accessToken],
    });

    expect(body.user.id).toBe(auth.user.id);
  });

  it('keeps its password at the next restore', async () => {
    const firstServer = await startRestorableServer();
    const backupDirectory = await backUpServer(firstServer);
    const { email, accessToken, http } = await createAccount(firstServer);
    await http
      .put('/users/me/password')
      .send({ currentPassword: PASSWORD, newPassword: 'the earlier password' })
      .expect(204);
    const secondServer = await startRestoredServer(backupDirectory, firstServer);
    await createAccount(secondServer, { email, earlierAccessTokens: [accessToken] });

    const thirdServer = await startRestoredServer(await backUpServer(secondServer), secondServer);

    await signIn(thirdServer, email).expect(200);
  });

  it.each([
    ['the address alone', ({ email }) => ({ email })],
    ['another address', ({ accessToken }) => ({ earlierAccessTokens: [accessToken] })],
    [
      "another server's token",
      ({ email, accessToken }) => ({
        email,
        earlierAccessTokens: [signWithOtherSecret(accessToken)],
      }),
    ],
  ])('gets a new id with %s', async (_name, buildFields) => {
    const earlierAccount = await createAccount(server);

    const account = await createAccount(restoredServer, buildFields(earlierAccount));

    expect(account.id).not.toBe(earlierAccount.id);
  });
});
