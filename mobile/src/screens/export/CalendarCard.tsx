import { listPlanEvents, type TripPlan } from '@daybyday/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Banner, Button, Card, ListRow, useRunAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { CALENDAR_ENTRY_IDS } from '../../export/write-calendar';
import { formatCount } from '../../format';
import { useDeviceValues } from '../../hooks/useDeviceValues';
import { useCalendarExport } from './useCalendarExport';

function describeExport(eventCount: number, isExported: boolean): string {
  if (isExported) {
    return 'Changed the plan? Add it again to update your calendar. Nothing is added twice.';
  }
  return eventCount === 0
    ? 'This trip has no events to add yet.'
    : `${formatCount(eventCount, 'event')}, with places, codes and notes.`;
}

export function CalendarCard({ plan }: { plan: TripPlan }): ReactElement {
  const { device } = usePlatform();
  const runAction = useRunAction();
  const { state, updateCalendar } = useCalendarExport(plan);
  const isExported = Boolean(useDeviceValues(plan.id, CALENDAR_ENTRY_IDS)?.size);
  const events = listPlanEvents(plan);
  const isRunning = state.status === 'running';
  return (
    <Card gap="sm">
      <ListRow
        icon={CalendarPlus}
        title="Calendar"
        subtitle={describeExport(events.length, isExported)}
      />
      {state.status === 'denied' && (
        <Banner
          title="Calendar access is off"
          message="Day By Day needs full calendar access to add this trip and update it later. Allow it in your phone's settings, then try again."
          action={{
            label: 'Open settings',
            onPress: () => runAction(() => device.openAppSettings()),
          }}
        />
      )}
      {state.status === 'failed' && <Banner tone="error" message={state.message} />}
      {state.status === 'done' && <Banner tone="accent" icon={Check} message={state.message} />}
      <Button
        label="Add to calendar"
        isBusy={isRunning}
        isDisabled={events.length === 0}
        onPress={() => updateCalendar('add')}
      />
      {isExported && (
        <Button
          label="Remove from calendar"
          variant="text"
          isDisabled={isRunning}
          onPress={() => updateCalendar('remove')}
        />
      )}
    </Card>
  );
}
