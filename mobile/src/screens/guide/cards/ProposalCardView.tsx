import { describeReason, type ProposalAction } from '@daybyday/core';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Card,
  Icon,
  Row,
  Stack,
  Text,
  type BadgeProps,
  type IconComponent,
} from '../../../components';
import { useFormatters } from '../../../format';
import { SPACING } from '../../../theme';
import { getCardPhase, PHASE_BADGES } from './card-phase';
import type { ProposalCardProps } from './card-props';
import { CardControls } from './CardControls';
import { CardPlaceButton } from './CardPlaceButton';
import { describeCard, type CardField } from './describe-card';
import { FieldText } from './FieldText';

const ACTION_BADGES: Record<ProposalAction, BadgeProps> = {
  add: { label: 'Add', icon: Plus },
  move: { label: 'Move', icon: MoveRight },
  update: { label: 'Update', icon: Pencil },
  remove: { label: 'Remove', icon: Minus, tone: 'error' },
};

const CODE_LABELS = ['Code', 'Seat'];
/** In points at the default text size. */
const DETAIL_LABEL_WIDTH = 80;
const MIN_DETAIL_VALUE_WIDTH = 120;
/** An imported note can be long. Its event shows all of it. */
const MAX_DETAIL_LINE_COUNT = 6;

function Fact({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color="textSecondary" size={12} />
      <Text variant="meta" style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

/** With large text, the value wraps onto a line below its label. */
function DetailRow({ field }: { field: CardField }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row accessible shouldWrap gap="xs" align="baseline">
      <Text
        variant="meta"
        style={[styles.shrinking, { flexBasis: DETAIL_LABEL_WIDTH * fontScale }]}
      >
        {field.label}
      </Text>
      <FieldText
        fields={[field]}
        variant={CODE_LABELS.includes(field.label) ? 'mono' : 'caption'}
        color="textPrimary"
        numberOfLines={field.previousText ? undefined : MAX_DETAIL_LINE_COUNT}
        style={[styles.detailValue, { flexBasis: MIN_DETAIL_VALUE_WIDTH * fontScale }]}
      />
    </Row>
  );
}

export function ProposalCardView(props: ProposalCardProps): ReactElement {
  const { card, review } = props;
  const { action, isAlternative } = card.proposal;
  const reason = describeReason(card.proposal);
  const formatters = useFormatters();
  const { title, schedule, place, distance, hours, details, warnings } = describeCard(
    props,
    formatters,
  );
  const phase = getCardPhase(card, review);
  const phaseBadge = PHASE_BADGES[phase];
  return (
    <Card role="group" aria-label={title.text} gap="sm" isHighlighted={phase === 'approved'}>
      <Row shouldWrap>
        <Badge {...ACTION_BADGES[action]} />
        {isAlternative && <Badge label="Pick one" tone="neutral" />}
        <FieldText fields={schedule} variant="meta" style={styles.shrinking} />
      </Row>
      <Stack gap="xs">
        <Row justify="space-between">
          <FieldText role="heading" fields={[title]} variant="heading" style={styles.shrinking} />
          <CardPlaceButton {...props} />
        </Row>
        {place && <FieldText fields={[place]} variant="captionStrong" />}
        {(distance ?? hours) && (
          <Row shouldWrap gap={undefined} style={styles.facts}>
            {distance && <Fact icon={Route} text={distance} />}
            {hours && <Fact icon={Clock} text={hours} />}
          </Row>
        )}
        {details.map((field) => (
          <DetailRow key={field.label} field={field} />
        ))}
        {reason !== '' && <Text variant="caption">{reason}</Text>}
      </Stack>
      {warnings.map((warning) => (
        <Badge key={warning} label={warning} tone="warning" icon={TriangleAlert} />
      ))}
      {phaseBadge && <Badge {...phaseBadge} />}
      <CardControls {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  facts: { columnGap: SPACING.md, rowGap: 2 },
  detailValue: { flexGrow: 1, flexShrink: 1 },
});
