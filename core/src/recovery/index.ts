export * from './list-unrecovered-ops.ts';
export { FIRST_BATCH_ENTITIES } from './recover-records.ts';
export * from './recover-trip.ts';
export * from './recovery-request.ts';
export type { RecentChangeSet } from './report-lost-values.ts';
export * from './replay-member-changes.ts';
