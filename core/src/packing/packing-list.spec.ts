import { describe, expect, it } from 'vitest';
import { groupPackingItems, parsePackingItems } from './packing-list.ts';

describe('parsePackingItems', () => {
  it.each([
    ['Socks, hat ,, charger;', ['Socks', 'hat', 'charger']],
    ['- Socks\r\n• Hat\n- [x] Map\n2. Pen', ['Socks', 'Hat', 'Map', 'Pen']],
    ['Socks,2 shirts;3 hats', ['Socks', '2 shirts', '3 hats']],
    ['1) Socks, hat\n2) Pen', ['Socks', 'hat', 'Pen']],
    ['Bottle 1,5 l', ['Bottle 1,5 l']],
    ['1.5 l bottle', ['1.5 l bottle']],
    ['Chargers (phone, watch), hat', ['Chargers (phone, watch)', 'hat']],
    ['  ', []],
  ])('splits %j', (text, expectedItems) => {
    expect(parsePackingItems(text)).toEqual(expectedItems);
  });
});

describe('groupPackingItems', () => {
  it('orders the standard categories before custom ones', () => {
    const groups = groupPackingItems([
      { category: 'Diving' },
      { category: '' },
      { category: 'Clothes' },
    ]);

    expect(groups.map(({ category }) => category)).toEqual(['Clothes', 'Other', 'Diving']);
  });
});
