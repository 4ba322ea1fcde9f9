import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSyncNotices, useVersionErrorMessage } from '../../hooks/sync-hooks';
import { describeNotice } from '../../sync/describe-notice';
import type { SyncNotice } from '../../sync/notice-types';
import { RADII, SPACING } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Row } from '../Stack';
import { NoticeSections } from './NoticeSections';
import { useNoticeContent } from './useNoticeContent';

/** The banner is pinned, so beyond this share of the window's height it scrolls. */
const MAX_HEIGHT_FRACTION = 0.42;

function NoticeBanner({ notice }: { notice: SyncNotice }): ReactElement {
  const { title, message, sections, actions, dismissNotice } = useNoticeContent(notice);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView alwaysBounceVertical={false} style={[styles.container, { maxHeight }]}>
      <Banner title={title} message={message} onDismiss={dismissNotice}>
        <NoticeSections sections={sections} />
        {actions.length > 0 && (
          <Row shouldWrap style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="surface" {...action} />
            ))}
          </Row>
        )}
      </Banner>
    </ScrollView>
  );
}

/**
 * Shows the notice of one trip, or of all trips if `tripId` is omitted. Several notices show as
 * their count, with a button that opens the list.
 */
export function SyncNoticeBanner({ tripId }: { tripId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const notices = useSyncNotices(tripId);
  const versionErrorMessage = useVersionErrorMessage();
  if (notices.length === 1) {
    return <NoticeBanner key={notices[0].id} notice={notices[0]} />;
  }
  if (notices.length > 1) {
    return (
      <View style={styles.container}>
        <Banner
          title={`${notices.length} changes to review`}
          message={`${describeNotice(notices[0]).title}, and ${notices.length - 1} more.`}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Notices', { filterTripId: tripId }),
          }}
        />
      </View>
    );
  }
  return versionErrorMessage === null ? null : (
    <View style={styles.container}>
      <Banner title="Not syncing" message={versionErrorMessage} />
    </View>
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
  actions: { marginTop: SPACING.xs },
});
