export * from './form-changes.ts';
export * from './form-ops.ts';
export * from './form-timing.ts';
export {
  convertEventToFormValues,
  createEmptyFormValues,
  formatDurationText,
  isCheckInOnDayBefore,
  type EventFormContext,
  type EventFormValues,
} from './form-values.ts';
export * from './leg-form-schema.ts';
export * from './validate-form.ts';
