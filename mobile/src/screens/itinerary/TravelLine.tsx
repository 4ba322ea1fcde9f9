import {
  getFinalPlace,
  type Leg,
  type LegMode,
  type PlanEvent,
  type TimelineEntry,
} from '@daybyday/core';
import { dequal } from 'dequal';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { TRAVEL_MODE_ICONS, useTimeColumnWidth } from '../../components/event';
import { joinDetails, useFormatters } from '../../format';
import { SPACING } from '../../theme';
import type { EventLeg } from './LegSheet';

export interface TravelLineProps {
  /** The event to which `travel` leads. */
  event: PlanEvent;
  travel: Leg;
  /** The row above. The line names its origin unless that row shows it. */
  previousEntry: TimelineEntry | undefined;
  /** Hides the line and keeps its space. */
  isHidden?: boolean;
  onEdit?: (eventLeg: EventLeg) => void;
}

const MODE_LABELS: Record<LegMode, string> = {
  walk: 'on foot',
  transit: 'by public transport',
  drive: 'by car',
};

/** Its props are compared by value, because an edit or a sync rebuilds every entry of the day. */
export const TravelLine = memo(function TravelLine({
  event,
  travel,
  previousEntry,
  isHidden,
  onEdit,
}: TravelLineProps): ReactElement {
  const { formatDistance, formatDuration } = useFormatters();
  const duration = formatDuration(travel.minutes);
  const isOriginAbove = previousEntry && getFinalPlace(previousEntry.event) === travel.origin;
  const distance = formatDistance(travel.distanceM);
  const originText = isOriginAbove ? '' : ` from ${travel.origin.name}`;
  const label = `About ${duration} ${MODE_LABELS[travel.mode]}${originText}, ${distance}`;
  const timeWidth = useTimeColumnWidth();
  const marginLeft = timeWidth === null ? 0 : timeWidth + SPACING.md;
  const style = [styles.line, { marginLeft }, isHidden && styles.hidden];
  const content = (
    <>
      <Icon
        icon={TRAVEL_MODE_ICONS[travel.mode]}
        color={travel.override ? 'accent' : 'textSecondary'}
        size={16}
      />
      <Text variant="meta" numberOfLines={1} style={styles.text}>
        {originText ? duration + originText : joinDetails(duration, distance)}
      </Text>
    </>
  );
  if (!onEdit) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Changes how you travel, or how long it takes"
      style={[style, styles.button]}
      onPress={() => onEdit({ event, leg: travel })}
    >
      {content}
      <Icon icon={ChevronDown} color="textSecondary" size={16} />
    </Touchable>
  );
}, dequal);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: 2,
  },
  // The touch target reaches into the padding of the rows around it, which keeps the line low.
  button: { marginVertical: -SPACING.sm, zIndex: 1 },
  hidden: { opacity: 0 },
  text: { flexShrink: 1 },
});
