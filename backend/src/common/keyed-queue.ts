import pLimit, { type LimitFunction } from 'p-limit';

/**
 * Runs the tasks of each key `concurrency` at a time. With a user's id as the key, in front of a
 * shared queue, it leaves each user at most that many entries in that queue.
 */
export class KeyedQueue {
  private readonly queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  constructor(private readonly concurrency = 1) {}

  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(key) ?? { limit: pLimit(this.concurrency), taskCount: 0 };
    this.queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) {
        this.queues.delete(key);
      }
    }
  }
}
