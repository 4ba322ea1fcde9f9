import { drawPalm, fillBelow, type RandomInteger, type Shape } from './shapes';

/** `x` and `y` are the left end of the flat top. */
function drawMesa(x: number, y: number, width: number, color: Shape['color']): Shape[] {
  const rightSlope = 'l4 4l2 18l26 18V120';
  return [
    { path: `M${x - 32} 120V${y + 40}l26 -18l2 -18l4 -4h${width}${rightSlope}Z`, color },
    {
      path: `M${x + width - 5} ${y}h5${rightSlope}h-20l-19 ${y - 98}Z`,
      color: 'silhouette',
      opacity: 0.16,
    },
  ];
}

/** `x` and `y` are the crest. */
function drawDune(x: number, y: number, color: Shape['color']): Shape[] {
  const leeSlope = `C${x + 50} ${y + 2} ${x + 90} ${y + 26} ${x + 280} 120`;
  return [
    { path: `M${x - 280} 120C${x - 90} ${y + 26} ${x - 60} ${y} ${x} ${y}${leeSlope}Z`, color },
    {
      path: `M${x} ${y}${leeSlope}H${x + 10}C${x - 30} ${y + 20} ${x + 34} ${y + 12} ${x} ${y}Z`,
      color: 'silhouette',
      opacity: 0.18,
    },
  ];
}

export function drawDesert(random: RandomInteger): Shape[] {
  const palmX = random(14, 36);
  return [
    ...drawMesa(random(140, 165), random(54, 60), random(8, 22), 'far'),
    ...drawMesa(random(310, 335), random(46, 54), random(6, 12), 'far'),
    ...drawMesa(random(215, 245), random(36, 44), random(26, 46), 'middle'),
    { path: fillBelow('M0 86Q180 80 360 88'), color: 'far' },
    ...drawDune(random(80, 130), 82, 'middle'),
    ...drawDune(random(240, 290), 95, 'near'),
    { path: drawPalm(palmX, 121, 1.05) + drawPalm(palmX + 28, 121, 0.7), color: 'silhouette' },
  ];
}
