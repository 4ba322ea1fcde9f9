import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function TodayScreen(): ReactElement {
  return <Screen title="Today" />;
}
