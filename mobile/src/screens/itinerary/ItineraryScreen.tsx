import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import {
  IconButton,
  MAX_PINNED_TEXT_SCALE,
  MaxTextScaleContext,
  Screen,
  useSyncBadge,
} from '../../components';
import { DayStrip } from '../../components/event';
import { joinDetails, useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { ClaimNameBanner } from '../people/ClaimNameBanner';
import { DestinationBanner } from '../trip-form/DestinationBanner';
import { DayList } from './DayList';
import { HeaderActions } from './HeaderActions';
import { useDayPosition } from './useDayPosition';

export function ItineraryScreen({ route, navigation }: RouteProps<'Itinerary'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const syncLabel = useSyncBadge(tripId).label;
  const dateRange = useFormatters().formatDateRange(plan.startDate, plan.endDate);
  const { jump, visibleIndex, setVisibleIndex, jumpToDay } = useDayPosition(plan, route.params);
  return (
    <Screen
      title={plan.title}
      subtitle={joinDetails(dateRange, syncLabel, !canEdit && 'View only')}
      action={
        <IconButton
          icon={Compass}
          label="Explore"
          variant="tonal"
          onPress={() => navigation.navigate('Explore', { tripId })}
        />
      }
      body="fixed"
      toolbar={
        <>
          <MaxTextScaleContext value={MAX_PINNED_TEXT_SCALE}>
            {canEdit && <DestinationBanner plan={plan} />}
            <ClaimNameBanner tripId={tripId} />
          </MaxTextScaleContext>
          <HeaderActions tripId={tripId} />
          <DayStrip
            startDate={plan.startDate}
            endDate={plan.endDate}
            selectedIndex={visibleIndex}
            onSelect={jumpToDay}
          />
        </>
      }
    >
      {/* A new list starts at once, whereas `scrollToIndex` first renders the days on its way. */}
      <DayList
        key={jump.count}
        plan={plan}
        initialIndex={jump.dayIndex}
        onVisibleIndexChange={setVisibleIndex}
      />
    </Screen>
  );
}
