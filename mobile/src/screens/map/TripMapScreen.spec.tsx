import { buildSavePlaceOps, findPlanEvent, getTripPlan } from '@daybyday/core';
import {
  CASTLE,
  CATHEDRAL,
  LISBON_AIRPORT,
  MADRID_AIRPORT,
  TOWER,
} from '@daybyday/core/test/places';
import { buildRouteTrip } from '@daybyday/core/test/routes';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes';
import { pressControl } from '../../../test/render-actions';
import { flushUpdates, renderScreen } from '../../../test/render-app';
import { getDayColor } from '../../theme';

const EVENTS = [
  { title: 'Morning tour', place: CASTLE },
  { title: 'Organ recital', place: CATHEDRAL },
  { title: 'Picnic', place: TOWER, dayIndex: 1 },
  { title: 'Sunset', place: CASTLE, dayIndex: 1 },
];
const FLIGHT = { type: 'flight', place: MADRID_AIRPORT, endPlace: LISBON_AIRPORT };

const TRIP_WITH_SAVED_PLACE = {
  trip: { events: EVENTS.slice(0, 2) },
  buildOps: (state) => buildSavePlaceOps(state, TOWER),
};

async function renderMap(options) {
  const app = await renderScreen('TripMap', { trip: { events: EVENTS }, ...options });
  const getOpenEvent = () =>
    findPlanEvent(app.getTrip().plan, app.navigation.getCurrentRoute().params.eventId);
  return { ...app, getOpenEvent };
}

function getMap() {
  return screen.getByTestId('map-view');
}

function getSelectedPin() {
  return getMap().props.pins.find(({ isSelected }) => isSelected);
}

function renderRoute() {
  const options = buildRouteTrip('Tokyo 1, Kyoto 1');
  return renderMap({ ...options, trip: { ...options.trip, events: EVENTS } });
}

async function pressPin(title) {
  fireEvent(getMap(), 'pinPress', getMap().props.pins.find((pin) => pin.title === title).id);
  await flushUpdates();
}

