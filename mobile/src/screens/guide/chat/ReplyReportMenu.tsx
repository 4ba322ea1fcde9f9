import type { ReportReason } from '@daybyday/core';
import type { ReactElement } from 'react';
import { reportGuideMessage } from '../../../api/guide';
import { useAppServices } from '../../../context/AppServicesContext';
import { ReportMenu } from '../../reports/ReportMenu';

interface ReplyReportMenuProps {
  /** The guide's message to report; null closes the menu. */
  messageId: string | null;
  onClose: () => void;
}

export function ReplyReportMenu({ messageId, onClose }: ReplyReportMenuProps): ReactElement {
  const { apiClient } = useAppServices();

  async function sendReport(reason: ReportReason): Promise<void> {
    if (messageId) {
      await reportGuideMessage(apiClient, messageId, reason);
    }
  }

  return (
    <ReportMenu
      subject="reply"
      isOpen={messageId !== null}
      sendReport={sendReport}
      onClose={onClose}
    />
  );
}
