export * from './change-dates.ts';
export * from './edit-result.ts';
export * from './event-batch.ts';
export * from './event-input.ts';
export * from './event-ops.ts';
export * from './parse-coordinates.ts';
export * from './place-ops.ts';
export {
  previewDateChange,
  type DateChange,
  type DateChangePreview,
} from './preview-date-change.ts';
export * from './reorder-event.ts';
