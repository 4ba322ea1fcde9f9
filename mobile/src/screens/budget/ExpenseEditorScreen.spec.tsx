import { buildUpdateOps, listLiveRecords } from '@daybyday/core';
import { getTotals } from '@daybyday/core/test/budget-fixture';
import { COMPANION } from '@daybyday/core/test/build-trip';
import { screen } from '@testing-library/react-native';
import {
  buildDinnerOps,
  buildRobinOps,
  EXPENSE_ID,
  ROBIN_ID,
} from '../../../test/budget/budget-ops';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

describe('the expense editor', () => {
  it('shows the cause beside an amount that it cannot read', async () => {
    await renderScreen('ExpenseEditor');

    await fillField('Amount', '12.3456');
    await pressControl('Save');

    expect(screen.getByText('EUR amounts have at most 2 decimals')).toBeOnTheScreen();
  });

  it('saves who paid and who shares', async () => {
    const { getTrip, tripId } = await renderScreen('ExpenseEditor', { role: 'editor' });

    await fillField('Amount', '39,99');
    await pressControl('Alex', 'radio');
    await pressControl('You', 'checkbox');
    await pressControl('Save');

    expect(listLiveRecords(getTrip().state.expense)).toMatchObject([
      { amountMinor: 3999, paidByMemberId: tripId, splitMemberIds: [tripId] },
    ]);
  });

  it('keeps a note that another device changed while the editor was open', async () => {
    const { backend, tripId, getTrip, syncTrips } = await renderScreen('ExpenseEditor', {
      buildOps: buildDinnerOps,
      params: { expenseId: EXPENSE_ID },
    });
    backend.commitOps(tripId, (state) =>
      buildUpdateOps(state, 'expense', EXPENSE_ID, { note: 'Seafood' }),
    );
    await syncTrips();

    await fillField('Amount', '100');
    await pressControl('Save');

    expect(getTrip().state.expense.get(EXPENSE_ID)).toMatchObject({
      note: 'Seafood',
      amountMinor: 10000,
    });
  });

  it('deletes the expense after a confirmation', async () => {
    const { platform, getTrip } = await renderScreen('ExpenseEditor', {
      buildOps: buildDinnerOps,
      params: { expenseId: EXPENSE_ID },
    });

    platform.dialogs.pressButton('Delete');
    await pressControl('Delete expense');

    expect(listLiveRecords(getTrip().state.expense)).toEqual([]);
  });
});

describe('splitting an expense', () => {
  async function enterExactAmounts(amountTextByName) {
    await fillField('Amount', '90');
    await pressControl('Amounts', 'radio');
    for (const [name, text] of Object.entries(amountTextByName)) {
      await fillField(`Amount for ${name}`, text);
    }
  }

  it('is not offered to a solo traveller', async () => {
    await renderScreen('ExpenseEditor');

    expect(screen.queryByText(/Paid by|Split/)).toBeNull();
  });

  it('saves €90 as 50, 30 and 10', async () => {
    const { getTrip } = await renderScreen('ExpenseEditor', {
      role: 'editor',
      buildOps: buildRobinOps,
    });

    await enterExactAmounts({ You: '50', Alex: '30', Robin: '10' });
    await pressControl('Save');

    expect(Object.values(getTotals(getTrip().state, 'shareMinor'))).toEqual([5000, 3000, 1000]);
  });

  it('refuses exact amounts that do not add up, and says what is left', async () => {
    await renderScreen('ExpenseEditor', { buildOps: buildRobinOps });

    await enterExactAmounts({ You: '50', Robin: '30' });
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('€10 left to assign.');
  });

  it('saves shares', async () => {
    const { getTrip } = await renderScreen('ExpenseEditor', { buildOps: buildRobinOps });

    await fillField('Amount', '90');
    await pressControl('Shares', 'radio');
    await pressControl('Increase Shares for Robin');
    await pressControl('Save');

    expect(getTotals(getTrip().state, 'shareMinor')[ROBIN_ID]).toBe(6000);
  });

  it('offers a former member without ticking them', async () => {
    const { backend, tripId, syncTrips } = await renderScreen('ExpenseEditor');
    backend.server.setMember(tripId, COMPANION, 'editor');
    backend.server.removeMember(tripId, COMPANION);

    await syncTrips();

    expect(screen.getByRole('checkbox', { name: 'Sam (left)' })).not.toBeChecked();
  });
});

describe('a refund', () => {
  async function saveAmount(text, { shouldToggleRefund }) {
    const { getTrip } = await renderScreen('ExpenseEditor');
    await fillField('Amount', text);
    if (shouldToggleRefund) {
      await pressControl('Refund', 'switch');
    }
    await pressControl('Save');
    return listLiveRecords(getTrip().state.expense)[0].amountMinor;
  }

  it('is saved by typing a minus sign', async () => {
    expect(await saveAmount('-90', { shouldToggleRefund: false })).toBe(-9000);
  });

  it('is saved with the switch, since a decimal keypad has no minus sign', async () => {
    expect(await saveAmount('90', { shouldToggleRefund: true })).toBe(-9000);
  });

  it('loses its minus sign when the switch is turned off', async () => {
    expect(await saveAmount('-90', { shouldToggleRefund: true })).toBe(9000);
  });
});
