import {
  findLikelyDay,
  findNearestLocation,
  planVisit,
  type PlaceInput,
  type PlanDay,
  type TripPlan,
  type UnscheduledReason,
} from '@daybyday/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import {
  BottomSheet,
  Card,
  ListRow,
  SHORT_ROW_PROPS,
  Text,
  type BottomSheetProps,
} from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { useNow } from '../../hooks/useNow';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { describeDistantPlace, describeNearestStop } from '../../format/describe-place';
import { describeDayDestination } from '../../format/describe-route';
import { usePlaceActions } from './usePlaceActions';

export interface DayPickerProps {
  tripId: string;
  place: PlaceInput;
  onClose: () => void;
}

interface DayRowProps extends DayPickerProps {
  day: PlanDay;
}

/** A longer trip gets a list that schedules only the days in view. */
const MAX_DAYS_WITHOUT_LIST = 8;
/** Less than the list's default, because each row schedules its day. */
const DRAW_DISTANCE = 80;

const UNSCHEDULED_TEXTS: Record<UnscheduledReason, string> = {
  closed: 'Closed that day',
  pace_limit: 'The day is full',
  no_free_time: 'No free time that suits it',
};

function DayRow({ tripId, place, day, onClose }: DayRowProps): ReactElement {
  const plan = useTripPlan(tripId);
  const now = useNow();
  const { addVisit } = usePlaceActions(tripId);
  const formatters = useFormatters();
  const { event, unscheduledReason } = useMemo(
    () => planVisit(plan, day, place, now),
    [plan, day, place, now],
  );

  const dayText =
    day.events.length === 0 ? 'Nothing planned yet' : describeNearestStop(place, day, formatters);
  const slotText = unscheduledReason ? UNSCHEDULED_TEXTS[unscheduledReason] : dayText;
  const nearestLocation = findNearestLocation(place, [
    ...plan.dayLocations[day.index].regions,
    ...day.events.flatMap((event) => event.place ?? []),
  ]);
  const title = formatters.formatDayTitle(day);
  const subtitle = joinDetails(
    describeDayDestination(plan, day),
    describeDistantPlace(place, nearestLocation ?? null, formatters) ?? slotText,
  );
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

/** Lists each day with the time at which `place` fits into it. A long list opens near `place`. */
export function DayPicker(props: DayPickerProps): ReactElement {
  const plan = useTripPlan(props.tripId);
  const now = useNow();
  const { days } = plan;
  const isLong = days.length > MAX_DAYS_WITHOUT_LIST;

  function renderDay(day: PlanDay): ReactElement {
    return <DayRow key={day.id} day={day} {...props} />;
  }

  return (
    <Card padding="rows" isFlexible={isLong}>
      {isLong ? (
        <FlashList
          data={days}
          overrideProps={SHORT_ROW_PROPS}
          drawDistance={DRAW_DISTANCE}
          initialScrollIndex={findLikelyDay(plan, props.place, now).index}
          renderItem={({ item }) => renderDay(item)}
        />
      ) : (
        days.map(renderDay)
      )}
    </Card>
  );
}

export function getDayPickerSheetProps(
  { days }: TripPlan,
  place: PlaceInput,
): Pick<BottomSheetProps, 'isOpen' | 'title' | 'height'> {
  const height = days.length > MAX_DAYS_WITHOUT_LIST ? 'full' : 'content';
  return { isOpen: true, title: `Which day for ${place.name}?`, height };
}

export function DayPickerSheet(props: DayPickerProps): ReactElement {
  const plan = useTripPlan(props.tripId);
  return (
    <BottomSheet {...getDayPickerSheetProps(plan, props.place)} onClose={props.onClose}>
      <DayPicker {...props} />
    </BottomSheet>
  );
}
