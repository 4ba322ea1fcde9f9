import type { PlaceCategory } from '@daybyday/core';

/** The travel-related nodes of Overture's taxonomy. A node stands for its descendants too. */
const NODES_BY_CATEGORY: Partial<Record<PlaceCategory, string>> = {
  station: 'train_station metro_station bus_station ferry_service',
  sight: `cultural_and_historic historic_site monument place_of_worship monastery convent
    sculpture_statue street_art
    bridge pier canyon cave crater geologic_formation sand_dune waterfall hot_springs`,
  museum: 'museum art_gallery',
  park: `park national_park garden sculpture_park nature_reserve forest lake island
    wildlife_sanctuary recreational_trail_or_path`,
  viewpoint: 'scenic_viewpoint lookout mountain',
  beach: 'beach',
  market: 'market',
  shop: 'shopping_mall department_store souvenir_store bookstore',
  entertainment: `amusement_attraction amusement_park water_park animal_attraction casino
    movie_theater performing_arts_venue event_venue observatory planetarium stadium_arena`,
  restaurant: 'food_and_drink restaurant casual_eatery',
  cafe: 'cafe bakery dessert_shop coffee_shop non_alcoholic_beverage_venue patisserie_cake_shop',
  bar: 'alcoholic_beverage_venue bar dance_club',
  lodging: 'lodging hotel',
  other: 'car_rental_service',
};
const EXCLUDED_NODES = 'religious_organization dog_park playground market_stall canteen';

const CATEGORIES_BY_NODE = new Map<string, PlaceCategory | undefined>([
  ...Object.entries(NODES_BY_CATEGORY).flatMap(([category, nodes]) =>
    nodes.split(/\s+/).map((node) => [node, category as PlaceCategory] as const),
  ),
  ...EXCLUDED_NODES.split(' ').map((node) => [node, undefined] as const),
]);

/** `hierarchy` runs from the root of the taxonomy, and its most specific known node decides. */
export function findOvertureCategory(hierarchy: string[]): PlaceCategory | undefined {
  return CATEGORIES_BY_NODE.get(hierarchy.findLast((node) => CATEGORIES_BY_NODE.has(node)) ?? '');
}
