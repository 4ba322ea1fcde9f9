import {
  previewDateChange,
  type DateChange,
  type DateChangePreview,
  type PlanEvent,
  type RemovedDayAction,
  type TripPlan,
} from '@daybyday/core';
import { formatCount, type Formatters } from '../../format';
import { listEventLines } from '../../format/describe-route';
import type { DialogService } from '../../platform/device-services';

export interface DateChangeAnswers {
  change: DateChange;
  removedDayAction: RemovedDayAction;
}

type TripDates = Omit<DateChange, 'mode'>;

async function askMode(
  dialogs: DialogService,
  plan: TripPlan,
  dates: TripDates,
): Promise<DateChange['mode'] | null> {
  const hasContent = plan.days.some((day) => day.events.length > 0 || day.note !== '');
  if (!hasContent || dates.startDate === plan.startDate) {
    return 'move_plan';
  }
  const bookingCount = previewDateChange(plan, { ...dates, mode: 'move_plan' })
    .mismatchedBookedEvents.length;
  const bookingNote =
    bookingCount === 0
      ? ''
      : ` If you move it, ${formatCount(bookingCount, 'booking')} will be flagged for you to rebook.`;
  return dialogs.showDialog({
    title: 'Move the plan with the dates?',
    message: `Day 1 can stay Day 1, or each event can stay on the date it has now.${bookingNote}`,
    actions: [
      { label: 'Keep events on their dates', value: 'keep_dates' },
      { label: 'Move the plan', value: 'move_plan' },
    ],
  });
}

function describeEvents(heading: string, events: PlanEvent[], formatters: Formatters): string[] {
  return events.length === 0 ? [] : [[heading, ...listEventLines(events, formatters)].join('\n')];
}

async function askRemovedDayAction(
  dialogs: DialogService,
  { needsChoice, removedDays, affectedEvents, shortenedStays }: DateChangePreview,
  formatters: Formatters,
): Promise<RemovedDayAction | null> {
  if (!needsChoice && shortenedStays.length === 0) {
    return 'move';
  }
  const noteCount = removedDays.filter((day) => day.note !== '').length;
  const contents = [
    affectedEvents.length > 0 && formatCount(affectedEvents.length, 'event'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ].filter(Boolean);
  const bookedEvents = affectedEvents.filter(({ booking }) => booking);
  const otherEvents = affectedEvents.filter(({ booking }) => !booking);
  const paragraphs = [
    ...(needsChoice ? [`What should happen to the ${contents.join(' and ')} there?`] : []),
    ...describeEvents('Booked:', bookedEvents, formatters),
    ...describeEvents('Not booked:', otherEvents, formatters),
    ...describeEvents('The remaining nights stay in the plan:', shortenedStays, formatters),
  ];
  return dialogs.showDialog<RemovedDayAction>({
    title: `The new dates remove ${formatCount(removedDays.length, 'day')}`,
    message: paragraphs.join('\n\n'),
    actions: needsChoice
      ? [
          { label: 'Delete', value: 'delete', isDestructive: true },
          { label: 'Move to the nearest day', value: 'move' },
        ]
      : [{ label: 'Change the dates', value: 'move' }],
  });
}

/** Asks the questions that changing the trip to `dates` raises. Returns null if the user cancels. */
export async function askDateChange(
  dialogs: DialogService,
  plan: TripPlan,
  dates: TripDates,
  formatters: Formatters,
): Promise<DateChangeAnswers | null> {
  const mode = await askMode(dialogs, plan, dates);
  if (!mode) {
    return null;
  }
  const change = { ...dates, mode };
  const preview = previewDateChange(plan, change);
  const removedDayAction = await askRemovedDayAction(dialogs, preview, formatters);
  return removedDayAction && { change, removedDayAction };
}
