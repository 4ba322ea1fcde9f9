import { countDaysBetween, sumNights, type Trip } from '@daybyday/core';
import type { ReactElement, ReactNode } from 'react';
import { Screen, Text } from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { RouteFields, type RouteFieldsProps } from './RouteFields';

export interface RouteEditorProps extends Omit<RouteFieldsProps, 'startDate' | 'tripNightCount'> {
  trip: Pick<Trip, 'title' | 'startDate' | 'endDate'>;
  buttons: ReactNode;
}

function describeNights(freeNightCount: number, tripNightCount: number): string {
  if (freeNightCount === 0) {
    return tripNightCount > 1
      ? `All ${tripNightCount} nights are placed`
      : 'The route fits your dates';
  }
  return freeNightCount > 0
    ? `${formatCount(freeNightCount, 'night')} left to place`
    : `${formatCount(-freeNightCount, 'night')} more than your dates have`;
}

/** The Route screen, for a new trip and for a saved one. */
export function RouteEditor({ trip, buttons, ...fieldProps }: RouteEditorProps): ReactElement {
  const { title, startDate, endDate } = trip;
  const { formatDateRange } = useFormatters();
  const tripNightCount = countDaysBetween(startDate, endDate);
  const freeNightCount = tripNightCount - sumNights(fieldProps.form.stops);
  const footer = (
    <>
      <Text
        variant="caption"
        align="center"
        color={freeNightCount === 0 ? 'textSecondary' : 'warning'}
      >
        {describeNights(freeNightCount, tripNightCount)}
      </Text>
      {buttons}
    </>
  );
  return (
    <Screen
      title="Route"
      subtitle={joinDetails(
        title,
        formatDateRange(startDate, endDate),
        formatCount(tripNightCount, 'night'),
      )}
      footer={fieldProps.canEdit && footer}
    >
      <RouteFields {...fieldProps} startDate={startDate} tripNightCount={tripNightCount} />
    </Screen>
  );
}
