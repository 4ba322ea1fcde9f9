export * from './change-dates.ts';
export {
  previewDateChange,
  type DateChange,
  type DateChangePreview,
} from './preview-date-change.ts';
export * from './duplicate-trip.ts';
