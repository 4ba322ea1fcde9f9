import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function TripMapScreen(): ReactElement {
  return <Screen title="Map" />;
}
