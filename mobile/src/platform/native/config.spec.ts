import { buildConfigModule, loadAdapter } from '../../../test/native/load-adapter';

function readConfig({ environment = {}, isRelease = false, metroHost = 'localhost', os = 'ios' }) {
  const SourceCode = {
    getConstants: () => ({ scriptURL: `http://${metroHost}:8081/index.bundle` }),
  };
  const nativeModules = { SourceCode, RNCConfigModule: buildConfigModule(environment) };
  const { readAppConfig } = loadAdapter('config', { os, nativeModules });
  jest.replaceProperty(globalThis, '__DEV__', !isRelease);
  return readAppConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'defaults to the Metro host %s in a debug build',
  (metroHost) => {
    expect(readConfig({ metroHost }).apiUrl).toBe(`http://${metroHost}:3001`);
  },
);

it('removes a trailing slash and spaces from API_URL', () => {
  const environment = { API_URL: 'https://api.example.com/ ' };

  expect(readConfig({ environment, isRelease: true }).apiUrl).toBe('https://api.example.com');
});

it.each([undefined, '', 'http://api.example.com'])(
  'rejects API_URL %p in a release build',
  (API_URL) => {
    expect(() => readConfig({ environment: { API_URL }, isRelease: true })).toThrow('https://');
  },
);

it.each([
  ['ios', true],
  ['android', false],
])('with only an iOS Maps key, hasMapsKey on %s is %p', (os, expected) => {
  const environment = { GOOGLE_MAPS_IOS_API_KEY: 'key', GOOGLE_MAPS_ANDROID_API_KEY: '' };

  expect(readConfig({ environment, os }).hasMapsKey).toBe(expected);
});
