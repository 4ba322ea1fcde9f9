import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Images from 'lucide-react-native/icons/images';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import {
  Banner,
  Button,
  Card,
  ListRow,
  ProgressBar,
  Screen,
  Text,
  useBusyAction,
  useRunAction,
} from '../../components';
import { formatCount, formatFileSize } from '../../format';
import { useIsOnline, useUnsyncedEditCount } from '../../hooks/sync-hooks';
import type { DownloadProgress, LocalFile } from '../../platform/file-services';
import { usePlatform } from '../../platform/PlatformContext';
import { useSaveFile } from '../media/useSaveFile';
import { useArchiveDownload } from './useArchiveDownload';

interface DownloadStatusProps extends DownloadProgress {
  onCancel: () => void;
}

function DownloadStatus({
  receivedBytes,
  totalBytes,
  onCancel,
}: DownloadStatusProps): ReactElement {
  const sizeText = [receivedBytes, totalBytes]
    .filter((count) => count > 0)
    .map(formatFileSize)
    .join(' of ');
  return (
    <>
      <Card gap="sm">
        <Text variant="bodyStrong">{receivedBytes > 0 ? sizeText : 'Preparing your file…'}</Text>
        <ProgressBar
          label="Export"
          value={receivedBytes}
          max={totalBytes > 0 ? totalBytes : Infinity}
        />
        <Text variant="caption" color="textSecondary">
          Keep this screen open until it finishes.
        </Text>
      </Card>
      <Button label="Cancel" variant="outline" size="large" onPress={onCancel} />
    </>
  );
}

function FileActions({ file }: { file: LocalFile }): ReactElement {
  const { shares } = usePlatform();
  const saveFile = useSaveFile();
  const saveAction = useBusyAction();
  const runAction = useRunAction();
  return (
    <>
      <Banner
        tone="accent"
        icon={FolderArchive}
        title={`Your file is ready (${formatFileSize(file.sizeBytes)})`}
        message="Save or share it before you leave this screen."
      />
      <Button
        label="Save"
        icon={Download}
        size="large"
        isBusy={saveAction.isBusy}
        onPress={() => saveAction.runAction(() => saveFile(file))}
      />
      <Button
        label="Share"
        icon={Share}
        variant="outline"
        size="large"
        onPress={() => runAction(() => shares.shareFile(file))}
      />
    </>
  );
}

function ExportControls(): ReactElement {
  const isOnline = useIsOnline();
  const { startDownload, cancelDownload, progress, file, error } = useArchiveDownload();
  if (file) {
    return <FileActions file={file} />;
  }
  if (progress) {
    return <DownloadStatus {...progress} onCancel={cancelDownload} />;
  }
  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button
        label="Create ZIP file"
        icon={FolderArchive}
        size="large"
        isDisabled={!isOnline}
        onPress={startDownload}
      />
    </>
  );
}

export function ArchiveExportScreen(): ReactElement {
  const isOnline = useIsOnline();
  const unsyncedCount = useUnsyncedEditCount();
  return (
    <Screen title="Export" subtitle="With photos and tickets" footer={<ExportControls />}>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="This export needs a connection. “Export all data” in Settings works offline."
        />
      )}
      {isOnline && unsyncedCount > 0 && (
        <Banner
          title={`${formatCount(unsyncedCount, "edit or upload hasn't", "edits or uploads haven't")} synced`}
          message="A file that you create now holds only what has reached the server."
        />
      )}
      <Card padding="rows">
        <ListRow icon={Luggage} title="Trips" subtitle="Days, bookings, expenses and lists" />
        <ListRow icon={Images} title="Photos and tickets" subtitle="In a folder for each trip" />
        <ListRow
          icon={MessageSquare}
          title="What you wrote"
          subtitle="To the guide, and in trips you've left"
        />
      </Card>
      <Text variant="caption" color="textSecondary">
        With many photos the file is large, so Wi-Fi is best.
      </Text>
    </Screen>
  );
}
