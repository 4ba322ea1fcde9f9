export * from './check-trip.ts';
export * from './dismissal-ops.ts';
export * from './trip-issue.ts';
