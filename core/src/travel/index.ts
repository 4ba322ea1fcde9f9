export * from './distance.ts';
export * from './estimate-travel.ts';
