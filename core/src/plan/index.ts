export * from './booking-date.ts';
export * from './day-load.ts';
export * from './day-locations.ts';
export * from './day-timeline.ts';
export * from './display-order.ts';
export * from './nights.ts';
export * from './plan-queries.ts';
export * from './trip-plan.ts';
