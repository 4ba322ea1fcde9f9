export * from './api-error.ts';
export * from './change-set.ts';
export * from './destinations.ts';
export * from './gazetteer.ts';
export * from './primitives.ts';
export * from './record-fields.ts';
export * from './records.ts';
export * from './sync.ts';
