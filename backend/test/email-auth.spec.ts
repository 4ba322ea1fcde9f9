import { afterAll, describe, expect, it } from 'vitest';
import { DatabaseService } from '../src/database/database.service.ts';
import { getUser } from '../src/users/user-queries.ts';
import { createAccount, createEmail, signIn, signUp } from './support/test-accounts.ts';
import { startAccountsServer } from './support/accounts-server.ts';

const server = await startAccountsServer();
afterAll(() => server.stopServer());

describe('sign-up', () => {
  it('returns an access token for the new account', async () => {
    const email = createEmail();
    const account = await createAccount(server, { email, displayName: ' Zoë ' });

    const response = await account.http.get('/users/me');

    expect(response.body).toEqual({
      id: account.id,
      email,
      emailStatus: 'unconfirmed',
      displayName: 'Zoë',
      provider: 'email',
      createdAt: expect.any(String),
    });
  });

  it.each([undefined, ' '])(
    'takes the name from the address when displayName is %j',
    async (displayName) => {
      const account = await createAccount(server, { displayName });

      expect(`${account.displayName}@example.com`).toBe(account.email);
    },
  );

  it('rejects an address that has an account, in any letter case', async () => {
    const { email } = await server.createUser();

    const response = await signUp(server, { email: email.toUpperCase() });

    expect(response.body).toMatchObject({ statusCode: 409, errorCode: 'email_taken' });
  });

  it('creates one account from two concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all([signUp(server, { email }), signUp(server, { email })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['password', '1234567'],
    ['email', 'alex@example'],
    ['email', 'alex@example.com, sam@example.com'],
    ['displayName', 'A\0'],
  ])('rejects the %s %j and names the field', async (fieldName, value) => {
    const response = await signUp(server, { [fieldName]: value });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining(fieldName),
    });
  });

  it('stores the password as a bcrypt hash', async () => {
    const account = await createAccount(server);

    const user = await getUser(server.application.get(DatabaseService).orm, account.id);

    expect(user.passwordHash).toMatch(/^\$2b\$11\$.{53}$/);
  });
});

describe('sign-in', () => {
  it('ignores letter case and surrounding spaces in the address', async () => {
    const account = await createAccount(server);

    const response = await signIn(server, ` ${account.email.toUpperCase()} `);

    expect(response.body.user.id).toBe(account.id);
  });

  it('answers an unknown address exactly like a wrong password', async () => {
    const account = await createAccount(server);

    const wrongPassword = await signIn(server, account.email, 'wrong password');
    const unknownAddress = await signIn(server, createEmail());

    expect(wrongPassword.body).toMatchObject({ statusCode: 401, errorCode: 'invalid_credentials' });
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('compares the part of a password beyond 72 bytes', async () => {
    const prefix = 'x'.repeat(72);
    const { email } = await createAccount(server, { password: `${prefix}a` });

    expect((await signIn(server, email, `${prefix}b`)).status).toBe(401);
    expect((await signIn(server, email, `${prefix}a`)).status).toBe(200);
  });

  it('accepts a password whose accents are encoded differently', async () => {
    const { email } = await createAccount(server, {
      password: 'pastéis de Belém'.normalize('NFC'),
    });

    const response = await signIn(server, email, 'pastéis de Belém'.normalize('NFD'));

    expect(response.status).toBe(200);
  });
});
