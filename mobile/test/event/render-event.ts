import { createId, listPlanEvents, type Op, type TripState } from '@daybyday/core';
import type { EventInput } from '@daybyday/core/test/build-trip';
import { FakeBackend } from '../fake-backend';
import { fillField, pressControl } from '../render-actions';
import { renderScreen, type ScreenOptions } from '../render-app';

export const EVENT_ID = createId();

const PLACE_DEFAULTS = { openingHours: null, timezone: 'Europe/Lisbon', visitMinutes: 120 };

const GAZETTEER = [
  ['museum', 'Tile Museum', 'Rua da Madre de Deus 4', 38.7247, -9.1138, { visitMinutes: 100 }],
  ['restaurant', 'Ramiro', 'Avenida Almirante Reis 1', 38.7206, -9.1357],
  ['city', 'Porto', 'Portugal', 41.15, -8.61],
  ['airport', 'Lisbon Airport', 'Lisbon, Portugal', 38.7742, -9.1342],
  ['airport', 'Kennedy', 'New York, USA', 40.6394, -73.7793, { timezone: 'America/New_York' }],
].map(([category, name, address, lat, lng, fields]) => ({
  ...PLACE_DEFAULTS,
  id: `test:${name}`,
  category,
  name,
  address,
  lat,
  lng,
  interests: [],
  ...fields,
}));

/** Like `renderScreen`, with a place search and shortcuts for the trip's first event. */
export async function renderWithGazetteer(name, options: ScreenOptions = {}) {
  const backend = new FakeBackend();
  backend.addRoute('GET /places', ({ query }) =>
    GAZETTEER.filter(
      ({ name, category }) => name.includes(query.q) && category === (query.category ?? category),
    ),
  );
  const app = await renderScreen(name, { backend, ...options });
  return {
    ...app,
    getEvent: () => listPlanEvents(app.getTrip().plan)[0],
    /** Makes an edit on another phone, and syncs it to this one. */
    async receiveOps(buildOps: (state: TripState) => Op[]) {
      backend.commitOps(app.tripId, buildOps);
      await app.syncTrips();
    },
  };
}

/** Opens the screen `name` for a trip's event, whose id is `EVENT_ID`. */
export function renderEvent(name, event: EventInput = {}, options: ScreenOptions = {}) {
  const events = [{ id: EVENT_ID, title: 'Tour', ...event }, ...(options.trip?.events ?? [])];
  const trip = { ...options.trip, events };
  return renderWithGazetteer(name, { params: { eventId: EVENT_ID }, ...options, trip });
}

/** Opens the editor for a new event on the trip's first day. */
export function renderNewEvent(prefill?: object, options: ScreenOptions = {}) {
  return renderWithGazetteer('EventEditor', {
    params: (state) => ({ dayId: [...state.day.keys()][0], prefill }),
    ...options,
  });
}

export async function openField(label: string) {
  await pressControl(new RegExp(`^${label}, `));
}

export async function selectOption(label: string, optionName: string | RegExp) {
  await openField(label);
  await pressControl(optionName, 'radio');
}

export async function pickPlace(label: string, placeName: string) {
  await openField(label);
  await fillField('Search places', placeName);
  await pressControl(new RegExp(`^${placeName}`));
}
