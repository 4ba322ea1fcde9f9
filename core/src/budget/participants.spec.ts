import { describe, expect, it } from 'vitest';
import {
  addExpenses,
  ALEX,
  DINNER,
  getTotals,
  GROUP_STATE,
  KIM,
  putMember,
  SAM,
} from '../../test/budget-fixture.ts';
import { commitOps, COMPANION } from '../../test/build-trip.ts';
import { applyCompanionOps, EARLIER_TIME, LATER_TIME } from '../../test/merge-fixture.ts';
import {
  buildAddTravellerOps,
  buildSplitFields,
  buildTravellerOps,
  createId,
  exportTrip,
  findTravellerNameError,
  getParticipant,
  listClaimOffers,
  listParticipants,
} from '../index.ts';

const ADD_ROBIN = buildAddTravellerOps(GROUP_STATE, 'Robin');
const [{ id: ROBIN }] = ADD_ROBIN;
const ROBIN_DINNER = { ...DINNER, splitMemberIds: [ALEX, ROBIN] };
const STATE = addExpenses(commitOps(GROUP_STATE, ADD_ROBIN).state, [ROBIN_DINNER]);

function editTraveller(state, values, id = ROBIN) {
  return applyCompanionOps(buildTravellerOps(state, id, values), state);
}

function addTraveller(state, name) {
  return commitOps(state, buildAddTravellerOps(state, name), { time: LATER_TIME }).state;
}

function listNamedTravellers(state) {
  return listParticipants(state).flatMap(({ name, status }) => (status === 'named' ? name : []));
}

function listOfferedIds(state, memberId) {
  const member = { ...state.tripMember.get(memberId), joinedAt: EARLIER_TIME };
  return listClaimOffers(state, member).map(({ id }) => id);
}

const CLAIMED_STATE = editTraveller(STATE, { claimedByMemberId: SAM });

describe('a traveller added by name', () => {
  it('is one traveller when two phones add the name offline', () => {
    const state = applyCompanionOps(buildAddTravellerOps(GROUP_STATE, ' robin'), STATE);

    expect(listNamedTravellers(state)).toEqual(['Robin']);
  });

  it('returns with their id when a removed name is added again', () => {
    const state = addTraveller(editTraveller(STATE, { isRemoved: true }), 'Robin');

    expect(getParticipant(state, ROBIN).status).toBe('named');
  });

  it('frees their first name by being renamed', () => {
    const state = addTraveller(editTraveller(STATE, { name: 'Robin B' }), 'Robin');

    expect(listNamedTravellers(state)).toEqual(['Robin B', 'Robin']);
  });

  it('keeps their debt after being removed', () => {
    expect(getTotals(editTraveller(STATE, { isRemoved: true }), 'balanceMinor')[ROBIN]).toBe(-4500);
  });

  it.each([
    [' ', 'traveller_name_required'],
    ['ROBIN', 'traveller_name_taken'],
    ['sam', 'traveller_name_taken'],
  ])('cannot be called %j', (name, code) => {
    expect(findTravellerNameError(STATE, name)).toEqual({ code });
  });

  it("is exported beside the trip's number of travellers", () => {
    expect(exportTrip(STATE)).toMatchObject({
      travellers: expect.any(Number),
      namedTravellers: [{ id: ROBIN, name: 'Robin' }],
    });
  });
});

describe('claiming a name', () => {
  it("gives the name's expenses to the member", () => {
    expect(getTotals(CLAIMED_STATE, 'balanceMinor')).toEqual({ [ALEX]: 4500, [SAM]: -4500 });
  });

  it('also covers an expense from a phone that had not seen the claim', () => {
    expect(getTotals(addExpenses(CLAIMED_STATE, [ROBIN_DINNER]), 'balanceMinor')[SAM]).toBe(-9000);
  });

  it('counts the member once in an equal split that lists both them and the name', () => {
    const state = addExpenses(CLAIMED_STATE, [{ ...DINNER, splitMemberIds: [KIM, SAM, ROBIN] }]);

    expect(getTotals(state, 'shareMinor')[KIM]).toBe(4500);
  });

  it("keeps the name's id when one of its expenses is edited", () => {
    const [expense] = CLAIMED_STATE.expense.values();
    const split = { method: 'equal', weightById: new Map([SAM, KIM].map((id) => [id, 1])) };

    const fields = buildSplitFields(CLAIMED_STATE, { payerId: ALEX, split }, expense);

    expect(fields.splitMemberIds).toEqual([ROBIN, KIM]);
  });

  it('returns the expenses to the name when it is released', () => {
    const state = editTraveller(CLAIMED_STATE, { claimedByMemberId: null });

    expect(getTotals(state, 'balanceMinor')).toEqual({ [ALEX]: 4500, [ROBIN]: -4500 });
  });
});

describe('one name that two members claim offline', () => {
  const laterOps = buildTravellerOps(STATE, ROBIN, { claimedByMemberId: KIM });
  const { state, conflicts } = commitOps(CLAIMED_STATE, laterOps, { time: LATER_TIME });

  it('goes to the later claim alone', () => {
    expect(getTotals(state, 'balanceMinor')).toEqual({ [ALEX]: 4500, [KIM]: -4500 });
  });

  it('is a conflict for the author of the earlier claim', () => {
    expect(conflicts).toMatchObject([
      { loserId: COMPANION.id, lostValues: { claimedByMemberId: SAM } },
    ]);
  });
});

describe('listClaimOffers', () => {
  it('offers only the names from before the member joined', () => {
    expect(listOfferedIds(addTraveller(STATE, 'Lee'), SAM)).toEqual([ROBIN]);
  });

  it("offers nothing to the trip's creator", () => {
    expect(listOfferedIds(STATE, ALEX)).toEqual([]);
  });

  it('does not offer a claimed name', () => {
    expect(listOfferedIds(CLAIMED_STATE, KIM)).toEqual([]);
  });
});

describe('a revoked invite', () => {
  const inviteId = createId();
  const revokedState = putMember(GROUP_STATE, { id: inviteId, isDeleted: true, status: 'removed' });
  const state = addExpenses(revokedState, [{ ...DINNER, splitMemberIds: [inviteId] }]);

  it('is not offered if no expense names it', () => {
    expect(listOfferedIds(revokedState, SAM)).toEqual([]);
  });

  it('is offered if an expense names it', () => {
    expect(listOfferedIds(state, SAM)).toEqual([inviteId]);
  });

  it('can be claimed with its expenses', () => {
    const claimedState = editTraveller(state, { claimedByMemberId: SAM }, inviteId);

    expect(getTotals(claimedState, 'balanceMinor')[SAM]).toBe(-9000);
  });
});
