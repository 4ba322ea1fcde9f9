export type { NextStop } from './next-stop.ts';
export * from './today-view.ts';
export * from './trip-end.ts';
