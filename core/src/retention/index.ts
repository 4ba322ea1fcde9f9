export * from './erase-records.ts';
export * from './stamp-visibility.ts';
