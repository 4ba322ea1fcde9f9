import { addDaysToDate, getArrivalDayIndex, type LocalDate } from '@daybyday/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionMenu, SortableRows, type MenuAction } from '../../components';
import { useFormatters } from '../../format';
import { getDayColor, MIN_TOUCH_SIZE } from '../../theme';
import { ConnectionLine } from './ConnectionLine';
import type { RouteCatalogue } from './route-catalogue';
import type { RouteFormStop, RouteForm } from './route-form';
import { StopRow } from './StopRow';

export interface StopListProps {
  form: RouteForm;
  catalogue: RouteCatalogue;
  startDate: LocalDate;
  canEdit: boolean;
  canAddNight: boolean;
  onChange: (stops: RouteFormStop[]) => void;
}

/** The stops in order. Drag one by its handle, or press it for a menu that moves or removes it. */
export function StopList({
  form,
  catalogue,
  startDate,
  onChange,
  ...rowProps
}: StopListProps): ReactElement {
  const { stops, travelMode } = form;
  const { formatDateRange } = useFormatters();
  const [menu, setMenu] = useState<{ stop: RouteFormStop; isOpen: boolean } | null>(null);
  const listOtherStops = ({ key }: RouteFormStop): RouteFormStop[] =>
    stops.filter((stop) => stop.key !== key);
  const getArrivalDate = (index: number): LocalDate =>
    addDaysToDate(startDate, getArrivalDayIndex(stops, index));

  function setStopAtIndex(stop: RouteFormStop, index: number): void {
    const nextStops = listOtherStops(stop);
    nextStops.splice(index, 0, stop);
    onChange(nextStops);
  }

  function listMenuActions(stop: RouteFormStop): MenuAction[] {
    const index = stops.findIndex(({ key }) => key === stop.key);
    return [
      {
        label: 'Visit earlier',
        icon: ArrowUp,
        isDisabled: index === 0,
        onPress: () => setStopAtIndex(stop, index - 1),
      },
      {
        label: 'Visit later',
        icon: ArrowDown,
        isDisabled: index === stops.length - 1,
        onPress: () => setStopAtIndex(stop, index + 1),
      },
      {
        label: 'Remove from the route',
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange(listOtherStops(stop)),
      },
    ];
  }

  function renderStop(stop: RouteFormStop, isSorting: boolean): ReactElement {
    const index = stops.indexOf(stop);
    const nextStop = stops.at(index + 1);
    return (
      <>
        <StopRow
          {...rowProps}
          stop={stop}
          color={getDayColor(index)}
          dateText={formatDateRange(getArrivalDate(index), getArrivalDate(index + 1))}
          onOpenMenu={() => setMenu({ stop, isOpen: true })}
          onChangeNights={(nightCount) => setStopAtIndex({ ...stop, nightCount }, index)}
          onRemove={() => onChange(listOtherStops(stop))}
        />
        {nextStop && (
          <ConnectionLine
            from={stop.place}
            to={nextStop.place}
            catalogue={catalogue}
            travelMode={travelMode}
            isHidden={isSorting}
          />
        )}
      </>
    );
  }

  return (
    <>
      <SortableRows
        items={stops}
        getKey={({ key }) => key}
        canDrag={() => rowProps.canEdit}
        handleWidth={MIN_TOUCH_SIZE}
        renderItem={renderStop}
        onMove={(_stop, sortedStops) => onChange(sortedStops)}
      />
      {menu && (
        <ActionMenu
          isOpen={menu.isOpen}
          title={menu.stop.place.name}
          actions={listMenuActions(menu.stop)}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}
