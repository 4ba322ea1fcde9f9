import {
  buildConfigModule,
  buildEmitterModule,
  loadAdapter,
} from '../../../test/native/load-adapter';

const WEB_FLOW_SETTINGS = {
  APPLE_SERVICES_ID: 'service',
  APPLE_REDIRECT_URI: 'https://api.test/apple',
};
const IOS_RESPONSE = {
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: { givenName: 'Ana', familyName: 'Reis' },
};
const ANDROID_RESPONSE = {
  id_token: 'token',
  code: 'code',
  user: { name: { firstName: 'Ana', lastName: 'Reis' } },
};

function createProvider(os, getResponse, settings = WEB_FLOW_SETTINGS) {
  const receiveOptions = jest.fn(os === 'ios' ? getResponse : undefined);
  const nativeModules = {
    RNCConfigModule: buildConfigModule(settings),
    RNAppleAuthModule: buildEmitterModule({ isSupported: true, performRequest: receiveOptions }),
    RNAppleAuthModuleAndroid: {
      configure: receiveOptions,
      signIn: getResponse,
      E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
    },
  };
  return {
    provider: loadAdapter('apple-sign-in', { os, nativeModules }).createAppleSignIn(),
    receiveOptions,
  };
}

it.each([
  ['ios', IOS_RESPONSE],
  ['android', ANDROID_RESPONSE],
])('returns the credential with the raw nonce on %s', async (os, response) => {
  const { provider, receiveOptions } = createProvider(os, async () => response);

  expect(await provider.requestCredential()).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: receiveOptions.mock.lastCall[0].nonce,
    displayName: 'Ana Reis',
  });
});

it('omits the name on a later sign-in', async () => {
  const fullName = { givenName: null, familyName: null };
  const { provider } = createProvider('ios', async () => ({ ...IOS_RESPONSE, fullName }));

  expect((await provider.requestCredential()).displayName).toBeUndefined();
});

it.each([
  ['ios', { code: '1001' }],
  ['android', { code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' }],
])('returns null when the user cancels on %s', async (os, error) => {
  const { provider } = createProvider(os, () => Promise.reject(error));

  expect(await provider.requestCredential()).toBeNull();
});

it('rejects a response without an identity token', async () => {
  const { provider } = createProvider('ios', async () => ({
    ...IOS_RESPONSE,
    identityToken: null,
  }));

  await expect(provider.requestCredential()).rejects.toThrow('identityToken');
});

it.each([
  ['ios', {}, true],
  ['android', {}, false],
  ['android', WEB_FLOW_SETTINGS, true],
])('on %s with %j, isAvailable is %p', (os, settings, expected) => {
  expect(createProvider(os, jest.fn(), settings).provider.isAvailable).toBe(expected);
});
