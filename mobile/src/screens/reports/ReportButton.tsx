import type { ContentReportRequest } from '@daybyday/core';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { reportContent } from '../../api/reports';
import { IconButton, type IconButtonProps } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { ReportMenu } from './ReportMenu';

interface ReportButtonProps
  extends Omit<ContentReportRequest, 'reason'>, Pick<IconButtonProps, 'variant'> {
  tripId: string;
}

export function ReportButton({
  tripId,
  entity,
  recordId,
  variant,
}: ReportButtonProps): ReactElement {
  const { apiClient } = useAppServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        label={`Report ${entity}`}
        variant={variant}
        onPress={() => setIsMenuOpen(true)}
      />
      <ReportMenu
        subject={entity}
        isOpen={isMenuOpen}
        sendReport={(reason) => reportContent(apiClient, tripId, { entity, recordId, reason })}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
