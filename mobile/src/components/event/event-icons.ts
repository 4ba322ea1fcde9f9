import {
  isRental,
  type EventKind,
  type EventType,
  type PlaceCategory,
  type LegMode,
  type ProposedBooking,
} from '@daybyday/core';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Binoculars from 'lucide-react-native/icons/binoculars';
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

interface CategorizedPlace {
  category?: string | null;
}

export function getPlaceIcon({ category }: CategorizedPlace): IconComponent {
  return PLACE_CATEGORY_ICONS.get(category) ?? MapPin;
}

/** An activity takes the icon of its place's category; any other event takes its type's. */
export function getEventIcon(event: {
  type: EventType;
  place?: CategorizedPlace | null;
  booking?: ProposedBooking | null;
}): IconComponent {
  const placeIcon = event.type === 'activity' && PLACE_CATEGORY_ICONS.get(event.place?.category);
  return placeIcon || EVENT_KIND_ICONS[isRental(event) ? 'rental' : event.type];
}
