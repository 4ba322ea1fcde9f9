import { Injectable } from '@nestjs/common';
import { FairQueue } from '../common/fair-queue.ts';

/**
 * Pulls and exports read one large trip at a time. A task writes its result to a `SpoolFile`, so the
 * queue never waits for a client.
 */
@Injectable()
export class LargeReadQueue extends FairQueue {
  constructor() {
    super({ concurrency: 1, userConcurrency: 1 });
  }
}
