import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { checkTrip, countBadgeIssues, type TripPlan } from '@daybyday/core';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Button,
  MAX_PINNED_TEXT_SCALE,
  MaxTextScaleContext,
  Row,
  type ButtonProps,
} from '../../components';
import { formatCount } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { MoreMenu } from './MoreMenu';

interface TripProps {
  tripId: string;
}

/** In a narrower window, the four pills fit on one line only without their icons. */
const MIN_WIDTH_WITH_ICONS = 375;

function Pill({ icon, ...props }: ButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Button
      variant="surface"
      size="compact"
      icon={width / fontScale >= MIN_WIDTH_WITH_ICONS ? icon : undefined}
      style={styles.pill}
      {...props}
    />
  );
}

/** Checks a deferred plan, so that the screen opens and shows an edit before the check runs. */
function CheckPill({ tripId }: TripProps): ReactElement {
  const navigation = useNavigation();
  const plan = useDeferredValue<TripPlan | null>(useTripPlan(tripId), null);
  const issues = plan ? checkTrip(plan) : [];
  const issueCount = countBadgeIssues(issues);
  const tone = issues.some((issue) => issue.severity === 'error') ? 'error' : 'warning';
  return (
    <Pill
      label="Check"
      aria-label={issueCount > 0 ? `Check, ${formatCount(issueCount, 'issue')}` : 'Check'}
      icon={ShieldCheck}
      trailing={issueCount > 0 && <Badge label={String(issueCount)} tone={tone} />}
      onPress={() => navigation.navigate('TripCheck', { tripId })}
    />
  );
}

export const HeaderActions = memo(function HeaderActions({ tripId }: TripProps): ReactElement {
  const navigation = useNavigation();
  const canEdit = useCanEdit(tripId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <MaxTextScaleContext value={MAX_PINNED_TEXT_SCALE}>
        <Row shouldWrap gap="xs">
          <Pill
            label="Map"
            icon={MapIcon}
            onPress={() => navigation.navigate('TripMap', { tripId })}
          />
          {canEdit && (
            <Pill
              label="Guide"
              icon={Sparkles}
              onPress={() => navigation.navigate('Guide', { tripId })}
            />
          )}
          <CheckPill tripId={tripId} />
          <Pill label="More" icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />
        </Row>
      </MaxTextScaleContext>
      <MoreMenu tripId={tripId} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: 6 },
});
