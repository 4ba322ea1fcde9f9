import { REPORT_REASONS, type ReportReason } from '@daybyday/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { reportGuideMessage } from '../../../api/guide';
import { ActionMenu, useRunAction, useShowToast, type MenuAction } from '../../../components';
import { useAppServices } from '../../../context/AppServicesContext';

interface ReportMenuProps {
  /** The guide's message to report; null closes the menu. */
  messageId: string | null;
  onClose: () => void;
}

const REASON_ACTIONS: Record<ReportReason, Omit<MenuAction, 'onPress'>> = {
  offensive: { label: 'Offensive or unsafe', icon: ShieldAlert },
  inaccurate: { label: 'Wrong or misleading', icon: CircleAlert },
  other: { label: 'Something else', icon: Flag },
};

export function ReportMenu({ messageId, onClose }: ReportMenuProps): ReactElement {
  const { apiClient } = useAppServices();
  const runAction = useRunAction();
  const showToast = useShowToast();

  async function sendReport(reason: ReportReason): Promise<void> {
    if (messageId) {
      await reportGuideMessage(apiClient, messageId, reason);
      showToast({ message: 'Reply reported. Thank you.' });
    }
  }

  return (
    <ActionMenu
      isOpen={messageId !== null}
      title="What's wrong with this reply?"
      actions={REPORT_REASONS.map((reason) => ({
        ...REASON_ACTIONS[reason],
        onPress: () => runAction(() => sendReport(reason)),
      }))}
      onClose={onClose}
    />
  );
}
