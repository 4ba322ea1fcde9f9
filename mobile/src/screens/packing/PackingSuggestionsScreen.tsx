import { collectPackingNeeds } from '@daybyday/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useDayClimates } from '../../hooks/useDayClimates';
import { usePlatform } from '../../platform/PlatformContext';
import type { RouteProps } from '../../routes/routes';
import { isTripAbroad } from './is-trip-abroad';
import { ItemPicker } from './ItemPicker';
import { listSuggestedItems } from './suggested-items';

export function PackingSuggestionsScreen({
  route,
}: RouteProps<'PackingSuggestions'>): ReactElement {
  const plan = useTripPlan(route.params.tripId);
  const { timezone } = usePlatform().device.getRegionalSettings();
  const { formatTemperature } = useFormatters();
  const dayClimates = useDayClimates(plan);
  const needs = collectPackingNeeds(plan, { dayClimates, isAbroad: isTripAbroad(plan, timezone) });
  const temperatures = dayClimates.flatMap((climate) =>
    climate ? [climate.lowC, climate.highC] : [],
  );
  const hasClimate = temperatures.length > 0;
  return (
    <ItemPicker
      tripId={plan.id}
      title="Suggestions"
      subtitle={joinDetails(
        formatCount(plan.days.length, 'day'),
        hasClimate &&
          `usually ${formatTemperature(Math.min(...temperatures))} to ${formatTemperature(Math.max(...temperatures))}`,
      )}
      toolbar={
        !hasClimate && (
          <Banner
            tone="neutral"
            icon={CloudOff}
            message="This phone doesn't have the usual weather there, so check a forecast for coats and rain."
          />
        )
      }
      options={listSuggestedItems(needs, plan.days.length)}
    />
  );
}
