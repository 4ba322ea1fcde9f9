import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState, IconButton, LoadingState, Row, Screen } from '../../components';
import { useFormatters } from '../../format';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { PhotoActions, PhotoHeaderActions } from './PhotoActions';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { TransferBanner } from './TransferBanner';
import { usePhotos } from './usePhotos';

export function PhotoViewerScreen({ route, navigation }: RouteProps<'PhotoViewer'>): ReactElement {
  const { tripId, photoId } = route.params;
  const trip = useTripPlan(tripId);
  const { formatInstant } = useFormatters();
  const { width } = useWindowDimensions();
  const photos = usePhotos(tripId);
  if (!photos) {
    return (
      <Screen title="Photo">
        <LoadingState message="Opening the photo" />
      </Screen>
    );
  }

  const index = photos.findIndex(({ id }) => id === photoId);
  if (index === -1) {
    return (
      <Screen title="Photo">
        <EmptyState
          icon={ImageOff}
          title="This photo was deleted"
          message="Go back to see the trip's other photos."
        />
      </Screen>
    );
  }

  const photo = photos[index];
  const showPhoto = (photoIndex: number): void =>
    navigation.setParams({ photoId: photos[photoIndex].id });
  return (
    <Screen
      title={`${index + 1} of ${photos.length}`}
      subtitle={`Added ${formatInstant(Date.parse(photo.createdAt))}`}
      action={<PhotoHeaderActions photo={photo} />}
      body="fixed"
      footer={
        <>
          <Row align="flex-end">
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              variant="plain"
              isRepeatable
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <PhotoCaption photo={photo} />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              variant="plain"
              isRepeatable
              isDisabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </Row>
          <PhotoActions photo={photo} isCover={trip.coverPhotoId === photoId} />
        </>
      }
    >
      <PhotoPager
        key={width}
        width={width}
        photos={photos}
        index={index}
        onIndexChange={showPhoto}
      />
      <View style={styles.banner}>
        <TransferBanner photo={photo} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
});
