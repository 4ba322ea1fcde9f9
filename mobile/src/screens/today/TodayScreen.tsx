import {
  buildTodayView,
  getTripDate,
  hasCertainlyEnded,
  type Instant,
  type Trip,
} from '@daybyday/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Chip, ChipGroup, Screen, SyncBadge, TripGate } from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { describeDayDestination } from '../../format/describe-route';
import { useNow } from '../../hooks/useNow';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useTrips } from '../../hooks/trip-list-hooks';
import { DayAgenda } from './DayAgenda';
import { NoTripAhead } from './NoTripAhead';
import { TripCountdown } from './TripCountdown';
import { useFocusedValue } from './useFocusedValue';

interface CandidateProps {
  /** In order of preference. Only a trip's events tell whether it is over. */
  tripIds: readonly string[];
  now: Instant;
  toolbar: ReactNode;
}

function LoadedTrip({ tripIds, now, toolbar }: CandidateProps): ReactElement {
  const { formatDayAndDate } = useFormatters();
  const plan = useFocusedValue(useTripPlan(tripIds[0]));
  const view = useMemo(() => buildTodayView(plan, now), [plan, now]);
  if (view.phase === 'after') {
    return <FirstUnfinishedTrip tripIds={tripIds.slice(1)} now={now} toolbar={toolbar} />;
  }
  const dayLabel =
    view.phase === 'during' &&
    joinDetails(
      `Day ${view.day.index + 1} of ${plan.days.length}`,
      describeDayDestination(plan, view.day),
    );
  return (
    <Screen
      title="Today"
      subtitle={joinDetails(formatDayAndDate(view.date), dayLabel)}
      action={<SyncBadge tripId={plan.id} />}
      toolbar={toolbar}
    >
      {view.phase === 'during' ? (
        <DayAgenda plan={plan} agenda={view} now={now} />
      ) : (
        <TripCountdown plan={plan} countdown={view} now={now} />
      )}
    </Screen>
  );
}

function FirstUnfinishedTrip(props: CandidateProps): ReactElement {
  const tripId = props.tripIds.at(0);
  return tripId === undefined ? (
    <NoTripAhead />
  ) : (
    <TripGate key={tripId} tripId={tripId}>
      <LoadedTrip {...props} />
    </TripGate>
  );
}

function isOngoing({ startDate, endDate, timezone }: Trip, now: Instant): boolean {
  const date = getTripDate({ timezone }, now);
  return startDate <= date && date <= endDate;
}

export function TodayScreen(): ReactElement {
  const now = useNow();
  const [chosenTripId, setChosenTripId] = useState<string>();
  const trips = useTrips().filter((trip) => !hasCertainlyEnded(trip, now));
  const ongoingTrips = trips.filter((trip) => isOngoing(trip, now));
  if (ongoingTrips.length < 2) {
    return <FirstUnfinishedTrip tripIds={trips.map(({ id }) => id)} now={now} toolbar={null} />;
  }

  const chosenTrip = ongoingTrips.find(({ id }) => id === chosenTripId) ?? ongoingTrips[0];
  const tripIds = Array.from(new Set([chosenTrip, ...trips]), ({ id }) => id);
  const toolbar = (
    <ChipGroup>
      {ongoingTrips.map(({ id, title }) => (
        <Chip
          key={id}
          role="radio"
          label={title}
          isSelected={id === chosenTrip.id}
          onPress={() => setChosenTripId(id)}
        />
      ))}
    </ChipGroup>
  );
  return <FirstUnfinishedTrip tripIds={tripIds} now={now} toolbar={toolbar} />;
}
