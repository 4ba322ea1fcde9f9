import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { screen } from '@testing-library/react-native';
import { renderCards } from '../../../../test/guide/render-guide';
import { pressControl } from '../../../../test/render-actions';

const LATE_DRAFT = buildAddInput({}, { date: '2027-06-07' });

async function approveAndApply() {
  await pressControl('Approve');
  await pressControl('Apply 1 change');
}

it('prevents approval of a date outside the trip', async () => {
  await renderCards([LATE_DRAFT]);

  expect(screen.getByText(/7 June 2027 is outside your trip/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

it('extends the trip to the date', async () => {
  const { getTrip, listEvents } = await renderCards([LATE_DRAFT]);

  await pressControl('Extend trip', 'radio');
  await approveAndApply();

  expect(getTrip().plan.endDate).toBe('2027-06-07');
  expect(listEvents()).toMatchObject([{ date: '2027-06-07' }]);
});

it('puts the booking on a chosen day', async () => {
  const { getTrip, listEvents } = await renderCards([LATE_DRAFT]);

  await pressControl('Choose a day', 'radio');
  await pressControl('Day 2 · Fri 4 Jun', 'radio');
  await approveAndApply();

  expect(getTrip().plan.endDate).toBe('2027-06-05');
  expect(listEvents()).toMatchObject([{ date: '2027-06-04' }]);
});

it('offers no extension beyond the maximum trip length', async () => {
  await renderCards([buildAddInput({}, { date: '2027-12-01' })]);

  expect(screen.getByRole('radio', { name: 'Choose a day' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Extend trip' })).toBeNull();
});

it('asks which reading of an ambiguous date is right', async () => {
  const candidateDates = ['2027-04-06', '2027-06-04'];
  const { listEvents } = await renderCards([
    buildAddInput({}, { date: undefined, candidateDates }),
  ]);

  await pressControl('Fri 4 Jun', 'radio');
  await approveAndApply();

  expect(listEvents()).toMatchObject([{ date: '2027-06-04' }]);
});

it('offers to extend the trip for a stay that ends after it', async () => {
  const stay = { date: '2027-06-04', booking: { confirmationCode: '40215' } };
  const { getTrip } = await renderCards([buildAddInput({ type: 'lodging', nightCount: 3 }, stay)]);

  await pressControl('Extend trip', 'switch');
  await approveAndApply();

  expect(getTrip().plan.endDate).toBe('2027-06-07');
});
