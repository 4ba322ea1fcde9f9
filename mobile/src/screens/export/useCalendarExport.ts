import { listPlanEvents, type TripPlan } from '@daybyday/core';
import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { buildCalendarEntry } from '../../export/calendar-entry';
import {
  writeCalendarEntries,
  type CalendarAction,
  type CalendarChanges,
} from '../../export/write-calendar';
import { formatCount, useFormatters } from '../../format';
import { useUserData } from '../../hooks/session-hooks';
import { NoWritableCalendarError } from '../../platform/schedule-services';

type CalendarExportState =
  { status: 'idle' | 'running' | 'denied' } | { status: 'done' | 'failed'; message: string };

interface CalendarExport {
  state: CalendarExportState;
  /** Never rejects. */
  updateCalendar: (action: CalendarAction) => Promise<void>;
}

function describeResult({ savedCount, removedCount }: CalendarChanges): string {
  const sentences = [
    savedCount > 0 && `${formatCount(savedCount, 'event is', 'events are')} in your calendar.`,
    removedCount > 0 && `${formatCount(removedCount, 'event was', 'events were')} removed.`,
  ];
  return (
    sentences.filter(Boolean).join(' ') || "None of this trip's events were found in your calendar."
  );
}

function describeFailure(error: unknown): string {
  return error instanceof NoWritableCalendarError
    ? 'This phone has no calendar to add events to. Set one up in your calendar app, then try again.'
    : getErrorMessage(error);
}

export function useCalendarExport(plan: TripPlan): CalendarExport {
  const { calendar } = usePlatform();
  const { deviceValues, userId } = useUserData();
  const formatters = useFormatters();
  const [state, setState] = useState<CalendarExportState>({ status: 'idle' });

  async function runExport(action: CalendarAction): Promise<CalendarExportState> {
    if ((await calendar.requestPermission()) !== 'granted') {
      return { status: 'denied' };
    }
    const { id: tripId, startDate, endDate } = plan;
    const entriesByEventId = new Map(
      listPlanEvents(plan).map((event) => [event.id, buildCalendarEntry(event, formatters)]),
    );
    const trip = { tripId, userId, startDate, endDate, entriesByEventId };
    const changes = await writeCalendarEntries({ calendar, deviceValues }, trip, action);
    return { status: 'done', message: describeResult(changes) };
  }

  async function updateCalendar(action: CalendarAction): Promise<void> {
    setState({ status: 'running' });
    try {
      setState(await runExport(action));
    } catch (error) {
      setState({ status: 'failed', message: describeFailure(error) });
    }
  }

  return { state, updateCalendar };
}
