import type { Coordinates } from '@daybyday/core';

const PADDING_PX = 56;
/** About a kilometre, in radians. It limits the zoom on a single point. */
const MIN_SPAN = 0.0002;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Point {
  x: number;
  y: number;
}

export interface MapProjection {
  convertToPixel(coordinates: Coordinates): Point;
  convertToCoordinates(pixel: Point): Coordinates;
}

function projectMercator({ lat, lng }: Coordinates): Point {
  return { x: lng * RADIANS_PER_DEGREE, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) };
}

function measureRange(values: number[]): { center: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN) };
}

/** Returns the Mercator projection that fits `locations` (at least one) in the given pixels. */
export function fitProjection(
  locations: Coordinates[],
  width: number,
  height: number,
): MapProjection {
  const points = locations.map(projectMercator);
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const scale = Math.min(
    Math.max(width - 2 * PADDING_PX, 1) / xRange.span,
    Math.max(height - 2 * PADDING_PX, 1) / yRange.span,
  );
  return {
    convertToPixel(coordinates) {
      const { x, y } = projectMercator(coordinates);
      return {
        x: (x - xRange.center) * scale + width / 2,
        y: (y - yRange.center) * scale + height / 2,
      };
    },
    convertToCoordinates(pixel) {
      const x = (pixel.x - width / 2) / scale + xRange.center;
      const y = (pixel.y - height / 2) / scale + yRange.center;
      return { lat: Math.atan(Math.sinh(-y)) / RADIANS_PER_DEGREE, lng: x / RADIANS_PER_DEGREE };
    },
  };
}
