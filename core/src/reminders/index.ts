export { limitReminders, type ReminderPriority } from './limit-reminders.ts';
export * from './list-reminders.ts';
export * from './list-todo-reminders.ts';
