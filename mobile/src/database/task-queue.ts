/** Starts tasks in the order they were added, with at most `concurrency` running at once. */
export class TaskQueue {
  private freeSlotCount: number;
  private readonly waitingTasks: (() => void)[] = [];

  constructor(concurrency = 1) {
    this.freeSlotCount = concurrency;
  }

  /** Never starts `task` synchronously. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await new Promise<void>((startTask) => {
      this.waitingTasks.push(startTask);
      this.startNextTask();
    });
    try {
      return await task();
    } finally {
      this.freeSlotCount += 1;
      this.startNextTask();
    }
  }

  private startNextTask(): void {
    const startTask = this.freeSlotCount > 0 ? this.waitingTasks.shift() : undefined;
    if (startTask) {
      this.freeSlotCount -= 1;
      startTask();
    }
  }
}
