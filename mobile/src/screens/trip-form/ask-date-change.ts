import {
  previewDateChange,
  type DateChange,
  type RemovedDayAction,
  type TripPlan,
} from '@daybyday/core';
import { formatCount } from '../../format';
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

async function askRemovedDayAction(
  dialogs: DialogService,
  plan: TripPlan,
  change: DateChange,
): Promise<RemovedDayAction | null> {
  const { needsChoice, removedDays, affectedEvents } = previewDateChange(plan, change);
  if (!needsChoice) {
    return 'move';
  }
  const noteCount = removedDays.filter((day) => day.note !== '').length;
  const contents = [
    affectedEvents.length > 0 && formatCount(affectedEvents.length, 'event'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ];
  return dialogs.showDialog({
    title: `The new dates remove ${formatCount(removedDays.length, 'day')}`,
    message: `What should happen to the ${contents.filter(Boolean).join(' and ')} there?`,
    actions: [
      { label: 'Delete', value: 'delete', isDestructive: true },
      { label: 'Move to the nearest day', value: 'move' },
    ],
  });
}

/** Asks the questions that changing the trip to `dates` raises. Returns null if the user cancels. */
export async function askDateChange(
  dialogs: DialogService,
  plan: TripPlan,
  dates: TripDates,
): Promise<DateChangeAnswers | null> {
  const mode = await askMode(dialogs, plan, dates);
  if (!mode) {
    return null;
  }
  const change = { ...dates, mode };
  const removedDayAction = await askRemovedDayAction(dialogs, plan, change);
  return removedDayAction && { change, removedDayAction };
}
