import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ShareTargetScreen(): ReactElement {
  return <Screen title="Add to a trip" />;
}
