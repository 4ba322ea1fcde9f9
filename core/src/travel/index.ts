export * from './distance.ts';
export * from './estimate-travel.ts';
export * from './find-leg.ts';
export * from './journey-buffers.ts';
