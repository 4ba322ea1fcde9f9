import { setImmediate } from 'node:timers/promises';

/**
 * Frees unreachable pixels and buffers, which would otherwise count towards `MAX_WORKING_BYTES`.
 * Native finalizers run in the event loop's next iteration.
 */
export async function releaseMemory(): Promise<void> {
  globalThis.gc?.();
  await setImmediate();
}
