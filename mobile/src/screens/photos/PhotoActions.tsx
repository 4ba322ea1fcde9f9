import { buildUpdateOps } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button, IconButton, Row, useRunAction } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useUser } from '../../hooks/session-hooks';
import type { MediaItem } from '../../media/media-items';
import { useMediaActions } from '../media/useMediaActions';
import { ReportButton } from '../reports/ReportButton';

interface PhotoActionsProps {
  photo: MediaItem;
  isCover: boolean;
}

export function PhotoHeaderActions({ photo }: { photo: MediaItem }): ReactElement {
  const { saveItem, isOpening } = useMediaActions();
  const isOwn = useUser().id === photo.authorId || !photo.hasRecord;
  return (
    <Row>
      {!isOwn && <ReportButton tripId={photo.tripId} entity="photo" recordId={photo.id} />}
      <IconButton
        icon={Download}
        label="Save a copy"
        isDisabled={isOpening}
        onPress={() => saveItem(photo)}
      />
    </Row>
  );
}

export function PhotoActions({ photo, isCover }: PhotoActionsProps): ReactElement {
  const navigation = useNavigation();
  const canEdit = useCanEdit(photo.tripId);
  const commitChangeSet = useCommitChangeSet(photo.tripId);
  const runAction = useRunAction();
  const { shareItem, deleteItem, isOpening } = useMediaActions();

  function toggleCover(): Promise<unknown> {
    const coverPhotoId = isCover ? null : photo.id;
    return commitChangeSet({
      description: { code: 'cover_changed', isRemoved: isCover },
      buildOps: (state) => buildUpdateOps(state, 'trip', photo.tripId, { coverPhotoId }),
    });
  }

  return (
    <Row justify="center" shouldWrap>
      <IconButton
        icon={Share}
        label="Share"
        isDisabled={isOpening}
        onPress={() => shareItem(photo)}
      />
      {canEdit && photo.hasRecord && (
        <Button
          label={isCover ? 'Remove cover' : 'Set as cover'}
          icon={isCover ? StarOff : Star}
          variant={isCover ? 'tonal' : 'surface'}
          onPress={() => runAction(toggleCover)}
        />
      )}
      {(canEdit || !photo.hasRecord) && (
        <IconButton
          icon={Trash}
          label="Delete photo"
          variant="destructive"
          onPress={() => deleteItem(photo, () => navigation.goBack())}
        />
      )}
    </Row>
  );
}
