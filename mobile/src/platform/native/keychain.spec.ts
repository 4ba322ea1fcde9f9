import { createFakeSettingsStorage } from '../../../test/fakes/fake-storage';
import { loadAdapter } from '../../../test/native/load-adapter';

function createKeychain() {
  let credentials = false;
  const nativeModule = {
    setGenericPasswordForOptions: jest.fn(async (_options, username, password) => {
      credentials = { username, password };
      return { storage: 'keychain' };
    }),
    getGenericPasswordForOptions: async () => credentials,
    async resetGenericPasswordForOptions() {
      credentials = false;
    },
  };
  const settingsStorage = createFakeSettingsStorage();
  const adapter = loadAdapter('keychain', { nativeModules: { RNKeychainManager: nativeModule } });
  return {
    keychain: adapter.createKeychainService(settingsStorage),
    settingsStorage,
    nativeModule,
  };
}

it('reads the secret that it wrote', async () => {
  const { keychain } = createKeychain();

  await keychain.writeSecret('tokens');

  expect(await keychain.readSecret()).toBe('tokens');
});

it('binds the secret to the device without requiring biometrics', async () => {
  const { keychain, nativeModule } = createKeychain();

  await keychain.writeSecret('tokens');

  expect(nativeModule.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('returns null after the secret is deleted', async () => {
  const { keychain } = createKeychain();
  await keychain.writeSecret('tokens');

  await keychain.deleteSecret();

  expect(await keychain.readSecret()).toBeNull();
});

it('discards a secret that an earlier installation left', async () => {
  const { keychain, settingsStorage, nativeModule } = createKeychain();
  await keychain.writeSecret('tokens');

  settingsStorage.items.clear();

  expect(await keychain.readSecret()).toBeNull();
  expect(await nativeModule.getGenericPasswordForOptions()).toBe(false);
});

it('rejects when the library resolves a write with false', async () => {
  const { keychain, nativeModule } = createKeychain();
  nativeModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.writeSecret('tokens')).rejects.toThrow('did not store');
});
