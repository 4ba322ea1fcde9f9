import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ExpenseEditorScreen(): ReactElement {
  return <Screen title="Expense" />;
}
