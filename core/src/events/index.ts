export { buildBookingZoneOps, buildRebookOps } from './booking-ops.ts';
export * from './edit-place-ops.ts';
export * from './edit-result.ts';
export * from './event-batch.ts';
export * from './event-input.ts';
export * from './event-ops.ts';
export * from './leg-override-ops.ts';
