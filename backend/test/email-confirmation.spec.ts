import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { CONFIRMATION_CODE } from '../../dev/seed/read-latest-code.ts';
import { emailCodes } from '../src/auth/email/email-codes.table.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount, createEmail, PASSWORD, signIn, signUp } from './support/test-accounts.ts';
import { createSharedTrip } from './support/test-members.ts';
import { confirmReset, receiveResetCode, requestReset } from './support/test-password-reset.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

/** Signs up, and binds the address routes and the confirmation mail's contents to the account. */
async function createUnconfirmedAccount() {
  const account = await createAccount(server);
  await server.waitForTasks();
  const { http, email } = account;
  const requestChange = (newEmail, password = PASSWORD) =>
    http.post('/users/me/email').send({ email: newEmail, password });
  const confirmCode = (code) => http.post('/users/me/email/confirm').send({ code });
  return {
    ...account,
    code: server.getLatestCode(email, CONFIRMATION_CODE),
    disownPath: server.getLatestCode(email, /(?<=https:\/\/api\.example\.com)\/disown-email\S+/),
    getProfile: async () => (await http.get('/users/me').expect(200)).body,
    requestChange,
    confirmCode,
    async changeEmail(newEmail = createEmail()) {
      await requestChange(newEmail).expect(204);
      await confirmCode(server.getLatestCode(newEmail, CONFIRMATION_CODE)).expect(200);
      return newEmail;
    },
  };
}

async function createDisownedAccount() {
  const account = await createUnconfirmedAccount();
  await server.http.post(account.disownPath).expect(200);
  return account;
}

describe('address confirmation', () => {
  it('signs a new user in, unconfirmed, even if the mail is refused', async () => {
    const { body } = await signUp(server, { email: `${createEmail()}.invalid` }).expect(200);

    expect(body.user.emailStatus).toBe('unconfirmed');
  });

  it('accepts the mailed code as people type it', async () => {
    const { code, confirmCode, getProfile } = await createUnconfirmedAccount();

    await confirmCode(` ${code.toLowerCase().replace('-', ' ')}`).expect(200);

    expect((await getProfile()).emailStatus).toBe('confirmed');
  });

  it("rejects another account's code", async () => {
    const [account, other] = [await createUnconfirmedAccount(), await createUnconfirmedAccount()];

    expect((await account.confirmCode(other.code)).body.errorCode).toBe('invalid_code');
  });

  it('rejects an expired code', async () => {
    const { id, code, confirmCode } = await createUnconfirmedAccount();
    await server.orm
      .update(emailCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(emailCodes.userId, id));

    expect((await confirmCode(code)).body.errorCode).toBe('invalid_code');
  });

  it('admits 10 guesses', async () => {
    const { code, confirmCode } = await createUnconfirmedAccount();
    await Promise.all(Array.from({ length: 10 }, () => confirmCode('AAAA').expect(400)));

    expect((await confirmCode(code)).status).toBe(429);
  });

  it('resends codes until the address has had 5', async () => {
    const { http, email } = await createUnconfirmedAccount();

    await Promise.all(Array.from({ length: 7 }, () => http.post('/users/me/email/resend')));

    expect(server.listMessages(email)).toHaveLength(5);
  });

  it('also follows from a password reset', async () => {
    const { email } = await createUnconfirmedAccount();

    const { body } = await confirmReset(server, email, await receiveResetCode(server, email));

    expect(body.user.emailStatus).toBe('confirmed');
  });
});

