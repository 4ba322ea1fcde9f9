import { buildAddItemOps, listPackingItems } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { FakeBackend } from '../../../test/fake-backend';
import { pressControl } from '../../../test/render-actions';
import { renderApp, renderScreen } from '../../../test/render-app';

function buildItemOps(...texts: string[]) {
  return (state) =>
    buildAddItemOps(
      state,
      texts.map((text) => ({ text, category: '', isPersonal: false })),
    );
}

describe('Suggestions', () => {
  it('adds only the ticked items', async () => {
    const { getTrip } = await renderScreen('Packing', { trip: { events: [{ type: 'flight' }] } });

    await pressControl('Suggest items');
    await pressControl('Select none');
    await pressControl('Boarding pass', 'checkbox');
    await pressControl('Add 1 item');

    expect(listPackingItems(getTrip().state)).toMatchObject([
      { text: 'Boarding pass', category: 'Documents' },
    ]);
  });

  it.each([
    [3, 'Socks × 3'],
    [21, 'Socks × 7'],
  ])('counts the clothes for %i days', async (dayCount, expected) => {
    await renderScreen('PackingSuggestions', { trip: { dayCount } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('uses offline the climate that the itinerary stored', async () => {
    const backend = new FakeBackend();
    backend.addRoute('GET /climate', () => ({
      climate: { months: Array(12).fill({ highC: 8, lowC: 2, rainMm: 90 }) },
    }));
    const { platform, tripId, setOnline } = await renderScreen('Itinerary', { backend });
    await screen.findAllByText('usually 8°');

    await setOnline(false);
    screen.unmount();
    platform.simulateRestart();
    await renderApp({
      platform,
      backend,
      route: { name: 'PackingSuggestions', params: { tripId } },
    });

    expect(await screen.findByText('Umbrella')).toBeOnTheScreen();
  });
});

describe('Reuse a list', () => {
  it("adds the items of an earlier trip that this trip's list lacks", async () => {
    const { backend, syncTrips, getTrip } = await renderScreen('Packing', {
      buildOps: buildItemOps('Socks'),
    });
    const romeId = backend.addTrip({ title: 'Rome', startDate: '2026-04-01' });
    backend.commitOps(romeId, buildItemOps('socks × 4', 'Kindle'));
    await syncTrips();

    await pressControl('Reuse a list');
    await pressControl('Rome', 'radio');
    await pressControl('Add 1 item');

    expect(listPackingItems(getTrip().state)).toMatchObject([
      { text: 'Socks' },
      { text: 'Kindle' },
    ]);
  });
});
