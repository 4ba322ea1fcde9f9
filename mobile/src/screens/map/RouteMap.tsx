import type { DayRoute } from '@daybyday/core';
import { useMemo, useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../components';
import { getEventIcon } from '../../components/event';
import { usePlatform } from '../../platform/PlatformContext';
import { joinDetails, useFormatters } from '../../format';
import { buildPolylines, type PlacePin } from './map-overlays';
import { MapCard } from './MapCard';

export interface RouteMapProps {
  dayRoutes: DayRoute[];
  pins: PlacePin[];
  onOpenEvent: (eventId: string) => void;
}

/** A pin opens its event, or a menu if several events share its place. */
export function RouteMap({ dayRoutes, pins, onOpenEvent }: RouteMapProps): ReactElement {
  const { MapView } = usePlatform();
  const { formatDayAndDate, formatTime } = useFormatters();
  const polylines = useMemo(() => buildPolylines(dayRoutes), [dayRoutes]);
  const [menu, setMenu] = useState<{ pin: PlacePin; isOpen: boolean } | null>(null);

  function openPin(pinId: string): void {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin?.events.length === 1) {
      onOpenEvent(pin.events[0].id);
    } else if (pin) {
      setMenu({ pin, isOpen: true });
    }
  }

  function listMenuActions({ events }: PlacePin): MenuAction[] {
    return events.map((event) => ({
      label: event.title,
      description: joinDetails(
        formatDayAndDate(event.date),
        event.startTime && formatTime(event.startTime),
      ),
      icon: getEventIcon(event),
      onPress: () => onOpenEvent(event.id),
    }));
  }

  return (
    <MapCard>
      <MapView pins={pins} routes={polylines} initialCenter={null} onPinPress={openPin} />
      {menu && (
        <ActionMenu
          isOpen={menu.isOpen}
          title={menu.pin.title}
          actions={listMenuActions(menu.pin)}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </MapCard>
  );
}
