import { getTripTiming } from './trip-timing';

const TRIP = { startDate: '2027-06-03', endDate: '2027-06-05', timezone: 'Asia/Tokyo' };

describe('getTripTiming', () => {
  it.each([
    ['2026-12-01T00:00:00Z', { label: '3 days', isPast: false, hasYear: true }],
    ['2027-05-22T00:00:00Z', { label: 'in 12 days', hasYear: false }],
    ['2027-06-02T14:59:00Z', { label: 'tomorrow' }],
    ['2027-06-02T15:00:00Z', { label: 'Day 1 of 3' }],
    ['2027-06-05T14:59:00Z', { label: 'Day 3 of 3', isPast: false }],
    ['2027-06-05T15:00:00Z', { label: '3 days', isPast: true }],
  ])("uses the date in the trip's zone at %s", (now, expectedTiming) => {
    expect(getTripTiming(TRIP, Date.parse(now))).toMatchObject(expectedTiming);
  });
});
