import { groupItems } from '@daybyday/core';
import type { MapPin } from '../../platform/platform-components';
import type { MapItem } from './map-item';
import { getMarkerColor, MapMarker } from './MapMarker';

const APPROXIMATE_PIN_OPACITY = 0.6;
const MAX_NUMBERS_PER_PIN = 2;
/** Each marker becomes a bitmap. Beyond this many pins, only the selected one has a marker. */
const MAX_MARKER_COUNT = 120;

export function getPinId({ place }: MapItem): string {
  return `${place.lat},${place.lng}`;
}

function buildPin(items: MapItem[], selectedItem: MapItem | undefined, hasMarker: boolean): MapPin {
  const shownItem = items.find(({ id }) => id === selectedItem?.id) ?? items[0];
  const isSelected = shownItem.id === selectedItem?.id;
  const { place, marker } = shownItem;
  const color = getMarkerColor(marker);
  const label = items
    .flatMap((item) =>
      'number' in item.marker && item.marker.color === color ? item.marker.number : [],
    )
    .slice(0, MAX_NUMBERS_PER_PIN)
    .join(', ');
  const iconName = 'icon' in marker ? marker.icon.displayName : '';
  const markerProps = { marker, label, isSelected };
  return {
    id: getPinId(shownItem),
    lat: place.lat,
    lng: place.lng,
    title: place.isApproximate ? `${place.name} (approximate)` : place.name,
    opacity: place.isApproximate ? APPROXIMATE_PIN_OPACITY : 1,
    color,
    isSelected,
    isDistant: items.every(({ isDistant }) => isDistant),
    marker:
      hasMarker || isSelected ? (
        <MapMarker key={[color, label, iconName, isSelected].join()} {...markerProps} />
      ) : undefined,
  };
}

/** Returns one pin per location. It looks like its selected item, else like its first. */
export function buildPins(items: readonly MapItem[], selectedItem: MapItem | undefined): MapPin[] {
  const itemsByPinId = groupItems(items, getPinId);
  const pins = Array.from(itemsByPinId.values(), (pinItems) =>
    buildPin(pinItems, selectedItem, itemsByPinId.size <= MAX_MARKER_COUNT),
  );
  return pins.some(({ isDistant }) => !isDistant)
    ? pins
    : pins.map((pin) => ({ ...pin, isDistant: false }));
}
