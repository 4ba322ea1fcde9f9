import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONE_COLORS, useTheme, type Tone } from '../theme';
import { Text } from './Text';

export interface AvatarProps {
  name: string;
  tone?: Tone;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A person's initials. It is decorative, so show the name beside it. */
export function Avatar({ name, tone = 'accent' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <Text variant="bodyStrong" color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
