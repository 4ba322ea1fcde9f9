export * from './build-sync-request.ts';
export * from './process-sync-request.ts';
