import { buildCreateOp, createId } from '@daybyday/core';
import { CASTLE, CATHEDRAL } from '@daybyday/core/test/places';
import { act, screen, within } from '@testing-library/react-native';
import { FakeBackend } from '../../../test/fake-backend';
import { pressControl } from '../../../test/render-actions';
import { renderScreen, type ScreenOptions } from '../../../test/render-app';

const STAY_ID = createId();
const trip = {
  events: [
    { title: 'Lunch', startTime: '12:30', place: CASTLE },
    {
      id: STAY_ID,
      type: 'lodging',
      title: 'Casa',
      startTime: '15:00',
      durationMin: 0,
      place: CATHEDRAL,
      booking: { confirmationCode: '48213377' },
    },
    { title: 'Tower', startTime: '16:00' },
    { title: 'Market', dayIndex: 1, startTime: '09:00', place: CASTLE },
  ],
};

/** `time` is on the first day of the trip. */
function renderToday(time: string, options: ScreenOptions = {}) {
  return renderScreen('Today', { trip, now: `2027-06-03T${time}+01:00`, ...options });
}

function getCard(title: string) {
  return within(screen.getByLabelText(title));
}

describe('during a trip', () => {
  it('shows the next event with the time to leave', async () => {
    await renderToday('14:00');

    expect(screen.getByText('Thu 3 Jun · Day 1 of 3')).toBeOnTheScreen();
    expect(getCard('Casa').getByText('Next · leave by 14:52')).toBeOnTheScreen();
    expect(
      getCard('Casa').getByText('Check in from 15:00 · 8 min walk from Castle'),
    ).toBeOnTheScreen();
  });

  it("shows the outbound flight's check-in time", async () => {
    const events = [{ type: 'flight', title: 'TP 1350', startTime: '15:00' }];
    await renderToday('09:00', { trip: { events } });

    expect(getCard('TP 1350').getByText(/check in by 13:00/)).toBeOnTheScreen();
  });

  it.each([
    ['13:00', 'Lunch', 'Now · until 13:30'],
    ['14:55', 'Casa', 'Next · leave now'],
    ['22:00', 'Casa', 'Tonight'],
    ['22:00', 'Market', 'Tomorrow · leave by 08:52'],
  ])('at %s labels %s "%s"', async (time, title, label) => {
    await renderToday(time);

    expect(getCard(title).getByText(label)).toBeOnTheScreen();
  });

  it('copies the confirmation code offline', async () => {
    const { platform, setOnline } = await renderToday('14:00', { role: 'viewer' });
    await setOnline(false);

    await pressControl('Copy confirmation code 48213377');

    expect(platform.clipboard.text).toBe('48213377');
  });

  it('opens directions to the next place', async () => {
    const { platform } = await renderToday('14:00');

    await pressControl('Directions');

    expect(platform.device.openedUrls).toEqual([expect.stringContaining(String(CATHEDRAL.lat))]);
  });

  it('opens directions to the end of a drive that has begun', async () => {
    const events = [{ type: 'transport', startTime: '13:30', place: CATHEDRAL, endPlace: CASTLE }];
    const { platform } = await renderToday('14:00', { trip: { events } });

    await pressControl('Directions');

    expect(platform.device.openedUrls).toEqual([expect.stringContaining(String(CASTLE.lat))]);
  });

  it('offers the ticket of an event that has one', async () => {
    await renderToday('13:00', {
      buildOps: (state) => [buildCreateOp(state, 'attachment', createId(), { eventId: STAY_ID })],
    });

    expect(getCard('Casa').getByRole('button', { name: 'Ticket' })).toBeOnTheScreen();
    expect(getCard('Lunch').queryByRole('button', { name: 'Ticket' })).toBeNull();
  });

  it('opens a later event', async () => {
    const { navigation } = await renderToday('14:00');

    await pressControl(/^Tower, 16:00/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'EventDetail' });
  });

  it('switches between two trips that overlap', async () => {
    const backend = new FakeBackend();
    backend.addTrip({ title: 'Summer', startDate: '2027-06-01', dayCount: 30 });
    await renderToday('14:00', { backend });

    await pressControl('Lisbon', 'radio');

    expect(await screen.findByText('Thu 3 Jun · Day 1 of 3')).toBeOnTheScreen();
  });

  it('moves on when the trip is deleted', async () => {
    const { getUserData, tripId } = await renderToday('14:00');

    await act(() => getUserData().trips.deleteTrip(tripId));

    expect(await screen.findByText('No trip coming up')).toBeOnTheScreen();
  });
});

describe('before a trip', () => {
  it('shows the countdown and the packing progress', async () => {
    await renderScreen('Today', {
      buildOps: (state) =>
        [true, false].map((checked) =>
          buildCreateOp(state, 'packingItem', createId(), { text: 'Hat', checked }),
        ),
    });

    expect(screen.getByText('In 12 days')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
  });

  it('leads from the open issues to the trip check', async () => {
    const { navigation } = await renderScreen('Today', { trip });

    await pressControl(/^1 thing to fix/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'TripCheck' });
  });

  it('keeps a trip whose last train is still under way three days after its last date', async () => {
    const train = {
      type: 'transport',
      title: 'The Canadian',
      startTime: '10:00',
      extraDayCount: 4,
    };
    const trip = { startDate: '2027-05-19', dayCount: 1, events: [train] };

    await renderScreen('Today', { trip, now: '2027-05-22T09:00Z' });

    expect(await screen.findByText('The Canadian')).toBeOnTheScreen();
  });

  it('passes over a trip that ended yesterday', async () => {
    const backend = new FakeBackend();
    backend.addTrip({ startDate: '2027-05-19' });

    await renderScreen('Today', { backend });

    expect(await screen.findByText('In 12 days')).toBeOnTheScreen();
  });
});

it('offers to plan a trip when none is ahead', async () => {
  const { navigation } = await renderScreen('Today', { now: '2027-07-01T09:00Z' });

  await pressControl('Plan a trip');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'NewTrip' });
});
