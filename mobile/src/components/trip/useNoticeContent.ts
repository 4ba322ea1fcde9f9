import { EMPTY_TRIP_STATE, pickValues, type TripState } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import {
  describeChange,
  useFormatters,
  useMoneyFormatter,
  type ChangeDescription,
} from '../../format';
import { useTrip } from '../../hooks/open-trip-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { describeNotice, type NoticeText } from '../../sync/describe-notice';
import { canApplyLostValues, combineTexts } from '../../sync/lost-values';
import type { ConflictNotice, RefusedEdit, SyncNotice } from '../../sync/notice-types';
import { useShowToast } from '../toast/ToastProvider';
import { useRunAction } from '../toast/useRunAction';
import { describeLostValues, type ValueFormatters } from './describe-values';

export interface NoticeSection {
  heading: string;
  lines: string[];
}

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface NoticeContent extends NoticeText {
  sections: NoticeSection[];
  actions: NoticeAction[];
  dismissNotice: () => void;
}

/** The user typed none of the values that these edits write. */
const DAY_ACTION_CODES: readonly ChangeDescription['code'][] = [
  'days_swapped',
  'day_moved',
  'day_inserted',
  'day_removed',
];

function listConflictSections(
  { conflict }: ConflictNotice,
  state: TripState,
  formatters: ValueFormatters,
): NoticeSection[] {
  const { kind, entity, id, loser, lostValues, keptValues } = conflict;
  const lostSection = {
    heading: loser === 'submitted' ? 'Your version' : 'Their version',
    lines: describeLostValues(conflict, state, formatters),
  };
  if (kind === 'deleted') {
    return [lostSection];
  }
  const currentValues = pickValues(
    state[entity].get(id) ?? keptValues ?? {},
    Object.keys(lostValues),
  );
  const current = { id, lostValues: currentValues, keptValues: lostValues };
  return [
    lostSection,
    { heading: 'In the trip now', lines: describeLostValues(current, state, formatters) },
  ];
}

function describeRefusedEdit(
  { description, texts = [], records = [] }: RefusedEdit,
  state: TripState,
  formatters: ValueFormatters,
): string[] {
  const sentence = describeChange(description);
  if (DAY_ACTION_CODES.includes(description.code)) {
    return [sentence];
  }
  const valueLines = records.flatMap(({ id, values }) =>
    describeLostValues({ id, lostValues: values, keptValues: {} }, state, formatters),
  );
  const textLines = texts.filter((text) => !sentence.includes(text)).map((text) => `“${text}”`);
  return [sentence, ...textLines, ...valueLines];
}

/** Returns what the banner and the list of notices show for `notice`. */
export function useNoticeContent(notice: SyncNotice): NoticeContent {
  const { tripId } = notice;
  const navigation = useNavigation();
  const { notices } = useUserData();
  const { clipboard } = usePlatform();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const formatters = { ...useFormatters(), ...useMoneyFormatter() };
  const canEdit = useCanEdit(tripId);
  const result = useTrip(tripId);
  const state = result.status === 'ready' ? result.trip.state : EMPTY_TRIP_STATE;

  function listCopyActions(label: string, lines: string[]): NoticeAction[] {
    const copyLines = (): void => {
      clipboard.writeText(lines.join('\n'));
      showToast({ message: 'Copied' });
    };
    return lines.length > 0 ? [{ label, onPress: copyLines }] : [];
  }

  function listConflictActions(conflictNotice: ConflictNotice, lines: string[]): NoticeAction[] {
    const { conflict } = conflictNotice;
    if (conflict.kind === 'moved') {
      const openEvent = (): void =>
        navigation.navigate('EventDetail', { tripId, eventId: conflict.id });
      return [{ label: 'Open event', onPress: openEvent }];
    }
    const version = conflict.loser === 'submitted' ? 'my version' : 'their version';
    if (!canEdit || !canApplyLostValues(state, conflict)) {
      return listCopyActions(`Copy ${version}`, lines);
    }
    const applyAction = {
      label: conflict.kind === 'deleted' ? 'Restore it' : `Use ${version}`,
      onPress: () => runAction(() => notices.applyLostValues(conflictNotice)),
    };
    const combineAction = {
      label: 'Keep both',
      onPress: () => runAction(() => notices.keepBothTexts(conflictNotice)),
    };
    return combineTexts(state, conflict) ? [applyAction, combineAction] : [applyAction];
  }

  const sections =
    notice.kind === 'conflict'
      ? listConflictSections(notice, state, formatters)
      : [
          {
            heading: 'Not saved',
            lines: notice.edits.flatMap((edit) => describeRefusedEdit(edit, state, formatters)),
          },
        ];
  const [{ lines: lostLines }] = sections;
  return {
    ...describeNotice(notice),
    sections: sections.filter(({ lines }) => lines.length > 0),
    actions:
      notice.kind === 'conflict'
        ? listConflictActions(notice, lostLines)
        : listCopyActions('Copy my changes', lostLines),
    dismissNotice: () => runAction(() => notices.dismissNotices([notice])),
  };
}
