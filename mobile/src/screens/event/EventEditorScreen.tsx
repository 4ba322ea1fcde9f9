import { createId } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { useMoneyFormatter } from '../../format';
import { useTripState } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { EventEditor } from './editor/EventEditor';
import { getInitialValues } from './editor/initial-values';
import { MissingEventScreen } from './MissingEventScreen';

export function EventEditorScreen({ route: { params } }: RouteProps<'EventEditor'>): ReactElement {
  const state = useTripState(params.tripId);
  const isNew = 'dayId' in params;
  const [eventId] = useState(() => (isNew ? (params.prefill?.id ?? createId()) : params.eventId));
  const context = { state, eventId, decimalSeparator: useMoneyFormatter().decimalSeparator };
  // Read once, so that a companion's edit or deletion never replaces what the user has typed.
  const [initialValues] = useState(() => getInitialValues(context, params));
  if (!initialValues) {
    return <MissingEventScreen tripId={params.tripId} />;
  }
  return (
    <EventEditor
      context={context}
      initialValues={initialValues}
      isNew={isNew}
      sourceFileId={isNew ? params.prefill?.sourceFileId : undefined}
      unlocatedPlaceName={isNew ? params.prefill?.placeName : undefined}
    />
  );
}
