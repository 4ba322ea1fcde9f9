export * from './auth.ts';
export * from './members.ts';
export * from './export-trip.ts';
export * from './links.ts';
export * from './reports.ts';
