import { createId, MAX_EARLIER_ACCESS_TOKENS } from '@daybyday/core';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { SettingsStorage } from '../platform/storage-services';

export interface ReminderPreferences {
  areRemindersEnabled: boolean;
  defaultReminderOffsetMin: number;
}

const DEFAULT_REMINDERS: ReminderPreferences = {
  areRemindersEnabled: true,
  defaultReminderOffsetMin: 30,
};

export interface Settings {
  deviceId: string | null;
  remindersByUserId: Partial<Record<string, ReminderPreferences>>;
  /** What version 1 stored for all users of the phone. */
  version1Reminders: ReminderPreferences | null;
  /** The users who agreed, on this device, to send trip data to the AI provider. */
  aiConsentUserIds: readonly string[];
  /** Access tokens that the server no longer accepts. See `earlierAccessTokens` in a sign-up. */
  endedSignIns: readonly { userId: string; accessToken: string }[];
  /** Returns the random id by which the server tells this phone's sign-ins from a stranger's. */
  ensureDeviceId: () => string;
  updateReminders: (userId: string, changes: Partial<ReminderPreferences>) => void;
  /** Gives a user their first preferences: `version1Reminders` if they have used this phone before. */
  initializeReminders: (userId: string, isReturningUser: boolean) => void;
  setAiConsent: (userId: string, hasConsent: boolean) => void;
  /** A null `accessToken` removes the user's entry. */
  setEndedSignIn: (userId: string, accessToken: string | null) => void;
  deleteUserSettings: (userId: string) => void;
}

export type SettingsStore = Mutate<StoreApi<Settings>, [['zustand/persist', unknown]]>;

export function getReminderPreferences(settings: Settings, userId: string): ReminderPreferences {
  return settings.remindersByUserId[userId] ?? DEFAULT_REMINDERS;
}

function migrateVersion1Settings(stored: unknown): Partial<Settings> {
  const { aiConsentUserIds, ...version1Reminders } = stored as ReminderPreferences &
    Pick<Settings, 'aiConsentUserIds'>;
  return { aiConsentUserIds, version1Reminders };
}

/** The store holds the defaults until `persist.rehydrate` resolves. */
export function createSettingsStore(storage: SettingsStorage): SettingsStore {
  return createStore<Settings>()(
    persist(
      (set, get) => ({
        deviceId: null,
        remindersByUserId: {},
        version1Reminders: null,
        aiConsentUserIds: [],
        endedSignIns: [],
        ensureDeviceId: () => {
          const deviceId = get().deviceId ?? createId();
          set({ deviceId });
          return deviceId;
        },
        updateReminders: (userId, changes) => {
          const preferences = { ...getReminderPreferences(get(), userId), ...changes };
          set({ remindersByUserId: { ...get().remindersByUserId, [userId]: preferences } });
        },
        initializeReminders: (userId, isReturningUser) => {
          const { remindersByUserId, version1Reminders, updateReminders } = get();
          if (!remindersByUserId[userId]) {
            updateReminders(userId, isReturningUser ? { ...version1Reminders } : {});
          }
        },
        setAiConsent: (userId, hasConsent) =>
          set(({ aiConsentUserIds }) => {
            const otherIds = aiConsentUserIds.filter((id) => id !== userId);
            return { aiConsentUserIds: hasConsent ? [...otherIds, userId] : otherIds };
          }),
        setEndedSignIn: (userId, accessToken) => {
          const endedSignIns = get()
            .endedSignIns.filter((signIn) => signIn.userId !== userId)
            .concat(accessToken === null ? [] : { userId, accessToken });
          set({ endedSignIns: endedSignIns.slice(-MAX_EARLIER_ACCESS_TOKENS) });
        },
        deleteUserSettings: (userId) => {
          get().setAiConsent(userId, false);
          set({ remindersByUserId: { ...get().remindersByUserId, [userId]: undefined } });
        },
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
        version: 2,
        migrate: migrateVersion1Settings,
      },
    ),
  );
}
