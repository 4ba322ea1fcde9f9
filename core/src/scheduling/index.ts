export type { EventMove } from './event-moves.ts';
export * from './event-stop.ts';
export * from './find-best-visit.ts';
export * from './find-issue-fix.ts';
export * from './optimize-day.ts';
export * from './plan-visit.ts';
export * from './reorder-event.ts';
export * from './schedule-day.ts';
export * from './stop.ts';
