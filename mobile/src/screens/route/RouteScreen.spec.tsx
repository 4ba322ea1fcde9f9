import { listPlanEvents } from '@daybyday/core';
import { buildRouteTrip, summarizeRoute } from '@daybyday/core/test/routes';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { flushUpdates, renderApp, renderScreen } from '../../../test/render-app';
import { createCatalogueBackend } from '../../../test/route/fake-catalogue';

async function openRoute({ events = [], role = 'owner' } = {}) {
  const app = await renderScreen('Route', {
    ...buildRouteTrip('Tokyo 4, Kyoto 2', { events }),
    backend: createCatalogueBackend(),
    role,
  });
  await screen.findByText('Train · about 2 h 15 min');
  return { ...app, getRoute: () => summarizeRoute(app.getTrip().plan) };
}

async function visitKyotoFirst() {
  await pressControl(/^Kyoto · /);
  await pressControl('Visit earlier');
  await pressControl('Save');
}

describe('RouteScreen', () => {
  it('reorders the stops offline', async () => {
    const { getRoute, setOnline } = await openRoute();
    await setOnline(false);

    await visitKyotoFirst();

    expect(getRoute()).toBe('Kyoto 2, Tokyo 4');
  });

  it('is reverted by one Undo', async () => {
    const { getRoute } = await openRoute();
    await visitKyotoFirst();

    await pressControl('Undo');

    expect(getRoute()).toBe('Tokyo 4, Kyoto 2');
  });

  it.each([
    ['Move the plans', '2027-04-01'],
    ['Keep events on their dates', '2027-04-05'],
  ])('asks about the events of a stop that moves, and follows "%s"', async (answer, date) => {
    const { platform, getTrip } = await openRoute({ events: [{ dayIndex: 4 }] });
    platform.dialogs.pressButton(answer);

    await visitKyotoFirst();

    expect(listPlanEvents(getTrip().plan)).toMatchObject([{ date }]);
  });

  it('says what becomes of the events of a stop that is dropped', async () => {
    const { platform } = await openRoute({ events: [{ dayIndex: 0 }] });
    platform.dialogs.pressButton('Change the route');

    await pressControl('West', 'radio');
    await pressControl('Save');

    expect(platform.dialogs.requests[0].message).toMatch(/^Your plans in Tokyo stay in the trip/);
  });

  it('lengthens the trip for an extra night once the user agrees', async () => {
    const { platform, getRoute } = await openRoute();
    platform.dialogs.pressButton('End on Thu 8 Apr');

    await pressControl('More nights in Kyoto');
    await pressControl('Save');

    expect(getRoute()).toBe('Tokyo 4, Kyoto 3');
  });

  it('fits the nights to the dates on request', async () => {
    const { platform } = await openRoute();
    platform.dialogs.pressButton('Fit it to my dates');

    await pressControl('More nights in Kyoto');
    await pressControl('Save');

    expect(screen.getAllByText('3 nights')).toHaveLength(2);
  });

  it('adds a destination from search', async () => {
    const { getRoute } = await openRoute();

    await pressControl('Add a destination');
    await fillField('Search destinations', 'Taipei');
    await pressControl(/^Taipei/);
    await pressControl('Save');

    expect(getRoute()).toBe('Tokyo 2, Kyoto 2, Taipei 2');
  });

  it('keeps its suggestions for a launch without a connection', async () => {
    const { platform, backend, tripId, setOnline } = await openRoute();
    await flushUpdates();
    await setOnline(false);
    screen.unmount();

    await renderApp({ platform, backend, route: { name: 'Route', params: { tripId } } });

    expect(await screen.findByRole('button', { name: 'Add Hiroshima' })).toBeOnTheScreen();
  });

  it('gives a one-city trip a car without giving it a route', async () => {
    const { getTrip } = await renderScreen('Route');

    await pressControl('By car', 'radio');
    await pressControl('Save');

    expect([getTrip().plan.travelMode, summarizeRoute(getTrip().plan)]).toEqual(['car', '']);
  });

  it('lets a viewer change nothing', async () => {
    await openRoute({ role: 'viewer' });

    expect(screen.queryByRole('button', { name: /^(Save|Add|More nights)/ })).toBeNull();
  });
});