describe('"This wasn\'t me"', () => {
  it('changes nothing until the button is pressed', async () => {
    const { disownPath, getProfile } = await createUnconfirmedAccount();

    const page = await server.http.get(disownPath);

    expect(page.text).toContain('<form method="post">');
    expect((await getProfile()).emailStatus).toBe('unconfirmed');
  });

  it('keeps the user signed in, and tells their app', async () => {
    const { getProfile } = await createDisownedAccount();

    expect((await getProfile()).emailStatus).toBe('disowned');
  });

  it('stops reset and confirmation mail', async () => {
    const { email, http, requestChange } = await createDisownedAccount();

    await requestReset(server, email).expect(204);
    await http.post('/users/me/email/resend').expect(409);
    await requestChange(email).expect(409);
    await server.waitForTasks();

    expect(server.listMessages(email)).toHaveLength(1);
  });

  it('ends the codes that the address already has', async () => {
    const { email, code, confirmCode, disownPath } = await createUnconfirmedAccount();
    const resetCode = await receiveResetCode(server, email);

    await server.http.post(disownPath);

    expect((await confirmReset(server, email, resetCode)).status).toBe(400);
    expect((await confirmCode(code)).status).toBe(400);
  });

  it('lets the holder sign up, and each password opens its own account', async () => {
    const { id, email } = await createDisownedAccount();

    const holder = await createAccount(server, { email, password: 'holder password' });

    expect((await signIn(server, email, 'holder password')).body.user.id).toBe(holder.id);
    expect((await signIn(server, email)).body.user.id).toBe(id);
  });

  it('restores resets once the user has given another address', async () => {
    const { id, changeEmail } = await createDisownedAccount();
    const email = await changeEmail();

    const { body } = await confirmReset(server, email, await receiveResetCode(server, email));

    expect(body.user.id).toBe(id);
  });

  it.each([
    ['confirmed', (account) => account.confirmCode(account.code)],
    ['changed', (account) => account.changeEmail()],
  ])('does nothing after the address was %s', async (_description, settleAddress) => {
    const account = await createUnconfirmedAccount();
    await settleAddress(account);

    await server.http.post(account.disownPath);

    expect((await account.getProfile()).emailStatus).toBe('confirmed');
  });

  it('does nothing with a wrong signature', async () => {
    const { id, getProfile } = await createUnconfirmedAccount();

    await server.http.post(`/disown-email?token=${id}.${'A'.repeat(43)}`);

    expect((await getProfile()).emailStatus).toBe('unconfirmed');
  });
});

describe('address change', () => {
  it('needs the password', async () => {
    const { requestChange } = await createUnconfirmedAccount();

    const response = await requestChange(createEmail(), 'wrong password');

    expect(response.body).toMatchObject({ statusCode: 403, errorCode: 'wrong_password' });
  });

  it('keeps the old address until the code is entered', async () => {
    const { email, requestChange, getProfile } = await createUnconfirmedAccount();

    await requestChange(createEmail()).expect(204);

    expect((await getProfile()).email).toBe(email);
  });

  it('moves sign-in to the new address', async () => {
    const { email, changeEmail } = await createUnconfirmedAccount();

    const newEmail = await changeEmail();

    expect((await signIn(server, email)).status).toBe(401);
    expect((await signIn(server, newEmail)).status).toBe(200);
  });

  it("ends the old address's reset codes", async () => {
    const { email, changeEmail } = await createUnconfirmedAccount();
    const resetCode = await receiveResetCode(server, email);

    const newEmail = await changeEmail();

    expect((await confirmReset(server, newEmail, resetCode)).status).toBe(400);
  });

  it('reaches companions', async () => {
    const account = await createUnconfirmedAccount();
    const trip = await createSharedTrip(server);
    await trip.addCompanion('viewer', account);

    const inviteEmail = await account.changeEmail();

    expect(await trip.listCompanions()).toMatchObject([{ inviteEmail }]);
  });

  it("refuses another account's address", async () => {
    const { requestChange } = await createUnconfirmedAccount();
    const { email } = await server.createUser();

    expect((await requestChange(email)).body.errorCode).toBe('email_taken');
  });

  it('refuses an address that was registered after its code was sent', async () => {
    const { requestChange, confirmCode } = await createUnconfirmedAccount();
    const email = createEmail();
    await requestChange(email);
    const code = server.getLatestCode(email, CONFIRMATION_CODE);
    await createAccount(server, { email });

    expect((await confirmCode(code)).body.errorCode).toBe('email_taken');
  });
});
