import { MAX_OUTFIT_COUNT, type NewPackingItem, type PackingNeed } from '@daybyday/core';

/** An item that the user can tick, under the heading `section`. */
export interface ItemOption extends NewPackingItem {
  section: string;
}

interface ItemTemplate {
  text: string;
  category: string;
  synonyms?: string[];
  /** One is enough for a group. */
  isShared?: boolean;
  /** One is needed per day. */
  isDaily?: boolean;
}

const SUNSCREEN = {
  text: 'Sunscreen',
  category: 'Toiletries',
  synonyms: ['sun cream'],
  isShared: true,
};
const RAIN_JACKET = { text: 'Rain jacket', category: 'Clothes', synonyms: ['raincoat'] };

/** In the order in which they are shown. */
const SECTIONS: Record<PackingNeed, [title: string, ...items: ItemTemplate[]]> = {
  abroad: [
    'Going abroad',
    { text: 'Passport', category: 'Documents' },
    { text: 'Travel insurance', category: 'Documents', synonyms: ['insurance'] },
    { text: 'Plug adapter', category: 'Electronics', synonyms: ['adapter', 'adaptor'] },
  ],
  flight: [
    'For the flight',
    { text: 'Boarding pass', category: 'Documents', synonyms: ['boarding passes'] },
    { text: 'Clear bag for liquids', category: 'Toiletries' },
    { text: 'Headphones', category: 'Electronics', synonyms: ['earphones', 'earbuds'] },
  ],
  car: [
    'For the car',
    { text: 'Driving licence', category: 'Documents', synonyms: ["driver's license"] },
    { text: 'Car charger and phone mount', category: 'Electronics', isShared: true },
  ],
  beach: [
    'For the beach',
    { text: 'Swimwear', category: 'Clothes', synonyms: ['swimsuit', 'bikini', 'trunks'] },
    { text: 'Flip-flops', category: 'Clothes', synonyms: ['sandals'] },
    { text: 'Beach towel', category: 'Other' },
    SUNSCREEN,
  ],
  hike: [
    'For the hike',
    { text: 'Hiking shoes', category: 'Clothes', synonyms: ['hiking boots'] },
    { text: 'Daypack', category: 'Other' },
    { text: 'Blister plasters', category: 'Health', isShared: true },
    RAIN_JACKET,
  ],
  religious: [
    'For places of worship',
    { text: 'Cover for shoulders and knees', category: 'Clothes' },
  ],
  hot: [
    'For hot days',
    { text: 'Shorts or light trousers', category: 'Clothes', synonyms: ['shorts'] },
    { text: 'Sun hat', category: 'Clothes', synonyms: ['hat', 'cap'] },
    { text: 'Sunglasses', category: 'Other' },
    SUNSCREEN,
  ],
  tropical: [
    'For humid nights',
    { text: 'Insect repellent', category: 'Health', synonyms: ['bug spray'], isShared: true },
  ],
  cool: [
    'For cool evenings',
    { text: 'Jumper or fleece', category: 'Clothes', synonyms: ['jumper', 'sweater', 'fleece'] },
  ],
  cold: [
    'For the cold',
    { text: 'Warm coat', category: 'Clothes', synonyms: ['coat', 'winter coat'] },
    { text: 'Gloves', category: 'Clothes' },
    { text: 'Warm hat and scarf', category: 'Clothes' },
  ],
  freezing: [
    'For snow and ice',
    { text: 'Thermal layers', category: 'Clothes', synonyms: ['thermals'] },
    { text: 'Winter boots', category: 'Clothes', synonyms: ['boots'] },
    { text: 'Lip balm', category: 'Toiletries' },
  ],
  rain: ['For rain', RAIN_JACKET, { text: 'Umbrella', category: 'Other' }],
  long_trip: [
    'For a long trip',
    { text: 'Laundry detergent', category: 'Toiletries', isShared: true },
    { text: 'Nail clippers', category: 'Toiletries' },
    { text: 'Laundry bag', category: 'Other' },
  ],
  overnight: [
    'For nights away',
    { text: 'Tops', category: 'Clothes', synonyms: ['T-shirts', 'shirts'], isDaily: true },
    { text: 'Underwear', category: 'Clothes', isDaily: true },
    { text: 'Socks', category: 'Clothes', isDaily: true },
    { text: 'Nightwear', category: 'Clothes', synonyms: ['pyjamas', 'pajamas'] },
    { text: 'Toothbrush', category: 'Toiletries' },
    { text: 'Toothpaste', category: 'Toiletries' },
    { text: 'Deodorant', category: 'Toiletries' },
    { text: 'Phone charger', category: 'Electronics', synonyms: ['charger'] },
    { text: 'First-aid kit', category: 'Health', isShared: true },
  ],
  basic: [
    'For any trip',
    { text: 'Photo ID', category: 'Documents', synonyms: ['ID', 'passport'] },
    { text: 'Bank cards', category: 'Documents', synonyms: ['wallet'] },
    { text: 'Walking shoes', category: 'Clothes' },
    { text: 'Power bank', category: 'Electronics' },
    { text: 'Medication', category: 'Health', synonyms: ['medicine', 'meds'] },
    { text: 'Water bottle', category: 'Other' },
  ],
};

export function listSuggestedItems(
  needs: ReadonlySet<PackingNeed>,
  dayCount: number,
): ItemOption[] {
  return Object.entries(SECTIONS)
    .filter(([need]) => needs.has(need as PackingNeed))
    .flatMap(([, [section, ...templates]]) =>
      templates.map(({ text, isShared, isDaily, ...template }) => ({
        ...template,
        text: isDaily ? `${text} × ${Math.min(dayCount, MAX_OUTFIT_COUNT)}` : text,
        isPersonal: !isShared,
        section,
      })),
    );
}
