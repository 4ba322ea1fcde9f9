import { getTotalMinutes, type TimelineEntry } from '@daybyday/core';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCompactDuration, joinDetails, useFormatters } from '../../format';
import { SPACING } from '../../theme';
import { Badge } from '../Badge';
import { IconTile } from '../IconTile';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { describeEntry, type EntryText } from '../../format/describe-entry';
import { getEventIcon } from './event-icons';
import { NoteExcerpt } from './NoteExcerpt';
import { useTimeColumnWidth } from './useTimeColumnWidth';

export interface EventRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  entry: TimelineEntry;
  tripTimezone: string;
}

function EntryDetails(text: EntryText): ReactElement {
  const { subtitle, zoneLabel, note, bookingLabel, bookedDateWarning } = text;
  return (
    <>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      {zoneLabel ? <Text variant="meta">{zoneLabel}</Text> : null}
      {note ? <NoteExcerpt note={note} /> : null}
      {bookingLabel ? (
        <Row shouldWrap gap="xs" style={styles.badges}>
          <Badge label={bookingLabel} icon={Ticket} />
          {bookedDateWarning ? (
            <Badge label={bookedDateWarning} tone="warning" icon={TriangleAlert} />
          ) : null}
        </Row>
      ) : null}
    </>
  );
}

/** One entry of a day's timeline, for a `Card` whose `padding` is `rows`. */
export function EventRow({ entry, tripTimezone, ...props }: EventRowProps): ReactElement {
  const formatters = useFormatters();
  const timeWidth = useTimeColumnWidth();
  const { event } = entry;
  const text = describeEntry(entry, tripTimezone, formatters);
  const time = entry.time && formatters.formatTime(entry.time);
  const hasDuration = entry.kind === 'event' && event.type !== 'lodging' && event.durationMin > 0;
  const duration = hasDuration && formatCompactDuration(getTotalMinutes(event));
  const spokenDuration = hasDuration && formatters.formatDuration(getTotalMinutes(event));
  const label = [event.title, time, spokenDuration, ...Object.values(text)].filter(Boolean);
  const hasTimeColumn = timeWidth !== null;
  return (
    <Touchable aria-label={label.join(', ')} style={styles.row} {...props}>
      {hasTimeColumn && (
        <Stack style={[styles.timeColumn, { minWidth: timeWidth }]}>
          {time && <Text variant="mono">{time}</Text>}
          {duration && <Text variant="meta">{duration}</Text>}
        </Stack>
      )}
      <IconTile icon={getEventIcon(event)} tone={entry.kind === 'event' ? 'accent' : 'neutral'} />
      <Stack isFlexible justify="center" style={styles.text}>
        {!hasTimeColumn && (time || duration) && (
          <Text variant="mono">{joinDetails(time, duration)}</Text>
        )}
        <Text variant="bodyStrong" numberOfLines={3}>
          {event.title}
        </Text>
        <EntryDetails {...text} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 6 },
  timeColumn: { rowGap: 2, paddingTop: 2 },
  text: { rowGap: 1 },
  badges: { marginTop: SPACING.xs },
});
