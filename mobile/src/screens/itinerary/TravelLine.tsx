import type { TravelEstimate, LegMode } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../components';
import { TRAVEL_MODE_ICONS, useTimeColumnWidth } from '../../components/event';
import { joinDetails, useFormatters } from '../../format';
import { SPACING } from '../../theme';

export interface TravelLineProps {
  travel: TravelEstimate;
  /** Hides the line and keeps its space. */
  isHidden?: boolean;
}

const MODE_LABELS: Record<LegMode, string> = {
  walk: 'on foot',
  transit: 'by public transport',
  drive: 'by car',
};

export function TravelLine({ travel, isHidden }: TravelLineProps): ReactElement {
  const { formatDistance, formatDuration } = useFormatters();
  const duration = formatDuration(travel.minutes);
  const distance = formatDistance(travel.distanceM);
  const timeWidth = useTimeColumnWidth();
  const marginLeft = timeWidth === null ? 0 : timeWidth + SPACING.md;
  return (
    <Row
      accessible
      aria-label={`About ${duration} ${MODE_LABELS[travel.mode]}, ${distance}`}
      style={[styles.line, { marginLeft }, isHidden && styles.hidden]}
    >
      <Icon icon={TRAVEL_MODE_ICONS[travel.mode]} color="textSecondary" size={16} />
      <Text variant="meta" style={styles.text}>
        {joinDetails(duration, distance)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: SPACING.md, paddingVertical: 2 },
  hidden: { opacity: 0 },
  text: { flexShrink: 1 },
});
