export * from './build-ops.ts';
export * from './field-values.ts';
export * from './merge-change-set.ts';
export { ChangeSetRejection, type Author, type PreviousRecord } from './merge-transaction.ts';
export { findUndoBlocker, type UndoBlocker } from './merge-undo.ts';
export * from './pick-changes.ts';
export * from './preview-ops.ts';
export * from './tickets.ts';
export * from './trip-state.ts';
