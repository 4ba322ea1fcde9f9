import { checkTrip, type TripIssue } from '@daybyday/core';
import type { ReactElement } from 'react';
import { useTripPlan, useTripState } from '../../../hooks/open-trip-hooks';
import { IssueCard } from '../../trip-check/IssueCard';
import type { EventProps } from './event-props';

/** An overloaded day concerns no event in particular, and `BookingCard` shows another booked date. */
function needsCard(issue: TripIssue): boolean {
  return issue.kind === 'booking_mismatch'
    ? issue.reason !== 'other_date'
    : issue.kind !== 'overloaded_day';
}

export function EventIssues({ event }: EventProps): ReactElement[] {
  const plan = useTripPlan(event.tripId);
  const state = useTripState(event.tripId);
  return checkTrip(plan)
    .filter((issue) => needsCard(issue) && issue.eventIds.includes(event.id))
    .map((issue) => <IssueCard key={issue.id} issue={issue} plan={plan} state={state} />);
}
