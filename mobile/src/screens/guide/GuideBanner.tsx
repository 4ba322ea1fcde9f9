import { isAxiosError } from 'axios';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getApiErrorCode, getErrorMessage, getHttpStatus } from '../../api/errors';
import { Banner } from '../../components';
import { useConversation, useConversationState } from '../../hooks/guide-hooks';
import { useIsOnline } from '../../hooks/sync-hooks';

/** A timeout, a dropped connection and a server failure all read the same. */
function describeFailure(error: unknown): string {
  const isUnavailable = isAxiosError(error) && (getHttpStatus(error) ?? 500) >= 500;
  return isUnavailable ? 'Guide unavailable, try again' : getErrorMessage(error);
}

/** Says why the guide cannot answer. */
export function GuideBanner({ tripId }: { tripId: string }): ReactElement | null {
  const conversation = useConversation(tripId);
  const state = useConversationState(tripId);
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner icon={CloudOff} message="Guide needs a connection" />;
  }
  if (state.status !== 'failed') {
    return null;
  }
  const isOverQuota = getApiErrorCode(state.error) === 'guide_quota_exceeded';
  const hasResumeButton =
    state.task.kind === 'import' || (state.task.kind === 'draft' && state.task.dayIndex > 0);
  const retryAction = { label: 'Try again', onPress: () => conversation.retryTask() };
  return (
    <Banner
      tone={isOverQuota ? 'warning' : 'error'}
      message={describeFailure(state.error)}
      action={isOverQuota || hasResumeButton ? undefined : retryAction}
      onDismiss={() => conversation.cancelTask()}
    />
  );
}
