import {
  isRental,
  type ConnectionMode,
  type EventKind,
  type EventType,
  type PlaceCategory,
  type LegMode,
  type ProposedBooking,
} from '@daybyday/core';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import Drama from 'lucide-react-native/icons/drama';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import type { IconComponent } from '../Icon';

export const EVENT_KIND_ICONS: Record<EventKind, IconComponent> = {
  activity: Compass,
  meal: Utensils,
  transport: TrainFront,
  flight: Plane,
  lodging: BedDouble,
  rental: CarFront,
  other: CircleDot,
};

const PLACE_CATEGORY_ICONS = new Map<string | null | undefined, IconComponent>([
  ['airport', Plane],
  ['station', TrainFront],
  ['sight', Landmark],
  ['museum', Palette],
  ['park', Trees],
  ['viewpoint', Binoculars],
  ['beach', TreePalm],
  ['market', Store],
  ['shop', ShoppingBag],
  ['entertainment', Drama],
  ['restaurant', Utensils],
  ['cafe', Coffee],
  ['bar', Wine],
  ['lodging', BedDouble],
] satisfies [PlaceCategory, IconComponent][]);

export const TRAVEL_MODE_ICONS: Record<LegMode, IconComponent> = {
  walk: Footprints,
  transit: TramFront,
  drive: CarFront,
};

export const CONNECTION_MODE_ICONS: Record<ConnectionMode, IconComponent> = {
  train: TrainFront,
  bus: BusFront,
  car: CarFront,
  ferry: Ship,
  flight: Plane,
};

/** A journey stores no vehicle, but its title often starts with one, as in "Ferry to Hvar". */
const VEHICLE_ICONS = [
  { pattern: /^(drive|car|taxi)\b/i, icon: CarFront },
  { pattern: /^(bus|coach|shuttle)\b/i, icon: BusFront },
  { pattern: /^(ferry|boat|cruise)\b/i, icon: Ship },
];

interface CategorizedPlace {
  category?: string | null;
}

export function getPlaceIcon({ category }: CategorizedPlace): IconComponent {
  return PLACE_CATEGORY_ICONS.get(category) ?? MapPin;
}

/** An activity takes the icon of its place's category, a journey its vehicle's, else its type's. */
export function getEventIcon(event: {
  type: EventType;
  title: string;
  place?: CategorizedPlace | null;
  booking?: ProposedBooking | null;
}): IconComponent {
  const placeIcon = event.type === 'activity' && PLACE_CATEGORY_ICONS.get(event.place?.category);
  const vehicleIcon =
    event.type === 'transport' &&
    VEHICLE_ICONS.find(({ pattern }) => pattern.test(event.title))?.icon;
  return placeIcon || vehicleIcon || EVENT_KIND_ICONS[isRental(event) ? 'rental' : event.type];
}
