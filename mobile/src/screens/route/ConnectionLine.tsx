import {
  computeStraightDistanceM,
  estimateTravel,
  type PlaceInput,
  type TravelMode,
} from '@daybyday/core';
import MoveDown from 'lucide-react-native/icons/move-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../components';
import { CONNECTION_MODE_ICONS } from '../../components/event';
import { capitalizeText, joinDetails, useFormatters } from '../../format';
import { SPACING, useTheme } from '../../theme';
import { findConnection, type RouteCatalogue } from './route-catalogue';
import { DOT_CENTER_X } from './StopRow';

export interface ConnectionLineProps {
  from: PlaceInput;
  to: PlaceInput;
  catalogue: RouteCatalogue;
  travelMode: TravelMode;
  /** Hides the line and keeps its space. */
  isHidden: boolean;
}

const ROUNDING_MINUTES = 5;

/** By car, an estimated drive replaces a train, a bus or an unknown connection. */
function chooseConnection({
  from,
  to,
  catalogue,
  travelMode,
}: ConnectionLineProps): ReturnType<typeof findConnection> {
  const connection = findConnection(catalogue, from, to);
  if (travelMode === 'transit' || (connection && !['train', 'bus'].includes(connection.mode))) {
    return connection;
  }
  return { mode: 'car', minutes: estimateTravel(from, to, 'car').minutes };
}

function roundMinutes(minutes: number): number {
  return Math.ceil(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}

export function ConnectionLine(props: ConnectionLineProps): ReactElement {
  const { colors } = useTheme();
  const { formatDistance, formatDuration } = useFormatters();
  const connection = chooseConnection(props);
  return (
    <Row
      aria-hidden={props.isHidden}
      gap="xs"
      style={[styles.line, { borderColor: colors.border }, props.isHidden && styles.hidden]}
    >
      <Icon
        icon={connection ? CONNECTION_MODE_ICONS[connection.mode] : MoveDown}
        color="textSecondary"
        size={14}
      />
      <Text variant="meta" style={styles.text}>
        {connection
          ? joinDetails(
              capitalizeText(connection.mode),
              `about ${formatDuration(roundMinutes(connection.minutes))}`,
            )
          : `${formatDistance(computeStraightDistanceM(props.from, props.to))} apart`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    marginLeft: DOT_CENTER_X - 1,
    paddingLeft: SPACING.md,
    paddingVertical: 2,
    borderLeftWidth: 2,
  },
  hidden: { opacity: 0 },
  text: { flexShrink: 1 },
});
