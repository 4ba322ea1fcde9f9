export * from './parse-coordinates.ts';
export { isLink } from './parse-map-link.ts';
export * from './parse-shared-place.ts';
export * from './towns.ts';
export * from './place-input.ts';
export * from './place-notes.ts';
export * from './place-ops.ts';
export * from './place-votes.ts';
export { CATEGORY_VISIT_MINUTES, getPlaceCategory } from './visit-defaults.ts';
