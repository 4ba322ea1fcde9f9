import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const STAY = {
  type: 'lodging',
  title: 'Casa Azul',
  booking: {
    confirmationCode: 'AZ-1',
    phone: '+44 (0)20 7946-0000',
    priceMinor: 24_050,
    priceCurrency: 'EUR',
  },
};
const TRAIN = {
  type: 'transport',
  title: 'To Porto',
  dayIndex: 1,
  booking: { confirmationCode: 'CP-2', coach: '4' },
};

function renderBookings(options = {}) {
  return renderScreen('Bookings', {
    trip: { events: [TRAIN, { title: 'Walk' }, STAY] },
    ...options,
  });
}

it('lists the codes of the booked events in order', async () => {
  await renderBookings();

  const buttons = await screen.findAllByRole('button', { name: /^Copy confirmation code/ });

  expect(buttons).toHaveLength(2);
  expect(buttons[0]).toHaveTextContent(/AZ-1/);
});

it('turns a price into one expense', async () => {
  const { getTrip } = await renderBookings();

  await pressControl('Add to budget: Casa Azul');
  await pressControl('Save');

  expect([...getTrip().state.expense.values()]).toMatchObject([
    { amountMinor: 24_050, category: 'stay', note: 'Casa Azul' },
  ]);
  expect(await screen.findByRole('button', { name: 'In the budget: Casa Azul' })).toBeOnTheScreen();
});

it("dials a booking's phone number", async () => {
  const { platform } = await renderBookings();
  const openUrl = jest.spyOn(platform.device, 'openUrl');

  await pressControl(/^Call/);

  expect(openUrl).toHaveBeenCalledWith('tel:+442079460000');
});

it('shows a viewer the price without its action', async () => {
  await renderBookings({ role: 'viewer' });

  expect(await screen.findByText('€240.50')).toBeOnTheScreen();
  expect(screen.queryByText('Add to budget')).toBeNull();
});

it('says how to add the first booking', async () => {
  await renderBookings({ trip: {} });

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});
