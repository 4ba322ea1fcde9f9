import { buildTripState } from '@daybyday/core/test/build-trip';
import { createFakePlatform } from '../../../test/fakes';
import { createFormatters, createMoneyFormatter } from '../../format';
import { describeLostValues } from './describe-values';

const formatters = {
  ...createFormatters(createFakePlatform().device.getRegionalSettings()),
  ...createMoneyFormatter('en-GB'),
};
const state = buildTripState({
  events: [{ startTimezone: 'Asia/Tokyo', place: { name: 'Senso-ji' }, booking: {} }],
});
const [firstDayId, secondDayId] = state.day.keys();
const [placeId] = state.place.keys();
const [bookingId] = state.booking.keys();

function describeValues(lostValues, keptValues = null, id = 'record') {
  return describeLostValues({ id, lostValues, keptValues }, state, formatters);
}

describe('describeLostValues', () => {
  it('names days and places instead of showing their ids', () => {
    expect(describeValues({ dayId: secondDayId, placeId, sortOrder: 7 })).toEqual([
      'Day: Fri 4 Jun',
      'Place: Senso-ji',
    ]);
  });

  it("shows an amount in the trip's currency", () => {
    expect(describeValues({ amountMinor: 3999 })).toEqual(['Amount: €39.99']);
  });

  it('omits a value that both versions share', () => {
    const lines = describeValues(
      { dayId: firstDayId, startTime: '15:00' },
      { dayId: firstDayId, startTime: '16:00' },
    );

    expect(lines).toEqual(['Start: 15:00']);
  });

  it('says that the other version cleared a field', () => {
    expect(describeValues({ note: '' }, { note: 'Bring cash' })).toEqual(['Note: none']);
  });

  it('omits the empty fields of a deleted record', () => {
    expect(describeValues({ confirmationCode: 'K7Q2XM', seat: null })).toEqual([
      'Confirmation code: K7Q2XM',
    ]);
  });

  it("shows a booking's time in its event's zone", () => {
    const lines = describeValues({ checkInTime: '2027-06-03T06:00:00.000Z' }, null, bookingId);

    expect(lines).toEqual(['Check-in: 3 Jun, 15:00']);
  });
});
