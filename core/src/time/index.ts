export * from './clock-times.ts';
export * from './dates.ts';
export * from './timezones.ts';
export * from './event-duration.ts';
