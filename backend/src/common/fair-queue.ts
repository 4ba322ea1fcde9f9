import pLimit, { type LimitFunction } from 'p-limit';
import { KeyedQueue } from './keyed-queue.ts';

/** Runs `concurrency` tasks at once. At most `userConcurrency` of a user's precede another user's. */
export class FairQueue {
  private readonly userQueue: KeyedQueue;
  private readonly sharedLimit: LimitFunction;

  constructor({ concurrency, userConcurrency }: { concurrency: number; userConcurrency: number }) {
    this.userQueue = new KeyedQueue(userConcurrency);
    this.sharedLimit = pLimit(concurrency);
  }

  runTask<Result>(userId: string, task: () => Promise<Result>): Promise<Result> {
    return this.userQueue.runTask(userId, () => this.sharedLimit(task));
  }
}
