// The entry point of the child processes that `UnpackPool` starts.
import { Worker } from 'node:worker_threads';
import workerpool from 'workerpool';
import { MAX_WORKING_BYTES } from '../import-limits.ts';
import { readPlaceList } from '../place-lists/read-place-list.ts';
import { openFile } from './open-file.ts';
import { releaseMemory } from './release-memory.ts';

// V8's heap limit does not count buffers or native memory, and a parser blocks the main thread.
const MEMORY_WATCHDOG_SCRIPT = `setInterval(() => {
  if (process.memoryUsage.rss() > ${process.memoryUsage.rss() + MAX_WORKING_BYTES}) {
    process.kill(process.pid, 'SIGKILL');
  }
}, 10);`;

new Worker(MEMORY_WATCHDOG_SCRIPT, { eval: true, env: {}, execArgv: [] }).unref();
workerpool.worker({
  openFile: (...parameters: Parameters<typeof openFile>) =>
    openFile(...parameters).finally(releaseMemory),
  readPlaceList: (bytes: Buffer) => readPlaceList(bytes).finally(releaseMemory),
});
