import { checkTrip } from '@daybyday/core';
import type { ReactElement } from 'react';
import { useTripPlan, useTripState } from '../../../hooks/open-trip-hooks';
import { IssueCard } from '../../trip-check/IssueCard';
import type { EventProps } from './event-props';

/** An overloaded day is left out, because it concerns no event in particular. */
export function EventIssues({ event }: EventProps): ReactElement[] {
  const plan = useTripPlan(event.tripId);
  const state = useTripState(event.tripId);
  return checkTrip(plan)
    .filter(({ kind, eventIds }) => kind !== 'overloaded_day' && eventIds.includes(event.id))
    .map((issue) => <IssueCard key={issue.id} issue={issue} plan={plan} state={state} />);
}
