import type { SettingsStorage } from '../../../mobile/src/platform/storage-services';

export const settingsStorage: SettingsStorage = {
  getItem: async (key) => localStorage.getItem(`settings.${key}`),
  setItem: async (key, value) => localStorage.setItem(`settings.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`settings.${key}`),
};
