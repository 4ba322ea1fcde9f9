export { capitalizeText, formatCount } from '@daybyday/core';
export * from './create-formatters';
export * from './money-formatter';
export * from './opening-hours';
export * from './reminder-offsets';
export * from './text';
export * from './useFormatters';
export * from './useMoneyFormatter';
