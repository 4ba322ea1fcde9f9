import {
  CANVAS_WIDTH,
  drawEllipse,
  drawRectangle,
  drawTriangle,
  fillBelow,
  repeatPath,
  type RandomInteger,
  type Shape,
} from './shapes';

interface Building {
  x: number;
  top: number;
  width: number;
}

const STREET_Y = 104;

/** Fills the width of the canvas. Buildings right of the sun can be `extraHeight` taller. */
function listBuildings(random: RandomInteger, minHeight: number, extraHeight: number): Building[] {
  const buildings: Building[] = [];
  for (let x = -random(0, 10); x < CANVAS_WIDTH;) {
    const width = random(2, 4) * 6 + 4;
    const height = minHeight + random(0, x > 130 ? extraHeight : 12);
    buildings.push({ x, width, top: STREET_Y - height });
    x += width + random(0, 2);
  }
  return buildings;
}

function drawWalls({ x, top, width }: Building): string {
  return drawRectangle(x, top, width, STREET_Y - top);
}

function drawTowerRoof({ x, top, width }: Building, random: RandomInteger): string {
  const middle = x + width / 2;
  const dome =
    drawEllipse(middle, top, width / 2 - 2) + drawTriangle(middle, top, 4, width / 2 + 6);
  const spire = drawTriangle(middle, top, 12, 20);
  const mast = drawRectangle(x + 4, top - 6, width - 8, 7) + drawTriangle(middle, top, 3, 18);
  return [dome, spire, mast, '', '', ''][random(0, 5)];
}

function drawHouseRoof({ x, top, width }: Building, random: RandomInteger): string {
  const gable = drawTriangle(x + width / 2, top + 0.3, width, 9);
  const mansard = `M${x} ${top + 0.3}l4 -6h${width - 8}l4 6Z`;
  return [gable, mansard, ''][random(0, 2)];
}

function drawWindows({ x, top, width }: Building, random: RandomInteger): string {
  return repeatPath(Math.floor((STREET_Y - top - 4) / 7), (row) =>
    repeatPath((width - 4) / 6, (column) =>
      random(0, 4) < 2 ? '' : drawRectangle(x + 3.8 + column * 6, top + 4 + row * 7, 2.4, 3.4),
    ),
  );
}

export function drawCity(random: RandomInteger): Shape[] {
  const towers = listBuildings(random, 30, 42);
  const houses = listBuildings(random, 15, 26);
  const drawHouses = (parity: number): string =>
    houses
      .filter((_, index) => index % 2 === parity)
      .map((house) => drawWalls(house) + drawHouseRoof(house, random))
      .join('');
  const trees = repeatPath(7, (index) => {
    const x = index * 54 + random(4, 34);
    return (
      drawEllipse(x, 97, 5) + drawEllipse(x + 6, 100, 3.5) + drawRectangle(x - 0.6, 99, 1.2, 6)
    );
  });
  const ripples = repeatPath(
    9,
    (index) => `M${index * 40 + random(0, 16)} ${random(110, 117)}h${random(8, 20)}`,
  );
  return [
    {
      path: towers.map((tower) => drawWalls(tower) + drawTowerRoof(tower, random)).join(''),
      color: 'far',
    },
    { path: drawHouses(0), color: 'middle' },
    { path: drawHouses(1), color: 'near' },
    {
      path: houses.map((house) => drawWindows(house, random)).join(''),
      color: 'light',
      opacity: 0.85,
    },
    { path: fillBelow(`M0 ${STREET_Y}H${CANVAS_WIDTH}`), color: 'middle' },
    { path: drawRectangle(0, STREET_Y - 1, CANVAS_WIDTH, 4) + trees, color: 'silhouette' },
    { path: ripples, color: 'light', opacity: 0.5, strokeWidth: 1 },
  ];
}
