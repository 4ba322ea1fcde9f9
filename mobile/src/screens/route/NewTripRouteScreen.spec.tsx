import { summarizeRoute } from '@daybyday/core/test/routes';
import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';
import { renderApp } from '../../../test/render-app';
import { createCatalogueBackend } from '../../../test/route/fake-catalogue';

/** Fills in New trip for 6 nights, and presses `buttonNames`. */
async function openRouteStep(destination = 'Japan', buttonNames = ['Japan', 'Choose a route']) {
  const app = await renderApp({ backend: createCatalogueBackend(), route: { name: 'NewTrip' } });
  await pickDateTime('Start', '2027-06-03');
  await pickDateTime('End', '2027-06-09');
  await fillField('Destination', destination);
  for (const name of buttonNames) {
    await pressControl(name);
  }
  const getPlan = () =>
    [...app.getUserData().trips.store.getState().openTripsById.values()][0].plan;
  return { ...app, getPlan };
}

describe('the Route step of New trip', () => {
  it("creates the trip with the country's first route, fitted to the dates", async () => {
    const { getPlan } = await openRouteStep();

    await pressControl('Start empty');

    expect(summarizeRoute(getPlan())).toBe('Tokyo 3, Kyoto 3');
  });

  it("takes another route's stops and way of getting around", async () => {
    const { getPlan } = await openRouteStep();

    await pressControl('West', 'radio');
    await pressControl('Start empty');

    expect([summarizeRoute(getPlan()), getPlan().travelMode]).toEqual([
      'Kyoto 3, Hiroshima 3',
      'car',
    ]);
  });

  it('opens for a country that was typed but not picked', async () => {
    await openRouteStep('Japan', ['Start empty']);

    expect(await screen.findByText('Train · about 2 h 15 min')).toBeOnTheScreen();
  });

  it('is skipped for a city', async () => {
    const { navigation } = await openRouteStep('Kyoto', ['Kyoto, Japan', 'Start empty']);

    expect(navigation.getCurrentRoute()?.name).toBe('Itinerary');
  });

  it('adds destinations to a city on request', async () => {
    const { getPlan } = await openRouteStep('Kyoto', ['Kyoto, Japan', 'Add more destinations']);

    await pressControl('Add Hiroshima');
    await pressControl('Start empty');

    expect(summarizeRoute(getPlan())).toBe('Kyoto 4, Hiroshima 2');
  });

  it('opens the guide for a draft, with no question', async () => {
    const { navigation, platform } = await openRouteStep();

    await pressControl('Build with guide');

    expect(navigation.getCurrentRoute()?.name).toBe('Guide');
    expect(platform.dialogs.requests).toEqual([]);
  });
});
