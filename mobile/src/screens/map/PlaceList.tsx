import type { DayRoute } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Card, ListRow, ScreenList, SectionHeader, Stack } from '../../components';
import { getEventIcon } from '../../components/event';
import { joinDetails, useFormatters } from '../../format';

export interface PlaceListProps {
  dayRoutes: DayRoute[];
  onOpenEvent: (eventId: string) => void;
}

/** The map's places as text, by day and in the order of the route. */
export function PlaceList({ dayRoutes, onOpenEvent }: PlaceListProps): ReactElement {
  const { formatDayTitle } = useFormatters();
  return (
    <ScreenList
      data={dayRoutes.filter(({ points }) => points.length > 0)}
      keyExtractor={({ day }) => day.id}
      renderItem={({ item: { day, points } }) => (
        <Stack gap="sm">
          <SectionHeader title={formatDayTitle(day)} />
          <Card padding="rows">
            {points.map(({ entry: { event }, place }, index) => (
              <ListRow
                key={index}
                title={place.name}
                subtitle={joinDetails(event.title !== place.name && event.title, place.address)}
                icon={getEventIcon(event)}
                hasChevron
                onPress={() => onOpenEvent(event.id)}
              />
            ))}
          </Card>
        </Stack>
      )}
    />
  );
}
