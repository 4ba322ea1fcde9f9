import { createStore } from 'zustand/vanilla';
import pLimit from 'p-limit';
import { getErrorMessage, isVersionError } from '../api/errors';
import type { NetworkService } from '../platform/device-services';
import { computeRetryDelayMs, type BackoffPolicy } from '../timing/backoff';
import type { Clock } from '../timing/clock';
import { coalesceRuns } from '../timing/coalesce-runs';
import type { TripSynchronizer } from './trip-synchronizer';

const POLL_INTERVAL_MS = 30_000;
/** Lets the screen draw an edit before the request for it is prepared. */
const EDIT_SYNC_DELAY_MS = 100;
const BACKOFF_POLICY: BackoffPolicy = { firstDelayMs: 2_000, maxDelayMs: 60_000 };
const MAX_CONCURRENT_TRIPS = 4;

/** The part of React Native's `AppState` that sync needs. */
export interface AppStateSource {
  readonly currentState: string | null | undefined;
  addEventListener(type: 'change', listener: (state: string) => void): { remove(): void };
}

export interface TripActivity {
  isSyncing: boolean;
  /** Why the last sync failed; null if it succeeded. */
  errorMessage: string | null;
}

interface SyncState {
  isOnline: boolean;
  isFirstSyncRunning: boolean;
  /** Why the trip list could not be fetched while online; null once the server has answered again. */
  pollErrorMessage: string | null;
  /** Whether `pollErrorMessage` asks for an update of the app or the server. */
  needsUpdate: boolean;
  activitiesByTripId: Partial<Record<string, TripActivity>>;
}

type TripFilter = (tripId: string) => boolean;

interface SyncEngineDependencies {
  synchronizer: TripSynchronizer;
  network: NetworkService;
  appState: AppStateSource;
  clock: Clock;
}

/** An automatic sync has no caller to tell. Its failure is in `store`, and it is retried. */
function ignoreFailure(): void {}

