import type { PlanEvent } from '@daybyday/core';
import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { buildCalendarEntry } from '../../export/calendar-entry';
import { writeCalendarEntries } from '../../export/write-calendar';
import { formatCount, useFormatters } from '../../format';
import { useUserData } from '../../hooks/session-hooks';
import { NoWritableCalendarError } from '../../platform/schedule-services';

type CalendarExportState =
  { status: 'idle' | 'running' | 'denied' } | { status: 'done' | 'failed'; message: string };

interface CalendarExport {
  state: CalendarExportState;
  /** Makes `events` the trip's only entries in the calendar. Never rejects. */
  exportEvents: (events: readonly PlanEvent[]) => Promise<void>;
}

function describeResult(savedCount: number, removedCount: number): string {
  const sentences = [
    savedCount > 0 && `${formatCount(savedCount, 'event is', 'events are')} in your calendar.`,
    removedCount > 0 && `${formatCount(removedCount, 'event was', 'events were')} removed.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function describeFailure(error: unknown): string {
  return error instanceof NoWritableCalendarError
    ? 'This phone has no calendar to add events to. Set one up in your calendar app, then try again.'
    : getErrorMessage(error);
}

export function useCalendarExport(tripId: string): CalendarExport {
  const { calendar } = usePlatform();
  const { deviceValues } = useUserData();
  const formatters = useFormatters();
  const [state, setState] = useState<CalendarExportState>({ status: 'idle' });

  async function runExport(events: readonly PlanEvent[]): Promise<CalendarExportState> {
    if ((await calendar.requestPermission()) !== 'granted') {
      return { status: 'denied' };
    }
    const entries = new Map(
      events.map((event) => [event.id, buildCalendarEntry(event, formatters)]),
    );
    const removedCount = await writeCalendarEntries({ calendar, deviceValues }, tripId, entries);
    return { status: 'done', message: describeResult(entries.size, removedCount) };
  }

  async function exportEvents(events: readonly PlanEvent[]): Promise<void> {
    setState({ status: 'running' });
    try {
      setState(await runExport(events));
    } catch (error) {
      setState({ status: 'failed', message: describeFailure(error) });
    }
  }

  return { state, exportEvents };
}
