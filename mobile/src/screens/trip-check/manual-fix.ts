import {
  getEventEnd,
  isTimedEvent,
  type BookingMismatchIssue,
  type PlanEvent,
  type TripIssue,
  type TripPlan,
} from '@daybyday/core';
import type { RootParamList } from '../../routes/routes';

/** The screen on which the user fixes an issue that has no one-tap fix. */
export type ManualFix = { label: string } & (
  | { routeName: 'EventEditor'; params: RootParamList['EventEditor'] }
  | { routeName: 'EventDetail'; params: RootParamList['EventDetail'] }
  | { routeName: 'Itinerary'; params: RootParamList['Itinerary'] }
);

function createEditorFix(label: string, params: RootParamList['EventEditor']): ManualFix {
  return { label, routeName: 'EventEditor', params };
}

/** The transfer starts where and when `flight` lands, unless that is after the trip's last day. */
function createTransferFix(plan: TripPlan, flight: PlanEvent): ManualFix {
  const landing = isTimedEvent(flight) ? getEventEnd(flight) : undefined;
  const landingDay = plan.days.find((day) => day.date === landing?.date);
  return createEditorFix('Add a transfer', {
    tripId: plan.id,
    dayId: landingDay?.id ?? flight.dayId,
    prefill: {
      type: 'transport',
      title: 'Airport transfer',
      startTime: landingDay && landing?.time,
      placeId: flight.endPlace?.id,
    },
  });
}

/** The event's screen confirms a new booked date; nights and check-out are changed in the editor. */
function createBookingFix({ event, reason }: BookingMismatchIssue): ManualFix {
  const params = { tripId: event.tripId, eventId: event.id };
  return reason === 'other_date'
    ? { label: 'Open the booking', routeName: 'EventDetail', params }
    : createEditorFix('Edit the booking', params);
}

export function getManualFix(plan: TripPlan, issue: TripIssue): ManualFix {
  const tripId = plan.id;
  const { dayId } = issue;
  switch (issue.kind) {
    case 'no_lodging':
      return createEditorFix('Add a stay', {
        tripId,
        dayId,
        prefill: { type: 'lodging', nightCount: issue.nights.length },
      });
    case 'dangling_flight':
      return createTransferFix(plan, issue.event);
    case 'booking_mismatch':
      return createBookingFix(issue);
    case 'closed_place':
      return createEditorFix('Edit event', { tripId, eventId: issue.event.id });
    default:
      return { label: 'Open the day', routeName: 'Itinerary', params: { tripId, dayId } };
  }
}
