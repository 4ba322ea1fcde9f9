import type { ReactElement } from 'react';
import type { ImportPosition } from '../../../guide/imports';
import { TaskProgress } from './TaskProgress';

interface ImportProgressProps {
  tripId: string;
  position: ImportPosition;
  isRunning?: boolean;
}

export function ImportProgress({ tripId, position, isRunning }: ImportProgressProps): ReactElement {
  const { offset, cardCount } = position;
  return (
    <TaskProgress
      tripId={tripId}
      task={{ kind: 'import', offset }}
      label="Import"
      text={`${offset} of ${cardCount} cards loaded`}
      value={offset}
      max={cardCount}
      isRunning={isRunning}
    />
  );
}
