import type { DateTimePickerProps } from '../platform-components';

interface NativePickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

function convertToDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function clampToLimits(value: string, { minimumDate, maximumDate }: DateTimePickerProps): string {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
}

/** The picker edits wall-clock values in UTC, where no time is skipped or repeated. */
export function buildPickerOptions(props: DateTimePickerProps): NativePickerOptions {
  const { mode, value, minimumDate, maximumDate } = props;
  return {
    mode,
    value: convertToDate(mode, value),
    minimumDate: minimumDate ? convertToDate('date', minimumDate) : undefined,
    maximumDate: maximumDate ? convertToDate('date', maximumDate) : undefined,
    timeZoneName: 'UTC',
  };
}

/** Clamps a date, because iOS shows an out-of-range value at the limit without reporting a change. */
export function readPickedValue(date: Date, props: DateTimePickerProps): string {
  const [isoDate, isoTime] = date.toISOString().split('T');
  return props.mode === 'date' ? clampToLimits(isoDate, props) : isoTime.slice(0, 'HH:mm'.length);
}
