import { getEntryKey, type DayTimeline, type PlanDay } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, SectionHeader, Stack, Text } from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { countVisibleEntries } from './count-visible-entries';
import { DayNote } from './DayNote';
import type { DaySheetState } from './DaySheets';
import type { EventLeg } from './LegSheet';
import { SortableEntries, type SortableEntriesProps } from './SortableEntries';
import { TimelineRow } from './TimelineRow';
import { TravelLine } from './TravelLine';

/** Each prop keeps its identity across an edit of another day. */
export interface DaySectionProps extends Pick<SortableEntriesProps, 'scrollAtEdge'> {
  timeline: DayTimeline;
  /** Rows that start lower than this many points are left out. */
  renderedHeight: number;
  tripId: string;
  tripTimezone: string;
  destinationText: string;
  averageHighC: number | undefined;
  onOpenSheet: (state: DaySheetState) => void;
  onEditLeg: (eventLeg: EventLeg) => void;
}

interface DayFooterProps extends Pick<DaySectionProps, 'tripId' | 'onOpenSheet'> {
  day: PlanDay;
}

function DayFooter({ day, tripId, onOpenSheet }: DayFooterProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap={undefined} style={styles.footer}>
      <Button
        label="Add event"
        aria-label={`Add event to Day ${day.index + 1}`}
        icon={Plus}
        variant="text"
        isFlexible
        onPress={() => navigation.navigate('EventEditor', { tripId, dayId: day.id })}
      />
      <IconButton
        icon={Ellipsis}
        label={`Day ${day.index + 1} options`}
        variant="plain"
        onPress={() => onOpenSheet({ day, openSheet: 'menu' })}
      />
    </Row>
  );
}

export const DaySection = memo(function DaySection(props: DaySectionProps): ReactElement {
  const {
    timeline,
    tripId,
    tripTimezone,
    destinationText,
    averageHighC,
    renderedHeight,
    scrollAtEdge,
    onOpenSheet,
    onEditLeg,
  } = props;
  const { day, plannedMinutes, drivingMinutes } = timeline;
  const entries = timeline.entries.slice(0, countVisibleEntries(timeline.entries, renderedHeight));
  const { formatDayTitle, formatDuration, formatTemperature } = useFormatters();
  const canEdit = useCanEdit(tripId);
  const detail = joinDetails(
    plannedMinutes > 0 && formatDuration(plannedMinutes),
    drivingMinutes > 0 && `${formatDuration(drivingMinutes)} driving`,
    averageHighC !== undefined && `usually ${formatTemperature(averageHighC)}`,
  );
  return (
    <Stack gap="sm">
      <SectionHeader title={formatDayTitle(day)} subtitle={destinationText} detail={detail} />
      {/* The list recycles this component, so the key resets the drag and swipe state. */}
      <Card key={day.id} padding="rows">
        {day.note ? (
          <DayNote day={day} onPress={() => onOpenSheet({ day, openSheet: 'note' })} />
        ) : null}
        {entries.length === 0 && (
          <Text variant="caption" align="center" style={styles.emptyText}>
            Nothing planned
          </Text>
        )}
        {canEdit ? (
          <>
            <SortableEntries
              entries={entries}
              tripId={tripId}
              tripTimezone={tripTimezone}
              scrollAtEdge={scrollAtEdge}
              onEditLeg={onEditLeg}
            />
            <DayFooter day={day} tripId={tripId} onOpenSheet={onOpenSheet} />
          </>
        ) : (
          entries.map((entry, index) => (
            <Stack key={getEntryKey(entry)}>
              {entry.travel && (
                <TravelLine
                  event={entry.event}
                  travel={entry.travel}
                  previousEntry={entries[index - 1]}
                />
              )}
              <TimelineRow entry={entry} tripId={tripId} tripTimezone={tripTimezone} />
            </Stack>
          ))
        )}
      </Card>
    </Stack>
  );
});

const styles = StyleSheet.create({
  emptyText: { paddingVertical: SPACING.sm },
  footer: { marginHorizontal: -SPACING.sm, paddingLeft: MIN_TOUCH_SIZE },
});
