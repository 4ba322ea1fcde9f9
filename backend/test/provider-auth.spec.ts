import { eq } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { IdentityTokenSigner } from '../../dev/backend/local-issuer-tokens.ts';
import { appleTokens } from '../src/auth/providers/apple-tokens.table.ts';
import { startAccountsServer } from './support/accounts-server.ts';
import { createEmail, signIn } from './support/test-accounts.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);
afterEach(() => {
  server.issuer.isAvailable = true;
});

function postCredential(provider: string, credential: object, { http } = server) {
  return http.post(`/auth/${provider}`).send(credential);
}

describe.each(['apple', 'google'] as const)('%s sign-in', (provider) => {
  async function signInWithClaims(claims: Record<string, unknown>) {
    return postCredential(provider, await server.buildCredential(provider, { claims }));
  }

  it('creates an account', async () => {
    const email = createEmail();

    const response = await signInWithClaims({ email });

    expect(response.body.user).toMatchObject({ provider, email });
  });

  it("finds the subject's account after its address has changed", async () => {
    const [sub, email] = [createEmail(), createEmail()];
    const firstResponse = await signInWithClaims({ sub });

    const response = await signInWithClaims({ sub, email });

    expect(response.body.user).toEqual({ ...firstResponse.body.user, email });
  });

  it('keeps the stored address when the token has none', async () => {
    const [sub, email] = [createEmail(), createEmail()];
    await signInWithClaims({ sub, email });

    const response = await signInWithClaims({ sub, email: undefined });

    expect(response.body.user.email).toBe(email);
  });

  it('does not merge with the email account of the same address', async () => {
    const emailUser = await server.createUser();

    const response = await signInWithClaims({ email: emailUser.email });

    expect(response.body.user.id).not.toBe(emailUser.id);
  });

  it('creates no password sign-in', async () => {
    const { body } = await signInWithClaims({});

    expect((await signIn(server, body.user.email)).status).toBe(401);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    const response = await signInWithClaims(claims);

    expect(response.body).toMatchObject({ statusCode: 401, errorCode: 'invalid_credentials' });
  });

  it.each<[string, (token: string) => string | Promise<string>]>([
    ['is not a JWT', () => 'text'],
    ['is unsigned', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['has a wrong signature', (token) => `${token.slice(0, -8)}AAAAAAAA`],
    [
      'is signed with an unpublished key',
      (token) =>
        new IdentityTokenSigner().signToken(server.issuer.url, {
          provider,
          email: '',
          claims: decodeJwt(token),
        }),
    ],
  ])('rejects a token that %s', async (_description, alterToken) => {
    const credential = await server.buildCredential(provider);
    const identityToken = await alterToken(credential.identityToken);

    const response = await postCredential(provider, { ...credential, identityToken });

    expect(response.status).toBe(401);
  });

  it('reports that the keys cannot be fetched', async () => {
    const coldServer = await startAccountsServer();
    onTestFinished(coldServer.stopServer);
    coldServer.issuer.isAvailable = false;

    const response = await postCredential(
      provider,
      await coldServer.buildCredential(provider),
      coldServer,
    );

    expect(response.body).toMatchObject({ statusCode: 503, errorCode: 'provider_unavailable' });
  });

  it('reports that the provider is not configured', async () => {
    const bareServer = await startAccountsServer({
      APPLE_BUNDLE_ID: '',
      APPLE_SERVICES_ID: '',
      GOOGLE_CLIENT_IDS: '',
    });
    onTestFinished(bareServer.stopServer);

    const response = await postCredential(
      provider,
      await bareServer.buildCredential(provider),
      bareServer,
    );

    expect(response.body).toMatchObject({
      errorCode: 'provider_unavailable',
      message: expect.stringContaining('not configured'),
    });
  });
});

describe('Google profile', () => {
  it('supplies the name', async () => {
    const credential = await server.buildCredential('google', { claims: { name: 'Inês Costa' } });

    const response = await postCredential('google', credential);

    expect(response.body.user.displayName).toBe('Inês Costa');
  });
});

describe('Apple credential', () => {
  it('keeps the name, which Apple sends only the first time', async () => {
    const email = createEmail();
    const firstCredential = await server.buildCredential('apple', { email });
    await postCredential('apple', { ...firstCredential, displayName: 'Inês Costa' });

    const response = await postCredential(
      'apple',
      await server.buildCredential('apple', { email }),
    );

    expect(response.body.user.displayName).toBe('Inês Costa');
  });

  it("accepts Android's web flow, whose code is bound to the redirect URI", async () => {
    const credential = await server.buildCredential('apple', {
      claims: { aud: server.config.APPLE_SERVICES_ID },
    });

    expect((await postCredential('apple', credential)).status).toBe(200);
  });

  it("rejects the token's own nonce digest as the raw nonce", async () => {
    const credential = await server.buildCredential('apple');
    const { nonce } = decodeJwt(credential.identityToken);

    expect((await postCredential('apple', { ...credential, nonce })).status).toBe(401);
  });

  it('rejects a token without a nonce', async () => {
    const credential = await server.buildCredential('apple', { claims: { nonce: undefined } });

    expect((await postCredential('apple', credential)).status).toBe(401);
  });

  it('works once', async () => {
    const credential = await server.buildCredential('apple');
    await postCredential('apple', credential).expect(200);

    expect((await postCredential('apple', credential)).status).toBe(401);
  });

  it("rejects another user's authorization code", async () => {
    const credential = await server.buildCredential('apple');
    const { authorizationCode } = await server.buildCredential('apple');

    expect((await postCredential('apple', { ...credential, authorizationCode })).status).toBe(401);
  });

  it('reports an outage of the code exchange while the keys are cached', async () => {
    await postCredential('apple', await server.buildCredential('apple')).expect(200);
    server.issuer.isAvailable = false;

    const response = await postCredential('apple', await server.buildCredential('apple'));

    expect(response.body).toMatchObject({
      errorCode: 'provider_unavailable',
      message: expect.stringContaining('code exchange'),
    });
  });

  it("stores Apple's refresh token encrypted", async () => {
    const { body } = await postCredential('apple', await server.buildCredential('apple'));

    const [row] = await server.orm
      .select()
      .from(appleTokens)
      .where(eq(appleTokens.userId, body.user.id));

    expect(row.encryptedToken).not.toContain(server.issuer.apple.issuedTokens.at(-1));
  });
});
