import type { PlanDay } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../components';
import { useFormatters } from '../../format';
import { DayNoteSheet } from './DayNoteSheet';
import { OptimizeDaySheet } from './OptimizeDaySheet';

export interface DaySheetState {
  /** As it was when the sheet opened. */
  day: PlanDay;
  openSheet: 'menu' | 'note' | 'optimize' | null;
}

export interface DaySheetsProps {
  tripId: string;
  state: DaySheetState;
  onChange: (state: DaySheetState) => void;
}

/** A day's menu and the sheets that it leads to. They are outside the list, which recycles days. */
export function DaySheets({ tripId, state, onChange }: DaySheetsProps): ReactElement {
  const { day, openSheet } = state;
  const navigation = useNavigation();
  const { formatDayTitle } = useFormatters();
  const closeSheet = (): void => onChange({ day, openSheet: null });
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
  ];
  return (
    <>
      <ActionMenu
        isOpen={openSheet === 'menu'}
        title={formatDayTitle(day)}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'note' && <DayNoteSheet tripId={tripId} day={day} onClose={closeSheet} />}
      {openSheet === 'optimize' && (
        <OptimizeDaySheet tripId={tripId} day={day} onClose={closeSheet} />
      )}
    </>
  );
}
