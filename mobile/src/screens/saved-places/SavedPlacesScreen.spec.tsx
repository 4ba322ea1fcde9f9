import { buildSavePlaceOps, listSavedPlaces } from '@daybyday/core';
import { CASTLE, CATHEDRAL, TOWER } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import { renderWithGazetteer } from '../../../test/event/render-event';
import { fillField, pressControl } from '../../../test/render-actions';

const SAVED_CASTLE = { ...CASTLE, openingHours: { thu: 'closed', fri: '11:00-18:00' } };

function renderSavedCastle(options = {}) {
  return renderWithGazetteer('SavedPlaces', {
    buildOps: (state) => buildSavePlaceOps(state, SAVED_CASTLE),
    ...options,
  });
}

it('saves a place from the search', async () => {
  const { getTrip } = await renderWithGazetteer('SavedPlaces');

  await pressControl('Find a place');
  await fillField('Search places', 'Tile');
  await pressControl(/^Tile Museum/);

  expect(listSavedPlaces(getTrip().state)).toMatchObject([{ name: 'Tile Museum' }]);
  expect(screen.getByText('1 place · 0 planned')).toBeOnTheScreen();
});

it('shows the empty state after the last place is removed', async () => {
  await renderSavedCastle();

  await pressControl('Remove Castle');

  expect(screen.getByText('No saved places yet')).toBeOnTheScreen();
});

it('opens directions to a place', async () => {
  const { platform } = await renderSavedCastle();

  await pressControl('Directions to Castle');

  expect(platform.device.openedUrls).toEqual([expect.stringContaining('38.713900%2C-9.133500')]);
});

it.each([3, 60])('puts a place on one of %i days at the time that it shows', async (dayCount) => {
  const { getEvent } = await renderSavedCastle({ trip: { dayCount } });

  await pressControl('Put on a day: Castle');
  await pressControl(/^Day 2 .*11:00$/);

  expect(getEvent()).toMatchObject({ title: 'Castle', date: '2027-06-04', startTime: '11:00' });
});

it("measures from each day's nearest stop", async () => {
  const events = [TOWER, CATHEDRAL].map((place) => ({ dayIndex: 1, place }));
  await renderSavedCastle({ trip: { events } });

  await pressControl('Put on a day: Castle');

  expect(screen.getByText('590 m from Cathedral')).toBeOnTheScreen();
});

it('says why a day has no time for a place, and adds it there untimed', async () => {
  const { getEvent } = await renderSavedCastle();

  await pressControl('Put on a day: Castle');
  await pressControl(/^Day 1 .*Closed that day/);

  expect(getEvent()).toMatchObject({ date: '2027-06-03', startTime: null });
});

it('shows the days for which a place is already planned', async () => {
  const events = [{ place: CASTLE }, { place: CASTLE, dayIndex: 2 }];

  await renderSavedCastle({ trip: { events } });

  expect(await screen.findByText('Planned for Days 1, 3')).toBeOnTheScreen();
});

it('offers a viewer no edit control', async () => {
  await renderSavedCastle({ role: 'viewer' });
  await screen.findByText('Castle');

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['Back', 'About Castle', 'Directions to Castle']);
});
