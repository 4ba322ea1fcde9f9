export * from './clock-times.ts';
export * from './dates.ts';
export * from './timezones.ts';
