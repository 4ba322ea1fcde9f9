import { groupPackingItems, listReusableItems } from '@daybyday/core';
import type { ReactElement } from 'react';
import { TripGate } from '../../components';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import type { RootParamList, RouteProps } from '../../routes/routes';
import { ItemPicker } from './ItemPicker';

function SourceTripItems({ tripId, sourceTripId }: RootParamList['PackingReuse']): ReactElement {
  const { title } = useTripPlan(sourceTripId);
  const options = groupPackingItems(listReusableItems(useTripState(sourceTripId))).flatMap(
    ({ category, items }) => items.map((item) => ({ ...item, section: category })),
  );
  return (
    <ItemPicker tripId={tripId} title="Reuse a list" subtitle={`From ${title}`} options={options} />
  );
}

export function PackingReuseScreen({ route }: RouteProps<'PackingReuse'>): ReactElement {
  return (
    <TripGate tripId={route.params.sourceTripId}>
      <SourceTripItems {...route.params} />
    </TripGate>
  );
}
