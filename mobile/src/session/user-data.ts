import type { User } from '@daybyday/core';
import type { AxiosInstance } from 'axios';
import type { AccessTokenSource } from '../api/client';
import { createMediaApi } from '../api/media';
import { createTripsApi } from '../api/trips';
import { DeviceValueStore } from '../database/device-values';
import { expireHistory } from '../database/expire-history';
import { ReplicaStore } from '../database/replica-store';
import { readTripSummaries } from '../database/trip-queries';
import { TripStore } from '../database/trip-store';
import { getDatabaseFileName, openUserDatabase } from '../database/user-database';
import { ConversationRegistry } from '../guide/conversation-registry';
import { createMediaServices, type MediaServices } from '../media/media-services';
import type { NetworkService } from '../platform/device-services';
import type { PlatformServices } from '../platform/platform-services';
import type { Clock } from '../timing/clock';
import { readNotices } from '../sync/notice-rows';
import { NoticeStore } from '../sync/notice-store';
import { SyncEngine, type AppStateSource } from '../sync/sync-engine';
import { TripSynchronizer } from '../sync/trip-synchronizer';
import type { SettingsStore } from './settings-store';
import { getTripDirectory, getUserDirectory } from '../database/user-files';

/** The stores of one signed-in user. Nothing in them is shared with another user. */
export interface UserData {
  userId: string;
  trips: TripStore;
  sync: SyncEngine;
  notices: NoticeStore;
  deviceValues: DeviceValueStore;
  media: MediaServices;
  conversations: ConversationRegistry;
  /** Stops sync, cancels all requests, and closes the database after the queued writes. */
  closeStores(): Promise<void>;
}

export interface UserDataDependencies {
  platform: Pick<PlatformServices, 'config' | 'database' | 'files'>;
  apiClient: AxiosInstance;
  network: NetworkService;
  tokens: AccessTokenSource;
  settings: SettingsStore;
  appState: AppStateSource;
  clock: Clock;
}

/** Reads the trip summaries and the notices, but no trip's records, and starts sync. */
export async function openUserData(
  { platform, apiClient, network, tokens, settings, appState, clock }: UserDataDependencies,
  user: User,
): Promise<UserData> {
  const database = await openUserDatabase(platform.database, user.id);
  await expireHistory(database, clock);
  const replicas = new ReplicaStore(database, user, await readTripSummaries(database));
  const deviceValues = new DeviceValueStore(database, replicas);
  const storage = { database, replicas, deviceValues, clock };
  const trips = new TripStore({
    ...storage,
    onOpQueued: (tripId) => sync.scheduleTripSync(tripId),
  });
  const notices = new NoticeStore(database, trips, await readNotices(database));

  const abortController = new AbortController();
  const synchronizer = new TripSynchronizer({
    ...storage,
    notices,
    api: createTripsApi(apiClient, abortController.signal),
    deleteTripFiles: (tripId) => platform.files.deletePath(getTripDirectory(user.id, tripId)),
    requeueUploads: (tripId, state) => media.requeueUploads(tripId, state),
  });
  const sync: SyncEngine = new SyncEngine({ synchronizer, network, appState, clock });
  sync.startSync();

  const mediaApi = createMediaApi(platform, tokens);
  const media: MediaServices = createMediaServices({
    ...storage,
    trips,
    sync,
    appState,
    fileService: platform.files,
    api: mediaApi,
    signal: abortController.signal,
  });
  const conversations = new ConversationRegistry({
    userId: user.id,
    apiClient,
    sync,
    trips,
    deviceValues,
    files: platform.files,
    mediaApi,
    mediaFiles: media.files,
    hasConsent: () => settings.getState().aiConsentUserIds.includes(user.id),
  });

  function closeStores(): Promise<void> {
    sync.stopSync();
    conversations.cancelTasks();
    abortController.abort();
    return database.closeConnection();
  }
  return { userId: user.id, trips, sync, notices, deviceValues, media, conversations, closeStores };
}

/** Deletes the user's database and files. Their stores must be closed. */
export async function deleteUserData(
  platform: UserDataDependencies['platform'],
  userId: string,
): Promise<void> {
  await Promise.all([
    platform.database.deleteDatabase(getDatabaseFileName(userId)),
    platform.files.deletePath(getUserDirectory(userId)),
    platform.files.clearCache(),
  ]);
}
