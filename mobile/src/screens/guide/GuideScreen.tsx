import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function GuideScreen(): ReactElement {
  return <Screen title="Guide" />;
}
