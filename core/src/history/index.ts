export * from './change-groups.ts';
export { getDayRemoval, type DayRemoval } from './day-removals.ts';
export { listRecentChanges } from './recent-changes.ts';
export * from './recent-deletions.ts';
export type { HistoryChange, HistoryChangeKind } from './record-history.ts';
