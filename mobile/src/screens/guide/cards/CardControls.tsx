import { getCardDate, type CardChoices } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Row, SwitchRow, Text } from '../../../components';
import { CardButton } from '../../../components/event';
import { getCardPhase } from './card-phase';
import type { ProposalCardProps } from './card-props';
import { DateChoice } from './DateChoice';
import { EditBookingButton } from './EditBookingButton';

const WITHDRAW_HINT = 'Withdraws your answer';

function RejectButton({ card, onDecide }: ProposalCardProps): ReactElement {
  const isRejected = card.status === 'rejected';
  return (
    <CardButton
      label={isRejected ? 'Rejected' : 'Reject'}
      variant={isRejected ? 'destructive' : 'outline'}
      icon={isRejected ? X : undefined}
      aria-selected={isRejected}
      accessibilityHint={isRejected ? WITHDRAW_HINT : undefined}
      onPress={() => onDecide({ status: isRejected ? 'pending' : 'rejected' })}
    />
  );
}

function ApproveButton({ card, review, onDecide }: ProposalCardProps): ReactElement {
  const isApproved = getCardPhase(card, review) === 'approved';
  return (
    <CardButton
      label={isApproved ? 'Approved' : 'Approve'}
      variant={isApproved ? 'primary' : 'tonal'}
      icon={isApproved ? Check : undefined}
      aria-selected={isApproved}
      accessibilityHint={isApproved ? WITHDRAW_HINT : undefined}
      isDisabled={review.blocker !== null}
      onPress={() => onDecide({ status: isApproved ? 'pending' : 'approved' })}
    />
  );
}

function EditorButton({ plan, card }: ProposalCardProps): ReactElement {
  const navigation = useNavigation();
  const { eventId, date, event, unresolvedPlaceName } = card.proposal.payload;
  const isAddition = card.proposal.action === 'add';

  function openEditor(): void {
    const { type, title, startTime, durationMin, nightCount, note } = event;
    const day = plan.days.find((planDay) => planDay.date === date) ?? plan.days[0];
    const prefill = {
      // With the card's id, the card shows the saved event as already in the trip.
      id: eventId,
      type,
      title,
      startTime: startTime ?? undefined,
      durationMin,
      nightCount: nightCount ?? undefined,
      note,
      placeName: unresolvedPlaceName,
    };
    const target = isAddition ? { dayId: day.id, prefill } : { eventId };
    navigation.navigate('EventEditor', { tripId: plan.id, ...target });
  }

  const label = isAddition ? 'Add it myself' : 'Edit it myself';
  return <CardButton label={label} variant="tonal" onPress={openEditor} />;
}

/** The questions and buttons of a card. Pressing a chosen button again withdraws the decision. */
export function CardControls(props: ProposalCardProps): ReactElement | null {
  const { card, review, onDecide } = props;
  const { status, choices } = card;
  if (status === 'applied' || review.blocker === 'already_applied') {
    return null;
  }
  if (review.blocker === 'stale') {
    const subject = card.proposal.payload.dayMove ? 'These days have' : 'This event has';
    return <Text variant="caption">{`${subject} changed since. Ask the guide again.`}</Text>;
  }
  const startsInTrip = props.plan.days.some(({ date }) => date === getCardDate(card));
  const hasDateChoice = !startsInTrip || choices?.date !== undefined;
  const saveChoices = (newChoices: CardChoices): void => onDecide({ status, choices: newChoices });
  return (
    <>
      {hasDateChoice && <DateChoice key={card.proposal.id} {...props} onChoose={saveChoices} />}
      {startsInTrip && review.canExtendTrip && card.proposal.payload.booking && (
        <SwitchRow
          title="Extend trip"
          subtitle="This ends after your last day"
          value={choices?.shouldExtendTrip ?? false}
          onChange={(shouldExtendTrip) => saveChoices({ shouldExtendTrip })}
        />
      )}
      {review.blocker !== 'unresolved' && <EditBookingButton {...props} />}
      {review.canKeepTicket && (
        <SwitchRow
          title="Keep as ticket"
          subtitle="Companions can open it"
          value={choices?.shouldKeepTicket ?? false}
          onChange={(shouldKeepTicket) => saveChoices({ shouldKeepTicket })}
        />
      )}
      <Row shouldWrap align="stretch">
        <RejectButton {...props} />
        {review.blocker === 'unresolved' ? (
          <EditorButton {...props} />
        ) : (
          <ApproveButton {...props} />
        )}
      </Row>
    </>
  );
}
