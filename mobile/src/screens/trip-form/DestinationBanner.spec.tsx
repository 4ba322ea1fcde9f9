import { listPlanEvents } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';
import { flushUpdates, renderApp, renderScreen } from '../../../test/render-app';
import { createCatalogueBackend } from '../../../test/route/fake-catalogue';

function openUnlocatedTrip(destination) {
  const trip = {
    destination,
    destinationLat: null,
    destinationLng: null,
    timezone: 'America/New_York',
    events: [{ startTime: '12:00' }],
  };
  return renderScreen('Itinerary', { trip, backend: createCatalogueBackend() });
}

async function createTrip(destination) {
  await fillField('Destination', destination);
  await pickDateTime('Start', '2027-06-03');
  await pressControl('Start empty');
}

describe('a destination that was typed offline', () => {
  it('is located on reconnecting, and its zone is offered', async () => {
    const { setOnline, getUserData } = await renderApp({
      backend: createCatalogueBackend(),
      route: { name: 'NewTrip' },
    });
    await setOnline(false);
    await createTrip('Tokyo');

    await setOnline(true);

    expect(await screen.findByRole('button', { name: 'Use Tokyo time' })).toBeOnTheScreen();
    expect(getUserData().trips.store.getState().summaries[0].trip).toMatchObject({
      destination: 'Tokyo, Japan',
      destinationLat: 35.6762,
    });
  });

  it('keeps the times of its events when the user accepts the zone', async () => {
    const { getTrip } = await openUnlocatedTrip('Tokyo');

    await pressControl('Use Tokyo time');

    expect(listPlanEvents(getTrip().plan)).toMatchObject([
      { startTime: '12:00', startZone: 'Asia/Tokyo' },
    ]);
  });

  it('keeps the home zone if the user dismisses the offer', async () => {
    const { getTrip } = await openUnlocatedTrip('Tokyo');

    await pressControl('Dismiss');

    expect(screen.queryByRole('button', { name: 'Use Tokyo time' })).toBeNull();
    expect(getTrip().plan.timezone).toBe('America/New_York');
  });

  it('is not offered a city that the user has just declined', async () => {
    const { platform } = await renderApp({
      backend: createCatalogueBackend(),
      route: { name: 'NewTrip' },
    });
    platform.dialogs.pressButton('Keep what I typed');

    await createTrip('Tokyo and around');
    await flushUpdates(100);

    expect(screen.queryByText(/^Did you mean/)).toBeNull();
  });

  it('is not located by an uncertain match until the user agrees', async () => {
    const { getTrip } = await openUnlocatedTrip('Tokyo and around');

    await screen.findByText(/^Did you mean Tokyo, Japan\?/);

    expect(getTrip().plan.destinationLat).toBeNull();
  });
});
