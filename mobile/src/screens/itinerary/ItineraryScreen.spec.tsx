import { buildAddEventOps, buildUpdateEventOps, getTripPlan } from '@daybyday/core';
import { CASTLE, CATHEDRAL, NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';
import * as entryText from '../../format/describe-entry';

const ONE_EVENT_A_DAY = { events: [{ dayIndex: 0 }, { dayIndex: 1 }, { dayIndex: 2 }] };

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

async function renameEvent(app, eventId) {
  await act(() =>
    app.getUserData().trips.commitChangeSet(app.tripId, {
      description: { code: 'text', text: 'Renamed' },
      buildOps: (state) => buildUpdateEventOps(state, eventId, { title: 'Tram 28' }),
    }),
  );
  await app.syncTrips();
}

afterEach(() => jest.restoreAllMocks());

describe('ItineraryScreen', () => {
  it("leaves the blank lines out of an event's note", async () => {
    await renderScreen('Itinerary', { trip: { events: [{ note: 'Cash only\n\nGo early' }] } });

    expect(screen.getByText(/^Cash only/).props.children).toBe('Cash only\nGo early');
  });

  it('shows every day of an empty trip', async () => {
    await renderScreen('Itinerary');

    expect(screen.getAllByText('Nothing planned')).toHaveLength(3);
    expect(screen.getByText('Day 3 · Sat 5 Jun')).toBeOnTheScreen();
  });

  it('offers to draft an empty trip with the guide', async () => {
    const { navigation } = await renderScreen('Itinerary');

    await pressControl('Build with guide');

    expect(navigation.getCurrentRoute().name).toBe('Guide');
  });

  it("shows the day's planned time", async () => {
    await renderScreen('Itinerary', { trip: { events: [{ durationMin: 90 }, {}] } });

    expect(screen.getByText('2 h 30 min')).toBeOnTheScreen();
  });

  it('shows the travel between two stops', async () => {
    await renderScreen('Itinerary', {
      trip: { events: [{ place: CASTLE }, { place: CATHEDRAL }] },
    });

    expect(screen.getByLabelText('About 8 min on foot, 590 m')).toBeOnTheScreen();
  });

  it('shows an overnight flight on the day that it lands too', async () => {
    await renderScreen('Itinerary', { trip: { events: [NEW_YORK_FLIGHT] } });

    expect(screen.getByLabelText(/^New York to Lisbon, 22:00, /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^New York to Lisbon, 10:00, Lands/)).toBeOnTheScreen();
  });

  it('opens an event', async () => {
    const { navigation, getTrip } = await renderScreen('Itinerary', { trip: ONE_EVENT_A_DAY });

    await pressControl(/^Event 2, /);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: getTrip().plan.days[1].events[0].id },
    });
  });

  it('adds an event to the chosen day', async () => {
    const { navigation, getTrip } = await renderScreen('Itinerary');

    await pressControl('Add event to Day 2');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { dayId: getTrip().plan.days[1].id },
    });
  });

  it('opens at today during the trip', async () => {
    await renderScreen('Itinerary', { now: '2027-06-03T23:30:00Z' });

    expect(getSelectedDay()).toHaveTextContent('Fri 4');
  });

  it('opens at the requested day rather than today', async () => {
    await renderScreen('Itinerary', {
      now: '2027-06-04T09:00:00Z',
      params: (state) => ({ dayId: getTripPlan(state).days[2].id }),
    });

    expect(getSelectedDay()).toHaveTextContent('Sat 5');
  });

  it("shows a companion's event after a pull to refresh", async () => {
    const { backend, tripId, getTrip } = await renderScreen('Itinerary');
    const dayId = getTrip().plan.days[0].id;
    backend.commitOps(tripId, (state) => buildAddEventOps(state, { dayId, title: 'Tram 28' }));

    await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(await screen.findByText('Tram 28')).toBeOnTheScreen();
  });

  it('re-renders only the day that an edit touches', async () => {
    const app = await renderScreen('Itinerary', { trip: ONE_EVENT_A_DAY });
    const [editedEvent] = app.getTrip().plan.days[1].events;
    const describeEntry = jest.spyOn(entryText, 'describeEntry');

    await renameEvent(app, editedEvent.id);

    const renderedDayIds = describeEntry.mock.calls.map(([entry]) => entry.event.dayId);
    expect(new Set(renderedDayIds)).toEqual(new Set([editedEvent.dayId]));
  });

  it('does not re-render the other rows of the edited day', async () => {
    const app = await renderScreen('Itinerary', { trip: { events: [{}, {}, {}] } });
    const editedEvent = app.getTrip().plan.days[0].events[1];
    const describeEntry = jest.spyOn(entryText, 'describeEntry');

    await renameEvent(app, editedEvent.id);

    const renderedEventIds = describeEntry.mock.calls.map(([entry]) => entry.event.id);
    expect(new Set(renderedEventIds)).toEqual(new Set([editedEvent.id]));
  });

  it('gives a viewer the plan with no edit control', async () => {
    await renderScreen('Itinerary', { trip: ONE_EVENT_A_DAY, role: 'viewer' });

    expect(screen.getByLabelText(/^Event 1, /).props.accessibilityActions).toBeUndefined();
    expect(screen.queryByLabelText(/^(Add event|Guide)|options$/)).toBeNull();
  });
});
