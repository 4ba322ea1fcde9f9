import { NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  openField,
  pickPlace,
  renderEvent,
  renderNewEvent,
} from '../../../../test/event/render-event';
import { flushUpdates } from '../../../../test/render-app';
import { fillField, pickDateTime, pressControl } from '../../../../test/render-actions';

describe('a flight', () => {
  async function enterFlight(arrivalTime: string) {
    const app = await renderNewEvent({ type: 'flight' });
    await pickPlace('From', 'Kennedy');
    await pickPlace('To', 'Lisbon Airport');
    await pickDateTime('Departs', '22:00');
    await pickDateTime('Arrives', arrivalTime);
    return app;
  }

  it('gets its title, zones and duration from its airports and printed times', async () => {
    const { getEvent } = await enterFlight('10:00');

    expect(screen.getByText(/^7 h · arrives Fri,? 4 Jun$/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(getEvent()).toMatchObject({
      title: 'New York to Lisbon',
      durationMin: 420,
      startZone: 'America/New_York',
      endZone: 'Europe/Lisbon',
    });
  });

  it('shows an error for an impossible arrival until it is corrected', async () => {
    await enterFlight('05:00');

    await pressControl('Save');
    expect(screen.getByText(/^2 h is too short for this distance/)).toBeOnTheScreen();
    await pickDateTime('Arrives', '10:00');

    expect(screen.queryByText(/too short/)).toBeNull();
  });

  it('keeps its printed arrival time when the arrival zone is corrected', async () => {
    const { getEvent } = await renderEvent('EventEditor', NEW_YORK_FLIGHT);

    await openField('Arrival zone');
    await fillField('Search', 'Madrid');
    await pressControl(/^Madrid time/, 'radio');
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ endZone: 'Europe/Madrid', durationMin: 360 });
  });
});

it('offers an added sight the first free time', async () => {
  const { getTrip } = await renderNewEvent(
    {},
    { trip: { events: [{ startTime: '09:00', durationMin: 60 }] } },
  );

  await pickPlace('Place', 'Tile Museum');
  await pressControl(/^Use the free time at 10:/);
  await pressControl('Save');

  expect(getTrip().plan.days[0].events[1]).toMatchObject({
    title: 'Tile Museum',
    startTime: expect.stringMatching(/^10:/),
  });
});

it('stops opening pickers once one is closed', async () => {
  await renderNewEvent();

  await pressControl('Stay', 'radio');
  await screen.findByLabelText('Search places');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await flushUpdates(1_000);

  expect(screen.queryByTestId('date-time-picker')).toBeNull();
});

describe('a stay', () => {
  const STAY = { type: 'lodging', title: 'Casa do Chiado' };

  it('counts its nights from the check-out date', async () => {
    const { getEvent } = await renderNewEvent(STAY);

    await pickDateTime('Check-out date', '2027-06-06');
    await pressControl('Save');

    expect(getEvent()).toMatchObject({ nightCount: 3, booking: null });
  });

  it('checks out at the chosen time after its last night', async () => {
    const { getEvent } = await renderNewEvent(STAY);

    await pickDateTime('Check-out time', '11:00');
    await pressControl('Increase Nights');
    await pressControl('Save');

    expect(getEvent().booking.checkOutTime).toBe('2027-06-05T10:00:00.000Z');
  });
});

describe('a booking', () => {
  it('is added with the fields that suit a flight', async () => {
    const { getEvent } = await renderEvent('EventEditor', NEW_YORK_FLIGHT);

    await pressControl('Booked', 'switch');
    await fillField('Confirmation code', 'K7Q2XM');
    await fillField('Airline', 'TAP');
    await fillField('Flight number', 'TP 208');
    await fillField('Terminal', '5');
    await fillField('Seat', '14C');
    await fillField('Price', '412.50');
    await pickDateTime('Free cancellation until', '2027-05-30');
    await pickDateTime('Check-in time', '19:00');
    await pressControl('Save');

    expect(getEvent().booking).toMatchObject({
      confirmationCode: 'K7Q2XM',
      provider: 'TAP',
      serviceNumber: 'TP 208',
      terminal: '5',
      priceMinor: 41_250,
      priceCurrency: 'EUR',
      freeCancellationDate: '2027-05-30',
      seat: '14C',
      checkInTime: '2027-06-03T23:00:00.000Z',
    });
  });

  it('says that a check-in time after the departure time is on the day before', async () => {
    await renderEvent('EventEditor', { type: 'flight', startTime: '00:30', booking: {} });

    await pickDateTime('Check-in time', '22:00');

    expect(screen.getByText('The day before')).toBeOnTheScreen();
  });

  it('lasts several days for a hire car', async () => {
    const { getEvent } = await renderEvent('EventEditor', { type: 'transport', booking: {} });

    await pressControl('Hire car', 'radio');
    await pickDateTime('Return date', '2027-06-05');
    await pickDateTime('Return time', '18:00');
    await pressControl('Save');

    expect(getEvent().booking.checkOutTime).toBe('2027-06-05T17:00:00.000Z');
  });

  it('is removed with its switch', async () => {
    const { getEvent } = await renderEvent('EventEditor', { booking: { seat: '14C' } });

    await pressControl('Booked', 'switch');
    await pressControl('Save');

    expect(getEvent().booking).toBeNull();
  });
});
