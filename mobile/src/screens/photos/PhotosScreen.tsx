import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PhotosScreen(): ReactElement {
  return <Screen title="Photos" />;
}
