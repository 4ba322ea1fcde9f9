import { describe, expect, it } from 'vitest';
import { addCompanion } from '../../test/add-companion.ts';
import { buildTripState, commitOps, COMPANION } from '../../test/build-trip.ts';
import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { isPersonalItem, listPackingItems } from './packing-list.ts';
import {
  buildAddItemOps,
  buildAddMissingItemOps,
  buildDeleteItemOps,
  buildSetPackedOps,
  buildToggleSharingOps,
  listMissingItems,
  listReusableItems,
  type NewPackingItem,
} from './packing-ops.ts';

const SOLO_STATE = buildTripState();
const GROUP_STATE = addCompanion(buildTripState());

function buildItem(text: string, values: Partial<NewPackingItem> = {}): NewPackingItem {
  return { text, category: '', isPersonal: false, ...values };
}

function addItems(state: TripState, ...items: NewPackingItem[]) {
  return commitOps(state, buildAddItemOps(state, items)).state;
}

function addPackedHat(initialState: TripState) {
  const state = addItems(initialState, buildItem('Hat'));
  const [id] = state.packingItem.keys();
  return commitOps(state, buildUpdateOps(state, 'packingItem', id, { checked: true })).state;
}

describe('listMissingItems', () => {
  it.each([
    ['socks', 'Socks × 5'],
    ['3 t shirts', 'T-shirt'],
    ['Hat x2', 'hats (3)'],
    ['Passport or ID', 'Passport'],
  ])('takes "%s" on the list for "%s"', (listedText, text) => {
    expect(
      listMissingItems(addItems(SOLO_STATE, buildItem(listedText)), [buildItem(text)]),
    ).toEqual([]);
  });

  it.each([
    ['Hiking socks', 'Socks'],
    ['SPF 30', 'SPF 50'],
    ['Box 1', 'Box 2'],
  ])('tells "%s" from "%s"', (listedText, text) => {
    expect(
      listMissingItems(addItems(SOLO_STATE, buildItem(listedText)), [buildItem(text)]),
    ).toHaveLength(1);
  });

  it('finds an item under a synonym among the personal items', () => {
    const state = addItems(SOLO_STATE, buildItem('Swimsuit', { isPersonal: true }));

    expect(listMissingItems(state, [buildItem('Swimwear', { synonyms: ['swimsuit'] })])).toEqual(
      [],
    );
  });

  it('returns a repeated item once', () => {
    expect(listMissingItems(SOLO_STATE, [buildItem('Hat'), buildItem('hat')])).toHaveLength(1);
  });
});

describe('buildAddMissingItemOps', () => {
  it('gives one shared item when two offline phones add it with different others', () => {
    const firstOps = buildAddMissingItemOps(GROUP_STATE, [buildItem('Sunscreen')]);
    const secondOps = buildAddMissingItemOps(GROUP_STATE, [
      buildItem('Tent'),
      buildItem('sunscreen'),
    ]);

    const { state } = commitOps(commitOps(GROUP_STATE, firstOps).state, secondOps, {
      author: COMPANION,
    });

    expect(state.packingItem.size).toBe(2);
  });

  it("does not derive a personal item's id from its text", () => {
    const buildOp = () =>
      buildAddMissingItemOps(GROUP_STATE, [buildItem('Pills', { isPersonal: true })])[0];

    expect(buildOp().id).not.toBe(buildOp().id);
  });
});

describe('a personal item that two offline phones add, and one of them packs', () => {
  const [firstOps, secondOps] = [1, 2].map(() =>
    buildAddMissingItemOps(GROUP_STATE, [buildItem('Pills', { isPersonal: true })]),
  );
  const addedState = commitOps(commitOps(GROUP_STATE, firstOps).state, secondOps).state;
  const packOps = buildUpdateOps(addedState, 'personalPackingItem', secondOps[0].id, {
    checked: true,
  });
  const { state } = commitOps(addedState, packOps);
  const [item] = listPackingItems(state);

  it('is listed once, as packed', () => {
    expect(listPackingItems(state)).toMatchObject([{ text: 'Pills', checked: true }]);
  });

  it('can be unpacked', () => {
    const ops = buildSetPackedOps(state, item, false);

    expect(listPackingItems(commitOps(state, ops).state)).toMatchObject([{ checked: false }]);
  });

  it('leaves no copy when it is deleted', () => {
    expect(listPackingItems(commitOps(state, buildDeleteItemOps(state, item)).state)).toEqual([]);
  });

  it('leaves no personal copy when it is shared', () => {
    const items = listPackingItems(commitOps(state, buildToggleSharingOps(state, item)).state);

    expect(items.map(isPersonalItem)).toEqual([false]);
  });
});

describe('a list that is taken from another trip', () => {
  it('is unpacked', () => {
    const ops = buildAddMissingItemOps(GROUP_STATE, listReusableItems(addPackedHat(SOLO_STATE)));

    expect(listPackingItems(commitOps(GROUP_STATE, ops).state)).toMatchObject([
      { text: 'Hat', checked: false },
    ]);
  });

  it('keeps shared and personal items as they were', () => {
    const sourceState = addItems(
      GROUP_STATE,
      buildItem('Tent'),
      buildItem('Pills', { isPersonal: true }),
    );

    expect(listReusableItems(sourceState).map(({ isPersonal }) => isPersonal)).toEqual([
      false,
      true,
    ]);
  });

  it('is personal if that trip had no companions', () => {
    expect(listReusableItems(addPackedHat(SOLO_STATE))).toMatchObject([{ isPersonal: true }]);
  });
});

describe('buildToggleSharingOps', () => {
  it('makes a shared item personal, and keeps it packed', () => {
    const state = addPackedHat(GROUP_STATE);

    const items = listPackingItems(
      commitOps(state, buildToggleSharingOps(state, listPackingItems(state)[0])).state,
    );

    expect(items.map((item) => [isPersonalItem(item), item.checked])).toEqual([[true, true]]);
  });
});
