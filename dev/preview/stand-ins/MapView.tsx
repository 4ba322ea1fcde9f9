import { type MouseEvent, type ReactElement, useCallback, useState } from 'react';
import type {
  MapPin,
  MapRoute,
  MapViewProps,
} from '../../../mobile/src/platform/platform-components';
import { fitProjection } from './map-projection';

export function MapView(props: MapViewProps): ReactElement {
  const { pins, routes, initialCenter, bottomInset = 0, onPinPress, onMapPress } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const fittedPins = pins.filter(({ isDistant }) => !isDistant);
  const locations = fittedPins.length > 0 ? fittedPins : [initialCenter ?? { lat: 0, lng: 0 }];
  const projection = fitProjection(locations, size.width, size.height - bottomInset);

  const observeSize = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(([entry]) => setSize(entry.contentRect));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  function handleMapClick(event: MouseEvent): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const pixel = { x: event.clientX - left, y: event.clientY - top };
    onMapPress?.(projection.convertToCoordinates(pixel));
  }

  function renderRoute({ id, color, points }: MapRoute): ReactElement {
    const pixels = points.map(projection.convertToPixel).map(({ x, y }) => `${x},${y}`);
    return <polyline key={id} points={pixels.join(' ')} stroke={color} />;
  }

  function renderPin(pin: MapPin): ReactElement {
    const { x, y } = projection.convertToPixel(pin);
    return (
      <div
        key={pin.id}
        role="button"
        aria-label={pin.title}
        className={pin.marker ? 'system-marker' : 'system-pin'}
        style={{
          left: x,
          top: y,
          opacity: pin.opacity,
          color: pin.color,
          zIndex: pin.isSelected ? 1 : 0,
        }}
        onClick={(event) => {
          event.stopPropagation();
          onPinPress?.(pin.id);
        }}
      >
        {pin.marker}
      </div>
    );
  }

  return (
    <div ref={observeSize} className="system-map" data-testid="map-view" onClick={handleMapClick}>
      <svg width="100%" height="100%" fill="none" strokeWidth={3} strokeLinejoin="round">
        {routes.map(renderRoute)}
      </svg>
      {pins.map(renderPin)}
    </div>
  );
}
