import type { ProposalReviewer, TripPlan } from '@daybyday/core';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Row, Stack, Text, Touchable } from '../../../components';
import { joinDetails, useFormatters } from '../../../format';
import { listApprovableCards } from '../../../guide/card-actions';
import type { DraftDayCards } from '../../../guide/drafts';
import { useTripState } from '../../../hooks/open-trip-hooks';
import { getCardPhase, type CardPhase } from '../cards/card-phase';
import { useDecideCards } from '../cards/useDecideCards';
import { DraftCardRow } from './DraftCardRow';

interface DraftDayCardProps {
  plan: TripPlan;
  day: DraftDayCards;
  reviewer: ProposalReviewer;
  isExpanded: boolean;
  onToggle: () => void;
  onDayApproved: () => void;
}

const ACCEPTED_PHASES: CardPhase[] = ['approved', 'applied', 'already_applied'];

export function DraftDayCard({
  plan,
  day,
  reviewer,
  isExpanded,
  onToggle,
  onDayApproved,
}: DraftDayCardProps): ReactElement {
  const { cards } = day;
  const { formatDayAndDate, formatDayTitle } = useFormatters();
  const decideCards = useDecideCards(plan.id);
  const approvableCards = listApprovableCards(useTripState(plan.id), cards);
  const planDay = plan.days.find(({ date }) => date === day.date);
  const dayName = planDay ? formatDayTitle(planDay) : formatDayAndDate(day.date);
  const acceptedCount = cards.filter((card) =>
    ACCEPTED_PHASES.includes(getCardPhase(card, reviewer.reviewCard(card))),
  ).length;
  const isAccepted = acceptedCount === cards.length;
  const hasWarning = cards.some((card) => reviewer.reviewCard(card).issues.length > 0);
  const sightTitles = cards.map(
    ({ proposal: { payload } }) =>
      payload.event.type !== 'meal' && !payload.endPlace && payload.event.title,
  );

  async function approveDay(): Promise<void> {
    await decideCards(approvableCards, { status: 'approved' });
    onDayApproved();
  }

  return (
    <Card gap="sm" isHighlighted={isAccepted}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Stack gap="xs">
          <Row>
            <Stack gap="xs" isFlexible>
              <Text variant="meta">{dayName}</Text>
              <Text variant="bodyStrong">{day.title || day.destinationName}</Text>
            </Stack>
            <Badge
              label={acceptedCount > 0 ? `${acceptedCount} of ${cards.length}` : 'Review'}
              icon={isAccepted ? Check : undefined}
            />
          </Row>
          {!isExpanded && <Text variant="caption">{joinDetails(...sightTitles)}</Text>}
          {!isExpanded && hasWarning && (
            <Badge label="Has a warning" tone="warning" icon={TriangleAlert} />
          )}
        </Stack>
      </Touchable>
      {isExpanded &&
        cards.map((card) => (
          <DraftCardRow
            key={card.proposal.id}
            plan={plan}
            card={card}
            review={reviewer.reviewCard(card)}
          />
        ))}
      {isExpanded && approvableCards.length > 0 && (
        <Button
          label="Approve day"
          aria-label={`Approve ${dayName}`}
          variant="text"
          size="compact"
          onPress={approveDay}
        />
      )}
    </Card>
  );
}
