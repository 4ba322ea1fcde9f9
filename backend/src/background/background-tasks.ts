import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';

/** Runs work that no response waits for. Shutdown waits for it, and a failure is logged. */
@Injectable()
export class BackgroundTasks implements OnApplicationShutdown {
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

  /** Runs after the last request, which may start a task, and before the global modules close. */
  onApplicationShutdown(): Promise<void> {
    return this.waitForTasks();
  }
}
