import { NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { screen } from '@testing-library/react-native';
import {
  openField,
  pickPlace,
  renderEvent,
  renderNewEvent,
} from '../../../../test/event/render-event';
import { fillField, pickDateTime, pressControl } from '../../../../test/render-actions';

describe('a flight', () => {
  async function enterFlight(arrivalTime: string) {
    const app = await renderNewEvent();
    await pressControl('Flight', 'radio');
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
    await fillField('Seat', '14C');
    await pickDateTime('Check-in time', '19:00');
    await pressControl('Save');

    expect(getEvent().booking).toMatchObject({
      confirmationCode: 'K7Q2XM',
      provider: 'TAP',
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

    await pickDateTime('Booked until', '2027-06-05');
    await pickDateTime('End time', '18:00');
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
