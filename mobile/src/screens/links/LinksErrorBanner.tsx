import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/sync-hooks';
import type { TripLinks } from './useTripLinks';

/** Says that the links could not be listed. Offline, the screen has its own notice. */
export function LinksErrorBanner({ tripLinks }: { tripLinks: TripLinks }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline || tripLinks.errorMessage === null) {
    return null;
  }
  return (
    <Banner
      title="Couldn't load this trip's links"
      message={tripLinks.errorMessage}
      action={{ label: 'Try again', onPress: tripLinks.reloadLinks }}
    />
  );
}
