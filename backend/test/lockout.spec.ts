import { createId } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { UNKNOWN_DEVICE_LIMIT } from '../src/rate-limits/limits.ts';
import { RateLimitsService } from '../src/rate-limits/rate-limits.service.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createAccount, PASSWORD } from './support/test-accounts.ts';
import { confirmReset, receiveResetCode, requestReset } from './support/test-password-reset.ts';

const server = await startAccountsServer({ TRUSTED_PROXY_COUNT: '1' });
afterAll(server.stopServer);

const deviceId = createId();

async function getSignInStatus(email, { clientAddress = '192.0.2.1', ...fields } = {}) {
  const response = await server.http
    .post('/auth/email')
    .set('X-Forwarded-For', clientAddress)
    .send({ mode: 'signIn', email, password: PASSWORD, ...fields });
  return response.status;
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, () => sendRequest()));
}

function guessPasswords(email, fields = {}) {
  return repeatRequest(20, () => getSignInStatus(email, { password: 'wrong password', ...fields }));
}

/** Has the effect of guesses from many networks, without their bcrypt work. */
function exhaustAddressLimit(email) {
  return repeatRequest(UNKNOWN_DEVICE_LIMIT.maxAttempts, () =>
    server.application.get(RateLimitsService).consumeAttempt(UNKNOWN_DEVICE_LIMIT, email),
  );
}

describe("after a stranger's attempts, the owner", () => {
  it('signs in from another network', async () => {
    const { email } = await createAccount(server);
    await guessPasswords(email);

    expect(await getSignInStatus(email, { clientAddress: '192.0.2.2' })).toBe(200);
  });

  it('signs in on a known phone, on any network', async () => {
    const { email } = await createAccount(server, { deviceId });
    await exhaustAddressLimit(email);
    await guessPasswords(email);

    expect(await getSignInStatus(email, { deviceId })).toBe(200);
  });

  it('resets the password after 20 wrong codes', async () => {
    const { email } = await server.createUser();
    const code = await receiveResetCode(server, email);
    await repeatRequest(20, () => confirmReset(server, email, 'AAAAA-AAAAA'));

    expect((await confirmReset(server, email, code)).status).toBe(200);
  });

  it('resets the password after 20 reset requests', async () => {
    const { email } = await server.createUser();
    await repeatRequest(20, () => requestReset(server, email));

    const response = await confirmReset(server, email, await receiveResetCode(server, email));

    expect(response.status).toBe(200);
  });
});

describe('password guessing', () => {
  it('is bounded across networks', async () => {
    const { email } = await server.createUser();
    await exhaustAddressLimit(email);

    expect(await getSignInStatus(email, { clientAddress: '192.0.2.3' })).toBe(429);
  });

  it('is bounded on a known phone', async () => {
    const { email } = await createAccount(server, { deviceId });
    await guessPasswords(email, { deviceId });

    expect(await getSignInStatus(email, { deviceId })).toBe(429);
  });

  it("gains nothing from another account's known phone", async () => {
    await createAccount(server, { deviceId });
    const { email } = await server.createUser();
    await exhaustAddressLimit(email);

    expect(await getSignInStatus(email, { deviceId })).toBe(429);
  });
});
