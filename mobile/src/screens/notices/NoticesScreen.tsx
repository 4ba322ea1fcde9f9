import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, ScreenList, useRunAction } from '../../components';
import { formatCount, joinDetails } from '../../format';
import { useUserData } from '../../hooks/session-hooks';
import { useSyncNotices } from '../../hooks/sync-hooks';
import { useConfirm } from '../../hooks/useConfirm';
import type { RouteProps } from '../../routes/routes';
import { NoticeCard } from './NoticeCard';

const TITLE = 'Changes to review';

export function NoticesScreen({ route, navigation }: RouteProps<'Notices'>): ReactElement {
  const { filterTripId } = route.params;
  const { notices: noticeStore } = useUserData();
  const notices = useSyncNotices(filterTripId);
  const confirmAction = useConfirm();
  const runAction = useRunAction();

  async function dismissAllNotices(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Dismiss all ${notices.length}?`,
      message: "The trip stays as it is now. You won't be able to bring these versions back.",
      confirmLabel: 'Dismiss all',
    });
    if (isConfirmed) {
      await noticeStore.dismissNotices(notices);
    }
  }

  if (notices.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={CheckCheck}
          title="All caught up"
          message="If two of you change the same thing, the version that wasn't kept shows here."
        >
          <Button label="Done" size="large" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  const hasOneTrip = filterTripId !== undefined;
  return (
    <Screen
      title={TITLE}
      subtitle={joinDetails(
        hasOneTrip && notices[0].tripTitle,
        formatCount(notices.length, 'change'),
      )}
      body="fixed"
      footer={
        notices.length > 1 && (
          <Button
            label="Dismiss all"
            variant="tonal"
            size="large"
            onPress={() => runAction(dismissAllNotices)}
          />
        )
      }
    >
      <ScreenList
        data={notices}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => <NoticeCard notice={item} shouldNameTrip={!hasOneTrip} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
