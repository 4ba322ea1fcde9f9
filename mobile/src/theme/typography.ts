import type { TextStyle } from 'react-native';

/** PostScript names, which equal the file names, so that iOS and Android both find them. */
const REGULAR = 'BricolageGrotesque-Regular';
const SEMI_BOLD = 'BricolageGrotesque-SemiBold';
const BOLD = 'BricolageGrotesque-Bold';
const MONO = 'JetBrainsMono-Medium';

export const TEXT_STYLES = {
  display: { fontFamily: BOLD, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 33, letterSpacing: -0.6 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 18 },
  monoLarge: { fontFamily: MONO, fontSize: 28, lineHeight: 36 },
  mono: { fontFamily: MONO, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: MONO, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
