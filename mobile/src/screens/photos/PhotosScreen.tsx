import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { EmptyState, LoadingState, Screen } from '../../components';
import { formatCount, joinDetails } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { AddPhotosBar } from './AddPhotosBar';
import { PhotoGrid } from './PhotoGrid';
import { usePhotos } from './usePhotos';

export function PhotosScreen({ route }: RouteProps<'Photos'>): ReactElement {
  const { tripId } = route.params;
  const trip = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const photos = usePhotos(tripId);
  const hasPhotos = photos !== undefined && photos.length > 0;
  return (
    <Screen
      title="Photos"
      subtitle={joinDetails(hasPhotos && formatCount(photos.length, 'photo'), trip.title)}
      body={hasPhotos ? 'fixed' : 'scroll'}
      footer={canEdit && <AddPhotosBar tripId={tripId} />}
    >
      {!photos && <LoadingState message="Opening your photos" />}
      {hasPhotos && <PhotoGrid trip={trip} photos={photos} />}
      {photos?.length === 0 && (
        <EmptyState
          icon={Images}
          title="No photos yet"
          message={
            canEdit
              ? 'Add them as you go, even with no signal. Your companions see them too.'
              : 'Photos that your companions add will appear here.'
          }
        />
      )}
    </Screen>
  );
}
