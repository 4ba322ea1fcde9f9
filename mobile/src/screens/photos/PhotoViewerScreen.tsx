import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PhotoViewerScreen(): ReactElement {
  return <Screen title="Photo" />;
}
