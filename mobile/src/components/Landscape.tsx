import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LANDSCAPE_PALETTES, useTheme } from '../theme';

export interface LandscapeProps {
  /** Any non-negative integer. It selects the colours and the terrain. */
  seed: number;
}

/** Ridge lines across a 360 × 120 canvas: hills, mountains and a coast. */
const TERRAINS = [
  {
    sunX: 280,
    farRidge: 'M0 86C50 52 100 54 160 80S290 94 360 70',
    nearRidge: 'M0 106C80 82 150 80 220 98S330 116 360 92',
  },
  {
    sunX: 296,
    farRidge: 'M0 92L62 48Q68 44 74 49L112 78L164 34Q170 29 176 35L244 92L300 74L360 94',
    nearRidge: 'M0 98C70 114 130 104 190 94S310 92 360 108',
  },
  {
    sunX: 84,
    farRidge: 'M0 90H150C200 90 214 50 268 50S330 70 360 62',
    nearRidge: 'M0 104Q30 94 60 102T120 102T180 102T240 100T300 96T360 92',
  },
];

const CLOSE_PATH = 'V120H0Z';

/** A drawn scene that fills its parent: by day in the light theme, by night in the dark one. */
export function Landscape({ seed }: LandscapeProps): ReactElement {
  const palettes = LANDSCAPE_PALETTES[useTheme().isDark ? 'dark' : 'light'];
  const { sky, sun, far, near } = palettes[seed % palettes.length];
  const { sunX, farRidge, nearRidge } = TERRAINS[seed % TERRAINS.length];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 120" preserveAspectRatio="xMidYMax slice">
        <Rect width={360} height={120} fill={sky} />
        <Circle cx={sunX} cy={44} r={22} fill={sun} />
        <Path d={farRidge + CLOSE_PATH} fill={far} />
        <Path d={nearRidge + CLOSE_PATH} fill={near} />
      </Svg>
    </View>
  );
}
