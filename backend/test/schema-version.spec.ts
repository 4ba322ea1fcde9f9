import { SCHEMA_VERSION, SCHEMA_VERSION_HEADER } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.stopServer);

describe(SCHEMA_VERSION_HEADER, () => {
  it.each([
    ['an app that is too old', 0, 426, 'update_required'],
    ['an app that is newer than the server', SCHEMA_VERSION + 1, 503, 'server_outdated'],
    ['a value that is not a version', 'latest', 400, 'invalid_request'],
  ])('refuses %s', async (_case, version, statusCode, errorCode) => {
    const response = await user.http.post('/sync').set(SCHEMA_VERSION_HEADER, String(version));

    expect(response).toMatchObject({ statusCode, body: { errorCode } });
  });

  it("serves a request without the header, and states the server's version", async () => {
    const response = await user.http.get('/trips').expect(200);

    expect(response.body.schemaVersion).toBe(SCHEMA_VERSION);
  });
});
