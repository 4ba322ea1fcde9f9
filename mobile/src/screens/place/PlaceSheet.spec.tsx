import { buildSavePlaceOps, listPlanEvents, listSavedPlaces } from '@daybyday/core';
import { CASTLE, CATHEDRAL } from '@daybyday/core/test/places';
import { buildRouteTrip } from '@daybyday/core/test/routes';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const PLACE = {
  ...CASTLE,
  openingHours: { thu: 'closed', fri: '11:00-18:00', sat: '15:00-18:00' },
};

async function openCastleSheet(options = {}) {
  const app = await renderScreen('SavedPlaces', {
    trip: { events: [{ dayIndex: 1, place: CATHEDRAL, startTime: '09:00' }] },
    buildOps: (state) => buildSavePlaceOps(state, PLACE),
    ...options,
  });
  await pressControl('About Castle');
  return app;
}

it('adds the place at its best slot in one press', async () => {
  const { getTrip } = await openCastleSheet();

  await pressControl('Add to Fri 4 at 11:00');

  expect(listPlanEvents(getTrip().plan)[1]).toMatchObject({ title: 'Castle', startTime: '11:00' });
});

it('adds the place to another day', async () => {
  const { getTrip } = await openCastleSheet();

  await pressControl('Choose another day');
  await pressControl(/^Day 3 .*15:00$/);

  expect(getTrip().plan.days[2].events).toMatchObject([{ title: 'Castle', startTime: '15:00' }]);
});

it('says that a day is spent far from the place', async () => {
  const route = buildRouteTrip('Tokyo 1, Kyoto 1');
  const place = { name: 'Castle', lat: 35.01, lng: 135.75, savedByUser: true };
  await renderScreen('SavedPlaces', {
    ...route,
    trip: { ...route.trip, events: [{ dayIndex: 2, place }] },
  });

  await pressControl('About Castle');
  await pressControl('Choose a day');

  expect(screen.getByRole('button', { name: /^Day 1 .* Tokyo · \d+ km away/ })).toBeOnTheScreen();
});

it("shows the hours of the slot's day", async () => {
  await openCastleSheet();

  expect(screen.getByText(/^Fri,? 4 Jun.*Usually open 11:00–18:00$/)).toBeOnTheScreen();
});

it('looks the place up by name near its coordinates', async () => {
  const { platform } = await openCastleSheet();

  await pressControl('Look up in Maps', 'link');

  expect(platform.device.openedUrls).toEqual([
    'https://maps.apple.com/?q=Castle&sll=38.713900,-9.133500',
  ]);
});

it('unsaves a saved place', async () => {
  const { getTrip } = await openCastleSheet();

  await pressControl('Save Castle', 'checkbox');

  expect(listSavedPlaces(getTrip().state)).toEqual([]);
});

it('offers a viewer no edit', async () => {
  await openCastleSheet({ role: 'viewer' });

  expect(screen.queryByText(/^(Add to|Saved$|Choose)/)).toBeNull();
});
