import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function EventDetailScreen(): ReactElement {
  return <Screen title="Event" />;
}
