import { describe, expect, it } from 'vitest';
import {
  addExpenses,
  ALEX,
  buildSplit,
  DINNER,
  getTotals,
  GROUP_STATE,
  KIM,
  SAM,
} from '../../test/budget-fixture.ts';
import { commitOps } from '../../test/build-trip.ts';
import { applyCompanionOps, LATER_TIME } from '../../test/merge-fixture.ts';
import {
  buildCurrencyChangeOps,
  buildSplitFields,
  buildUpdateOps,
  getSplit,
  isSplitOutdated,
  pickValues,
} from '../index.ts';

const STATE = addExpenses(GROUP_STATE, [
  { ...DINNER, ...buildSplit('exact', { [ALEX]: 5000, [SAM]: 3000, [KIM]: 1000 }) },
]);
const [EXPENSE] = STATE.expense.values();

function buildEdit(values) {
  return buildUpdateOps(STATE, 'expense', EXPENSE.id, values);
}

function mergeEdits(earlierOps, laterOps) {
  return commitOps(applyCompanionOps(earlierOps, STATE), laterOps, { time: LATER_TIME }).state;
}

/** Version 1 sends neither `splitMethod` nor `splitWeights`. */
function applyVersion1Edit(after) {
  const before = pickValues(EXPENSE, Object.keys(after));
  return applyCompanionOps(
    [{ op: 'update', entity: 'expense', id: EXPENSE.id, before, after }],
    STATE,
  );
}

describe('an exact split', () => {
  it('is up to date while it adds up to the amount', () => {
    expect(isSplitOutdated(EXPENSE)).toBe(false);
  });

  it('keeps its proportions when version 1 changes the amount', () => {
    const state = applyVersion1Edit({ amountMinor: 18000 });

    expect(getTotals(state, 'shareMinor')).toEqual({ [ALEX]: 10000, [SAM]: 6000, [KIM]: 2000 });
  });

  it('becomes the equal split that version 1 showed when it changed the members', () => {
    const state = applyVersion1Edit({ splitMemberIds: [ALEX, SAM] });

    expect(getTotals(state, 'shareMinor')).toEqual({ [ALEX]: 4500, [SAM]: 4500 });
  });

  it.each([
    ['amount', { amountMinor: 18000 }],
    ['members', { splitMemberIds: [ALEX, SAM] }],
  ])('is outdated after version 1 changes the %s', (_name, values) => {
    expect(isSplitOutdated(applyVersion1Edit(values).expense.get(EXPENSE.id))).toBe(true);
  });

  it('is up to date again once the split in effect is saved', () => {
    const expense = applyVersion1Edit({ splitMemberIds: [ALEX, SAM] }).expense.get(EXPENSE.id);

    const fields = buildSplitFields(
      STATE,
      { payerId: ALEX, split: getSplit(STATE, expense) },
      expense,
    );

    expect(isSplitOutdated({ ...expense, ...fields })).toBe(false);
  });

  it('takes its members and its weights from the same one of two concurrent edits', () => {
    const amountById = { [ALEX]: 1000, [SAM]: 1000, [KIM]: 7000 };

    const state = mergeEdits(
      buildEdit(buildSplit('shares', { [ALEX]: 2, [SAM]: 1 })),
      buildEdit(buildSplit('exact', amountById)),
    );

    expect(getTotals(state, 'shareMinor')).toEqual(amountById);
  });

  it('merges with a concurrent currency change', () => {
    const state = mergeEdits(
      buildEdit(buildSplit('exact', { [ALEX]: 8000, [SAM]: 1000 })),
      buildCurrencyChangeOps(STATE, 'JPY', 160),
    );

    expect(getTotals(state, 'shareMinor')).toEqual({ [ALEX]: 12800, [SAM]: 1600 });
  });
});
