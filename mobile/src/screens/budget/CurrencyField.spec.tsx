import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

async function openCurrencyList() {
  await renderScreen('ExpenseEditor', { trip: { currency: 'JPY' } });
  await pressControl(/^Currency, /);
}

it('opens at the selected currency', async () => {
  await openCurrencyList();

  expect(screen.getByRole('radio', { name: 'JPY · Yen' })).toBeChecked();
});

it('finds a currency by its country', async () => {
  await openCurrencyList();

  await fillField('Search', 'Thailand');

  expect(screen.getByRole('radio', { name: 'THB · Baht' })).toBeOnTheScreen();
});
