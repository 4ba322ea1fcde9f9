import { type MouseEvent, type ReactElement, useCallback, useState } from 'react';
import type {
  MapPin,
  MapRoute,
  MapViewProps,
} from '../../../mobile/src/platform/platform-components';
import { fitProjection } from './map-projection';

const PIN_OUTLINE = 'M0 0C-3-9-12-14-12-23a12 12 0 0 1 24 0C12-14 3-9 0 0Z';

export function MapView(props: MapViewProps): ReactElement {
  const { pins, routes, initialCenter, onPinPress, onMapPress } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const fittedPins = pins.filter(({ isDistant }) => !isDistant);
  const locations = fittedPins.length > 0 ? fittedPins : [initialCenter ?? { lat: 0, lng: 0 }];
  const projection = fitProjection(locations, size.width, size.height);

  const observeSize = useCallback((element: SVGSVGElement) => {
    const observer = new ResizeObserver(([entry]) => setSize(entry.contentRect));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  function handleMapClick(event: MouseEvent<SVGSVGElement>): void {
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
      <g
        key={pin.id}
        role="button"
        aria-label={pin.title}
        opacity={pin.opacity}
        transform={`translate(${x} ${y})`}
        onClick={(event) => {
          event.stopPropagation();
          onPinPress?.(pin.id);
        }}
      >
        <path d={PIN_OUTLINE} fill={pin.color} stroke="white" strokeWidth={1.5} />
        <circle cy={-23} r={4.5} fill="white" />
      </g>
    );
  }

  return (
    <svg ref={observeSize} className="system-map" data-testid="map-view" onClick={handleMapClick}>
      <g fill="none" strokeWidth={3} strokeLinejoin="round">
        {routes.map(renderRoute)}
      </g>
      {pins.map(renderPin)}
    </svg>
  );
}
