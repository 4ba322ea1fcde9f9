import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';

/** Runs work that no response waits for. Shutdown waits for it, and a failure is logged. */
@Injectable()
export class BackgroundTasks implements BeforeApplicationShutdown {
  private readonly runningTasks = new Set<Promise<void>>();
  private readonly logger = new Logger(BackgroundTasks.name);

  startTask(taskName: string, work: () => Promise<void>): void {
    const task = work()
      .catch((error: unknown) => this.logger.error(`${taskName} failed`, error))
      .finally(() => this.runningTasks.delete(task));
    this.runningTasks.add(task);
  }

  async waitForTasks(): Promise<void> {
    await Promise.all(this.runningTasks);
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.waitForTasks();
  }
}
