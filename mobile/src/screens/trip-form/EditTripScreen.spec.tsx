import { buildUpdateOps, listPlanEvents } from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

/** 3 to 7 June, with an event on the 4th and one on the 7th. */
const PLANNED_TRIP = { dayCount: 5, events: [{ dayIndex: 1 }, { dayIndex: 4 }] };

async function changeDates({ startDate = '2027-06-03', endDate, answers, trip = PLANNED_TRIP }) {
  const app = await renderScreen('EditTrip', { trip });
  answers.forEach((answer) => app.platform.dialogs.pressButton(answer));
  await pickDateTime('Start', startDate);
  await pickDateTime('End', endDate);
  await pressControl('Save');
  return {
    ...app,
    listEventDates: () => listPlanEvents(app.getTrip().plan).map(({ date }) => date),
  };
}

describe('EditTripScreen', () => {
  it('keeps what a companion changed while the form was open', async () => {
    const { backend, tripId, getTrip, syncTrips } = await renderScreen('EditTrip');
    backend.commitOps(tripId, (state) => buildUpdateOps(state, 'trip', tripId, { pace: 'packed' }));
    await syncTrips();

    await fillField('Title', 'Lisbon with Sam');
    await pressControl('Save');

    expect(getTrip().plan).toMatchObject({ title: 'Lisbon with Sam', pace: 'packed' });
  });

  it('keeps the currency when the destination changes', async () => {
    const { backend, getTrip } = await renderScreen('EditTrip');
    backend.addRoute('GET /places', () => [
      {
        id: '1',
        name: 'Oslo',
        address: 'Norway',
        lat: 59.9,
        lng: 10.7,
        timezone: 'Europe/Oslo',
        currency: 'NOK',
      },
    ]);

    await fillField('Destination', 'Oslo');
    await pressControl('Oslo, Norway');
    await pressControl('Save');

    expect(getTrip().plan).toMatchObject({ timezone: 'Europe/Oslo', currency: 'EUR' });
  });

  it("keeps a stay's local check-out time when the trip's zone is corrected", async () => {
    const stay = { type: 'lodging', booking: { checkOutTime: '2027-06-04T11:00:00+01:00' } };
    const { getTrip } = await renderScreen('EditTrip', { trip: { events: [stay] } });

    await pressControl(/^Time zone, /);
    await fillField('Search', 'Tokyo');
    await pressControl(/Tokyo/, 'radio');
    await pressControl('Save');

    expect(listPlanEvents(getTrip().plan)).toMatchObject([
      { startZone: 'Asia/Tokyo', booking: { checkOutTime: '2027-06-04T02:00:00.000Z' } },
    ]);
  });

  it.each([
    ['Move the plan', ['2027-06-05', '2027-06-08']],
    ['Keep events on their dates', ['2027-06-04', '2027-06-07']],
  ])('asks about a later start, and follows "%s"', async (answer, expectedDates) => {
    const { listEventDates } = await changeDates({
      startDate: '2027-06-04',
      endDate: '2027-06-08',
      answers: [answer],
    });

    expect(listEventDates()).toEqual(expectedDates);
  });

  it.each([
    ['Move to the nearest day', ['2027-06-04', '2027-06-05']],
    ['Delete', ['2027-06-04']],
    ['Cancel', ['2027-06-04', '2027-06-07']],
  ])('asks about events on removed days, and follows "%s"', async (answer, expectedDates) => {
    const { listEventDates } = await changeDates({ endDate: '2027-06-05', answers: [answer] });

    expect(listEventDates()).toEqual(expectedDates);
  });

  it('keeps the length of the trip when only its start changes', async () => {
    const { getTrip } = await renderScreen('EditTrip', {
      trip: { startDate: '2027-06-08', dayCount: 10 },
    });

    await pickDateTime('Start', '2027-06-15');
    await pressControl('Save');

    expect(getTrip().plan).toMatchObject({ startDate: '2027-06-15', endDate: '2027-06-24' });
  });

  it('names the bookings on the days that it removes', async () => {
    const flight = { type: 'flight', title: 'Flight home', dayIndex: 2, booking: {} };

    const { platform } = await changeDates({
      trip: { events: [flight] },
      endDate: '2027-06-04',
      answers: ['Cancel'],
    });

    expect(platform.dialogs.requests[0].message).toMatch(/Booked:\nFlight home · Sat,? 5 Jun/);
  });

  it("keeps a hotel's remaining nights when its first day is deleted", async () => {
    const stay = { type: 'lodging', title: 'Hotel', nightCount: 2, booking: {} };

    const { getTrip } = await changeDates({
      trip: { events: [stay, { title: 'Castle' }] },
      startDate: '2027-06-04',
      endDate: '2027-06-05',
      answers: ['Keep events on their dates', 'Delete'],
    });

    expect(listPlanEvents(getTrip().plan)).toMatchObject([
      { title: 'Hotel', date: '2027-06-04', nightCount: 1 },
    ]);
  });

  it('adds days without a question', async () => {
    const { getTrip } = await changeDates({ endDate: '2027-06-09', answers: [] });

    expect(getTrip().plan.days).toHaveLength(7);
  });

  it('restores deleted days and events with one Undo', async () => {
    const { listEventDates } = await changeDates({ endDate: '2027-06-03', answers: ['Delete'] });

    await pressControl('Undo');

    expect(listEventDates()).toEqual(['2027-06-04', '2027-06-07']);
  });

  it('deletes the trip once the owner confirms', async () => {
    const { platform } = await renderScreen('EditTrip');
    platform.dialogs.pressButton('Delete trip');

    await pressControl('Delete trip');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('does not let an editor delete the trip', async () => {
    await renderScreen('EditTrip', { role: 'editor' });

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete trip' })).toBeNull();
  });

  it('shows a viewer no form', async () => {
    await renderScreen('EditTrip', { role: 'viewer' });

    expect(screen.getByText(/You can view this trip/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});
