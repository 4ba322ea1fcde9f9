import { buildUpdateOps, createId } from '@daybyday/core';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const EVENT_ID = createId();

/** The owner replaces a title and a note that the user had synced. */
async function renderTwoNotices(role = 'editor') {
  const app = await renderScreen('Packing', {
    role: 'editor',
    trip: { events: [{ id: EVENT_ID }] },
  });
  const { backend, tripId } = app;
  const baseState = backend.getState(tripId);
  const buildEdit = (values) => () => buildUpdateOps(baseState, 'event', EVENT_ID, values);
  backend.commitOps(tripId, buildEdit({ durationMin: 45, note: 'Bring cash' }), COMPANION);
  backend.commitOps(tripId, buildEdit({ durationMin: 30, note: 'Cards only' }));
  backend.server.setMember(tripId, COMPANION, role);
  await app.syncTrips();
  return app;
}

describe('several notices', () => {
  it('show as one banner with their count', async () => {
    await renderTwoNotices();

    expect(screen.getByText('2 changes to review')).toBeOnTheScreen();
  });

  it('are resolved one by one in their list', async () => {
    const { getTrip } = await renderTwoNotices();
    await pressControl('Review');

    await pressControl('Keep both');

    expect(getTrip().state.event.get(EVENT_ID).note).toBe('Cards only\n\nBring cash');
    expect(screen.getByText('Lisbon · 1 change')).toBeOnTheScreen();
  });

  it('are dismissed together by a viewer, and stay so after a sync', async () => {
    const { platform, syncTrips } = await renderTwoNotices('viewer');
    await pressControl('Review');

    platform.dialogs.pressButton('Dismiss all');
    await pressControl('Dismiss all');
    await syncTrips();

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });
});
