import { findPlanEvent, getTripPlan } from '@daybyday/core';
import {
  CASTLE,
  CATHEDRAL,
  LISBON_AIRPORT,
  MADRID_AIRPORT,
  TOWER,
} from '@daybyday/core/test/places';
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

async function renderMap(options) {
  const app = await renderScreen('TripMap', { trip: { events: EVENTS }, ...options });
  const getOpenEvent = () =>
    findPlanEvent(app.getTrip().plan, app.navigation.getCurrentRoute().params.eventId);
  return { ...app, getOpenEvent };
}

function getMap() {
  return screen.getByTestId('map-view');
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

  it('filters by day', async () => {
    await renderMap();

    await pressControl(/^Day 2, /, 'radio');

    expect(getMap().props.pins).toMatchObject([{ title: 'Tower' }, { title: 'Castle' }]);
  });

  it('opens on the requested day', async () => {
    await renderMap({ params: (state) => ({ dayId: getTripPlan(state).days[1].id }) });

    expect(screen.getByText('Day 2 · 2 places')).toBeOnTheScreen();
  });

  it('keeps the airport at home out of the fitted area', async () => {
    await renderMap({ trip: { events: [FLIGHT] } });

    expect(getMap().props.pins).toMatchObject([{ isDistant: true }, { isDistant: false }]);
  });

  it('fits all pins when none is at the destination', async () => {
    await renderMap({ trip: { destinationLat: null, destinationLng: null, events: [FLIGHT] } });

    expect(getMap().props.pins).toMatchObject([{ isDistant: false }, { isDistant: false }]);
  });

  it("opens a pin's event", async () => {
    const { getOpenEvent } = await renderMap();

    await pressPin('Tower');

    expect(getOpenEvent().title).toBe('Picnic');
  });

  it('asks which event to open when several share a pin', async () => {
    const { getOpenEvent } = await renderMap();

    await pressPin('Castle');
    await pressControl('Sunset');

    expect(getOpenEvent().title).toBe('Sunset');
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

  it('says how to fill an empty map', async () => {
    await renderMap({ trip: {} });

    expect(screen.getByText('An event shows here once it has a place.')).toBeOnTheScreen();
  });
});
