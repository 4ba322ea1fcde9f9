import { drawTriangle, fillBelow, repeatPath, type RandomInteger, type Shape } from './shapes';

/** `x` and `y` are the summit. Both slopes run 5 units across for every 4 down. */
function drawPeak(x: number, y: number, color: Shape['color'], hasSnow: boolean): Shape[] {
  const snow: Shape = {
    path: `M${x} ${y}l25 20l-11 -3l-5 8l-9 -7l-9 6l-4 -7l-12 3Z`,
    color: 'highlight',
  };
  const shadow = `M${x} ${y}l125 100h-105l-16 -42l8 -16l-14 -16l5 -12Z`;
  return [
    { path: drawTriangle(x, y + 100, 250, 100), color },
    ...(hasSnow ? [snow] : []),
    { path: shadow, color: 'silhouette', opacity: 0.18 },
  ];
}

function drawPine(x: number, y: number, height: number): string {
  return repeatPath(3, (tier) =>
    drawTriangle(x, y - (tier * height) / 4, height * (0.56 - tier * 0.12), height / 2),
  );
}

export function drawMountains(random: RandomInteger, isTropical: boolean): Shape[] {
  const drawForest = (left: number, count: number): string =>
    repeatPath(count, (index) => drawPine(left + index * 13 + random(0, 5), 121, random(20, 38)));
  return [
    ...drawPeak(random(10, 50), random(56, 64), 'far', false),
    ...drawPeak(random(130, 160), random(38, 48), 'far', !isTropical),
    ...drawPeak(random(300, 340), random(32, 44), 'far', !isTropical),
    ...drawPeak(random(210, 250), random(16, 28), 'middle', !isTropical),
    { path: fillBelow(`M0 ${random(88, 96)}C70 84 120 110 200 104S310 88 360 94`), color: 'near' },
    { path: drawForest(6, random(3, 6)) + drawForest(random(280, 310), 7), color: 'silhouette' },
  ];
}
