import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { SettingsStorage } from '../platform/storage-services';

const DEFAULT_REMINDER_OFFSET_MINUTES = 30;

export interface Settings {
  areRemindersEnabled: boolean;
  defaultReminderOffsetMin: number;
  /** The users who agreed, on this device, to send trip data to the AI provider. */
  aiConsentUserIds: readonly string[];
  setRemindersEnabled: (areRemindersEnabled: boolean) => void;
  setDefaultReminderOffset: (defaultReminderOffsetMin: number) => void;
  setAiConsent: (userId: string, hasConsent: boolean) => void;
}

export type SettingsStore = Mutate<StoreApi<Settings>, [['zustand/persist', unknown]]>;

/** The store holds the defaults until `persist.rehydrate` resolves. */
export function createSettingsStore(storage: SettingsStorage): SettingsStore {
  return createStore<Settings>()(
    persist(
      (set) => ({
        areRemindersEnabled: true,
        defaultReminderOffsetMin: DEFAULT_REMINDER_OFFSET_MINUTES,
        aiConsentUserIds: [],
        setRemindersEnabled: (areRemindersEnabled) => set({ areRemindersEnabled }),
        setDefaultReminderOffset: (defaultReminderOffsetMin) => set({ defaultReminderOffsetMin }),
        setAiConsent: (userId, hasConsent) =>
          set(({ aiConsentUserIds }) => {
            const otherIds = aiConsentUserIds.filter((id) => id !== userId);
            return { aiConsentUserIds: hasConsent ? [...otherIds, userId] : otherIds };
          }),
      }),
      { name: 'settings', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
}
