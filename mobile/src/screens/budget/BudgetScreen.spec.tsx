import {
  buildCreateOp,
  buildSettlementOps,
  buildUpdateOps,
  createId,
  listLiveRecords,
} from '@daybyday/core';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

const EXPENSE_ID = createId();

/** Adds a €90 dinner that the owner paid for every member. */
function buildDinnerOps(state) {
  const splitMemberIds = [...state.tripMember.keys()];
  return [
    buildCreateOp(state, 'expense', EXPENSE_ID, {
      note: 'Dinner',
      category: 'food',
      amountMinor: 9000,
      paidByMemberId: splitMemberIds[0],
      splitMemberIds,
    }),
  ];
}

async function chooseCurrency(code) {
  await pressControl(/^Currency, /);
  await fillField(/^Search/, code);
  await pressControl(new RegExp(`^${code}`), 'radio');
}

describe('Budget', () => {
  it('shows by how much the total exceeds the limit', async () => {
    await renderScreen('Budget', { trip: { budgetLimitMinor: 5000 }, buildOps: buildDinnerOps });

    expect(screen.getByText('€40 over')).toBeOnTheScreen();
  });

  it('removes the limit when its field is emptied', async () => {
    const { getTrip } = await renderScreen('Budget', { trip: { budgetLimitMinor: 5000 } });

    await pressControl('Edit limit');
    await fillField('Limit in EUR', '');
    await pressControl('Save');

    expect(getTrip().plan.budgetLimitMinor).toBeNull();
  });

  it("converts the expenses at the typed rate when the trip's currency changes", async () => {
    const { getTrip } = await renderScreen('Budget', { buildOps: buildDinnerOps });

    await pressControl('Currency');
    await chooseCurrency('JPY');
    await fillField('1 EUR in JPY', '160');
    await pressControl('Save');

    expect(getTrip().state.expense.get(EXPENSE_ID).amountMinor).toBe(14400);
  });

  it('records a repayment with Settle up', async () => {
    await renderScreen('Budget', { role: 'editor', buildOps: buildDinnerOps });
    expect(screen.getByText('You owe Alex €45')).toBeOnTheScreen();

    await pressControl('Settle up');

    expect(screen.queryByText(/owe/)).toBeNull();
  });

  it('gives a viewer no edit control', async () => {
    await renderScreen('Budget', { role: 'viewer', buildOps: buildDinnerOps });

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });

  it('shows yen without decimals, beside the dollars that were paid', async () => {
    await renderScreen('Budget', { trip: { currency: 'JPY' } });

    await pressControl('Add expense');
    await fillField('Amount', '45.00');
    await chooseCurrency('USD');
    await fillField('1 USD in JPY', '150');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /\$45 at 150/ })).toHaveTextContent(/¥6,750$/);
  });
});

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

describe('one debt that two phones settle offline for different amounts', () => {
  async function settleTwice() {
    const app = await renderScreen('Budget', { role: 'editor', buildOps: buildDinnerOps });
    await pressControl('Settle up');
    app.backend.commitOps(app.tripId, (state) => {
      const [creditorId, debtorId] = state.tripMember.keys();
      return buildSettlementOps(state, { debtorId, creditorId, amountMinor: 5000 });
    });
    await app.syncTrips();
    return () => listLiveRecords(app.getTrip().state.expense).map(({ amountMinor }) => amountMinor);
  }

  it('is flagged, and counts once when one amount is kept', async () => {
    const listAmounts = await settleTwice();
    expect(screen.getByText('Is this the same payment?')).toBeOnTheScreen();

    await pressControl('Keep €45');

    expect(listAmounts()).toEqual([9000, 4500]);
  });

  it('counts twice without a flag once the payments are called separate', async () => {
    const listAmounts = await settleTwice();

    await pressControl("They're separate");

    expect(screen.queryByText('Is this the same payment?')).toBeNull();
    expect(listAmounts()).toHaveLength(3);
  });
});
