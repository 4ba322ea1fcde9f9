import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function EventEditorScreen(): ReactElement {
  return <Screen title="Edit event" />;
}
