export * from './packing-list.ts';
export * from './packing-needs.ts';
export * from './packing-ops.ts';
