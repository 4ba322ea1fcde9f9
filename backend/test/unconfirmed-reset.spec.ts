import { createId } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { CONFIRMATION_CODE } from '../../dev/seed/read-latest-code.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount, signIn } from './support/test-accounts.ts';
import { confirmReset, receiveResetCode } from './support/test-password-reset.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

const deviceId = createId();

describe('a reset of an account whose address is unconfirmed', () => {
  it.each([
    ['another phone', createId()],
    ['an app that names no phone', undefined],
  ])('is refused from %s, and changes nothing', async (_name, otherDeviceId) => {
    const { email } = await createAccount(server, { deviceId });
    const code = await receiveResetCode(server, email);

    const { body } = await confirmReset(server, email, code, otherDeviceId);

    expect(body).toMatchObject({ statusCode: 403, errorCode: 'email_unconfirmed' });
    expect((await signIn(server, email)).body.user.emailStatus).toBe('unconfirmed');
  });

  it('works on a phone that has signed in, with a code that was refused elsewhere', async () => {
    const { email } = await createAccount(server, { deviceId });
    const code = await receiveResetCode(server, email);
    await confirmReset(server, email, code, createId()).expect(403);

    await confirmReset(server, email, code, deviceId).expect(200);
  });

  it('works on any phone once the address is confirmed', async () => {
    const { email, http } = await createAccount(server, { deviceId });
    await server.waitForTasks();
    const code = server.getLatestCode(email, CONFIRMATION_CODE);
    await http.post('/users/me/email/confirm').send({ code }).expect(200);

    await confirmReset(server, email, await receiveResetCode(server, email), createId()).expect(
      200,
    );
  });

  it('works for a sign-up from a version 1 app, which cannot confirm an address', async () => {
    const { email } = await createAccount(server);

    await confirmReset(server, email, await receiveResetCode(server, email)).expect(200);
  });
});
