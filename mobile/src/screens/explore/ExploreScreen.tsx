import { findCurrentArea } from '@daybyday/core';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import { useExploreAreas } from '../../hooks/explore-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useDeviceDate } from '../../hooks/useDeviceDate';
import type { RouteProps } from '../../routes/routes';
import { AreaExplorer } from './AreaExplorer';

export function ExploreScreen({ route, navigation }: RouteProps<'Explore'>): ReactElement {
  const { tripId } = route.params;
  const areas = useExploreAreas(useTripPlan(tripId));
  const canEdit = useCanEdit(tripId);
  const today = useDeviceDate();
  const [areaId, setAreaId] = useState<string>();
  const area = areas.find(({ id }) => id === areaId) ?? findCurrentArea(areas, today);
  if (area) {
    return <AreaExplorer tripId={tripId} areas={areas} area={area} onChangeArea={setAreaId} />;
  }
  return (
    <Screen title="Explore">
      <EmptyState
        icon={Compass}
        title="Where are you going?"
        message="Places show up here once the trip's destination is picked from the list."
      >
        {canEdit && (
          <Button
            label="Edit trip"
            size="large"
            onPress={() => navigation.navigate('EditTrip', { tripId })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
