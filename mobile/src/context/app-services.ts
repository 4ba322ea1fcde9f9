import type { AxiosAdapter, AxiosInstance } from 'axios';
import { requestTokens } from '../api/auth';
import { createApiClient, type AccessTokenSource } from '../api/client';
import { createConnectionMonitor } from '../api/connection-monitor';
import type { NetworkService } from '../platform/device-services';
import type { PlatformServices } from '../platform/platform-services';
import { ReminderScheduler } from '../reminders/reminder-scheduler';
import { SYSTEM_CLOCK, type Clock } from '../timing/clock';
import type { AppStateSource } from '../sync/sync-engine';
import { Session } from '../session/session';
import { createSettingsStore, type SettingsStore } from '../session/settings-store';
import { TokenStore } from '../session/token-store';

/** What lives as long as the app, whoever is signed in. */
export interface AppServices {
  apiClient: AxiosInstance;
  /** Use this instead of the platform's `network`, whose status can be outdated. */
  network: NetworkService;
  tokens: AccessTokenSource;
  session: Session;
  settings: SettingsStore;
  reminders: ReminderScheduler;
}

type DataPlatform = Pick<
  PlatformServices,
  | 'config'
  | 'database'
  | 'device'
  | 'files'
  | 'keychain'
  | 'network'
  | 'notifications'
  | 'settingsStorage'
>;

export interface AppRuntime {
  appState: AppStateSource;
  clock?: Clock;
  /** Axios chooses its own adapter by default. */
  httpAdapter?: AxiosAdapter;
}

/** Does no I/O. Call `session.restoreSession` to start. */
export function createAppServices(
  platform: DataPlatform,
  { appState, clock = SYSTEM_CLOCK, httpAdapter }: AppRuntime,
): AppServices {
  const settings = createSettingsStore(platform.settingsStorage);
  const tokens: TokenStore = new TokenStore({
    keychain: platform.keychain,
    requestRefresh: (refreshToken) => requestTokens(apiClient, 'refresh', { refreshToken }),
    onRefreshRefused: () => session.endSession({ isExpired: true }),
    onAccountDeleted: (userId) => session.deleteLocalAccount(userId),
  });
  const apiClient = createApiClient(platform.config.apiUrl, tokens, httpAdapter);
  const network = createConnectionMonitor(platform.network, apiClient);
  const session = new Session({ platform, apiClient, network, appState, clock, tokens, settings });
  const reminders = new ReminderScheduler({ platform, session, settings, appState, clock });
  return { apiClient, network, tokens, session, settings, reminders };
}
