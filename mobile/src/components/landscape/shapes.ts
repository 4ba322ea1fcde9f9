import type { LandscapeColors } from '../../theme';

export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 120;

/** A scene is a list of these, from back to front. */
export interface Shape {
  /** SVG path data. */
  path: string;
  color: keyof LandscapeColors;
  opacity?: number;
  /** Draws the outline of `path` instead of filling it. */
  strokeWidth?: number;
}

/** Returns an integer from `min` to `max`, both included. */
export type RandomInteger = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator: one `seed` gives the same scene on every phone. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = seed + 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  };
}

/** Closes a line that runs from the left edge to the right one along the bottom of the canvas. */
export function fillBelow(path: string): string {
  return `${path}V${CANVAS_HEIGHT}H0Z`;
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** `x` and `y` are the middle of the base. */
export function drawTriangle(x: number, y: number, width: number, height: number): string {
  return `M${x - width / 2} ${y}L${x} ${y - height}L${x + width / 2} ${y}Z`;
}

/** `x` and `y` are the foot of the trunk. The palm is about 46 units tall at a `scale` of 1. */
export function drawPalm(x: number, y: number, scale: number): string {
  const scalePath = (path: string): string =>
    path.replace(/-?[\d.]+/g, (number) => (Number(number) * scale).toFixed(1));
  const crown = `M${x + 7 * scale} ${y - 36 * scale}`;
  const fronds = [
    'q-14 -5 -19 10 q8 -9 19 -10',
    'q-8 -13 -20 -4 q11 -1 20 4',
    'q1 -13 -10 -14 q6 6 10 14',
    'q3 -15 16 -11 q-10 3 -16 11',
    'q13 -9 22 3 q-11 -5 -22 -3',
    'q13 0 14 15 q-5 -10 -14 -15',
  ];
  const trunk = `M${x} ${y}${scalePath('q-2 -20 6 -36 h2 q-6 18 -4 36')}Z`;
  return trunk + fronds.map((frond) => `${crown}${scalePath(frond)}Z`).join('');
}

export function repeatPath(count: number, drawPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawPath(index)).join('');
}
