import { loadAdapter } from '../../../test/native/load-adapter';

function loadStorage(RNAsyncStorage) {
  return loadAdapter('settings-storage', { nativeModules: { RNAsyncStorage } }).settingsStorage;
}

it('returns null for a missing key', async () => {
  const storage = loadStorage({ getValues: async () => [] });

  expect(await storage.getItem('missing')).toBeNull();
});

it('rejects a failed write', async () => {
  const storage = loadStorage({ setValues: () => Promise.reject(new Error('disk is full')) });

  await expect(storage.setItem('key', 'value')).rejects.toThrow('disk is full');
});
