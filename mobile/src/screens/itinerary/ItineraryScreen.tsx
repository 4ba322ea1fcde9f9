import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ItineraryScreen(): ReactElement {
  return <Screen title="Itinerary" />;
}
