import { buildUpdateOps, listPlanEvents, listSavedPlaces } from '@daybyday/core';
import { buildGazetteerPlace } from '@daybyday/core/test/gazetteer-places';
import { screen } from '@testing-library/react-native';
import { FakeBackend } from '../../../test/fake-backend';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const SINTRA = { name: 'Sintra', lat: 38.8, lng: -9.39, places: [buildGazetteerPlace('Palace')] };
const LISBON_PLACES = [
  buildGazetteerPlace('Castle'),
  buildGazetteerPlace('Bakery', { category: 'cafe' }),
];

function renderWithPlaces(screenName, { places = LISBON_PLACES, ...options } = {}) {
  const backend = new FakeBackend();
  backend.addRoute('GET /explore', () => ({ places, dayTrips: [SINTRA] }));
  return renderScreen(screenName, { backend, ...options });
}

describe('Explore', () => {
  it('lists only the places of the chosen kind', async () => {
    await renderWithPlaces('Explore');

    await pressControl('Cafés', 'radio');

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
    expect(screen.queryByText('Castle')).toBeNull();
  });

  it('saves a place from its row', async () => {
    const { getTrip } = await renderWithPlaces('Explore');

    await pressControl('Save Castle', 'checkbox');

    expect(listSavedPlaces(getTrip().state)).toMatchObject([{ name: 'Castle' }]);
  });

  it('gives a marker a new key when its place is saved, so that a phone redraws it', async () => {
    const getMarkerKey = () => screen.getByTestId('map-view').props.pins[0].marker.key;
    await renderWithPlaces('Explore');
    await pressControl('Show the map');
    const unsavedKey = getMarkerKey();

    await pressControl(/^Castle/);
    await pressControl('Save Castle', 'checkbox');

    expect(getMarkerKey()).not.toBe(unsavedKey);
  });

  it('leads from a town without places to its day trips', async () => {
    await renderWithPlaces('Explore', { places: [] });

    await pressControl('Explore Sintra');

    expect(screen.getByText('Palace')).toBeOnTheScreen();
  });

  it('shows a credited description only in the sheet, with its link', async () => {
    const descriptionCredit = {
      name: 'Wikivoyage',
      licence: 'CC BY-SA',
      url: 'https://example.com',
    };
    const place = buildGazetteerPlace('Castle', {
      description: 'Moorish walls.',
      descriptionCredit,
    });
    await renderWithPlaces('Explore', { places: [place] });

    await pressControl(/^Castle/);

    expect(screen.getAllByText('Moorish walls.')).toHaveLength(1);
    expect(screen.getByRole('link', { name: /^Wikivoyage/ })).toBeOnTheScreen();
  });

  it('loads on Try again after a failed download', async () => {
    const { backend } = await renderScreen('Explore');
    await screen.findByText("Couldn't load places");
    backend.addRoute('GET /explore', () => ({ places: LISBON_PLACES, dayTrips: [] }));

    await pressControl('Try again');

    expect(await screen.findByText('Castle')).toBeOnTheScreen();
  });
});

describe('stored places', () => {
  it('follow a destination that a companion changes', async () => {
    const { backend, tripId, syncTrips } = await renderWithPlaces('Explore');
    backend.addRoute('GET /explore', () => ({ places: SINTRA.places, dayTrips: [] }));

    backend.commitOps(tripId, (state) =>
      buildUpdateOps(state, 'trip', tripId, { destinationLat: SINTRA.lat }),
    );
    await syncTrips();

    expect(await screen.findByText('Palace')).toBeOnTheScreen();
  });

  it('are searched offline', async () => {
    const { setOnline, getTrip } = await renderWithPlaces('SavedPlaces');
    await setOnline(false);

    await pressControl('Find a place');
    await fillField('Search places', 'pala');
    await pressControl('About Palace');
    await pressControl('Save this place');

    expect(listSavedPlaces(getTrip().state)).toMatchObject([{ name: 'Palace' }]);
  });

  it('fill a free hour on Today', async () => {
    const { getTrip } = await renderWithPlaces('Today', { now: '2027-06-04T09:00:00Z' });

    await pressControl('Add Castle now');

    expect(listPlanEvents(getTrip().plan)).toMatchObject([
      { date: '2027-06-04', startTime: '10:20' },
    ]);
  });
});
