export * from './check-trip.ts';
export * from './trip-issue.ts';
