import { CANVAS_WIDTH, drawEllipse, repeatPath, type RandomInteger, type Shape } from './shapes';

function drawCloud(x: number, y: number): string {
  return `M${x} ${y}a5 5 0 0 1 3 -9a9 9 0 0 1 17 -3a7 7 0 0 1 12 4a4 4 0 0 1 2 8Z`;
}

/** Every scene keeps its left third low, where the sun or the moon stands. */
export function drawSky(random: RandomInteger, isNight: boolean): Shape[] {
  const [x, y] = [random(52, 96), random(28, 38)];
  if (isNight) {
    const stars = repeatPath(26, () =>
      drawEllipse(random(0, CANVAS_WIDTH), random(4, 62), random(4, 9) / 10),
    );
    return [
      { path: stars, color: 'sun', opacity: 0.7 },
      { path: drawEllipse(x, y, 20), color: 'sun', opacity: 0.06 },
      { path: `M${x} ${y - 11}a11 11 0 1 0 11 13a9 9 0 0 1 -11 -13Z`, color: 'sun' },
    ];
  }
  const clouds =
    drawCloud(random(140, 180), random(24, 32)) + drawCloud(random(290, 320), random(22, 30));
  return [
    { path: drawEllipse(x, y, 23), color: 'sun', opacity: 0.35 },
    { path: drawEllipse(x, y, 15), color: 'sun' },
    { path: clouds, color: 'highlight', opacity: 0.65 },
  ];
}
