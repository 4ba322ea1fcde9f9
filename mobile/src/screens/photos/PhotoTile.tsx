import ImageIcon from 'lucide-react-native/icons/image';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, IconButton, Touchable } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useIsOnline } from '../../hooks/sync-hooks';
import { describeUpload } from '../media/describe-upload';
import type { MediaItem } from '../../media/media-items';
import { useMediaActions } from '../media/useMediaActions';
import { RADII, SPACING, useTheme } from '../../theme';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: MediaItem;
  index: number;
  isCover: boolean;
  onPress: () => void;
}

/** Half of the gap between two tiles. */
export const TILE_PADDING = 3;

export function PhotoTile({ photo, index, isCover, onPress }: PhotoTileProps): ReactElement {
  const { colors } = useTheme();
  const canEdit = useCanEdit(photo.tripId);
  const { retryUpload } = useMediaActions();
  const upload = describeUpload(photo, useIsOnline());
  const badge = upload ?? (isCover ? { label: 'Cover', icon: Star } : null);
  const canRetry = canEdit && upload?.canRetry;
  const name = photo.caption || `Photo ${index + 1}`;
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={badge ? `${name}, ${badge.label}` : name}
        style={[styles.tile, { backgroundColor: colors.surface }]}
        onPress={onPress}
      >
        {!canRetry && <Icon icon={ImageIcon} color="controlOutline" size={24} />}
        <PhotoImage photo={photo} variant="thumbnail" />
        <View style={styles.badge}>{badge && <Badge {...badge} />}</View>
      </Touchable>
      {canRetry && (
        <IconButton
          icon={RefreshCw}
          label={`Retry upload of ${name}`}
          variant="tonal"
          style={styles.retry}
          onPress={() => retryUpload(photo)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: TILE_PADDING },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.md,
  },
  badge: { position: 'absolute', left: SPACING.xs, right: 0, bottom: SPACING.xs },
  retry: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
