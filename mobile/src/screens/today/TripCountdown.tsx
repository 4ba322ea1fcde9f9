import {
  checkTrip,
  countBadgeIssues,
  describeIssue,
  type Countdown,
  type Instant,
  type TripPlan,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo, type ReactElement } from 'react';
import {
  Card,
  Icon,
  IconTile,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { PackingProgress } from '../packing/PackingProgress';
import { usePackingItems } from '../packing/usePackingItems';
import { getTripTiming } from '../trips/trip-timing';
import { describeNextStop } from './describe-stop';
import { StopCard } from './StopCard';
import { TodosCard } from './TodosCard';

export interface TripCountdownProps {
  plan: TripPlan;
  countdown: Countdown;
  now: Instant;
}

function IssuesCard({ plan }: { plan: TripPlan }): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const issues = useMemo(() => checkTrip(plan), [plan]);
  const firstIssue = issues.find(({ severity }) => severity !== 'info');
  const rowProps = firstIssue
    ? {
        leading: <IconTile icon={TriangleAlert} tone="warning" />,
        title: `${formatCount(countBadgeIssues(issues), 'thing')} to fix`,
        subtitle: describeIssue(firstIssue, formatters).message,
      }
    : { icon: ShieldCheck, title: 'Trip check is all clear' };
  return (
    <Card padding="rows">
      <ListRow
        {...rowProps}
        hasChevron
        onPress={() => navigation.navigate('TripCheck', { tripId: plan.id })}
      />
    </Card>
  );
}

function PackingCard({ tripId }: { tripId: string }): ReactElement {
  const navigation = useNavigation();
  const items = usePackingItems(tripId);
  return (
    <Touchable onPress={() => navigation.navigate('Packing', { tripId })}>
      <Card>
        <Row gap="md">
          <IconTile icon={Backpack} />
          <Stack isFlexible>
            {items.length > 0 ? (
              <PackingProgress items={items} />
            ) : (
              <Text variant="bodyStrong">No packing list yet</Text>
            )}
          </Stack>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

export const TripCountdown = memo(function TripCountdown({
  plan,
  countdown,
  now,
}: TripCountdownProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { daysUntilStart, next, date } = countdown;
  const dates = formatters.formatDateRange(plan.startDate, plan.endDate, getTripTiming(plan, now));
  return (
    <>
      <Touchable onPress={() => navigation.navigate('Itinerary', { tripId: plan.id })}>
        <Card isTinted gap="xs">
          <Text variant="mono" color="accent">
            Next trip
          </Text>
          <Text variant="display">
            {daysUntilStart === 1 ? 'Tomorrow' : `In ${daysUntilStart} days`}
          </Text>
          <Text variant="heading">{plan.title}</Text>
          <Text variant="meta">{joinDetails(dates, formatCount(plan.days.length, 'day'))}</Text>
        </Card>
      </Touchable>
      <SectionHeader title="Before you go" />
      <TodosCard tripId={plan.id} />
      <IssuesCard plan={plan} />
      <PackingCard tripId={plan.id} />
      <ReminderBanner isDenialHidden />
      {next && (
        <>
          <SectionHeader title="First up" />
          <StopCard plan={plan} {...describeNextStop(next, { today: date, now }, formatters)} />
        </>
      )}
    </>
  );
});