/** Decides when each trip syncs: after an edit, on reconnect, on foreground, by poll and by retry. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    isOnline: true,
    isFirstSyncRunning: true,
    pollErrorMessage: null,
    needsUpdate: false,
    activitiesByTripId: {},
  }));
  private readonly dependencies: SyncEngineDependencies;
  private readonly enqueueTripSync = pLimit(MAX_CONCURRENT_TRIPS);
  private readonly requestRunByTripId = new Map<string, () => Promise<void>>();
  private readonly cancelTimerByTripId = new Map<string, () => void>();
  private cancelPollTimer: (() => void) | undefined;
  /** Undefined while the engine is stopped. */
  private removeListeners: (() => void) | undefined;

  constructor(dependencies: SyncEngineDependencies) {
    this.dependencies = dependencies;
  }

  startSync(): void {
    const { network, appState } = this.dependencies;
    const unsubscribeFromNetwork = network.subscribeToStatus((isOnline) =>
      this.handleNetworkChange(isOnline),
    );
    const appStateSubscription = appState.addEventListener('change', (state) =>
      this.handleAppStateChange(state),
    );
    this.removeListeners = () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
    if (appState.currentState !== 'background') {
      this.schedulePoll();
    }
    this.syncAutomatically().then(() => this.store.setState({ isFirstSyncRunning: false }));
  }

  stopSync(): void {
    this.removeListeners?.();
    this.removeListeners = undefined;
    this.cancelPollTimer?.();
    this.cancelTimerByTripId.forEach((cancelTimer) => cancelTimer());
  }

  /** Resolves once the server has answered every edit made so far and its changes are stored. */
  syncTrip(tripId: string): Promise<void> {
    const requestRun =
      this.requestRunByTripId.get(tripId) ?? coalesceRuns(() => this.runTripSync(tripId));
    this.requestRunByTripId.set(tripId, requestRun);
    return requestRun();
  }

  /** Syncs every trip that needs it, then rejects if any of them failed. */
  syncAllTrips(): Promise<void> {
    return this.syncDueTrips(() => true);
  }

  private async syncDueTrips(isTripDue: TripFilter): Promise<void> {
    const tripIds = await this.fetchTripIds();
    const runs = tripIds.map((tripId) =>
      this.enqueueTripSync(async () => {
        if (this.isSyncNeeded(tripId) && isTripDue(tripId)) {
          await this.syncTrip(tripId);
        }
      }),
    );
    await Promise.allSettled(runs);
    await Promise.all(runs);
  }

  private async fetchTripIds(): Promise<string[]> {
    try {
      const tripIds = await this.dependencies.synchronizer.fetchTripIds();
      this.store.setState({ pollErrorMessage: null });
      return tripIds;
    } catch (error) {
      if (this.store.getState().isOnline) {
        this.store.setState({
          pollErrorMessage: getErrorMessage(error),
          needsUpdate: isVersionError(error),
        });
      }
      throw error;
    }
  }

  /** A failed trip syncs again even if it is up to date, which clears its error. */
  private isSyncNeeded(tripId: string): boolean {
    const hasFailed = Boolean(this.store.getState().activitiesByTripId[tripId]?.errorMessage);
    return hasFailed || this.dependencies.synchronizer.isTripOutdated(tripId);
  }

  /** Also runs while `isOnline` is false, because only a response can show that it is outdated. */
  private syncAutomatically(isTripDue: TripFilter = () => true): Promise<void> {
    return this.syncDueTrips(isTripDue).catch(ignoreFailure);
  }

  private handleNetworkChange(isOnline: boolean): void {
    if (isOnline === this.store.getState().isOnline) {
      return;
    }
    this.store.setState({ isOnline });
    if (isOnline) {
      this.syncAutomatically();
    }
  }

  private handleAppStateChange(state: string): void {
    if (state === 'active') {
      this.schedulePoll();
      this.syncAutomatically();
    } else if (state === 'background') {
      this.cancelPollTimer?.();
    }
  }

  private schedulePoll(): void {
    this.cancelPollTimer?.();
    this.cancelPollTimer = this.dependencies.clock.startTimer(() => {
      this.schedulePoll();
      this.syncAutomatically((tripId) => this.isTripIdle(tripId));
    }, POLL_INTERVAL_MS);
  }

  /** A poll leaves alone a trip that is syncing or waiting for its retry. */
  private isTripIdle(tripId: string): boolean {
    const activity = this.store.getState().activitiesByTripId[tripId];
    return !activity?.isSyncing && !this.cancelTimerByTripId.has(tripId);
  }

  /** Replaces the trip's timer. If it fires while offline, the next reconnect syncs instead. */
  scheduleTripSync(tripId: string, delayMs = EDIT_SYNC_DELAY_MS): void {
    this.cancelTripTimer(tripId);
    if (this.removeListeners) {
      const cancelTimer = this.dependencies.clock.startTimer(() => {
        this.cancelTimerByTripId.delete(tripId);
        if (this.store.getState().isOnline) {
          this.syncTrip(tripId).catch(ignoreFailure);
        }
      }, delayMs);
      this.cancelTimerByTripId.set(tripId, cancelTimer);
    }
  }

  private cancelTripTimer(tripId: string): void {
    this.cancelTimerByTripId.get(tripId)?.();
    this.cancelTimerByTripId.delete(tripId);
  }

  private async runTripSync(tripId: string): Promise<void> {
    this.cancelTripTimer(tripId);
    this.setActivity(tripId, { isSyncing: true, errorMessage: null });
    try {
      await this.dependencies.synchronizer.synchronizeTrip(tripId);
      this.store.setState({ pollErrorMessage: null });
      this.setActivity(tripId, { isSyncing: false, errorMessage: null });
    } catch (error) {
      await this.scheduleRetry(tripId);
      this.setActivity(tripId, { isSyncing: false, errorMessage: getErrorMessage(error) });
      throw error;
    }
  }

  /** A trip with nothing to push needs no timer, because the next poll finds it outdated. */
  private async scheduleRetry(tripId: string): Promise<void> {
    try {
      const attemptCount = await this.dependencies.synchronizer.recordFailedAttempt(tripId);
      if (attemptCount > 0) {
        this.scheduleTripSync(tripId, computeRetryDelayMs(BACKOFF_POLICY, attemptCount));
      }
    } catch {
      this.scheduleTripSync(tripId, BACKOFF_POLICY.maxDelayMs);
    }
  }

  private setActivity(tripId: string, activity: TripActivity): void {
    this.store.setState(({ activitiesByTripId }) => ({
      activitiesByTripId: { ...activitiesByTripId, [tripId]: activity },
    }));
  }
}
