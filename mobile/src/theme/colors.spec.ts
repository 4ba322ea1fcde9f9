import { BUTTON_COLORS } from '../components/button-colors';
import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONE_COLORS),
  ...Object.values(BUTTON_COLORS).filter(({ background }) => background !== 'transparent'),
  ...['textPrimary', 'textSecondary', 'accent', 'warning', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'accentBackground', 'warningBackground'].map((background) => ({
      foreground,
      background,
    })),
  ),
];

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives text a contrast of at least 4.5 in the %s theme', (_name, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) => computeContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
