import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Badge, Banner } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { describeUpload } from '../media/describe-upload';
import type { MediaItem } from '../../media/media-items';
import { useFileUri } from '../media/useFileUri';
import { useMediaActions } from '../media/useMediaActions';

interface TransferBannerProps {
  photo: MediaItem;
}

/** Downloads the full photo when it mounts. */
function FullPhotoDownload({ photo }: TransferBannerProps): ReactElement {
  const { files } = useUserData().media;
  const { isError, refetch } = useQuery({
    queryKey: ['fullPhoto', photo.id],
    queryFn: () => files.downloadFile(photo).then(() => files.getPath(photo)),
    gcTime: 0,
  });
  return isError ? (
    <Banner
      message="Couldn't download the full photo."
      action={{ label: 'Try again', onPress: () => refetch() }}
    />
  ) : (
    <Badge label="Downloading" tone="neutral" icon={CloudDownload} />
  );
}

/** Shows nothing once the full photo is both on the server and on the device. */
export function TransferBanner({ photo }: TransferBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const canEdit = useCanEdit(photo.tripId);
  const isStored = useFileUri(photo, 'full') !== undefined;
  const { retryUpload } = useMediaActions();
  const upload = describeUpload(photo, isOnline);
  if (upload) {
    const retryAction = { label: 'Retry upload', onPress: () => retryUpload(photo) };
    return <Banner {...upload} action={canEdit && upload.canRetry ? retryAction : undefined} />;
  }
  if (isStored) {
    return null;
  }
  return isOnline ? (
    <FullPhotoDownload photo={photo} />
  ) : (
    <Banner tone="neutral" icon={CloudOff} message="The full photo downloads when you're online." />
  );
}
