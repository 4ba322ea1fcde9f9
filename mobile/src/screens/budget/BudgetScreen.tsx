import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function BudgetScreen(): ReactElement {
  return <Screen title="Budget" />;
}
