import type { FieldsInput } from '@daybyday/core';

const ITEM_NAMES_BY_CATEGORY = {
  Clothes: ['Walking shoes', 'Jacket', 'Underwear and socks'],
  Documents: ['Passport or ID', 'Bank cards', 'Travel insurance'],
  Toiletries: ['Toothbrush and toothpaste', 'Sunscreen'],
  Electronics: ['Phone charger', 'Plug adapter'],
  Health: ['Medication'],
};

export const ESSENTIAL_ITEMS: FieldsInput<'packingItem'>[] = Object.entries(
  ITEM_NAMES_BY_CATEGORY,
).flatMap(([category, names]) => names.map((text) => ({ text, category })));
