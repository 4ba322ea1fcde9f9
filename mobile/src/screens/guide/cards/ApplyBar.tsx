import { getCardDate, type ProposalCard } from '@daybyday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import pTimeout from 'p-timeout';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  Button,
  MAX_PINNED_TEXT_SCALE,
  MaxTextScaleContext,
  Row,
  useBusyAction,
} from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatCount } from '../../../format';
import { buildApplyRequest, listApprovableCards } from '../../../guide/card-actions';
import { listCards } from '../../../guide/turns';
import type { Chat } from '../../../hooks/guide-hooks';
import { useTripState } from '../../../hooks/open-trip-hooks';
import { useUserData } from '../../../hooks/session-hooks';
import { useIsOnline } from '../../../hooks/sync-hooks';
import { SPACING } from '../../../theme';
import { useDecideCards } from './useDecideCards';

interface ApplyBarProps {
  tripId: string;
  chat: Chat;
  /** Those that "Approve all" approves. By default the newest group of cards. */
  shownCards?: readonly ProposalCard[];
}

/** Fits "Approve all" at the default text size. */
const MIN_BULK_ACTION_WIDTH = 102;
const SYNC_TIMEOUT_MS = 3_000;

/** Apply takes the approved cards of the whole chat. */
export function ApplyBar({ tripId, chat, shownCards }: ApplyBarProps): ReactElement | null {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { trips, sync } = useUserData();
  const isOnline = useIsOnline();
  const state = useTripState(tripId);
  const decideCards = useDecideCards(tripId);
  const { runAction, isBusy } = useBusyAction();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_PINNED_TEXT_SCALE);
  const { applicableCards } = chat.reviewer;
  const allCards = listCards(chat.turns.flat());
  const groupId = allCards.at(-1)?.proposal.groupId;
  const latestCards = allCards.filter(({ proposal }) => proposal.groupId === groupId);
  const approvableCards = listApprovableCards(state, shownCards ?? latestCards);
  const changeCount = applicableCards.length;
  const cardCount = changeCount + approvableCards.length;

  function showFirstChangedDay(): void {
    haptics.triggerFeedback('success');
    const changedDates = new Set(applicableCards.map(getCardDate));
    const trip = trips.store.getState().openTripsById.get(tripId);
    const firstDay = trip?.plan.days.find(({ date }) => changedDates.has(date));
    navigation.dispatch(StackActions.popTo('Itinerary', { tripId, dayId: firstDay?.id }));
  }

  async function applyCards(): Promise<void> {
    // A companion may just have edited one of the events. Without a connection, Apply still works.
    if (isOnline && applicableCards.some(({ proposal }) => proposal.action !== 'add')) {
      await Promise.allSettled([
        pTimeout(sync.syncTrip(tripId), { milliseconds: SYNC_TIMEOUT_MS }),
      ]);
    }
    await trips.commitChangeSet(tripId, {
      ...buildApplyRequest(applicableCards),
      onCommit: showFirstChangedDay,
    });
  }

  // A small phone has no room above the keyboard for both this bar and a long message.
  if (cardCount === 0 || isKeyboardVisible) {
    return null;
  }
  const bulkAction =
    approvableCards.length > 0
      ? {
          label: 'Approve all',
          onPress: () => decideCards(approvableCards, { status: 'approved' }),
        }
      : { label: 'Clear all', onPress: () => decideCards(applicableCards, { status: 'pending' }) };
  return (
    <MaxTextScaleContext value={MAX_PINNED_TEXT_SCALE}>
      <Row align="stretch">
        {cardCount > 1 && (
          <Button
            {...bulkAction}
            variant="outline"
            style={[styles.bulkAction, { minWidth: MIN_BULK_ACTION_WIDTH * textScale }]}
          />
        )}
        <Button
          label={changeCount > 0 ? `Apply ${formatCount(changeCount, 'change')}` : 'Apply'}
          size="large"
          isFlexible
          isBusy={isBusy}
          isDisabled={changeCount === 0}
          onPress={() => runAction(applyCards)}
        />
      </Row>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  // The same width for both labels, so that a second tap cannot land on Apply.
  bulkAction: { width: '38%', paddingHorizontal: SPACING.sm },
});
