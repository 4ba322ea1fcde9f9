import {
  findLikelyDay,
  getPlaceKey,
  groupDayIndexesByPlace,
  type LocalDate,
  type PlaceInput,
} from '@daybyday/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Icon, Row, Text } from '../../components';
import { useLookUpPlace } from '../../components/event/useOpenDirections';
import { PlaceVotes } from '../../components/place/PlaceVotes';
import { joinDetails, useFormatters } from '../../format';
import {
  describePlaceHours,
  describePlannedDays,
  describeStayDistance,
  describeVisitLength,
  getCategoryLabel,
} from '../../format/describe-place';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme';
import { PlaceDetails } from './PlaceDetails';

export interface PlaceOverviewProps {
  tripId: string;
  place: PlaceInput;
  /** The day whose opening hours are shown; by default the next one spent near `place`. */
  date?: LocalDate;
}

/** What a traveller needs to judge a place. */
export function PlaceOverview(props: PlaceOverviewProps): ReactElement {
  const { tripId, place } = props;
  const plan = useTripPlan(tripId);
  const now = useNow();
  const date = props.date ?? findLikelyDay(plan, place, now).date;
  const formatters = useFormatters();
  const lookUpPlace = useLookUpPlace();
  const dayIndexesByKey = useMemo(() => groupDayIndexesByPlace(plan), [plan]);
  const dayIndexes = dayIndexesByKey.get(getPlaceKey(place));
  const hoursText = describePlaceHours(place, date, formatters);
  const stayDistance = describeStayDistance(place, plan, formatters);
  const metaText = joinDetails(
    getCategoryLabel(place),
    place.address,
    stayDistance && `${stayDistance} from your stay`,
  );
  return (
    <>
      {metaText !== '' && (
        <Text variant="meta" selectable>
          {metaText}
        </Text>
      )}
      <PlaceDetails place={place} lengthLabel={describeVisitLength(place, formatters)} />
      {hoursText ? (
        <Row>
          <Icon icon={Clock} color="textSecondary" size={16} />
          <Text variant="meta" style={styles.hours}>
            {joinDetails(formatters.formatDayAndDate(date), hoursText)}
          </Text>
        </Row>
      ) : null}
      {dayIndexes && <Badge icon={Check} label={describePlannedDays(dayIndexes)} />}
      <Row shouldWrap style={styles.actions}>
        <Button
          label="Look up in Maps"
          role="link"
          icon={ExternalLink}
          variant="text"
          size="compact"
          style={styles.link}
          onPress={() => lookUpPlace(place)}
        />
        <PlaceVotes tripId={tripId} place={place} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flex: 1 },
  actions: { columnGap: SPACING.lg },
  link: { paddingHorizontal: 0, marginVertical: -SPACING.xs },
});