describe('TripMapScreen', () => {
  it('shows one pin per place, in the colour of its first day', async () => {
    await renderMap();

    expect(getMap().props.pins).toMatchObject([
      { title: 'Castle', color: getDayColor(0) },
      { title: 'Cathedral', color: getDayColor(0) },
      { title: 'Tower', color: getDayColor(1) },
    ]);
  });

  it("draws each day's route in its colour", async () => {
    await renderMap();

    expect(getMap().props.routes).toMatchObject([
      { color: getDayColor(0), points: [{ lat: CASTLE.lat }, { lat: CATHEDRAL.lat }] },
      { color: getDayColor(1), points: [{ lat: TOWER.lat }, { lat: CASTLE.lat }] },
    ]);
  });

  it('starts the line of a day at its stay', async () => {
    const stay = { type: 'lodging', place: TOWER, nightCount: 2 };
    await renderMap({
      trip: { events: [stay, { dayIndex: 1, startTime: '10:00', place: CASTLE }] },
    });

    expect(getMap().props.routes).toMatchObject([
      { points: [{ lat: TOWER.lat }, { lat: CASTLE.lat }, { lat: TOWER.lat }] },
    ]);
  });

  it('filters by day', async () => {
    await renderMap();

    await pressControl(/^Day 2, /, 'radio');

    expect(getMap().props.pins).toMatchObject([{ title: 'Tower' }, { title: 'Castle' }]);
  });

  it('opens on the requested day', async () => {
    await renderMap({ params: (state) => ({ dayId: getTripPlan(state).days[1].id }) });

    expect(screen.getByRole('radio', { name: /^Day 2, / })).toBeChecked();
  });

  it('keeps the airport at home out of the fitted area', async () => {
    await renderMap({ trip: { events: [FLIGHT] } });

    expect(getMap().props.pins).toMatchObject([{ isDistant: true }, { isDistant: false }]);
  });

  it('starts with a pin of the fitted area selected', async () => {
    await renderMap({ trip: { events: [FLIGHT] } });

    expect(getSelectedPin().title).toBe(LISBON_AIRPORT.name);
  });

  it('fits all pins when none is at the destination', async () => {
    await renderMap({ trip: { destinationLat: null, destinationLng: null, events: [FLIGHT] } });

    expect(getMap().props.pins).toMatchObject([{ isDistant: false }, { isDistant: false }]);
  });

  it("numbers a day's stops in order, without its stay", async () => {
    await renderMap({
      trip: { events: [{ type: 'lodging', place: TOWER }, ...EVENTS.slice(0, 2)] },
    });

    expect(getMap().props.pins.map(({ marker }) => marker.props.label)).toEqual(['1', '2', '']);
  });

  it('gives both numbers to a place that a day visits twice', async () => {
    await renderMap({ trip: { events: [CASTLE, TOWER, CASTLE].map((place) => ({ place })) } });

    expect(getMap().props.pins[0].marker.props.label).toBe('1, 3');
  });

  it('selects a pressed pin', async () => {
    await renderMap();

    await pressPin('Tower');

    expect(getSelectedPin().title).toBe('Tower');
  });

  it('selects the pin of the card that is scrolled to', async () => {
    await renderMap();
    const strip = screen.getByLabelText('Places on the map');

    fireEvent.scroll(strip, {
      nativeEvent: {
        contentOffset: { x: strip.props.snapToInterval },
        contentSize: {},
        layoutMeasurement: {},
      },
    });

    expect(getSelectedPin().title).toBe('Cathedral');
  });

  it('selects the next event at a pin that is pressed again', async () => {
    await renderMap();

    await pressPin('Castle');

    expect(getSelectedPin()).toMatchObject({ title: 'Castle', color: getDayColor(1) });
  });

  it('opens the place of the selected pin', async () => {
    await renderMap();
    await pressPin('Tower');

    await pressPin('Tower');

    expect(screen.getByText('Look up in Maps')).toBeOnTheScreen();
  });

  it("opens a card's event", async () => {
    const { getOpenEvent } = await renderMap();

    await pressControl(/^Cathedral · Day 1 · 2 of 2/);

    expect(getOpenEvent().title).toBe('Organ recital');
  });

  it('opens a trip of several cities on its route', async () => {
    await renderRoute();

    expect(getMap().props.pins).toMatchObject([{ title: 'Tokyo' }, { title: 'Kyoto' }]);
  });

  it('gives both numbers to the city where a round trip starts and ends', async () => {
    await renderMap(buildRouteTrip('Tokyo 1, Kyoto 1, Tokyo 1'));

    expect(getMap().props.pins[0].marker.props.label).toBe('1, 3');
  });

  it("opens a destination's first day from its card", async () => {
    await renderRoute();

    await pressControl(/^Kyoto · 2 of 2/);

    expect(screen.getByRole('radio', { name: /^Day 2, / })).toBeChecked();
  });

  it('draws a saved place beside a day without fitting it', async () => {
    await renderMap(TRIP_WITH_SAVED_PLACE);

    await pressControl(/^Day 1, /, 'radio');

    expect(getMap().props.pins.at(-1)).toMatchObject({ title: 'Tower', isDistant: true });
  });

  it('shows only the saved places under Saved', async () => {
    await renderMap(TRIP_WITH_SAVED_PLACE);

    await pressControl('Saved', 'radio');

    expect(getMap().props.pins).toMatchObject([{ title: 'Tower', isDistant: false }]);
  });

  it('lists the saved places offline', async () => {
    const { setOnline } = await renderMap(TRIP_WITH_SAVED_PLACE);

    await setOnline(false);

    expect(screen.getByText('Tower')).toBeOnTheScreen();
  });

  it('replaces the map with a list offline', async () => {
    const { setOnline } = await renderMap();

    await setOnline(false);

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText('Cathedral')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  it('shows the list and no map without an API key', async () => {
    const platform = createFakePlatform();
    platform.config.hasMapsKey = false;

    await renderMap({ platform });

    expect(screen.getByText('Cathedral')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  it("lists a journey's places with its departure and arrival times", async () => {
    await renderMap({ trip: { events: [{ ...FLIGHT, startTime: '09:00', durationMin: 80 }] } });

    await pressControl('Show as a list');

    expect(screen.getByText('09:00')).toBeOnTheScreen();
    expect(screen.getByText('10:20')).toBeOnTheScreen();
  });

  it('opens an event from the list', async () => {
    const { getOpenEvent } = await renderMap();

    await pressControl('Show as a list');
    await pressControl(/Cathedral/);

    expect(getOpenEvent().title).toBe('Organ recital');
  });

  it('leads from an empty map to Explore', async () => {
    const { navigation } = await renderMap({ trip: {} });

    await pressControl('Explore places');

    expect(navigation.getCurrentRoute().name).toBe('Explore');
  });

  it('says how to fill an empty map', async () => {
    await renderMap({ trip: {} });

    expect(screen.getByText('An event shows here once it has a place.')).toBeOnTheScreen();
  });
});
