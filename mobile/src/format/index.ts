export * from './create-formatters';
export * from './opening-hours';
export * from './reminder-offsets';
export * from './text';
export * from './useFormatters';
