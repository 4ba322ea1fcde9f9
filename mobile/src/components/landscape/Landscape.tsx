import type { Landscape as LandscapeKind } from '@daybyday/core';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { getLandscapeColors, useTheme } from '../../theme';
import { drawCity } from './draw-city';
import { drawCoast } from './draw-coast';
import { drawCountryside } from './draw-countryside';
import { drawDesert } from './draw-desert';
import { drawMountains } from './draw-mountains';
import { drawSky } from './draw-sky';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createRandomInteger,
  type RandomInteger,
  type Shape,
} from './shapes';

export interface LandscapeProps {
  kind: LandscapeKind;
  /** Below `LANDSCAPE_PALETTE_COUNT`. */
  paletteIndex: number;
  /** A non-negative integer that lays out the scene. */
  seed: number;
  /** Gives a coast palms, and leaves mountains without snow. */
  isTropical?: boolean;
}

const SCENES: Record<LandscapeKind, (random: RandomInteger, isTropical: boolean) => Shape[]> = {
  city: drawCity,
  coast: drawCoast,
  mountains: drawMountains,
  desert: drawDesert,
  countryside: drawCountryside,
};

const MIRROR_TRANSFORM = `translate(${CANVAS_WIDTH} 0) scale(-1 1)`;

/** A drawn scene that fills its parent: by day in the light theme, by night in the dark one. */
export const Landscape = memo(function Landscape(props: LandscapeProps): ReactElement {
  const { kind, paletteIndex, seed, isTropical = false } = props;
  const { isDark } = useTheme();
  const gradientId = useId();
  const colors = getLandscapeColors(kind, paletteIndex, isDark);
  const random = createRandomInteger(seed);
  const isMirrored = random(0, 99) < 50;
  // The scene draws its numbers first, so that it is the same by day and by night.
  const sceneShapes = SCENES[kind](random, isTropical);
  const shapes = [...drawSky(random, isDark), ...sceneShapes];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.sky} />
            <Stop offset="0.7" stopColor={colors.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${gradientId})`} />
        <G transform={isMirrored ? MIRROR_TRANSFORM : undefined}>
          {shapes.map(({ path, color, opacity, strokeWidth }, index) => (
            <Path
              key={index}
              d={path}
              opacity={opacity}
              fill={strokeWidth ? 'none' : colors[color]}
              stroke={strokeWidth ? colors[color] : undefined}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});
