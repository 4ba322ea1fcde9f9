import {
  drawEllipse,
  drawRectangle,
  drawTriangle,
  fillBelow,
  repeatPath,
  type RandomInteger,
  type Shape,
} from './shapes';

/** `x` and `y` are the bottom left corner. */
function drawFarmhouse(x: number, y: number): Shape[] {
  const walls = drawRectangle(x, y - 16, 28, 16) + drawRectangle(x + 28, y - 28, 11, 28);
  const roofs = `M${x - 3} ${y - 16}l6 -8h25v8Z${drawTriangle(x + 33.5, y - 28, 16, 8)}`;
  const windows =
    repeatPath(3, (index) => drawRectangle(x + 5 + index * 8, y - 13, 3, 4)) +
    drawRectangle(x + 32, y - 24, 3, 5);
  return [
    { path: walls, color: 'highlight' },
    { path: roofs + windows, color: 'silhouette' },
  ];
}

function drawTree(x: number, y: number, radius: number): string {
  return drawEllipse(x, y - radius - 4, radius) + drawRectangle(x - 0.8, y - 6, 1.6, 10);
}

export function drawCountryside(random: RandomInteger): Shape[] {
  const houseX = random(222, 258);
  const poplars = [-22, -11, 50, 60]
    .map((offset) => drawEllipse(houseX + offset, 67, 3.4, random(11, 16)))
    .join('');
  const trees = repeatPath(random(2, 4), (index) =>
    drawTree(30 + index * 22 + random(0, 8), 93, random(6, 9)),
  );
  const furrows = repeatPath(
    9,
    (index) => `M${20 + index * 14} ${97 + index / 2}q${index * 7 - 14} 8 ${index * 22 - 50} 26`,
  );
  return [
    {
      path: fillBelow(`M0 70Q50 ${random(48, 60)} 120 68T250 58T360 60`),
      color: 'far',
      opacity: 0.55,
    },
    { path: fillBelow(`M0 ${random(74, 82)}C60 62 120 66 190 80S310 80 360 70`), color: 'far' },
    ...drawFarmhouse(houseX, 76),
    { path: poplars, color: 'silhouette' },
    { path: fillBelow('M0 104C120 104 170 73 250 73S330 78 360 84'), color: 'middle' },
    {
      path: `M${houseX + 14} 74c-30 12 50 16 20 46h26c20 -32 -66 -34 -41 -46Z`,
      color: 'highlight',
      opacity: 0.55,
    },
    { path: trees, color: 'silhouette' },
    { path: 'M0 94C70 86 170 94 260 120H0Z', color: 'near' },
    { path: furrows, color: 'silhouette', opacity: 0.25, strokeWidth: 2 },
  ];
}
