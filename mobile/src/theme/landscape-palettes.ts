import type { Landscape } from '@daybyday/core';

export interface LandscapeColors {
  sky: string;
  horizon: string;
  /** The sun by day and the moon by night. */
  sun: string;
  far: string;
  middle: string;
  near: string;
  /** Trees, shadows and whatever else is darkest. */
  silhouette: string;
  /** Snow, sails, walls and clouds. */
  highlight: string;
  /** Windows and lamps, which are lit at night. */
  light: string;
}

/** In degrees. */
type Hues = Record<'sky' | 'horizon' | 'far' | 'near', number>;

export const LANDSCAPE_PALETTE_COUNT = 4;

const HUES: Record<Landscape, Hues[]> = {
  city: [
    { sky: 205, horizon: 45, far: 205, near: 218 },
    { sky: 345, horizon: 32, far: 368, near: 340 },
    { sky: 250, horizon: 345, far: 280, near: 250 },
    { sky: 40, horizon: 50, far: 160, near: 184 },
  ],
  coast: [
    { sky: 200, horizon: 170, far: 188, near: 200 },
    { sky: 14, horizon: 44, far: 172, near: 190 },
    { sky: 255, horizon: 350, far: 222, near: 238 },
    { sky: 46, horizon: 54, far: 202, near: 218 },
  ],
  mountains: [
    { sky: 205, horizon: 190, far: 216, near: 170 },
    { sky: 350, horizon: 36, far: 290, near: 236 },
    { sky: 38, horizon: 52, far: 186, near: 150 },
    { sky: 240, horizon: 330, far: 232, near: 212 },
  ],
  desert: [
    { sky: 36, horizon: 48, far: 30, near: 16 },
    { sky: 196, horizon: 48, far: 40, near: 28 },
    { sky: 275, horizon: 20, far: 376, near: 346 },
    { sky: 165, horizon: 52, far: 18, near: 6 },
  ],
  countryside: [
    { sky: 200, horizon: 70, far: 96, near: 132 },
    { sky: 34, horizon: 50, far: 44, near: 76 },
    { sky: 335, horizon: 36, far: 288, near: 258 },
    { sky: 14, horizon: 46, far: 130, near: 168 },
  ],
};

/** By palette index. The warm skies of the day would turn brown if they were only darkened. */
const NIGHT_HUES = [
  { sky: 220, horizon: 205 },
  { sky: 270, horizon: 345 },
  { sky: 240, horizon: 285 },
  { sky: 205, horizon: 190 },
];

const GROUND_SATURATIONS: Record<Landscape, number> = {
  city: 32,
  coast: 42,
  mountains: 26,
  desert: 54,
  countryside: 36,
};

function formatHsl(hue: number, saturation: number, lightness: number): string {
  return `hsl(${Math.round(hue) % 360}, ${Math.round(saturation)}%, ${lightness}%)`;
}

/** `paletteIndex` is below `LANDSCAPE_PALETTE_COUNT`. */
export function getLandscapeColors(
  landscape: Landscape,
  paletteIndex: number,
  isDark: boolean,
): LandscapeColors {
  const { sky, horizon, far, near } = HUES[landscape][paletteIndex];
  const nightHues = NIGHT_HUES[paletteIndex];
  const saturation = GROUND_SATURATIONS[landscape] * (isDark ? 0.75 : 1);
  return {
    sky: isDark ? formatHsl(nightHues.sky, 42, 15) : formatHsl(sky, 72, 82),
    horizon: isDark ? formatHsl(nightHues.horizon, 30, 27) : formatHsl(horizon, 88, 91),
    sun: formatHsl(48, isDark ? 60 : 100, isDark ? 88 : 98),
    far: formatHsl(far, saturation, isDark ? 39 : 72),
    middle: formatHsl((far + near) / 2, saturation, isDark ? 29 : 58),
    near: formatHsl(near, saturation, isDark ? 22 : 44),
    silhouette: formatHsl(near, saturation, isDark ? 12 : 27),
    highlight: isDark ? formatHsl(far, 22, 68) : formatHsl(44, 80, 97),
    light: isDark ? formatHsl(44, 95, 70) : formatHsl(44, 85, 92),
  };
}
