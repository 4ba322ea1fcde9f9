import type { LocalDate, TripPlan } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '../../../components';
import { useFormatters } from '../../../format';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';

interface DayHeaderProps {
  plan: TripPlan;
  date: LocalDate | null;
  /** Omit it to hide the button. */
  onApprove?: () => void;
}

export function DayHeader({ plan, date, onApprove }: DayHeaderProps): ReactElement {
  const { formatDayAndDate, formatDayTitle } = useFormatters();
  const day = plan.days.find((planDay) => planDay.date === date);
  const dateText = date ? formatDayAndDate(date) : 'Date to confirm';
  const title = day ? formatDayTitle(day) : dateText;
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {onApprove && (
        <Button
          label="Approve day"
          aria-label={`Approve ${title}`}
          variant="text"
          size="compact"
          onPress={onApprove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as its button, so that the cards stay in place when the button disappears.
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.xs },
  title: { flex: 1 },
});
