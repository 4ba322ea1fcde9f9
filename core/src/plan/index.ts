export * from './trip-plan.ts';
