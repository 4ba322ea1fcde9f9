import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncNotices } from '../../hooks/useSyncNotices';
import { useUserData } from '../../hooks/useUserData';
import { describeNotice } from '../../sync/describe-notice';
import { SPACING } from '../../theme';
import { Banner } from '../Banner';
import { useRunAction } from '../toast/useRunAction';

/** Shows the oldest notice of one trip, or of all trips if `tripId` is omitted. */
export function SyncNoticeBanner({ tripId }: { tripId?: string }): ReactElement | null {
  const { notices } = useUserData();
  const runAction = useRunAction();
  const notice = useSyncNotices(tripId).at(0);
  if (!notice) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        {...describeNotice(notice)}
        onDismiss={() => runAction(() => notices.dismissNotice(notice.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
