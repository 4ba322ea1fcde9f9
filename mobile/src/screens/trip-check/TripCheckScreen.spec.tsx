import { CASTLE, NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { summarizeDay } from '@daybyday/core/test/plan-summary';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

// The real screen consumes the params that these tests inspect.
jest.mock('../guide/GuideScreen', () => ({ GuideScreen: () => null }));

const OVERLAPPING_EVENTS = [
  { title: 'Castle', startTime: '10:00', durationMin: 90 },
  { title: 'Cathedral', startTime: '11:00' },
];

function renderDay(events, options) {
  return renderScreen('TripCheck', { trip: { dayCount: 1, events }, ...options });
}

describe('TripCheckScreen', () => {
  it('counts the issues by severity', async () => {
    await renderScreen('TripCheck', { trip: { events: OVERLAPPING_EVENTS } });

    expect(screen.getByText('1 problem · 1 warning')).toBeOnTheScreen();
  });

  it("shows an issue's severity, day, message and fix", async () => {
    await renderDay(OVERLAPPING_EVENTS);

    expect(screen.getByText('Warning · Day 1')).toBeOnTheScreen();
    expect(screen.getByText('Castle overlaps Cathedral by 30 min')).toBeOnTheScreen();
    expect(screen.getByText('Start Cathedral at 11:30.')).toBeOnTheScreen();
  });

  it('shows each event that a fix would shift', async () => {
    await renderDay([...OVERLAPPING_EVENTS, { title: 'Museum', startTime: '12:00' }]);

    expect(screen.getByLabelText('Museum moves from 12:00 to 12:30')).toBeOnTheScreen();
  });

  it('applies a fix with one tap', async () => {
    const { getTrip } = await renderDay(OVERLAPPING_EVENTS);

    await pressControl('Move to 11:30');

    expect(summarizeDay(getTrip().plan.days[0])).toEqual(['10:00 Castle', '11:30 Cathedral']);
    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  it('is all clear when only a note remains', async () => {
    await renderDay([{ type: 'flight', title: 'Flight home' }]);

    expect(screen.getByText('All clear')).toBeOnTheScreen();
    expect(screen.getByText('Nothing planned after Flight home')).toBeOnTheScreen();
  });

  it('opens the editor with a stay on the night that lacks one', async () => {
    const trip = { events: [{ type: 'lodging' }] };
    const { navigation, getTrip } = await renderScreen('TripCheck', { trip });

    await pressControl('Add a stay');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { dayId: getTrip().plan.days[1].id, prefill: { type: 'lodging' } },
    });
  });

  it("opens the editor of the previous night's stay", async () => {
    const trip = { events: [{ type: 'lodging' }] };
    const { navigation, getTrip } = await renderScreen('TripCheck', { trip });

    await pressControl('Extend the stay');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { eventId: getTrip().plan.days[0].events[0].id },
    });
  });

  it('opens the editor with a transfer from where and when a flight lands', async () => {
    const trip = { dayCount: 2, events: [NEW_YORK_FLIGHT] };
    const { navigation, getTrip } = await renderScreen('TripCheck', { trip });
    const [departureDay, landingDay] = getTrip().plan.days;

    await pressControl('Add a transfer');

    expect(navigation.getCurrentRoute().params).toMatchObject({
      dayId: landingDay.id,
      prefill: { startTime: '10:00', placeId: departureDay.events[0].endPlaceId },
    });
  });

  it('opens a booked event whose place is closed', async () => {
    const place = { ...CASTLE, openingHours: { thu: 'closed' } };
    const { navigation, getTrip } = await renderDay([{ place, booking: {} }]);

    await pressControl('Edit event');

    expect(navigation.getCurrentRoute().params.eventId).toBe(getTrip().plan.days[0].events[0].id);
  });

  it('opens the day when two bookings overlap', async () => {
    const events = OVERLAPPING_EVENTS.map((event) => ({ ...event, booking: {} }));
    const { navigation, getTrip } = await renderDay(events);

    await pressControl('Open the day');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Itinerary',
      params: { dayId: getTrip().plan.days[0].id },
    });
  });

  it('is all clear once its only issue is dismissed', async () => {
    await renderDay(OVERLAPPING_EVENTS);

    await pressControl('Dismiss issue');

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  it('brings back a dismissed issue', async () => {
    await renderDay(OVERLAPPING_EVENTS);
    await pressControl('Dismiss issue');

    await pressControl('Show 1 dismissed issue');
    await pressControl('Bring back');

    expect(screen.getByText('1 warning')).toBeOnTheScreen();
  });

  it('opens a booking that is for another date', async () => {
    const { navigation } = await renderDay([{ booking: { bookedDate: '2027-05-27' } }]);

    await pressControl('Open the booking');

    expect(navigation.getCurrentRoute().name).toBe('EventDetail');
  });

  it('hands the issue to the guide', async () => {
    const { navigation } = await renderDay(OVERLAPPING_EVENTS);

    await pressControl('Ask guide to fix');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Guide',
      params: { initialMessage: expect.stringContaining('Castle overlaps Cathedral') },
    });
  });

  it('shows a viewer the issue with no button', async () => {
    await renderDay(OVERLAPPING_EVENTS, { role: 'viewer' });

    expect(screen.getByText('Castle overlaps Cathedral by 30 min')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Move to|Ask guide|Dismiss)/)).toBeNull();
  });
});
