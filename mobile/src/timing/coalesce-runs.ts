import pLimit from 'p-limit';

/**
 * Returns a function that requests a run of `task` and settles with it. The run starts after the
 * request. Runs never overlap, and all requests made during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = pLimit(1);
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
