export * from './find-closure.ts';
export * from './open-ranges.ts';
