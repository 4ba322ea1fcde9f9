import { MADRID_HOTEL } from '@daybyday/core/test/places';
import { act, screen } from '@testing-library/react-native';
import { FakeBackend } from '../../test/fake-backend';
import { renderApp, renderScreen } from '../../test/render-app';

/** In June it is 26° in Lisbon and 31° in Madrid, and a degree more with each month. */
function createClimateBackend() {
  const backend = new FakeBackend();
  backend.addRoute('GET /climate', ({ query }) => {
    const januaryHighC = Number(query.lng) < -6 ? 21 : 26;
    const months = Array.from({ length: 12 }, (_, index) => ({ highC: januaryHighC + index }));
    return { climate: { months } };
  });
  return backend;
}

describe('useDayClimates', () => {
  it('gives each day the climate of the city where it is spent', async () => {
    const trip = { events: [{ dayIndex: 2, place: MADRID_HOTEL }] };

    await renderScreen('Itinerary', { backend: createClimateBackend(), trip });

    expect(await screen.findByText('1 h · usually 31°')).toBeOnTheScreen();
    expect(screen.getAllByText('usually 26°')).toHaveLength(2);
  });

  it("uses each day's own month, from one request", async () => {
    const backend = createClimateBackend();

    await renderScreen('Itinerary', { backend, trip: { startDate: '2027-06-29' } });

    expect(await screen.findByText('usually 27°')).toBeOnTheScreen();
    expect(backend.listRequests('GET /climate')).toHaveLength(1);
  });

  it('shows the highs that version 1 stored until it has downloaded the climate', async () => {
    const { getUserData, tripId } = await renderScreen('Itinerary');
    const write = { kindName: 'monthlyHighs', id: '38.75,-9.25', value: Array(12).fill(24) };

    await act(() => getUserData().deviceValues.writeValues(tripId, [write]));

    expect(await screen.findAllByText('usually 24°')).toHaveLength(3);
  });

  it('shows the stored climate after a restart offline', async () => {
    const backend = createClimateBackend();
    const { platform, tripId, setOnline } = await renderScreen('Itinerary', { backend });
    await screen.findAllByText('usually 26°');

    await setOnline(false);
    screen.unmount();
    platform.simulateRestart();
    await renderApp({ platform, backend, route: { name: 'Itinerary', params: { tripId } } });

    expect(await screen.findAllByText('usually 26°')).toHaveLength(3);
  });
});
