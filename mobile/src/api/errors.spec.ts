import { DROP_REQUEST, respondWith } from '../../test/sync/request-faults';
import { setUpSharedTrip } from '../../test/sync/shared-trip';
import { getErrorMessage } from './errors';

describe('getErrorMessage', () => {
  it.each([
    ['no response', DROP_REQUEST, "Can't reach the server"],
    ['a Wi-Fi login page', respondWith(200, '<html>Log in</html>'), "Can't reach the server"],
    ["a proxy's error", respondWith(502, '{}'), "Can't reach the server"],
    ['a known code', respondWith(429, '{"errorCode":"rate_limited"}'), 'Too many attempts'],
    ['an unknown code', respondWith(400, '{"errorCode":"new_code"}'), 'Something went wrong'],
  ])('words %s', async (_name, interceptor, expectedMessage) => {
    const { phone } = await setUpSharedTrip();
    phone.interceptRequest = interceptor;

    const message = await phone.services.apiClient.get('/trips').catch(getErrorMessage);

    expect(message).toContain(expectedMessage);
  });

  it("hides a programming error's message", () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });
});
