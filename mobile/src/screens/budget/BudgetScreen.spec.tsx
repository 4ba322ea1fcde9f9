import { buildCreateOp, buildSettlementOps, listLiveRecords } from '@daybyday/core';
import { buildSplit } from '@daybyday/core/test/budget-fixture';
import { screen } from '@testing-library/react-native';
import {
  buildDinnerOps,
  buildRobinDinnerOps,
  buildRobinOps,
  EXPENSE_ID,
  ROBIN_ID,
} from '../../../test/budget/budget-ops';
import { fillField, pressControl } from '../../../test/render-actions';
import { renderScreen } from '../../../test/render-app';

/** Records on the owner's phone that the companion paid `amountMinor`. */
function recordOwnerPayment({ backend, tripId }, amountMinor) {
  backend.commitOps(tripId, (state) => {
    const [creditorId, debtorId] = state.tripMember.keys();
    return buildSettlementOps(state, { debtorId, creditorId, amountMinor });
  });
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

  it("lists the user's own debt before a larger one", async () => {
    await renderScreen('Budget', {
      role: 'editor',
      buildOps: (state) => {
        const [, memberId] = state.tripMember.keys();
        const split = buildSplit('shares', { [ROBIN_ID]: 2, [memberId]: 1 });
        return [...buildRobinOps(state), ...buildDinnerOps(state, split)];
      },
    });

    expect(screen.getAllByText(/owes? Alex/)[0]).toHaveTextContent('You owe Alex €30');
  });

  it('adds the address of a member whose name somebody else has', async () => {
    await renderScreen('Budget', {
      role: 'editor',
      buildOps: (state) => [
        buildCreateOp(state, 'namedTraveller', ROBIN_ID, { name: 'Alex' }),
        ...buildDinnerOps(state),
      ],
    });

    expect(screen.getByText(/^You owe Alex \(.+@.+\) €45$/)).toBeOnTheScreen();
  });

  it('records a repayment with Settle up', async () => {
    await renderScreen('Budget', { role: 'editor', buildOps: buildDinnerOps });
    expect(screen.getByText('You owe Alex €45')).toBeOnTheScreen();

    await pressControl('Settle up');
    await pressControl('Record payment');

    expect(screen.getByText('Everyone is settled up')).toBeOnTheScreen();
  });

  it('records part of a debt', async () => {
    await renderScreen('Budget', { role: 'editor', buildOps: buildDinnerOps });

    await pressControl('Settle up');
    await fillField('Amount in EUR', '20');
    await pressControl('Record payment');

    expect(screen.getByText('You owe Alex €25')).toBeOnTheScreen();
  });

  it('records a payment to somebody other than the proposed creditor', async () => {
    const buildOps = (state) => [...buildRobinOps(state), ...buildDinnerOps(state)];
    await renderScreen('Budget', { role: 'editor', buildOps });

    await pressControl('Settle up');
    await pressControl('Robin', 'radio');
    await pressControl('Record payment');

    expect(screen.getByText('Robin owes Alex €45')).toBeOnTheScreen();
  });

  it('counts a payment once if the other person records it while Settle up is open', async () => {
    const app = await renderScreen('Budget', { role: 'editor', buildOps: buildDinnerOps });
    await pressControl('Settle up');
    recordOwnerPayment(app, 4500);
    await app.syncTrips();

    await pressControl('Record payment');

    expect(screen.getByText('Everyone is settled up')).toBeOnTheScreen();
  });

  it('says who paid and who shares an expense', async () => {
    await renderScreen('Budget', { role: 'editor', buildOps: buildRobinDinnerOps });

    expect(screen.getByText('Alex paid · shared by Alex and Robin')).toBeOnTheScreen();
  });

  it('shows what each person paid and owes', async () => {
    await renderScreen('Budget', { buildOps: buildRobinDinnerOps });

    await pressControl('Per person', 'radio');

    expect(screen.getByText('Paid €0 · owes €45')).toBeOnTheScreen();
  });

  it('marks an exact split that no longer adds up to its amount', async () => {
    await renderScreen('Budget', {
      buildOps: (state) => {
        const [memberId] = state.tripMember.keys();
        return buildDinnerOps(state, buildSplit('exact', { [memberId]: 8000 }));
      },
    });

    expect(screen.getByText('Check split · Food')).toBeOnTheScreen();
  });

  it('shows a solo traveller nothing about sharing', async () => {
    await renderScreen('Budget', { buildOps: buildDinnerOps });

    expect(screen.queryByText(/paid|settled|Per person/i)).toBeNull();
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

describe('one debt that two phones settle offline for different amounts', () => {
  async function settleTwice() {
    const app = await renderScreen('Budget', { role: 'editor', buildOps: buildDinnerOps });
    await pressControl('Settle up');
    await pressControl('Record payment');
    recordOwnerPayment(app, 5000);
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
