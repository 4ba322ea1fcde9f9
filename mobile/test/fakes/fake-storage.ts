import type { KeychainService, SettingsStorage } from '../../src/platform/storage-services';

export interface FakeKeychain extends KeychainService {
  secret: string | null;
}

export function createFakeKeychain(): FakeKeychain {
  const fake: FakeKeychain = {
    secret: null,
    readSecret: async () => fake.secret,
    async writeSecret(secret) {
      fake.secret = secret;
    },
    async deleteSecret() {
      fake.secret = null;
    },
  };
  return fake;
}

export interface FakeSettingsStorage extends SettingsStorage {
  items: Map<string, string>;
}

export function createFakeSettingsStorage(): FakeSettingsStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
