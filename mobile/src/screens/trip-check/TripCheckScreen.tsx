import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function TripCheckScreen(): ReactElement {
  return <Screen title="Trip check" />;
}
