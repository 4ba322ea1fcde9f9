import { describeBlockerNotice, describeReason } from '@daybyday/core';
import { dequal } from 'dequal';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Row, Stack, Text } from '../../../components';
import { joinDetails, useFormatters } from '../../../format';
import { SPACING, useTheme } from '../../../theme';
import { getCardPhase, PHASE_BADGES } from '../cards/card-phase';
import type { CardContentProps } from '../cards/card-props';
import { CardPlaceButton } from '../cards/CardPlaceButton';
import { describeCard } from '../cards/describe-card';
import { useDecideCards } from '../cards/useDecideCards';

/**
 * Pressing a chosen button again withdraws the decision. The props are compared by value, because
 * each decision rebuilds every card and review.
 */
export const DraftCardRow = memo(function DraftCardRow(props: CardContentProps): ReactElement {
  const { plan, card, review } = props;
  const decideCards = useDecideCards(plan.id);
  const { colors } = useTheme();
  const { title, schedule, distance, hours, warnings } = describeCard(props, useFormatters());
  const phase = getCardPhase(card, review);
  const phaseBadge = PHASE_BADGES[phase];
  const timeTexts = schedule.filter(({ label }) => label !== 'Day').map(({ text }) => text);
  const facts = joinDetails(
    distance,
    hours,
    review.after?.place?.tags.includes('book_ahead') && 'Book ahead',
  );
  const toggleStatus = (status: 'approved' | 'rejected'): Promise<void> =>
    decideCards([card], { status: phase === status ? 'pending' : status });
  return (
    <Stack
      role="group"
      aria-label={title.text}
      gap="xs"
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Row gap="xs">
        <Stack gap={undefined} isFlexible>
          <Text variant="meta">{joinDetails(...timeTexts)}</Text>
          <Text role="heading" variant="bodyStrong">
            {title.text}
          </Text>
        </Stack>
        {!phaseBadge && (
          <>
            <IconButton
              icon={X}
              label="Reject"
              variant={phase === 'rejected' ? 'destructive' : 'outline'}
              aria-selected={phase === 'rejected'}
              onPress={() => toggleStatus('rejected')}
            />
            <IconButton
              icon={Check}
              label="Approve"
              variant={phase === 'approved' ? 'primary' : 'tonal'}
              aria-selected={phase === 'approved'}
              isDisabled={review.blocker !== null}
              onPress={() => toggleStatus('approved')}
            />
          </>
        )}
      </Row>
      <Row gap="xs">
        <Stack gap="xs" isFlexible>
          <Text variant="caption">{describeReason(card.proposal)}</Text>
          {facts !== '' && <Text variant="meta">{facts}</Text>}
        </Stack>
        <CardPlaceButton {...props} />
      </Row>
      {warnings.map((warning) => (
        <Badge key={warning} label={warning} tone="warning" icon={TriangleAlert} />
      ))}
      {phase === 'needs_date' && (
        <Badge label={describeBlockerNotice({ code: 'date_outside_trip' })} tone="neutral" />
      )}
      {phaseBadge && <Badge {...phaseBadge} />}
    </Stack>
  );
}, dequal);

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
