import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen, TripGate, useShowToast } from '../components';

interface ScreenLayoutProps {
  route: { params?: object };
  children: ReactElement;
}

export function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorState
      message="Your trips and edits are safe on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

function ScreenFailure(props: FallbackProps): ReactElement {
  return (
    <Screen title="">
      <RenderFailure {...props} />
    </Screen>
  );
}

/** Confines a render error to its screen, and loads the trip of a route that has a `tripId`. */
export function renderScreenLayout({
  route: { params },
  children,
}: ScreenLayoutProps): ReactElement {
  const tripId = params && 'tripId' in params ? String(params.tripId) : null;
  return (
    <ErrorBoundary key={tripId} FallbackComponent={ScreenFailure}>
      {tripId === null ? children : <TripGate tripId={tripId}>{children}</TripGate>}
    </ErrorBoundary>
  );
}

/** Hides the Undo bar of the previous change, which would cover the form above its Save button. */
function EditorLayout(props: ScreenLayoutProps): ReactElement {
  const showToast = useShowToast();
  useEffect(() => {
    showToast(null);
  }, [showToast]);
  return renderScreenLayout(props);
}

export function renderEditorLayout(props: ScreenLayoutProps): ReactElement {
  return <EditorLayout {...props} />;
}
