export * from './packing-list.ts';
