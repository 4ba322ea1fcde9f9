export * from './day-layouts.ts';
export * from './edit-stops.ts';
export { previewLayout, type LayoutPreview } from './event-placements.ts';
export * from './fit-route.ts';
export * from './layout-ops.ts';
export * from './route-layout.ts';
export * from './route-ops.ts';
export * from './route-stops.ts';
