import type { TripsState } from '../database/trips-state';
import type { Clock } from '../timing/clock';
import { coalesceRuns } from '../timing/coalesce-runs';
import type { AppStateSource, SyncEngine } from '../sync/sync-engine';
import { reconcileFiles, type ReconcileDependencies } from './reconcile-files';
import { TransferQueue } from './transfer-queue';

const MAX_CONCURRENT_UPLOADS = 1;
const MAX_CONCURRENT_DOWNLOADS = 3;

export interface TransferEngineDependencies extends ReconcileDependencies {
  sync: SyncEngine;
  appState: AppStateSource;
  clock: Clock;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}

/** Decides when files are transferred: at launch, after a pull, on reconnect and on foreground. */
export class TransferEngine {
  readonly uploadQueue: TransferQueue;
  private readonly dependencies: TransferEngineDependencies;
  private readonly downloadQueue: TransferQueue;
  private readonly outdatedTripIds = new Set<string>();
  private readonly requestReconciliation = coalesceRuns(() => this.reconcileOutdatedTrips());

  constructor(dependencies: TransferEngineDependencies) {
    this.dependencies = dependencies;
    const options = { clock: dependencies.clock, canTransfer: () => this.canTransfer() };
    this.uploadQueue = new TransferQueue({ ...options, concurrency: MAX_CONCURRENT_UPLOADS });
    this.downloadQueue = new TransferQueue({ ...options, concurrency: MAX_CONCURRENT_DOWNLOADS });
  }

  startTransfers(): void {
    const { replicas, sync, appState, signal } = this.dependencies;
    replicas.store.subscribe((state, previousState) =>
      this.handleTripsChange(state, previousState),
    );
    sync.store.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) {
        this.retryTransfers();
      }
    });
    const appStateSubscription = appState.addEventListener('change', (state) => {
      if (state === 'active') {
        this.retryTransfers();
      }
    });
    signal.addEventListener('abort', () => {
      appStateSubscription.remove();
      this.resetBackoffs();
    });
    replicas.store.getState().summaries.forEach(({ id }) => this.scheduleTrip(id));
  }

  scheduleTrip(tripId: string): void {
    this.outdatedTripIds.add(tripId);
    this.requestReconciliation();
  }

  retryTransfers(): void {
    this.resetBackoffs();
    this.requestReconciliation();
  }

  private resetBackoffs(): void {
    this.uploadQueue.resetBackoffs();
    this.downloadQueue.resetBackoffs();
  }

  private canTransfer(): boolean {
    const { sync, signal } = this.dependencies;
    return sync.store.getState().isOnline && !signal.aborted;
  }

  private handleTripsChange({ summariesById }: TripsState, previousState: TripsState): void {
    for (const [tripId, summary] of summariesById) {
      const previousSummary = previousState.summariesById.get(tripId);
      if (summary === previousSummary) {
        continue;
      }
      // The change may have deleted a record whose upload is queued.
      this.uploadQueue.replaceTransfers(tripId, []);
      if (summary.pendingCount === 0 || summary.version !== previousSummary?.version) {
        this.scheduleTrip(tripId);
      }
    }
    for (const tripId of previousState.summariesById.keys()) {
      if (!summariesById.has(tripId)) {
        this.dependencies.files.unloadTrip(tripId);
        this.scheduleTrip(tripId);
      }
    }
  }

  /** A trip whose storage could not be read stays outdated until the next run. */
  private async reconcileOutdatedTrips(): Promise<void> {
    for (const tripId of Array.from(this.outdatedTripIds)) {
      if (!this.canTransfer()) {
        return;
      }
      this.outdatedTripIds.delete(tripId);
      await this.reconcileTrip(tripId).catch(() => this.outdatedTripIds.add(tripId));
    }
  }

  /** Uploads wait for the trip's pending edits, one of which may delete their record. */
  private async reconcileTrip(tripId: string): Promise<void> {
    const { uploads, downloads } = await reconcileFiles(this.dependencies, tripId);
    const isSynced = this.dependencies.replicas.findSummary(tripId)?.pendingCount === 0;
    this.uploadQueue.replaceTransfers(tripId, isSynced ? uploads : []);
    this.downloadQueue.replaceTransfers(tripId, downloads);
  }
}
