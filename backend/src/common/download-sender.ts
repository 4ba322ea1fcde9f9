import { finished, pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { AccountConcurrencyLimit } from './account-concurrency-limit.ts';
import { SpoolFile } from './spool-file.ts';

/** Without it, a dead connection would keep its slot and its spool file. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

export type DownloadBody = string | AsyncIterable<string | Buffer>;

async function sendBody(body: DownloadBody, response: Response): Promise<void> {
  try {
    await (typeof body === 'string' ? finished(response.send(body)) : pipeline(body, response));
  } catch (error) {
    const isCancelledByClient =
      (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledByClient) {
      throw error;
    }
  }
}

/** Sends one kind of response that can be large, at most `maxCount` at once to each account. */
export class DownloadSender {
  private readonly limit: AccountConcurrencyLimit;

  constructor(maxCount: number, requestKind: string) {
    this.limit = new AccountConcurrencyLimit(maxCount, requestKind);
  }

  /** A cancelled request keeps its slot until `buildBody` ends, so cancelling queues no more work. */
  async sendDownload(
    userId: string,
    response: Response,
    buildBody: (spool: SpoolFile) => Promise<DownloadBody>,
  ): Promise<void> {
    const releaseSlot = this.limit.acquireSlot(userId);
    const spool = new SpoolFile();
    response.setTimeout(IDLE_TIMEOUT_MS);
    try {
      const body = await buildBody(spool);
      if (!response.destroyed) {
        await sendBody(body, response);
      }
    } finally {
      releaseSlot();
      await spool.closeFile();
    }
  }
}
