import {
  drawPalm,
  drawRectangle,
  drawTriangle,
  fillBelow,
  repeatPath,
  type RandomInteger,
  type Shape,
} from './shapes';

function drawSailboat(x: number, y: number): Shape[] {
  return [
    { path: `M${x} ${y - 2}v-24q11 10 13 24ZM${x - 2} ${y - 2}v-18l-9 18Z`, color: 'highlight' },
    { path: `M${x - 12} ${y}h27l-5 5h-18Z`, color: 'silhouette' },
  ];
}

function drawLighthouse(x: number, y: number): Shape[] {
  const bands = drawRectangle(x - 4.6, y - 13, 9.2, 4) + drawRectangle(x - 5, y - 27, 10, 2);
  return [
    { path: `M${x - 5.5} ${y}l2 -26h7l2 26Z`, color: 'highlight' },
    { path: drawRectangle(x - 2.5, y - 32, 5, 5), color: 'light' },
    { path: bands + drawTriangle(x, y - 32, 9, 5), color: 'silhouette' },
  ];
}

function drawHeadland(random: RandomInteger): Shape[] {
  return [
    ...drawLighthouse(random(288, 316), 62),
    {
      path: 'M236 104l12 -12l8 -2l8 -20q6 -9 24 -10q40 -3 72 4V108Q290 110 236 104Z',
      color: 'near',
    },
    { path: 'M236 104l12 -12l8 -2l8 -20l6 14l-3 10l12 13Z', color: 'silhouette', opacity: 0.35 },
  ];
}

function drawPalmIsland(random: RandomInteger): Shape[] {
  const x = random(272, 296);
  return [
    { path: 'M206 108Q280 84 360 90V116Z', color: 'highlight' },
    { path: drawPalm(x, 99, 1.35) + drawPalm(x + 36, 98, 0.95), color: 'silhouette' },
  ];
}

export function drawCoast(random: RandomInteger, isTropical: boolean): Shape[] {
  const islandX = random(110, 160);
  const ripples = repeatPath(
    8,
    (index) => `M${index * 30 + random(2, 14)} ${random(78, 96)}h${random(6, 16)}`,
  );
  const drawWave = (y: number): string =>
    `M${-random(0, 50)} ${y}q15 -5 30 0${'t30 0'.repeat(13)}V120H-50Z`;
  return [
    {
      path: `M${islandX} 73q18 -17 36 -9q20 -17 44 -2q14 2 28 11Z`,
      color: 'middle',
      opacity: 0.55,
    },
    { path: fillBelow('M0 72H360'), color: 'far' },
    { path: ripples, color: 'highlight', opacity: 0.6, strokeWidth: 1 },
    ...drawSailboat(random(50, 170), random(86, 91)),
    ...(isTropical ? drawPalmIsland(random) : drawHeadland(random)),
    { path: drawWave(103), color: 'middle' },
    { path: drawWave(113), color: 'near' },
  ];
}
