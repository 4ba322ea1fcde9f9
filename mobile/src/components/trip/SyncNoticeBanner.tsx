import { EMPTY_TRIP_STATE, type Conflict } from '@daybyday/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { describeChange, useFormatters, useMoneyFormatter } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useSyncNotices, useVersionErrorMessage } from '../../hooks/sync-hooks';
import { useTrip } from '../../hooks/open-trip-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { describeNotice } from '../../sync/describe-notice';
import { canApplyLostValues } from '../../sync/lost-values';
import type {
  ConflictNotice,
  RefusalNotice,
  RemovalNotice,
  SyncNotice,
} from '../../sync/notice-types';
import { RADII, SPACING } from '../../theme';
import { Banner, type BannerProps } from '../Banner';
import { Text } from '../Text';
import { useShowToast } from '../toast/ToastProvider';
import { useRunAction } from '../toast/useRunAction';
import { describeLostValues } from './describe-values';

interface NoticeBannerProps {
  notice: SyncNotice;
  /** Introduces `lines`, the values or edits that were not kept. */
  heading: string;
  lines: string[];
  action: BannerProps['action'];
}

/** The banner is pinned, so beyond this share of the window's height it scrolls. */
const MAX_HEIGHT_FRACTION = 0.42;

function NoticeBanner({ notice, heading, lines, action }: NoticeBannerProps): ReactElement {
  const { notices } = useUserData();
  const runAction = useRunAction();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView alwaysBounceVertical={false} style={[styles.container, { maxHeight }]}>
      <Banner
        {...describeNotice(notice)}
        action={action}
        onDismiss={() => runAction(() => notices.dismissNotice(notice.id))}
      >
        {lines.length > 0 && (
          <>
            <Text variant="meta">{heading}</Text>
            <Text selectable variant="captionStrong">
              {lines.join('\n')}
            </Text>
          </>
        )}
      </Banner>
    </ScrollView>
  );
}

function getConflictTexts({ kind, loser }: Conflict): { heading: string; actionLabel: string } {
  const isOwnVersion = loser === 'submitted';
  const overwriteLabel = isOwnVersion ? 'Use my version' : 'Use their version';
  return {
    heading: isOwnVersion ? 'Your version' : 'Their version',
    actionLabel: kind === 'deleted' ? 'Restore it' : overwriteLabel,
  };
}

function ConflictBanner({ notice }: { notice: ConflictNotice }): ReactElement {
  const { notices } = useUserData();
  const runAction = useRunAction();
  const formatters = { ...useFormatters(), ...useMoneyFormatter() };
  const result = useTrip(notice.tripId);
  const canApply = useCanEdit(notice.tripId) && canApplyLostValues(notice.conflict);
  const state = result.status === 'ready' ? result.trip.state : EMPTY_TRIP_STATE;
  const { heading, actionLabel } = getConflictTexts(notice.conflict);
  const action = {
    label: actionLabel,
    onPress: () => runAction(() => notices.applyLostValues(notice)),
  };
  return (
    <NoticeBanner
      notice={notice}
      heading={heading}
      lines={describeLostValues(notice.conflict, state, formatters)}
      action={canApply ? action : undefined}
    />
  );
}

function RefusalBanner({ notice }: { notice: RefusalNotice | RemovalNotice }): ReactElement {
  const { clipboard } = usePlatform();
  const showToast = useShowToast();
  const lines = notice.edits.flatMap(({ description, texts }) => {
    const sentence = describeChange(description);
    return [
      sentence,
      ...texts.filter((text) => !sentence.includes(text)).map((text) => `“${text}”`),
    ];
  });

  function copyLines(): void {
    clipboard.writeText(lines.join('\n'));
    showToast({ message: 'Copied' });
  }

  const action = lines.length > 0 ? { label: 'Copy my changes', onPress: copyLines } : undefined;
  return <NoticeBanner notice={notice} heading="Not saved" lines={lines} action={action} />;
}

/** Shows the oldest notice of one trip, or of all trips if `tripId` is omitted. */
export function SyncNoticeBanner({ tripId }: { tripId?: string }): ReactElement | null {
  const notice = useSyncNotices(tripId).at(0);
  const versionErrorMessage = useVersionErrorMessage();
  if (!notice) {
    return versionErrorMessage === null ? null : (
      <View style={styles.container}>
        <Banner title="Not syncing" message={versionErrorMessage} />
      </View>
    );
  }
  return notice.kind === 'conflict' ? (
    <ConflictBanner key={notice.id} notice={notice} />
  ) : (
    <RefusalBanner key={notice.id} notice={notice} />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADII.md,
  },
});
