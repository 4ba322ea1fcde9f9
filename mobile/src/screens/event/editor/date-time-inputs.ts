import {
  addDaysToDate,
  countDaysBetween,
  getArrivalTimeChanges,
  getEventEnd,
  getEventKind,
  getStartTimeChanges,
  isBlockingEvent,
  MAX_TRIP_DAYS,
  suggestNightCount,
  type EventKind,
  type LocalTime,
} from '@daybyday/core';
import type { DateTimeFieldProps } from '../../../components/form/DateTimeField';
import type { EventForm } from './useEventForm';

type DateTimeInput = Pick<
  DateTimeFieldProps,
  'mode' | 'label' | 'value' | 'initialValue' | 'minimumDate' | 'maximumDate' | 'onChange'
>;

export type DateTimeInputName =
  'startTime' | 'arrivalTime' | 'checkOutDate' | 'returnDate' | 'returnTime';

const USUAL_DAY_START = '09:00';
const USUAL_CHECK_IN = '15:00';

const START_LABELS: Partial<Record<EventKind, string>> = {
  flight: 'Departs',
  transport: 'Departs',
  lodging: 'Check-in time',
  rental: 'Pick-up time',
};

/** The picker opens where the day's last event ends. */
function suggestStartTime({ values, timing }: EventForm): LocalTime {
  if (values.type === 'lodging') {
    return USUAL_CHECK_IN;
  }
  const lastEvent = timing.day.events.filter(isBlockingEvent).at(-1);
  const end = lastEvent && getEventEnd(lastEvent);
  return end?.dayOffset === 0 ? end.time : USUAL_DAY_START;
}

/** Describes an input once for its field and for its step of `GuidedEntry`. */
export function getDateTimeInput(form: EventForm, name: DateTimeInputName): DateTimeInput {
  const { values, timing, plan, changeValues } = form;
  const { date } = timing.day;
  switch (name) {
    case 'startTime':
      return {
        mode: 'time',
        label: START_LABELS[getEventKind(values)] ?? 'Start',
        value: values.startTime,
        initialValue: suggestStartTime(form),
        onChange: (time) => changeValues(getStartTimeChanges(form, time)),
      };
    case 'arrivalTime':
      return {
        mode: 'time',
        label: 'Arrives',
        value: values.arrivalTime ?? timing.end?.time ?? null,
        initialValue: values.startTime ?? USUAL_DAY_START,
        onChange: (time) => changeValues(getArrivalTimeChanges(form, time)),
      };
    case 'checkOutDate':
      return {
        mode: 'date',
        label: 'Check-out date',
        value: addDaysToDate(date, values.nightCount),
        initialValue: addDaysToDate(date, suggestNightCount(plan, timing.day)),
        minimumDate: addDaysToDate(date, 1),
        maximumDate: addDaysToDate(date, Math.max(MAX_TRIP_DAYS, values.nightCount)),
        onChange: (checkOutDate) =>
          changeValues({ nightCount: countDaysBetween(date, checkOutDate) }),
      };
    case 'returnDate':
      return {
        mode: 'date',
        label: values.isRental ? 'Return date' : 'Booked until',
        value: values.returnDate,
        initialValue: plan.endDate,
        minimumDate: date,
        onChange: (returnDate) => changeValues({ returnDate }),
      };
    case 'returnTime':
      return {
        mode: 'time',
        label: values.isRental ? 'Return time' : 'End time',
        value: values.checkOutTime,
        initialValue: values.startTime ?? USUAL_DAY_START,
        onChange: (checkOutTime) => changeValues({ checkOutTime }),
      };
  }
}
