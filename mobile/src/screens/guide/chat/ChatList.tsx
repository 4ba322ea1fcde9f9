import { describeMessage, type ProposalCard, type ProposalReviewer } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ScreenList } from '../../../components';
import {
  findNextUndecidedCard,
  listApprovableCards,
  listReplacedCards,
  omitAlternatives,
} from '../../../guide/card-actions';
import type { CardDecision } from '../../../guide/guide-values';
import { useTripPlan, useTripState } from '../../../hooks/open-trip-hooks';
import { SPACING } from '../../../theme';
import type { ChatRow } from './chat-rows';
import { DayHeader } from './DayHeader';
import { DraftLink } from '../draft/DraftLink';
import { DraftProgress } from './DraftProgress';
import { ImportProgress } from './ImportProgress';
import { AnswerRow, QuestionRow, WaitingRow } from './MessageRows';
import { ProposalCardView } from '../cards/ProposalCardView';
import { ReplyReportMenu } from './ReplyReportMenu';
import { useChatScroll } from './useChatScroll';
import { useDecideCards } from '../cards/useDecideCards';

interface ChatListProps {
  tripId: string;
  /** At least one. */
  rows: readonly ChatRow[];
  reviewer: ProposalReviewer;
}

/** The other rows contain a touch target or padding that already spaces them. */
const SPACED_KINDS: ChatRow['kind'][] = [
  'card',
  'unreadBooking',
  'draft',
  'pausedDraft',
  'pausedImport',
];

export function ChatList({ tripId, rows, reviewer }: ChatListProps): ReactElement {
  const navigation = useNavigation();
  const plan = useTripPlan(tripId);
  const state = useTripState(tripId);
  const decideCards = useDecideCards(tripId);
  const { listRef, initialIndex, scrollToRow } = useChatScroll(rows);
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null);

  async function saveDecision(cards: ProposalCard[], decision: CardDecision): Promise<void> {
    const allCards = rows.flatMap((row) => (row.kind === 'card' ? [row.card] : []));
    const isApproval = decision.status === 'approved';
    await decideCards(cards, decision, isApproval ? listReplacedCards(allCards, cards[0]) : []);
    const openCards = isApproval ? omitAlternatives(allCards, cards[0]) : allCards;
    const nextCard = findNextUndecidedCard(state, openCards, cards);
    if (nextCard && cards[0].status === 'pending' && decision.status !== 'pending') {
      scrollToRow(nextCard.proposal.id);
    }
  }

  function renderRow(row: ChatRow): ReactElement {
    switch (row.kind) {
      case 'question':
        return <QuestionRow text={row.text} fileNames={row.fileNames} />;
      case 'answer': {
        const { message } = row;
        return (
          <AnswerRow
            text={describeMessage(message)}
            onReport={() => setReportedMessageId(message.id)}
          />
        );
      }
      case 'day': {
        const cards = listApprovableCards(state, row.cards);
        const approveDay = (): Promise<void> => saveDecision(cards, { status: 'approved' });
        const onApprove = cards.length > 1 ? approveDay : undefined;
        return <DayHeader plan={plan} date={row.date} onApprove={onApprove} />;
      }
      case 'card':
        return (
          <ProposalCardView
            plan={plan}
            card={row.card}
            review={reviewer.reviewCard(row.card)}
            onDecide={(decision) => saveDecision([row.card], decision)}
          />
        );
      case 'unreadBooking': {
        const prefill = { sourceFileId: row.sourceFileId };
        return (
          <Button
            label={`Add ${row.fileName ?? 'it'} myself`}
            variant="tonal"
            onPress={() =>
              navigation.navigate('EventEditor', { tripId, dayId: plan.days[0].id, prefill })
            }
          />
        );
      }
      case 'draft':
        return (
          <DraftLink
            days={row.days}
            onOpen={() => navigation.navigate('Draft', { tripId, messageId: row.messageId })}
          />
        );
      case 'pausedDraft':
        return <DraftProgress tripId={tripId} dayIndex={row.dayIndex} />;
      case 'pausedImport':
        return <ImportProgress tripId={tripId} position={row.position} />;
      case 'waiting':
        return <WaitingRow text={row.text} />;
    }
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => (
          <View
            style={[
              (item.kind === 'question' || item.kind === 'unreadBooking') && styles.spacedAbove,
              SPACED_KINDS.includes(item.kind) && styles.spaced,
            ]}
          >
            {renderRow(item)}
          </View>
        )}
        ItemSeparatorComponent={null}
        initialScrollIndex={initialIndex}
        keyboardDismissMode="on-drag"
      />
      <ReplyReportMenu messageId={reportedMessageId} onClose={() => setReportedMessageId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  spacedAbove: { paddingTop: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
});
