import {
  createInsertionLayout,
  createMoveLayout,
  createRemovalLayout,
  createSwapLayout,
  previewLayout,
  type PlanDay,
  type TripPlan,
} from '@daybyday/core';
import { useRunAction } from '../../components';
import { useFormatters } from '../../format';
import { usePlatform } from '../../platform/PlatformContext';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useCommitLayout, type LayoutRequest } from '../route/useCommitLayout';

export interface DayActions {
  swapDay: (otherDay: PlanDay) => void;
  moveDay: (targetDay: PlanDay) => void;
  insertDay: (index: number) => void;
  removeDay: () => void;
}

/** The actions that rearrange the trip around `day`. Each is one change set. */
export function useDayActions(plan: TripPlan, day: PlanDay): DayActions {
  const { dialogs } = usePlatform();
  const { formatDayTitle } = useFormatters();
  const commitLayout = useCommitLayout(plan, useCommitChangeSet(plan.id));
  const runAction = useRunAction();
  const dayNumber = day.index + 1;

  function runRequest(request: LayoutRequest): void {
    runAction(() => commitLayout(request));
  }

  async function askAboutContent(): Promise<'delete' | 'move' | null> {
    const { deletedEvents } = previewLayout(plan, createRemovalLayout(plan, day.id, false));
    const names = [...deletedEvents.map(({ title }) => title), ...(day.note ? ['its note'] : [])];
    if (names.length === 0) {
      return 'move';
    }
    return dialogs.showDialog({
      title: `Remove ${formatDayTitle(day)}?`,
      message: `The trip gets a day shorter. What should happen to ${names.join(', ')}?`,
      actions: [
        { label: 'Delete', value: 'delete', isDestructive: true },
        { label: 'Move to the nearest day', value: 'move' },
      ],
    });
  }

  async function removeDay(): Promise<void> {
    const answer = await askAboutContent();
    if (answer) {
      await commitLayout({
        description: { code: 'day_removed', dayNumber },
        createLayout: (currentPlan) => createRemovalLayout(currentPlan, day.id, answer === 'move'),
      });
    }
  }

  return {
    swapDay: ({ id, index }) =>
      runRequest({
        description: { code: 'days_swapped', dayNumber, otherDayNumber: index + 1 },
        createLayout: (currentPlan) => createSwapLayout(currentPlan, day.id, id),
      }),
    moveDay: ({ id, index }) =>
      runRequest({
        description: { code: 'day_moved', dayNumber, otherDayNumber: index + 1 },
        createLayout: (currentPlan) => createMoveLayout(currentPlan, day.id, id),
      }),
    insertDay: (index) =>
      runRequest({
        description: { code: 'day_inserted', dayNumber: index + 1 },
        createLayout: (currentPlan) => createInsertionLayout(currentPlan, index),
      }),
    removeDay: () => runAction(removeDay),
  };
}
