import type { AuthProvider } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  Avatar,
  Button,
  Card,
  Icon,
  ListRow,
  Screen,
  SectionHeader,
  useBusyAction,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { formatCount, formatEmail } from '../../format';
import { useConfirm, type Confirmation } from '../../hooks/useConfirm';
import { useUnsyncedEditCount } from '../../hooks/sync-hooks';
import { useIsEmailConfirmed, useUser } from '../../hooks/session-hooks';
import { EmailBanner } from '../auth/EmailBanner';
import { ConsentRow } from '../guide/ConsentRow';
import { AboutSection } from './AboutSection';
import { CredentialRows } from './CredentialRows';
import { NameSheet } from './NameSheet';
import { ReminderSettings } from './ReminderSettings';
import { useExportData } from './useExportData';

const PROVIDER_NAMES: Record<AuthProvider, string> = {
  apple: 'Apple',
  google: 'Google',
  email: 'email',
};

function getSignOutConfirmation(unsyncedCount: number): Confirmation {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: "Reminders stop, and you'll need a connection to sign in again.",
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, "edit hasn't", "edits haven't")} synced`,
    message:
      'Unsynced edits stay on this phone only. Nobody else sees them until you sign in here again.',
    confirmLabel: 'Sign out anyway',
  };
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { session } = useAppServices();
  const user = useUser();
  const isEmailConfirmed = useIsEmailConfirmed();
  const unsyncedCount = useUnsyncedEditCount();
  const confirmAction = useConfirm();
  const exportData = useExportData();
  const exportAction = useBusyAction();
  const signOutAction = useBusyAction();
  const [isEditingName, setIsEditingName] = useState(false);

  async function signOut(): Promise<void> {
    if (await confirmAction(getSignOutConfirmation(unsyncedCount))) {
      await session.signOut();
    }
  }

  return (
    <Screen title="Settings" subtitle={`Signed in with ${PROVIDER_NAMES[user.provider]}`}>
      {!isEmailConfirmed && <EmailBanner />}
      <Card padding="rows">
        <ListRow
          title={user.displayName}
          subtitle={formatEmail(user.email)}
          accessibilityHint="Changes your name"
          leading={<Avatar name={user.displayName} />}
          trailing={<Icon icon={Pencil} color="textSecondary" size={18} />}
          onPress={() => setIsEditingName(true)}
        />
        {user.provider === 'email' && <CredentialRows />}
      </Card>
      <ReminderSettings />
      <SectionHeader title="Your data" />
      <Card padding="rows">
        <ConsentRow />
        <ListRow
          icon={Download}
          title="Export all data"
          subtitle={exportAction.isBusy ? 'Preparing your file…' : 'Every trip, as one JSON file'}
          isDisabled={exportAction.isBusy}
          onPress={() => exportAction.runAction(exportData)}
        />
        <ListRow
          icon={FolderArchive}
          title="Export with photos and tickets"
          subtitle="Everything, as one ZIP file"
          hasChevron
          onPress={() => navigation.navigate('ArchiveExport')}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title="Delete account"
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <AboutSection />
      <Button
        label="Sign out"
        icon={LogOut}
        variant="outline"
        size="large"
        isBusy={signOutAction.isBusy}
        onPress={() => signOutAction.runAction(signOut)}
      />
      <NameSheet isOpen={isEditingName} onClose={() => setIsEditingName(false)} />
    </Screen>
  );
}
