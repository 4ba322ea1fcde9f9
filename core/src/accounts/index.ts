export * from './auth.ts';
export * from './members.ts';
export * from './export-trip.ts';
