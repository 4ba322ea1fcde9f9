import type { LocalTime } from '@daybyday/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text, type IconComponent, Columns } from '../../../components';
import {
  describeLength,
  formatReminderOffset,
  formatTimezone,
  getUntimedLabel,
  listEventBoundaries,
  useFormatters,
  type EventBoundary,
} from '../../../format';
import { useReminderPreferences } from '../../../hooks/session-hooks';
import type { EventProps } from './event-props';

/** A longer title would push the times and the code below the first screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

/** "AM" and "PM" are small, so that two times fit side by side. */
function LargeTime({ time }: { time: LocalTime }): ReactElement {
  const { formatTime } = useFormatters();
  const [digits, dayPeriod] = formatTime(time).split(/\s([ap]\.?\s?m\.?)$/i);
  return (
    <Row gap="xs" align="baseline" shouldWrap>
      <Text variant="monoLarge">{digits}</Text>
      {dayPeriod && <Text variant="mono">{dayPeriod}</Text>}
    </Row>
  );
}

function Boundary({
  event,
  label,
  date,
  time,
  timezone,
}: EventProps & EventBoundary): ReactElement {
  const { formatDayAndDate } = useFormatters();
  return (
    <Stack accessible>
      <Text variant="meta" color="accent">
        {label}
      </Text>
      <Text variant="bodyStrong">{formatDayAndDate(date)}</Text>
      {time && <LargeTime time={time} />}
      <Text variant="caption">{time ? formatTimezone(timezone) : getUntimedLabel(event)}</Text>
    </Stack>
  );
}

function Detail({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} color="textSecondary" size={14} />
      <Text variant="caption" style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

function Reminder({ event }: EventProps): ReactElement {
  const { areRemindersEnabled, defaultReminderOffsetMin } = useReminderPreferences();
  const offsetText = formatReminderOffset(event.reminderOffsetMin ?? defaultReminderOffsetMin);
  return areRemindersEnabled ? (
    <Detail icon={Bell} text={`Reminder ${offsetText.toLowerCase()}`} />
  ) : (
    <Detail icon={BellOff} text="Reminders are off" />
  );
}

export function SummaryCard({ event }: EventProps): ReactElement {
  const lengthText = describeLength(event, useFormatters());
  return (
    <Card isTinted gap="md">
      <Text
        role="heading"
        variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        selectable
      >
        {event.title}
      </Text>
      <Columns>
        {listEventBoundaries(event).map((boundary) => (
          <Boundary key={boundary.label} event={event} {...boundary} />
        ))}
      </Columns>
      {(lengthText ?? event.startTime) !== null && (
        <Row shouldWrap>
          {lengthText && <Detail icon={Clock} text={lengthText} />}
          {event.startTime && <Reminder event={event} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
