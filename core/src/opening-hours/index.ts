export * from './find-closure.ts';
export * from './get-opening-hours.ts';
export * from './open-ranges.ts';
