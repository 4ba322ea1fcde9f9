import { MAX_SYNC_REQUEST_BYTES } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.stopServer);

describe('application', () => {
  it('reports readiness without a token', async () => {
    const response = await server.http.get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('documents request bodies in its OpenAPI document', async () => {
    const { body } = await server.http.get('/api-json');

    const { schema } = body.paths['/sync'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['tripId', 'sentAt', 'ops']);
  });

  it('refuses a private route without a token', async () => {
    const response = await server.http.get('/trips');

    expect(response.body).toMatchObject({ statusCode: 401, errorCode: 'unauthorized' });
  });

  it("keeps a poll's response out of HTTP caches", async () => {
    const response = await user.http.get('/trips');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('names the invalid field of a request', async () => {
    const response = await user.http.post('/sync').send({ tripId: 'x' });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('tripId'),
    });
  });

  it('refuses an oversized sync request', async () => {
    const response = await user.http
      .post('/sync')
      .send({ text: 'x'.repeat(MAX_SYNC_REQUEST_BYTES) });

    expect(response.body).toMatchObject({ statusCode: 413, errorCode: 'too_large' });
  });
});
