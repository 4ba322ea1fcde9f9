import { planVisit, type Place, type PlanDay, type UnscheduledReason } from '@daybyday/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { BottomSheet, Card, ListRow, Text } from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { useNow } from '../../hooks/useNow';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { describeNearestStop } from '../../format/describe-place';
import { usePlaceActions } from './usePlaceActions';

export interface DayPickerSheetProps {
  place: Place;
  onClose: () => void;
}

interface DayRowProps extends DayPickerSheetProps {
  day: PlanDay;
}

/** A longer trip gets a list that schedules only the days in view. */
const MAX_DAYS_WITHOUT_LIST = 8;

const UNSCHEDULED_TEXTS: Record<UnscheduledReason, string> = {
  closed: 'Closed that day',
  pace_limit: 'The day is full',
  no_free_time: 'No free time that suits it',
};

function DayRow({ place, day, onClose }: DayRowProps): ReactElement {
  const plan = useTripPlan(place.tripId);
  const now = useNow();
  const { addVisit } = usePlaceActions(place.tripId);
  const formatters = useFormatters();
  const { event, unscheduledReason } = useMemo(
    () => planVisit(plan, day, place, now),
    [plan, day, place, now],
  );

  const dayText =
    day.events.length === 0 ? 'Nothing planned yet' : describeNearestStop(place, day, formatters);
  const title = formatters.formatDayTitle(day);
  const subtitle = unscheduledReason ? UNSCHEDULED_TEXTS[unscheduledReason] : dayText;
  const timeText = event.startTime ? formatters.formatTime(event.startTime) : 'No time';
  return (
    <ListRow
      aria-label={joinDetails(title, subtitle, timeText)}
      title={title}
      subtitle={subtitle}
      trailing={
        <Text variant="mono" color={event.startTime ? 'accent' : 'textSecondary'}>
          {timeText}
        </Text>
      }
      onPress={() => {
        onClose();
        addVisit(event, day);
      }}
    />
  );
}

/** Lists each day with the time at which `place` fits into it. */
export function DayPickerSheet({ place, onClose }: DayPickerSheetProps): ReactElement {
  const plan = useTripPlan(place.tripId);
  const isLong = plan.days.length > MAX_DAYS_WITHOUT_LIST;

  function renderDay(day: PlanDay): ReactElement {
    return <DayRow key={day.id} place={place} day={day} onClose={onClose} />;
  }

  return (
    <BottomSheet
      isOpen
      title={`Which day for ${place.name}?`}
      height={isLong ? 'full' : 'content'}
      onClose={onClose}
    >
      <Card padding="rows" isFlexible={isLong}>
        {isLong ? (
          <FlashList data={plan.days} renderItem={({ item }) => renderDay(item)} />
        ) : (
          plan.days.map(renderDay)
        )}
      </Card>
    </BottomSheet>
  );
}
