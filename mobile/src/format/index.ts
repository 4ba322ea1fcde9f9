export {
  capitalizeText,
  formatCount,
  listEventBoundaries,
  type EventBoundary,
} from '@daybyday/core';
export * from './create-formatters';
export * from './describe-change';
export * from './event-facts';
export * from './event-labels';
export * from './money-formatter';
export * from './opening-hours';
export * from './reminder-offsets';
export * from './text';
export * from './useFormatters';
export * from './useMoneyFormatter';
