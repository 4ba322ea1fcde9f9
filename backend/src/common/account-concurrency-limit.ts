import { ApiException } from './api-exception.ts';

/** Limits how many requests of one kind each account has in progress in this process. */
export class AccountConcurrencyLimit {
  private readonly slots = new Set<{ userId: string }>();

  /** `requestKind` is a plural noun. */
  constructor(
    private readonly maxCount: number,
    private readonly requestKind: string,
  ) {}

  /** Throws 429 if the account has no free slot. Returns the function that releases the slot. */
  acquireSlot(userId: string): () => void {
    const usedCount = [...this.slots].filter((slot) => slot.userId === userId).length;
    if (usedCount >= this.maxCount) {
      throw new ApiException(
        'rate_limited',
        `An account has at most ${this.maxCount} ${this.requestKind} in progress`,
      );
    }
    const slot = { userId };
    this.slots.add(slot);
    return () => this.slots.delete(slot);
  }
}
