import { randomUUID } from 'node:crypto';
import type { AuthResponse } from '@daybyday/core';
import supertest from 'supertest';
import type { TestServer, TestUser } from './test-server.ts';

type ServerAddress = Pick<TestServer, 'url' | 'http'>;

export const PASSWORD = 'correct horse battery';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function signUp(server: ServerAddress, fields: object = {}) {
  return server.http
    .post('/auth/email')
    .send({ mode: 'signUp', email: createEmail(), password: PASSWORD, ...fields });
}

export function signIn(
  server: ServerAddress,
  email: string,
  password = PASSWORD,
  deviceId?: string,
) {
  return server.http.post('/auth/email').send({ mode: 'signIn', email, password, deviceId });
}

export function refreshSession(server: ServerAddress, refreshToken: string) {
  return server.http.post('/auth/refresh').send({ refreshToken });
}

/** Returns a client that is signed in with the tokens of an `AuthResponse`. */
export function createClient(
  server: ServerAddress,
  { user, accessToken, refreshToken }: AuthResponse,
): TestUser & { refreshToken: string } {
  const http = supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
  return { ...user, accessToken, refreshToken, http };
}

/** Signs up through the API, so unlike `createUser` the account has a password and a session. */
export async function createAccount(server: ServerAddress, fields: object = {}) {
  const response = await signUp(server, fields).expect(200);
  return createClient(server, response.body);
}
