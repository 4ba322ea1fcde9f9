export * from './process-sync-request.ts';
