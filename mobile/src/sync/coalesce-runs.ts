import { TaskQueue } from '../database/task-queue';

/**
 * Returns a function that requests a run of `task` and settles with it. The run starts after the
 * request. Runs never overlap, and all requests made during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const queue = new TaskQueue();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= queue.runTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
