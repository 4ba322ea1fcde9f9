export * from './list-reminders.ts';
