export * from './change-sets/index.ts';
export * from './create-id.ts';
export * from './limits.ts';
export * from './plan/index.ts';
export * from './schemas/index.ts';
export * from './sync/index.ts';
export * from './time/index.ts';
