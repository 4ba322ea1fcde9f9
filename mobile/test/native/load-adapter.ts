// Core does not depend on the OS and is slow to load, so it survives `jest.resetModules`.
let core;
jest.doMock('@daybyday/core', () => (core ??= jest.requireActual('@daybyday/core')));

/**
 * Loads a file of src/platform/native afresh on the given OS. Its libraries run their real
 * JavaScript on top of `nativeModules`.
 */
export function loadAdapter(fileName, { os = 'ios', apiLevel = 34, nativeModules = {} } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = os;
  Platform.select = (choices) => choices[os] ?? choices.native ?? choices.default;
  Object.defineProperty(Platform, 'Version', { value: apiLevel });
  Object.assign(NativeModules, nativeModules);
  return jest.requireActual(`../../src/platform/native/${fileName}`);
}

/** Returns the `react-native` module that the last loaded adapter uses. */
export function getReactNative() {
  return jest.requireActual('react-native');
}

export function buildConfigModule(config) {
  return { getConfig: () => ({ config }) };
}

export function buildEmitterModule(methods) {
  return { addListener() {}, removeListeners() {}, ...methods };
}

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}
