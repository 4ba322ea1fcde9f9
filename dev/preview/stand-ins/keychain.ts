import type { KeychainService } from '../../../mobile/src/platform/storage-services';

const STORAGE_KEY = 'keychain.secret';

export const keychain: KeychainService = {
  readSecret: async () => localStorage.getItem(STORAGE_KEY),
  writeSecret: async (secret) => localStorage.setItem(STORAGE_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(STORAGE_KEY),
};
