export * from './create-formatters';
export * from './text';
export * from './useFormatters';
