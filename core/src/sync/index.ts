export * from './build-sync-request.ts';
export * from './incremental-pull.ts';
export * from './process-sync-request.ts';
export { measureTripBytes } from './trip-size.ts';
