import { REPORT_REASONS, type ContentReportRequest, type ReportReason } from '@daybyday/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { ActionMenu, useRunAction, useShowToast, type MenuAction } from '../../components';

type ReportSubject = ContentReportRequest['entity'] | 'reply';

interface ReportMenuProps {
  subject: ReportSubject;
  isOpen: boolean;
  sendReport: (reason: ReportReason) => Promise<void>;
  onClose: () => void;
}

const REASON_ACTIONS: Record<ReportReason, Omit<MenuAction, 'onPress'>> = {
  offensive: { label: 'Offensive or unsafe', icon: ShieldAlert },
  inaccurate: { label: 'Wrong or misleading', icon: CircleAlert },
  other: { label: 'Something else', icon: Flag },
};

const CONFIRMATIONS: Record<ReportSubject, string> = {
  comment: "Comment reported. Its author isn't told.",
  photo: "Photo reported. Whoever added it isn't told.",
  reply: 'Reply reported. Thank you.',
};

export function ReportMenu({ subject, sendReport, ...menuProps }: ReportMenuProps): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();

  async function submitReason(reason: ReportReason): Promise<void> {
    await sendReport(reason);
    showToast({ message: CONFIRMATIONS[subject] });
  }

  return (
    <ActionMenu
      {...menuProps}
      title={`What's wrong with this ${subject}?`}
      actions={REPORT_REASONS.map((reason) => ({
        ...REASON_ACTIONS[reason],
        onPress: () => runAction(() => submitReason(reason)),
      }))}
    />
  );
}
