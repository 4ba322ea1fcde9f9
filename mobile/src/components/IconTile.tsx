import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONE_COLORS, useTheme, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';

export interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'accent',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size === 'large' ? 44 : 20} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: RADII.sm },
  large: { width: 96, height: 96, borderRadius: RADII.lg },
});
