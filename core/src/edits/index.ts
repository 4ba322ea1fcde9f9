export { buildBookingZoneOps, buildRebookOps } from './booking-ops.ts';
export * from './change-dates.ts';
export * from './edit-result.ts';
export * from './event-batch.ts';
export * from './event-form/index.ts';
export * from './event-input.ts';
export * from './event-ops.ts';
export * from './parse-coordinates.ts';
export { isLink } from './parse-map-link.ts';
export * from './pick-changes.ts';
export * from './place-ops.ts';
export * from './plan-visit.ts';
export {
  previewDateChange,
  type DateChange,
  type DateChangePreview,
} from './preview-date-change.ts';
export * from './reorder-event.ts';
export { CATEGORY_VISIT_MINUTES, getPlaceCategory } from './visit-defaults.ts';
