export * from './todo-list.ts';
export * from './todo-ops.ts';
export * from './todo-suggestions.ts';
