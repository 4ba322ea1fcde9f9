import {
  addDaysToDate,
  convertToWallClock,
  countDaysBetween,
  MAX_TRAVELLERS,
  MAX_TRIP_DAYS,
  type LocalDate,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { DateTimeField, FormField, Row, Stepper } from '../../components';
import { useNow } from '../../hooks/useNow';
import { setFormValues, type TripFormProps } from './trip-form-schema';

const DEFAULT_NIGHT_COUNT = 2;
const MIN_FIELD_WIDTH = 110;

export function TripDateFields({ form }: TripFormProps): ReactElement {
  const { control } = form;
  const [startDate, endDate, timezone] = useWatch({
    control,
    name: ['startDate', 'endDate', 'timezone'],
  });
  const today = convertToWallClock(useNow(), timezone).date;
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };

  /** Keeps the trip's length. The first start date keeps an end date that was chosen before it. */
  function changeStartDate(date: LocalDate): void {
    const keepsEndDate =
      !startDate && date <= endDate && countDaysBetween(date, endDate) < MAX_TRIP_DAYS;
    const nightCount =
      startDate && endDate ? countDaysBetween(startDate, endDate) : DEFAULT_NIGHT_COUNT;
    setFormValues(form, {
      startDate: date,
      endDate: keepsEndDate ? endDate : addDaysToDate(date, nightCount),
    });
  }

  const endDateLimits = startDate
    ? { minimumDate: startDate, maximumDate: addDaysToDate(startDate, MAX_TRIP_DAYS - 1) }
    : {};
  return (
    <Row shouldWrap align="flex-start">
      <FormField
        control={control}
        name="startDate"
        render={(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label="Start"
            initialValue={today}
            style={fieldStyle}
            onChange={changeStartDate}
          />
        )}
      />
      <FormField
        control={control}
        name="endDate"
        render={(field) => (
          <DateTimeField
            {...field}
            {...endDateLimits}
            mode="date"
            label="End"
            initialValue={today}
            style={fieldStyle}
          />
        )}
      />
      <FormField
        control={control}
        name="travellers"
        render={({ value = 1, ...field }) => (
          <Stepper
            {...field}
            label="Travellers"
            value={value}
            min={1}
            max={MAX_TRAVELLERS}
            style={fieldStyle}
          />
        )}
      />
    </Row>
  );
}
