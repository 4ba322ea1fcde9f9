import type { Trip } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, useScreenContentStyle } from '../../components';
import { formatCount } from '../../format';
import type { MediaItem } from '../../media/media-items';
import { SPACING } from '../../theme';
import { PhotoTile, TILE_PADDING } from './PhotoTile';

interface PhotoGridProps {
  trip: Trip;
  photos: MediaItem[];
}

/** Above this font scale, a tile's badge needs half of the window's width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

function RefusalBanner({ photos }: { photos: MediaItem[] }): ReactElement | null {
  const messages = photos.flatMap((photo) => photo.refusalMessage ?? []);
  if (messages.length === 0) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        tone="error"
        title={`${formatCount(messages.length, 'photo is', 'photos are')} on this phone only`}
        message={Array.from(new Set(messages)).join(' ')}
      />
    </View>
  );
}

export function PhotoGrid({ trip, photos }: PhotoGridProps): ReactElement {
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const { fontScale } = useWindowDimensions();
  return (
    <FlashList
      data={photos}
      numColumns={fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3}
      keyExtractor={(photo) => photo.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentStyle, paddingHorizontal: SPACING.lg - TILE_PADDING }}
      ListHeaderComponent={<RefusalBanner photos={photos} />}
      renderItem={({ item, index }) => (
        <PhotoTile
          photo={item}
          index={index}
          isCover={item.id === trip.coverPhotoId}
          onPress={() => navigation.navigate('PhotoViewer', { tripId: trip.id, photoId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: TILE_PADDING, paddingBottom: SPACING.sm },
});
