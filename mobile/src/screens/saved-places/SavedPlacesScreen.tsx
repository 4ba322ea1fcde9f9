import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function SavedPlacesScreen(): ReactElement {
  return <Screen title="Saved places" />;
}
