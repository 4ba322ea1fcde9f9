import { buildConfigModule, loadAdapter } from '../../../test/native/load-adapter';

const WEB_SETTINGS = { GOOGLE_WEB_CLIENT_ID: 'web' };
const ALL_SETTINGS = {
  ...WEB_SETTINGS,
  GOOGLE_IOS_CLIENT_ID: 'ios',
  GOOGLE_IOS_URL_SCHEME: 'scheme',
};

function createProvider({ os = 'android', settings = WEB_SETTINGS, ...methods } = {}) {
  const RNGoogleSignin = {
    getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
    configure: async () => {},
    playServicesAvailable: async () => true,
    signIn: async () => ({ idToken: 'token' }),
    signOut: jest.fn(),
    ...methods,
  };
  const nativeModules = { RNGoogleSignin, RNCConfigModule: buildConfigModule(settings) };
  return {
    provider: loadAdapter('google-sign-in', { os, nativeModules }).createGoogleSignIn(),
    RNGoogleSignin,
  };
}

it('returns the identity token', async () => {
  expect(await createProvider().provider.requestCredential()).toEqual({ identityToken: 'token' });
});

it('forgets the account, so that the next sign-in offers a choice', async () => {
  const { provider, RNGoogleSignin } = createProvider();

  await provider.requestCredential();

  expect(RNGoogleSignin.signOut).toHaveBeenCalled();
});

it('returns null when the user cancels', async () => {
  const { provider } = createProvider({ signIn: () => Promise.reject({ code: '12501' }) });

  expect(await provider.requestCredential()).toBeNull();
});

it('rejects on a phone without Play services', async () => {
  const { provider } = createProvider({
    playServicesAvailable: () => Promise.reject(new Error('Play services not available')),
  });

  await expect(provider.requestCredential()).rejects.toThrow('Play services');
});

it('names the setting when Google returns no token', async () => {
  const { provider } = createProvider({ signIn: async () => ({ idToken: null }) });

  await expect(provider.requestCredential()).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
});

it.each([
  ['android', {}, false],
  ['android', WEB_SETTINGS, true],
  ['ios', WEB_SETTINGS, false],
  ['ios', ALL_SETTINGS, true],
])('on %s with %j, isAvailable is %p', (os, settings, expected) => {
  expect(createProvider({ os, settings }).provider.isAvailable).toBe(expected);
});
