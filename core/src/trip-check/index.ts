export * from './check-trip.ts';
export * from './describe-issue.ts';
export * from './text-formatters.ts';
export * from './trip-issue.ts';
