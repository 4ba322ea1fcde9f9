import { createStore } from 'zustand/vanilla';
import { computeRetryDelayMs, type BackoffPolicy } from '../timing/backoff';
import type { Clock } from '../timing/clock';

const BACKOFF_POLICY: BackoffPolicy = { firstDelayMs: 5_000, maxDelayMs: 300_000 };

export interface Transfer {
  tripId: string;
  /** The file's path, which identifies the transfer. */
  path: string;
  /** A lower value starts first. */
  priority: number;
  /** Rejects if the transfer should be retried. */
  transferFile: () => Promise<void>;
}

interface TransferQueueOptions {
  concurrency: number;
  clock: Clock;
  canTransfer: () => boolean;
}

/** Runs transfers by priority. Each has its own backoff, so one that fails blocks no other. */
export class TransferQueue {
  /** The number of unfinished transfers by trip id. */
  readonly countStore = createStore<Record<string, number>>(() => ({}));
  private readonly options: TransferQueueOptions;
  /** In order of priority. */
  private transfersByPath = new Map<string, Transfer>();
  private readonly runningPaths = new Set<string>();
  private readonly failureCountByPath = new Map<string, number>();
  private readonly cancelBackoffByPath = new Map<string, () => void>();

  constructor(options: TransferQueueOptions) {
    this.options = options;
  }

  /** A transfer that is running or in its backoff stays so. */
  replaceTransfers(tripId: string, tripTransfers: readonly Transfer[]): void {
    const transfers = Array.from(this.transfersByPath.values())
      .filter((transfer) => transfer.tripId !== tripId)
      .concat(tripTransfers)
      .sort((first, second) => first.priority - second.priority);
    this.transfersByPath = new Map(transfers.map((transfer) => [transfer.path, transfer]));
    this.countStore.setState({ [tripId]: tripTransfers.length });
    this.startTransfers();
  }

  /** Makes every failed transfer due now, with its next delay back at the shortest. */
  resetBackoffs(): void {
    this.cancelBackoffByPath.forEach((cancelBackoff) => cancelBackoff());
    this.cancelBackoffByPath.clear();
    this.failureCountByPath.clear();
    this.startTransfers();
  }

  private startTransfers(): void {
    const { concurrency, canTransfer } = this.options;
    for (const [path, transfer] of this.transfersByPath) {
      if (!canTransfer() || this.runningPaths.size >= concurrency) {
        return;
      }
      if (!this.runningPaths.has(path) && !this.cancelBackoffByPath.has(path)) {
        this.runTransfer(transfer);
      }
    }
  }

  private async runTransfer({ tripId, path, transferFile }: Transfer): Promise<void> {
    this.runningPaths.add(path);
    try {
      await transferFile();
      this.failureCountByPath.delete(path);
      if (this.transfersByPath.delete(path)) {
        this.countStore.setState((counts) => ({ [tripId]: counts[tripId] - 1 }));
      }
    } catch {
      if (this.options.canTransfer()) {
        this.startBackoff(path);
      }
    }
    this.runningPaths.delete(path);
    this.startTransfers();
  }

  private startBackoff(path: string): void {
    const failureCount = (this.failureCountByPath.get(path) ?? 0) + 1;
    const delayMs = computeRetryDelayMs(BACKOFF_POLICY, failureCount);
    const cancelBackoff = this.options.clock.startTimer(() => {
      this.cancelBackoffByPath.delete(path);
      this.startTransfers();
    }, delayMs);
    this.failureCountByPath.set(path, failureCount);
    this.cancelBackoffByPath.set(path, cancelBackoff);
  }
}
