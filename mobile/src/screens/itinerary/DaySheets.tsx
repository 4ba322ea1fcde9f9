import { MAX_TRIP_DAYS, type PlanDay, type TripPlan } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { ActionMenu, SelectSheet, type MenuAction, type SelectOption } from '../../components';
import { joinDetails, useFormatters, type Formatters } from '../../format';
import { describeDayDestination } from '../../format/describe-route';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { DayNoteSheet } from './DayNoteSheet';
import { OptimizeDaySheet } from './OptimizeDaySheet';
import { useDayActions } from './useDayActions';

export interface DaySheetState {
  /** As it was when the sheet opened. */
  day: PlanDay;
  openSheet: 'menu' | 'note' | 'optimize' | 'swap' | 'move' | null;
}

export interface DaySheetsProps {
  tripId: string;
  state: DaySheetState;
  onChange: (state: DaySheetState) => void;
}

function listOtherDayOptions(
  plan: TripPlan,
  { id }: PlanDay,
  formatters: Formatters,
): SelectOption<number>[] {
  return plan.days
    .filter((day) => day.id !== id)
    .map((day) => ({
      value: day.index,
      label: formatters.formatDayTitle(day),
      description: joinDetails(
        describeDayDestination(plan, day),
        day.events.at(0)?.title ?? 'Nothing planned',
      ),
    }));
}

/** A day's menu and the sheets that it leads to. They are outside the list, which recycles days. */
export function DaySheets({ tripId, state, onChange }: DaySheetsProps): ReactElement {
  const { day, openSheet } = state;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const plan = useTripPlan(tripId);
  const { swapDay, moveDay, insertDay, removeDay } = useDayActions(plan, day);
  const closeSheet = (): void => onChange({ day, openSheet: null });
  const isOnlyDay = plan.days.length === 1;
  const createInsertAction = (label: string, index: number): MenuAction => ({
    label,
    icon: CalendarPlus,
    isDisabled: plan.days.length === MAX_TRIP_DAYS,
    onPress: () => insertDay(index),
  });
  const actions: MenuAction[] = [
    {
      label: 'Optimise day',
      description: 'Find an order with less travel',
      icon: Route,
      isDisabled: day.events.length < 2,
      onPress: () => onChange({ day, openSheet: 'optimize' }),
    },
    {
      label: day.note ? 'Edit note' : 'Add a note',
      icon: StickyNote,
      onPress: () => onChange({ day, openSheet: 'note' }),
    },
    {
      label: 'Show on map',
      icon: MapIcon,
      onPress: () => navigation.navigate('TripMap', { tripId, dayId: day.id }),
    },
    {
      label: 'Swap with another day',
      icon: ArrowLeftRight,
      isDisabled: isOnlyDay,
      onPress: () => onChange({ day, openSheet: 'swap' }),
    },
    {
      label: 'Move this day',
      icon: CalendarArrowDown,
      isDisabled: isOnlyDay,
      onPress: () => onChange({ day, openSheet: 'move' }),
    },
    ...(day.index === 0 ? [createInsertAction('Add a day before', 0)] : []),
    createInsertAction('Add a day after', day.index + 1),
    {
      label: 'Remove this day',
      icon: CalendarMinus,
      isDestructive: true,
      isDisabled: isOnlyDay,
      onPress: removeDay,
    },
  ];
  return (
    <>
      <ActionMenu
        isOpen={openSheet === 'menu'}
        title={formatters.formatDayTitle(day)}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'note' && <DayNoteSheet tripId={tripId} day={day} onClose={closeSheet} />}
      {openSheet === 'optimize' && (
        <OptimizeDaySheet tripId={tripId} day={day} onClose={closeSheet} />
      )}
      {(openSheet === 'swap' || openSheet === 'move') && (
        <SelectSheet
          isOpen
          title={
            openSheet === 'swap' ? `Swap Day ${day.index + 1} with` : `Move Day ${day.index + 1} to`
          }
          options={listOtherDayOptions(plan, day, formatters)}
          value={null}
          onChange={(index) => (openSheet === 'swap' ? swapDay : moveDay)(plan.days[index])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
