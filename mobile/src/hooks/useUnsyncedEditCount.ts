import { useTripStore } from './useTripStore';

export function useUnsyncedEditCount(): number {
  return useTripStore(({ summariesById }) =>
    Array.from(summariesById.values()).reduce((count, summary) => count + summary.pendingCount, 0),
  );
}
