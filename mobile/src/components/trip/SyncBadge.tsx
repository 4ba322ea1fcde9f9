import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/sync-hooks';
import { Badge, type BadgeProps } from '../Badge';

/** Returns the trip's sync status as a badge's props. `label` also suits a subtitle. */
export function useSyncBadge(tripId: string): BadgeProps {
  const { status, pendingCount } = useSyncStatus(tripId);
  const pendingLabel = pendingCount > 0 ? `${pendingCount} to sync` : null;
  switch (status) {
    case 'synced':
      return { label: 'Synced', tone: 'accent', icon: Check };
    case 'syncing':
    case 'pending':
      return { label: pendingLabel ?? 'Syncing', tone: 'neutral', icon: RefreshCw };
    case 'offline':
      return { label: pendingLabel ?? 'Offline', tone: 'warning', icon: CloudOff };
    case 'failed':
      return { label: pendingLabel ?? "Can't sync", tone: 'warning', icon: CircleAlert };
  }
}

export function SyncBadge({ tripId }: { tripId: string }): ReactElement {
  return <Badge {...useSyncBadge(tripId)} />;
}
