import { buildCreateOp, createId, upsertRecords } from '@daybyday/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeBackend, HttpError } from '../../../test/fake-backend';
import { pressControl } from '../../../test/render-actions';
import { renderApp, renderScreen } from '../../../test/render-app';
import * as tripTiming from './trip-timing';

describe('TripsScreen', () => {
  it('lists a trip whose zone the phone does not know', async () => {
    const backend = new FakeBackend();
    const tripId = backend.addTrip({ title: 'Atlantis' });
    const state = backend.getState(tripId);
    const trip = { ...state.trip.get(tripId), timezone: 'Atlantic/Atlantis' };
    backend.server.saveState(tripId, upsertRecords(state, { trip: [trip] }));

    await renderApp({ backend });

    expect(await screen.findByText('Atlantis')).toBeOnTheScreen();
  });

  it('loads the next trip before it is opened', async () => {
    const backend = new FakeBackend();
    const nextTripId = backend.addTrip({ startDate: '2027-07-01' });

    const { getUserData } = await renderApp({ backend });

    await waitFor(() =>
      expect([...getUserData().trips.store.getState().openTripsById.keys()]).toEqual([nextTripId]),
    );
  });

  it('says why nothing syncs while the server is outdated', async () => {
    const { backend, getUserData } = await renderScreen('Trips');
    backend.addRoute('GET /trips', () => Promise.reject(new HttpError(503, 'server_outdated')));

    await act(() =>
      getUserData()
        .sync.syncAllTrips()
        .catch(() => {}),
    );

    expect(screen.getByText(/The server needs an update/)).toBeOnTheScreen();
  });

  it('does not claim that there are no trips while the first download runs', async () => {
    const backend = new FakeBackend();
    backend.addRoute('GET /trips', () => new Promise(() => {}));

    await renderApp({ backend });

    expect(screen.getByText('Looking for your trips')).toBeOnTheScreen();
  });

  it.each(['GET /trips', 'GET /trips/:id'])(
    'does not claim that there are no trips after %s failed',
    async (route) => {
      const backend = new FakeBackend();
      backend.addTrip();
      backend.addRoute(route, () => Promise.reject(new HttpError(503, 'service_unavailable')));

      await renderApp({ backend });

      expect(await screen.findByText("Couldn't load trips")).toBeOnTheScreen();
    },
  );

  it("shows a trip's dates, countdown and travellers", async () => {
    await renderScreen('Trips', { trip: { travellers: 2 } });

    expect(screen.getByText('3–5 Jun · in 12 days · 2 travellers')).toBeOnTheScreen();
  });

  it('leaves out the default of one traveller', async () => {
    await renderScreen('Trips', { trip: { travellers: 1 } });

    expect(screen.getByText('3–5 Jun · in 12 days')).toBeOnTheScreen();
  });

  it('lists upcoming trips soonest first, then past trips latest first', async () => {
    const backend = new FakeBackend();
    for (const month of ['01', '09', '03', '07']) {
      backend.addTrip({ title: `Month ${month}`, startDate: `2027-${month}-01` });
    }

    await renderApp({ backend });

    const titles = screen.getAllByText(/^(Month|Past)/).map(({ props }) => props.children);
    expect(titles).toEqual(['Month 07', 'Month 09', 'Past', 'Month 03', 'Month 01']);
  });

  it('opens the itinerary of a tapped trip', async () => {
    const { navigation, tripId } = await renderScreen('Trips');

    await pressControl(/Lisbon/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Itinerary', params: { tripId } });
  });

  it('downloads a new trip on pull to refresh', async () => {
    const { backend } = await renderScreen('Trips');
    backend.addTrip({ title: 'Porto' });

    fireEvent(screen.getByText('Lisbon'), 'refresh');

    expect(await screen.findByText('Porto')).toBeOnTheScreen();
  });

  it('does not re-render for each edit inside a trip', async () => {
    const { backend, tripId, getUserData, syncTrips } = await renderScreen('Packing');
    // Like the backend's, each pull has the trip record.
    backend.addRoute('GET /trips/:id', ({ user }) => backend.server.pullTrip(user.id, tripId));
    async function addPackingItem(text) {
      const buildOps = (state) => [buildCreateOp(state, 'packingItem', createId(), { text })];
      await act(() =>
        getUserData().trips.commitChangeSet(tripId, {
          description: { code: 'text', text: 'Added' },
          buildOps,
        }),
      );
      await syncTrips();
    }
    await addPackingItem('Passport');
    const getTripTiming = jest.spyOn(tripTiming, 'getTripTiming');

    await addPackingItem('Charger');

    expect(getTripTiming).not.toHaveBeenCalled();
  });
});
