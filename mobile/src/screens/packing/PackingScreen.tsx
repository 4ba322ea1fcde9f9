import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PackingScreen(): ReactElement {
  return <Screen title="Packing" />;
}
