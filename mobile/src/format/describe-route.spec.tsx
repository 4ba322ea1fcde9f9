import { getTripPlan } from '@daybyday/core';
import { buildRouteTrip } from '@daybyday/core/test/routes';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../test/render-actions';
import { renderScreen } from '../../test/render-app';

const JAPAN = buildRouteTrip('Tokyo 1, Kyoto 2');

describe('a trip with a route', () => {
  it.each(['Trips', 'Itinerary'])('names its destinations on %s', async (screenName) => {
    await renderScreen(screenName, JAPAN);

    expect(await screen.findByText('Tokyo → Kyoto')).toBeOnTheScreen();
  });

  it("names the day's destination on Today", async () => {
    await renderScreen('Today', { ...JAPAN, now: '2027-04-03T03:00:00Z' });

    expect(await screen.findByText(/Day 3 of 4 · Kyoto$/)).toBeOnTheScreen();
  });

  it("names the day's destination on the map", async () => {
    await renderScreen('TripMap', {
      ...JAPAN,
      params: (state) => ({ dayId: getTripPlan(state).days[2].id }),
    });

    expect(screen.getByText('Day 3 · Kyoto')).toBeOnTheScreen();
  });

  it('pins its destinations while no event has a place', async () => {
    await renderScreen('TripMap', JAPAN);

    expect(screen.getByTestId('map-view').props.pins).toMatchObject([
      { title: 'Tokyo' },
      { title: 'Kyoto' },
    ]);
  });

  it("names each day's destination in the PDF", async () => {
    const { platform } = await renderScreen('Export', JAPAN);

    await pressControl('Export PDF');

    expect(platform.shares.sharedFiles[0].content).toMatch(/2 April 2027 · Tokyo → Kyoto/);
  });
});
