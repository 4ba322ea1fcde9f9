import { COMPANION } from '@daybyday/core/test/build-trip';
import { waitUntilIdle } from '../../test/sync/fake-clock';
import { createResponseDelay, interceptRoute, respondWith } from '../../test/sync/request-faults';
import { setUpSharedTrip } from '../../test/sync/shared-trip';
import { sendAuthorizedTransfer } from './client';
import { getApiErrorCode, getHttpStatus } from './errors';

describe('the API client', () => {
  it('shares one refresh between concurrent requests', async () => {
    const { backend, phone } = await setUpSharedTrip();
    backend.expireAccessTokens();

    const responses = await Promise.all(
      [1, 2, 3].map(() => phone.services.apiClient.get('/trips')),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(backend.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('repeats a request with its body after the refresh', async () => {
    const { backend, phone } = await setUpSharedTrip();
    backend.addRoute('POST /echo', ({ body }) => body);
    backend.expireAccessTokens();

    const { data } = await phone.services.apiClient.post('/echo', { text: 'Olá' });

    expect(data).toEqual({ text: 'Olá' });
  });

  it('gives up after a second 401', async () => {
    const { backend, phone } = await setUpSharedTrip();
    phone.interceptRequest = interceptRoute('GET /trips', respondWith(401, '{}'));

    const status = await phone.services.apiClient.get('/trips').catch(getHttpStatus);

    expect(status).toBe(401);
    expect(backend.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it("never repeats one user's request with the next user's token", async () => {
    const { backend, phone } = await setUpSharedTrip();
    const { delayResponse, releaseResponses } = createResponseDelay();
    phone.interceptRequest = interceptRoute('DELETE /users/me', delayResponse);
    backend.expireAccessTokens();
    const request = phone.services.apiClient.delete('/users/me');
    await waitUntilIdle();

    await phone.services.session.signOut();
    await phone.signIn(COMPANION);
    releaseResponses();

    await expect(request).rejects.toThrow('signed out');
    expect(backend.listRequests('DELETE /users/me')).toHaveLength(1);
  });
});

describe('sendAuthorizedTransfer', () => {
  it('repeats the transfer with a new token after a 401', async () => {
    const { tokens } = (await setUpSharedTrip()).phone.services;
    const expiredToken = tokens.getAccessToken();

    const response = await sendAuthorizedTransfer(tokens, async (accessToken) => ({
      status: accessToken === expiredToken ? 401 : 200,
      body: '',
    }));

    expect(response.status).toBe(200);
  });

  it("rejects with the response's error code", async () => {
    const { tokens } = (await setUpSharedTrip()).phone.services;
    const startTransfer = async () => ({ status: 413, body: '{"errorCode":"too_large"}' });

    const errorCode = await sendAuthorizedTransfer(tokens, startTransfer).catch(getApiErrorCode);

    expect(errorCode).toBe('too_large');
  });
});
